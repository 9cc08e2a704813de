import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Row';

/** `variant` is "cardTitle" or "overline". `actionLabel` adds a link button with `actionIcon`. */
export function SectionHeader({
  title,
  variant = 'cardTitle',
  actionLabel,
  actionIcon = Plus,
  onAction,
  children,
}) {
  return (
    <Row style={styles.header}>
      <AppText role="heading" variant={variant} numberOfLines={3} style={styles.title}>
        {title}
      </AppText>
      {children}
      {Boolean(actionLabel) && (
        <Button
          variant="link"
          label={actionLabel}
          icon={actionIcon}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 28, marginTop: 4 },
  title: { flex: 1 },
  action: { marginVertical: -8, maxWidth: '55%' },
});
