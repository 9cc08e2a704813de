import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createSubmitHandler, SubmitButton } from '../forms/SubmitButton';
import { TextField } from '../forms/TextField';
import { Sheet } from './Sheet';

/** Asks for one line of text, and closes once `onSubmit(text)` resolves. `name` is its API field. */
export function TextPromptSheet({
  title,
  name,
  initialText = '',
  submitLabel,
  onSubmit,
  onClose,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { [name]: initialText } });

  async function submitText(values) {
    await onSubmit(values[name].trim());
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        autoFocus
        control={form.control}
        name={name}
        returnKeyType="done"
        onSubmitEditing={() => createSubmitHandler(form, submitText)()}
        {...fieldProps}
      />
      <SubmitButton form={form} onSubmit={submitText} label={submitLabel ?? t('save')} />
    </Sheet>
  );
}
