import { BottomSheetFlatList, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../Button';
import { Column, Row } from '../Row';
import { SheetContext } from './SheetContext';
import { SheetModal } from './SheetModal';

const LIST_SNAP_POINTS = ['88%'];
// A list sheet's header does not scroll, and must leave room for its rows.
const MAX_HEADER_FONT_SCALE = 1.7;

function SheetDialog({ title, style, children }) {
  const { isOnTop, requestClose } = use(SheetContext);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      aria-hidden={!isOnTop}
      collapsable={false}
      onAccessibilityEscape={requestClose}
      style={style}
    >
      {children}
    </View>
  );
}

function SheetHeader({ title, subtitle }) {
  const { t } = useTranslation();
  const { requestClose } = use(SheetContext);
  return (
    <Row>
      <Column fill gap={2}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText variant="meta">{subtitle}</AppText>}
      </Column>
      <IconButton icon={X} tone="grey" label={t('close')} onPress={requestClose} />
    </Row>
  );
}

/** A bottom sheet as tall as its content. Render it conditionally: `{isOpen && <Sheet onClose=... />}`. */
export function Sheet({ title, subtitle, onClose, children, ...modalProps }) {
  const insets = useSafeAreaInsets();
  return (
    <SheetModal onClose={onClose} {...modalProps}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetDialog title={title} style={[styles.content, { paddingBottom: insets.bottom + 16 }]}>
          <SheetHeader title={title} subtitle={subtitle} />
          {children}
        </SheetDialog>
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
      <SheetDialog title={title} style={[styles.listContainer, { paddingBottom: insets.bottom }]}>
        <View style={styles.content}>
          <SheetHeader title={title} subtitle={subtitle} />
          {header}
        </View>
        <BottomSheetFlatList
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          {...listProps}
        />
        {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </SheetDialog>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: spacing.gutter },
  listContainer: { flex: 1 },
  list: { paddingHorizontal: spacing.gutter, paddingVertical: 8 },
  footer: { paddingVertical: 12 },
});
