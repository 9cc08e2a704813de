import { useController } from 'react-hook-form';
import { Switch } from 'react-native';

import { useTheme } from '../../theme';
import { ListRow } from '../ListRow';

/** A `ListRow` that ends in a switch. */
export function SwitchRow({ title, value, onChange, disabled, ...rowProps }) {
  const { colors } = useTheme();
  const toggle = (
    <Switch
      // A native switch ignores `aria-label`.
      accessibilityLabel={title}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      thumbColor={colors.onFill}
      activeThumbColor={colors.onFill}
      trackColor={{ false: colors.control, true: colors.brand }}
    />
  );
  return <ListRow title={title} trailing={toggle} {...rowProps} />;
}

export function SwitchField({ control, name, label, hint }) {
  const { field } = useController({ control, name });
  return <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />;
}
