import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Column, Row } from './Row';
import { Touchable } from './Touchable';

/** A warning inside a screen. Each of `actions` is `{label, onPress}`; the first is the main one. */
export function Notice({ icon: Icon = TriangleAlert, title, message, actions = [], children }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View role="alert" style={styles.notice}>
      <Icon size={20} color={tones.notice.text} />
      <Column fill gap={2}>
        {Boolean(title) && <AppText variant="label">{title}</AppText>}
        {Boolean(message) && <AppText>{message}</AppText>}
        {children}
        {actions.length > 0 && (
          <Row wrap gap={0} style={styles.actions}>
            {actions.map(({ label, onPress }, index) => (
              <Touchable key={label} onPress={onPress} style={styles.action}>
                <AppText variant="label" color="muted" style={index === 0 && styles.mainActionLabel}>
                  {label}
                </AppText>
              </Touchable>
            ))}
          </Row>
        )}
      </Column>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.cardPadding,
    borderWidth: 1,
    borderColor: tones.notice.border,
    borderRadius: radii.card,
    backgroundColor: tones.notice.fill,
  },
  actions: { marginTop: -4, marginBottom: -12 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingRight: 20 },
  mainActionLabel: { color: tones.notice.text },
}));
