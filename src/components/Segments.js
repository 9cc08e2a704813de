import { View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, radii } from '../theme';
import { AppText } from './AppText';
import { SlidingThumb } from './SlidingThumb';
import { Touchable } from './Touchable';

const PADDING = 4;
const MAX_FONT_SCALE = 1.3;

/** One choice among two to four `options` (`{value, label}`). */
export function Segments({ options, value, onChange }) {
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <View style={styles.track}>
      <View role="tablist" style={styles.row}>
        <SlidingThumb index={selectedIndex} count={options.length} style={styles.thumb} />
        {options.map((option, index) => (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={index === selectedIndex}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <AppText
              variant="label"
              color={index === selectedIndex ? 'title' : 'muted'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, isDark }) => ({
  track: { padding: PADDING, borderRadius: radii.button, backgroundColor: colors.track },
  row: { flexDirection: 'row' },
  thumb: {
    borderRadius: radii.button - 3,
    backgroundColor: isDark ? colors.background : colors.surface,
    boxShadow: shadows.card,
  },
  // The target spans the track's padding too.
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -PADDING },
  label: { fontSize: 13 },
}));
