import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, useTheme } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A path of `{id, name}` `segments` that stays scrolled to its end. `currentId` is drawn as the location. */
export function Breadcrumb({ segments, currentId, onSelect }) {
  const { colors } = useTheme();
  const scrollViewRef = useRef(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {segments.map(({ id, name }, index) => (
        <Touchable key={String(id)} role="link" onPress={() => onSelect(id)} style={styles.segment}>
          <AppText
            variant="label"
            color={id === currentId ? 'title' : 'brandText'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.name}
          >
            {name}
          </AppText>
          {index < segments.length - 1 && <ChevronRight size={14} color={colors.control} />}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 1 },
  content: { alignItems: 'center', gap: 4 },
  segment: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 220,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  name: { flexShrink: 1 },
});
