import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { AppText } from '../../../components';
import { createStyles, radii } from '../../../theme';
import { ChatAvatar } from '../../chats';

const AVATAR_SIZE = 128;
const RING_SIZE = 162;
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
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.identity}>
      <View style={styles.picture}>
        <Ring isPulsing={isPulsing} />
        <View style={styles.avatar}>{chat && <ChatAvatar chat={chat} size={AVATAR_SIZE} />}</View>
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
  picture: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 14,
  },
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
    opacity: 0.18,
  },
  avatar: { overflow: 'hidden', borderRadius: radii.round },
}));
