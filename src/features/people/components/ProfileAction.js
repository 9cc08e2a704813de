import { StyleSheet } from 'react-native';

import { AppText, Touchable } from '../../../components';
import { radii, useTheme } from '../../../theme';

/** A button in the profile's row of contact actions. */
export function ProfileAction({ icon: Icon, label, tone = 'brand', ...touchableProps }) {
  const { fill, text } = useTheme().tones[tone];
  return (
    <Touchable style={[styles.action, { backgroundColor: fill }]} {...touchableProps}>
      <Icon size={20} color={text} />
      <AppText variant="pill" align="center" style={{ color: text }}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    minWidth: 68,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 8,
    borderRadius: radii.button,
  },
});
