import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createQueryMatcher } from '../../lib/textSearch';
import { useTheme } from '../../theme';
import { Button } from '../Button';
import { CheckMark } from '../Checkbox';
import { SearchField } from '../forms/Input';
import { ListRow } from '../ListRow';
import { NoMatchState } from '../states/EmptyState';
import { ListSheet, Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 7;

/**
 * Picks among `options`: `{value, label, subtitle?, leading?, accessory?}`. A long list gets a search field.
 * With `isMultiple`, `value` is an array and the sheet stays open until Done.
 */
export function OptionSheet({ title, options, value, isMultiple = false, onChange, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const isSelected = (option) => (isMultiple ? value.includes(option.value) : option.value === value);

  function selectOption(option) {
    if (!isMultiple) {
      onClose();
      onChange(option.value);
    } else if (isSelected(option)) {
      onChange(value.filter((selectedValue) => selectedValue !== option.value));
    } else {
      onChange([...value, option.value]);
    }
  }

  const renderOption = (option) => (
    <ListRow
      key={String(option.value)}
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected(option)}
      leading={option.leading}
      title={option.label}
      subtitle={option.subtitle}
      trailing={
        <>
          {option.accessory}
          {isMultiple && <CheckMark isChecked={isSelected(option)} />}
          {!isMultiple && isSelected(option) && <Check size={20} color={colors.brandText} />}
        </>
      }
      onPress={() => selectOption(option)}
    />
  );
  const doneButton = isMultiple && <Button label={t('done')} onPress={onClose} />;

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} subtitle={options.length === 0 && t('noOptions')} onClose={onClose}>
        <View>{options.map(renderOption)}</View>
        {doneButton}
      </Sheet>
    );
  }
  const matchesQuery = createQueryMatcher(query);
  return (
    <ListSheet
      title={title}
      onClose={onClose}
      header={<SearchField value={query} onChangeText={setQuery} />}
      footer={doneButton}
      data={options.filter((option) => matchesQuery(`${option.label} ${option.subtitle ?? ''}`))}
      keyExtractor={(option) => String(option.value)}
      renderItem={({ item }) => renderOption(item)}
      ListEmptyComponent={<NoMatchState query={query} />}
    />
  );
}
