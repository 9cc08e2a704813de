import { useController } from 'react-hook-form';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../../theme';
import { ListRow } from '../ListRow';

/** A `ListRow` that ends in a switch. The whole row is the control, since a switch is under 44 points. */
export function SwitchRow({ title, value, onChange, ...rowProps }) {
  const { colors } = useTheme();
  const toggle = (
    <View aria-hidden style={styles.toggle}>
      <Switch
        value={value}
        thumbColor={colors.onFill}
        activeThumbColor={colors.onFill}
        trackColor={{ false: colors.control, true: colors.brand }}
      />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      title={title}
      trailing={toggle}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

export function SwitchField({ control, name, label, hint }) {
  const { field } = useController({ control, name });
  return <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />;
}

const styles = StyleSheet.create({ toggle: { pointerEvents: 'none' } });
