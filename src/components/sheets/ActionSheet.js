import { View } from 'react-native';

import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

/**
 * Each of `actions` is `{icon, label, onPress, isDestructive?, disabled?, isNextStep?}`; falsy ones are left
 * out. An action calls `onClose` first, unless `isNextStep` says that it replaces this sheet with another.
 */
export function ActionSheet({ actions, onClose, children, ...sheetProps }) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {children}
      <View>
        {actions.filter(Boolean).map(({ icon, label, onPress, isDestructive, disabled, isNextStep }) => (
          <ListRow
            key={label}
            icon={icon}
            tone={isDestructive ? 'red' : 'grey'}
            title={label}
            titleColor={isDestructive ? 'danger' : undefined}
            trailing={null}
            disabled={disabled}
            onPress={() => {
              if (!isNextStep) {
                onClose();
              }
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
