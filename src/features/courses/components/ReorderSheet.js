import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, ListRow, Row, Sheet, SubmitButton } from '../../../components';

/** Reorders `records` (`{id, title, order}`), and awaits `onSave(ids)`. */
export function ReorderSheet({ title, subtitle, records, onSave, onClose }) {
  const { t } = useTranslation('courses');
  const form = useForm({
    defaultValues: { records: [...records].sort((first, second) => first.order - second.order) },
  });
  const { fields, swap } = useFieldArray({ control: form.control, name: 'records' });

  async function saveOrder(values) {
    await onSave(values.records.map((record) => record.id));
    onClose();
  }

  const renderButtons = (name, index) => (
    <Row gap={6}>
      <IconButton
        icon={ArrowUp}
        tone="grey"
        label={t('moveUp', { name })}
        disabled={index === 0}
        onPress={() => swap(index, index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        tone="grey"
        label={t('moveDown', { name })}
        disabled={index === fields.length - 1}
        onPress={() => swap(index, index + 1)}
      />
    </Row>
  );

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <View>
        {fields.map((field, index) => (
          <ListRow key={field.id} title={field.title} trailing={renderButtons(field.title, index)} />
        ))}
      </View>
      <SubmitButton form={form} onSubmit={saveOrder} label={t('save')} />
    </Sheet>
  );
}
