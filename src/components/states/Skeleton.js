import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { spacing, useTheme } from '../../theme';
import { Card } from '../Card';
import { Column, Row } from '../Row';

const PULSE_DURATION_MS = 800;

export function Skeleton({ width = '100%', height = 14, radius = 7 }) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.track }} />;
}

/** Pulses the skeletons inside it, and announces them as loading. */
export function SkeletonGroup({ style, children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** Cards with a circle and two lines, below any skeletons passed as `children`. */
export function SkeletonList({ rowCount = 6, children }) {
  return (
    <SkeletonGroup>
      {children}
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap={12}>
            <Skeleton width={40} height={40} radius={20} />
            <Column fill gap={8}>
              <Skeleton width={index % 2 ? '55%' : '75%'} />
              <Skeleton width="35%" height={10} />
            </Column>
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1, gap: spacing.cardGap, padding: spacing.gutter, paddingTop: 14, overflow: 'hidden' },
});
