import { Platform } from 'react-native';

import { buildRules, NumberField } from '../../../components';

// A goal can be negative, and the decimal pad has no minus sign.
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

/** A required number within the limits that every goal value shares. `validate` adds rules. */
export function GoalValueField({ validate, ...fieldProps }) {
  const limitRules = buildRules('CheckInCreate', 'value', { isRequired: true });
  const rules = { validate: { ...limitRules.validate, ...validate } };
  return <NumberField keyboardType={KEYBOARD_TYPE} rules={rules} {...fieldProps} />;
}
