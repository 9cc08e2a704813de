import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Column, Row } from '../Row';

/** Renders nothing without a `message`. */
export function FieldError({ message }) {
  const { colors } = useTheme();
  if (!message) {
    return null;
  }
  return (
    <Row role="alert" aria-live="polite" gap={6}>
      <CircleAlert size={15} color={colors.danger} />
      <AppText color="danger" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

/** A control with its label above, and its error or hint below. */
export function FieldFrame({ label, hint, errorMessage, style, children }) {
  return (
    <Column gap={7} style={style}>
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      <FieldError message={errorMessage} />
      {Boolean(hint) && !errorMessage && <AppText variant="meta">{hint}</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({ message: { flex: 1, fontSize: 13 } });
