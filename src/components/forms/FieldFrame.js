import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, use, useEffect, useImperativeHandle, useRef } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Column, Row } from '../Row';

/** `scrollToField(view)` of the form around a field. */
export const ScrollToFieldContext = createContext(null);

/** Renders nothing without a `message`. */
export function FieldError({ message }) {
  const { colors } = useTheme();

  // iOS has no live regions.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Row role="alert" gap={6}>
      <CircleAlert size={15} color={colors.danger} />
      <AppText color="danger" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

/**
 * A control with its label above, and its error or hint below. A control that takes no keyboard focus passes
 * react-hook-form's `field.ref` as `ref`, so that a failed submit scrolls to it.
 */
export function FieldFrame({ ref, label, hint, errorMessage, style, children }) {
  const scrollToField = use(ScrollToFieldContext);
  const viewRef = useRef(null);
  useImperativeHandle(ref, () => ({ focus: () => scrollToField?.(viewRef.current) }));

  return (
    <Column ref={viewRef} collapsable={false} gap={7} style={style}>
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      <FieldError message={errorMessage} />
      {Boolean(hint) && !errorMessage && <AppText variant="meta">{hint}</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({ message: { flex: 1, fontSize: 13 } });
