import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Column, getInitials, Hero, IconButton, Row } from '../../../components';
import { createStyles } from '../../../theme';
import { describeClient } from '../lib/describeClient';
import { ClientActionSheet } from './ClientActionSheet';

const AVATAR_SIZE = 56;

/** `name` is shown while `client` is still loading. */
export function ClientHeader({ name, client }) {
  const styles = useStyles();
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Hero style={[styles.hero, { paddingTop: insets.top + 6 }]}>
      {isFocused && <StatusBar style="light" />}
      <Row gap={0} style={styles.buttons}>
        <IconButton icon={ArrowLeft} color="onFill" label={t('back')} onPress={() => navigation.goBack()} />
        <Column fill />
        {client?.canEdit && (
          <>
            <IconButton
              icon={Pencil}
              size={20}
              color="onFill"
              label={t('editClient')}
              onPress={() => navigation.navigate('ClientForm', { clientId: client.id })}
            />
            <IconButton
              icon={Ellipsis}
              color="onFill"
              label={t('moreActions')}
              onPress={() => setIsSheetOpen(true)}
            />
          </>
        )}
      </Row>
      <Row gap={14}>
        <View aria-hidden style={styles.avatar}>
          <AppText variant="title" color="brandFill" allowFontScaling={false}>
            {getInitials(name)}
          </AppText>
        </View>
        <Column fill gap={2}>
          <AppText
            role="heading"
            variant="title"
            color="onFill"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {name}
          </AppText>
          {client && (
            <AppText color="onFill" maxFontSizeMultiplier={1.4}>
              {describeClient(client)}
            </AppText>
          )}
        </Column>
      </Row>
      {isSheetOpen && <ClientActionSheet client={client} onClose={() => setIsSheetOpen(false)} />}
    </Hero>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: { gap: 4, paddingHorizontal: 16, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  buttons: { marginHorizontal: -10 },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: AVATAR_SIZE / 2,
    backgroundColor: colors.onFill,
  },
}));
