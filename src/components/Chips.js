import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SELECTED_CHIP_OFFSET = 120;

/** `isOnSurface` is for a chip on a card, header or sheet instead of the screen's background. */
export function Chip({ label, isSelected = false, isOnSurface = false, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable aria-selected={isSelected} style={styles.target} {...touchableProps}>
      <View style={[styles.chip, isOnSurface && styles.onSurface, isSelected && styles.selected]}>
        <AppText
          variant="label"
          color={isSelected ? 'onFill' : 'body'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.6}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** One choice among `options` (`{value, label}`) in a row that scrolls out to the screen's edges. */
export function ChipBar({ options, value, onChange, isOnSurface }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const offsetsByValueRef = useRef(new Map());

  // `value` can also change from outside the bar, to a chip that is off the screen.
  useEffect(() => {
    const offset = offsetsByValueRef.current.get(value) ?? 0;
    scrollRef.current.scrollTo({ x: Math.max(0, offset - SELECTED_CHIP_OFFSET) });
  }, [value]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="tab"
          label={option.label}
          isSelected={option.value === value}
          isOnSurface={isOnSurface}
          onLayout={({ nativeEvent }) => offsetsByValueRef.current.set(option.value, nativeEvent.layout.x)}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minWidth: MIN_TOUCH_SIZE, maxWidth: 240, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  onSurface: { backgroundColor: colors.mutedSurface },
  selected: { backgroundColor: colors.brandFill },
  label: { maxWidth: '100%', fontSize: 13 },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  barContent: { gap: 8, paddingHorizontal: spacing.gutter },
}));
