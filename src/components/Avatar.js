import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useThumbnailUri } from '../api';
import { useDirectoryRecord } from '../sync/hooks';
import { useTheme } from '../theme';
import { AppText } from './AppText';

const MIN_FONT_SIZE = 11;

export function getInitials(name) {
  const words = name
    .replace(/[«»"“”„()]/g, '')
    .split(/\s+/)
    .filter(Boolean);
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0].toUpperCase())
    .join('');
}

function hashName(name) {
  return Array.from(name).reduce((hash, character) => (hash * 31 + character.codePointAt(0)) % 9973, 0);
}

function AvatarPhoto({ photoKey }) {
  const { data: uri } = useThumbnailUri(photoKey);
  return uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
}

/** Initials on a colour that follows from `name`, covered by the photo once it has loaded. */
export function Avatar({ name, photoKey, size = 40 }) {
  const { avatarColors } = useTheme();
  const fontSize = Math.max(MIN_FONT_SIZE, size * 0.38);
  const style = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: size / 2,
    backgroundColor: avatarColors[hashName(name) % avatarColors.length],
  };
  return (
    <View aria-hidden style={style}>
      <AppText
        variant="label"
        color="onFill"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {getInitials(name)}
      </AppText>
      {Boolean(photoKey) && <AvatarPhoto photoKey={photoKey} />}
    </View>
  );
}

/** `name` is shown until the directory has the member. */
export function MemberAvatar({ memberId, name = '', size }) {
  const member = useDirectoryRecord('members', memberId);
  return <Avatar name={member?.name ?? name} photoKey={member?.photoKey} size={size} />;
}
