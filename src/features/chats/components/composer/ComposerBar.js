import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { Column, IconButton, Row } from '../../../../components';
import { useTheme } from '../../../../theme';

/** A line above the input for what the message quotes or edits. */
export function ComposerBar({ icon: Icon, cancelLabel, onCancel, children }) {
  const { colors } = useTheme();
  return (
    <Row gap={14} style={styles.bar}>
      <Icon size={20} color={colors.brandText} />
      <Column fill gap={2}>
        {children}
      </Column>
      <IconButton icon={X} size={20} color="muted" label={cancelLabel} onPress={onCancel} />
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { marginTop: -4, marginBottom: -2 } });
