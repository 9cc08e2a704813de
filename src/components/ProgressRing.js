import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';

import { useTheme } from '../theme';
import { AppText } from './AppText';

/** `progress` runs from 0 to 1. Only a finished one shows as 100%, in green. */
export function ProgressRing({ progress, size = 52 }) {
  const { colors } = useTheme();
  const isFinished = progress >= 1;
  const percent = isFinished ? 100 : Math.min(Math.round(progress * 100), 99);
  return (
    <View>
      <Circle
        progress={progress}
        animated={false}
        size={size}
        thickness={size / 10}
        borderWidth={0}
        color={isFinished ? colors.success : colors.brand}
        unfilledColor={colors.track}
      />
      <View style={[StyleSheet.absoluteFill, styles.label]}>
        <AppText
          variant="label"
          isTabular
          allowFontScaling={false}
          style={{ fontSize: Math.max(size / 4, 11) }}
        >
          {`${percent}%`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ label: { alignItems: 'center', justifyContent: 'center' } });
