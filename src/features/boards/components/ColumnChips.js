import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components';
import { spacing } from '../../../theme';

/** Keeps the end of the previous chip visible. */
const SCROLL_MARGIN = 60;

/** Each column's title and count. The row follows the column in front, and a chip jumps to its column. */
export function ColumnChips({ columns, selectedIndex, onSelect }) {
  const scrollViewRef = useRef(null);
  const chipOffsetsRef = useRef([]);

  useEffect(() => {
    scrollViewRef.current.scrollTo({
      x: Math.max(0, (chipOffsetsRef.current[selectedIndex] ?? 0) - SCROLL_MARGIN),
    });
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {columns.map((column, index) => (
        <Chip
          key={column.key}
          role="tab"
          isOnSurface
          label={`${column.title} ${column.tasks.length}`}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
          onLayout={({ nativeEvent }) => {
            chipOffsetsRef.current[index] = nativeEvent.layout.x;
          }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginTop: -4, marginHorizontal: -spacing.gutter },
  content: { gap: 8, paddingHorizontal: spacing.gutter },
});
