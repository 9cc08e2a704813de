import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow, OptionSheet, Pill, Row } from '../../../components';
import { useTheme } from '../../../theme';

/** A row that shows the chosen one of `options`, and opens them in a sheet. `isUnset` greys the choice. */
export function ChoiceRow({ title, options, value, isUnset = false, onChange, ...rowProps }) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? '';
  return (
    <>
      <ListRow
        aria-label={`${title}: ${label}`}
        title={title}
        trailing={
          <Row gap={4} style={styles.choice}>
            <Pill label={label} tone={isUnset ? 'grey' : 'brand'} />
            <ChevronDown size={18} color={colors.control} />
          </Row>
        }
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ choice: { maxWidth: '55%' } });
