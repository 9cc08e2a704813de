import fieldLimits from '../../api/fieldLimits.json';
import { i18n, translateError } from '../../i18n';
import { countCharacters } from '../../lib/countCharacters';

const isBlank = (value) => value === null || value === undefined || String(value).trim() === '';

/**
 * Returns react-hook-form rules with the limits that the server declares for `fieldName` of `schemaName`.
 * Text with a minimum length is required. `formatLimit` writes a numeric limit in the message.
 */
export function buildRules(
  schemaName,
  fieldName,
  { isRequired, formatLimit = String, maxFractionDigits } = {},
) {
  const limits = fieldLimits[schemaName]?.[fieldName] ?? {};
  const { minLength = 0, maxLength = Infinity, minimum = -Infinity, maximum = Infinity } = limits;

  function validateLimits(value) {
    if (isBlank(value)) {
      return (isRequired ?? minLength > 0) ? i18n.t('errors:required') : true;
    }
    if (typeof value === 'number') {
      if (maxFractionDigits !== undefined && Number(value.toFixed(maxFractionDigits)) !== value) {
        return maxFractionDigits === 0
          ? i18n.t('validation.integer')
          : i18n.t('validation.fractionDigits', { limit: maxFractionDigits });
      }
      if (value < minimum) {
        return i18n.t('validation.minimum', { limit: formatLimit(minimum) });
      }
      return value > maximum ? i18n.t('validation.maximum', { limit: formatLimit(maximum) }) : true;
    }
    const length = countCharacters(value);
    if (length < minLength) {
      return i18n.t('validation.minLength', { count: minLength });
    }
    return length > maxLength ? i18n.t('validation.maxLength', { count: maxLength }) : true;
  }

  return { validate: { validateLimits } };
}

/** Rules for a picker or number that must have a value. */
export const REQUIRED = { validate: { isPresent: (value) => !isBlank(value) || i18n.t('errors:required') } };

/** Shows an API error under its fields, or as the form's `root.server` error if it names none of them. */
export function showServerError(form, error) {
  const fieldErrors = Object.entries(error.fields ?? {}).filter(
    ([name]) => form.getValues(name) !== undefined,
  );
  fieldErrors.forEach(([name, code], index) =>
    form.setError(name, { message: translateError({ code }) }, { shouldFocus: index === 0 }),
  );
  if (fieldErrors.length === 0) {
    form.setError('root.server', { message: translateError(error) });
  }
}
