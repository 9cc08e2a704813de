import { useEffect } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { AppText } from '../../../components';
import { createStyles, radii } from '../../../theme';
import { ChatAvatar } from '../../chats';

const AVATAR_SIZE = 128;
const COMPACT_AVATAR_SIZE = 88;
const COMPACT_WINDOW_HEIGHT = 700;
const RING_WIDTH = 17;
const PULSE_SCALE = 1.14;
const PULSE_DURATION_MS = 1000;

function Ring({ isPulsing }) {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    const pulse = withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true);
    scale.set(isPulsing ? pulse : withTiming(1));
  }, [isPulsing, scale]);

  return <Animated.View style={[styles.ring, animatedStyle]} />;
}

/** The chat's picture and name, with the call's status as `children`. */
export function CallIdentity({ chat, isPulsing = false, children }) {
  const styles = useStyles();
  const avatarSize = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? COMPACT_AVATAR_SIZE : AVATAR_SIZE;
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.identity}>
      <View style={styles.picture}>
        <Ring isPulsing={isPulsing} />
        <View style={[styles.avatar, { width: avatarSize, height: avatarSize }]}>
          {chat && <ChatAvatar chat={chat} size={avatarSize} />}
        </View>
      </View>
      <AppText variant="display" color="onFill" align="center" role="heading" numberOfLines={2}>
        {chat?.title}
      </AppText>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  identity: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 16 },
  picture: { padding: RING_WIDTH, marginBottom: 14 },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
    opacity: 0.18,
  },
  avatar: { overflow: 'hidden', borderRadius: radii.round },
}));
