import { useNavigation } from '@react-navigation/native';
import { Linking, StyleSheet } from 'react-native';

import { AppText, showErrorToast } from '../../../../components';
import { useDirectory } from '../../../../sync';
import { splitText } from '../../lib/messageText';

/** A message's text, with links that open in the browser and mentions that open a profile. */
export function MessageText({ message, isOnFill, onLongPress }) {
  const navigation = useNavigation();
  const mentionedMembers = useDirectory().members.filter(({ id }) => message.mentionIds.includes(id));

  function renderSegment({ text, url, memberId }, index) {
    if (!url && !memberId) {
      return text;
    }
    return (
      <AppText
        key={index}
        role="link"
        variant="message"
        color={isOnFill ? 'onFill' : 'brandText'}
        style={url ? styles.link : styles.mention}
        onPress={() =>
          url ? Linking.openURL(url).catch(showErrorToast) : navigation.navigate('Profile', { memberId })
        }
        onLongPress={onLongPress}
      >
        {text}
      </AppText>
    );
  }

  return (
    <AppText variant="message" color={isOnFill ? 'onFill' : 'title'}>
      {splitText(message.text, mentionedMembers).map(renderSegment)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  mention: { fontWeight: '700' },
});
