import { useFormState } from 'react-hook-form';

import { ApiError } from '../../api/ApiError';
import { Button } from '../Button';
import { FieldError } from './FieldFrame';
import { showServerError } from './formRules';
import { useReportUnsavedInput } from './unsavedInput';

/** Returns a handler that validates `form`, awaits `onSubmit(values)` and shows an API error in the form. */
export function createSubmitHandler(form, onSubmit) {
  return form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      showServerError(form, error);
    }
  });
}

/** Submits `form`, showing progress and any error that belongs to no field. */
export function SubmitButton({ form, onSubmit, ...buttonProps }) {
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const submitForm = createSubmitHandler(form, onSubmit);
  useReportUnsavedInput(isDirty);
  return (
    <>
      <FieldError message={errors.root?.server?.message} />
      <Button isLoading={isSubmitting} onPress={() => submitForm()} {...buttonProps} />
    </>
  );
}
