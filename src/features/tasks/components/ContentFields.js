// The fields that the task form and the template form share.
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../../api/fieldLimits.json';
import { buildRules, Button, DurationField, FieldFrame, IconButton, TextField } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

export function TitleAndDescriptionFields({ control, autoFocus }) {
  const { t } = useTranslation('tasks');
  return (
    <>
      <TextField
        control={control}
        name="title"
        autoFocus={autoFocus}
        rules={buildRules('TaskCreate', 'title')}
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
      />
      <TextField
        control={control}
        name="description"
        rules={buildRules('TaskCreate', 'description')}
        label={t('form.description')}
        multiline
      />
    </>
  );
}

export function EstimateField({ control }) {
  const { t } = useTranslation('tasks');
  const { formatDuration } = useFormat();
  const rules = buildRules('TaskCreate', 'estimateMin', { formatLimit: formatDuration });
  return <DurationField control={control} name="estimateMin" rules={rules} label={t('estimate')} />;
}

/** Its form value is a list of `{title, done}`. Items that stay blank are dropped on saving. */
export function ChecklistField({ control }) {
  const { t } = useTranslation('tasks');
  const { fields, append, remove } = useFieldArray({ control, name: 'checklist' });
  const canAppend = fields.length < fieldLimits.TaskCreate.checklist.maxItems;
  const appendItem = () => canAppend && append({ title: '', done: false });
  const appendOnReturnProps = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: appendItem,
  };

  return (
    <FieldFrame label={t('checklist.title')}>
      {fields.map((field, index) => (
        <TextField
          key={field.id}
          control={control}
          name={`checklist.${index}.title`}
          rules={buildRules('ChecklistItem', 'title', { isRequired: false })}
          aria-label={t('checklist.item', { number: index + 1 })}
          placeholder={t('checklist.item', { number: index + 1 })}
          {...(index === fields.length - 1 && appendOnReturnProps)}
          trailing={
            <IconButton
              icon={X}
              size={18}
              color="muted"
              label={t('checklist.remove', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {canAppend && (
        <Button
          variant="link"
          icon={Plus}
          label={t('checklist.add')}
          onPress={appendItem}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </FieldFrame>
  );
}
