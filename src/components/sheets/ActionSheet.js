import { View } from 'react-native';

import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

/** Each of `actions` is `{icon, label, onPress, isDestructive?, disabled?}`; falsy ones are left out. */
export function ActionSheet({ actions, onClose, children, ...sheetProps }) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {children}
      <View>
        {actions.filter(Boolean).map(({ icon, label, onPress, isDestructive, disabled }) => (
          <ListRow
            key={label}
            icon={icon}
            tone={isDestructive ? 'red' : 'grey'}
            title={label}
            titleColor={isDestructive ? 'danger' : undefined}
            trailing={null}
            disabled={disabled}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
