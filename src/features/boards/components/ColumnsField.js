import { randomUUID } from 'expo-crypto';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import fieldLimits from '../../../api/fieldLimits.json';
import { buildRules, Button, FieldFrame, IconButton, OptionSheet, Row, TextField } from '../../../components';
import { useTheme } from '../../../theme';

function ColumnControls({ index, columnCount, onSwap, onRemove }) {
  const { t } = useTranslation('boards');
  const { colors } = useTheme();
  const buttonProps = { size: 18, color: 'muted' };
  const number = index + 1;

  if (index === 0 || index === columnCount - 1) {
    return (
      <View style={{ paddingHorizontal: 14 }}>
        <Lock size={16} color={colors.control} />
      </View>
    );
  }
  return (
    <Row gap={0}>
      <IconButton
        {...buttonProps}
        icon={ArrowUp}
        label={t('columns.moveUp', { number })}
        disabled={index === 1}
        onPress={() => onSwap(index, index - 1)}
      />
      <IconButton
        {...buttonProps}
        icon={ArrowDown}
        label={t('columns.moveDown', { number })}
        disabled={index === columnCount - 2}
        onPress={() => onSwap(index, index + 1)}
      />
      <IconButton {...buttonProps} icon={Trash} label={t('columns.remove', { number })} onPress={onRemove} />
    </Row>
  );
}

/** Edits the form's `columns` and `taskDestinations`. Removing a column that `hasTasks(key)` asks where they go. */
export function ColumnsField({ form, hasTasks }) {
  const { t } = useTranslation('boards');
  const { control, getValues, setValue } = form;
  const { fields, insert, remove, swap } = useFieldArray({ control, name: 'columns' });
  const [removedIndex, setRemovedIndex] = useState(null);

  function removeColumn(index, destinationKey) {
    const { key } = fields[index];
    // Tasks that were sent to this column by an earlier removal follow its own.
    const entries = Object.entries({ ...getValues('taskDestinations'), [key]: key });
    const destinations = entries.map(([source, target]) => [
      source,
      target === key ? destinationKey : target,
    ]);
    setValue('taskDestinations', Object.fromEntries(destinations));
    remove(index);
  }

  function requestRemoval(index) {
    const { key } = fields[index];
    if (hasTasks(key) || Object.values(getValues('taskDestinations')).includes(key)) {
      setRemovedIndex(index);
    } else {
      removeColumn(index, fields[0].key);
    }
  }

  return (
    <FieldFrame label={t('columns.title')} hint={t('columns.hint')}>
      {fields.map((field, index) => (
        <TextField
          key={field.id}
          control={control}
          name={`columns.${index}.title`}
          rules={buildRules('ColumnInput', 'title')}
          aria-label={t('columns.name', { number: index + 1 })}
          placeholder={t('columns.name', { number: index + 1 })}
          trailing={
            <ColumnControls
              index={index}
              columnCount={fields.length}
              onSwap={swap}
              onRemove={() => requestRemoval(index)}
            />
          }
        />
      ))}
      {fields.length < fieldLimits.BoardUpdate.columns.maxItems && (
        <Button
          variant="link"
          icon={Plus}
          label={t('columns.add')}
          onPress={() => insert(fields.length - 1, { key: randomUUID(), title: '' })}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
      {removedIndex !== null && (
        <OptionSheet
          title={t('columns.destinationPrompt', { title: getValues(`columns.${removedIndex}.title`) })}
          options={getValues('columns')
            .map(({ key, title }, index) => ({
              value: key,
              label: title || t('columns.name', { number: index + 1 }),
            }))
            .filter((_option, index) => index !== removedIndex)}
          onChange={(destinationKey) => removeColumn(removedIndex, destinationKey)}
          onClose={() => setRemovedIndex(null)}
        />
      )}
    </FieldFrame>
  );
}
