import { BottomSheetFlatList, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { SheetHeader, SheetModal } from './SheetModal';

const LIST_SNAP_POINTS = ['88%'];

/** A bottom sheet as tall as its content. Render it conditionally: `{isOpen && <Sheet onClose=... />}`. */
export function Sheet({ title, subtitle, onClose, children, ...modalProps }) {
  const insets = useSafeAreaInsets();
  return (
    <SheetModal onClose={onClose} {...modalProps}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + 16 }]}
        >
          <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

/** A tall bottom sheet with a virtualised list between a fixed `header` and `footer`. */
export function ListSheet({ title, subtitle, onClose, header, footer, ...listProps }) {
  const insets = useSafeAreaInsets();
  return (
    <SheetModal
      onClose={onClose}
      snapPoints={LIST_SNAP_POINTS}
      enableDynamicSizing={false}
      keyboardBehavior="extend"
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.listContainer, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.content}>
          <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
          {header}
        </View>
        <BottomSheetFlatList
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          {...listProps}
        />
        {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </View>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: spacing.gutter },
  listContainer: { flex: 1 },
  list: { paddingHorizontal: spacing.gutter, paddingVertical: 8 },
  footer: { paddingVertical: 12 },
});
