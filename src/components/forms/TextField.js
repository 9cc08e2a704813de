import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatHoursAndMinutes } from '../../i18n/useFormat';
import { parseDecimal, parseDuration } from '../../lib/parseInput';
import { IconButton } from '../Button';
import { FieldFrame } from './FieldFrame';
import { Input } from './Input';

function LabelledInput({ controller, label, hint, style, ...inputProps }) {
  const { ref, onBlur } = controller.field;
  const { error } = controller.fieldState;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={error?.message} style={style}>
      <Input ref={ref} aria-label={label} hasError={Boolean(error)} onBlur={onBlur} {...inputProps} />
    </FieldFrame>
  );
}

export function TextField({ control, name, rules, ...inputProps }) {
  const controller = useController({ control, name, rules });
  const { value, onChange } = controller.field;
  return (
    <LabelledInput controller={controller} value={value ?? ''} onChangeText={onChange} {...inputProps} />
  );
}

export function PasswordField(fieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          size={20}
          color="muted"
          label={isVisible ? t('hidePassword') : t('showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}

/** Its form value is the parsed number, null while it is empty, and NaN while it cannot be parsed. */
function ParsedField({ control, name, rules, parseText, formatValue, invalidMessage, ...inputProps }) {
  const validate = { isParsed: (value) => !Number.isNaN(value) || invalidMessage, ...rules?.validate };
  const controller = useController({ control, name, rules: { ...rules, validate } });
  const { value, onChange } = controller.field;
  const [typedText, setTypedText] = useState(null);

  const convertText = (text) => (text.trim() === '' ? null : (parseText(text) ?? NaN));
  const isTypedTextCurrent = typedText !== null && Object.is(convertText(typedText), value);
  const formattedValue = Number.isFinite(value) ? formatValue(value) : '';

  function changeText(text) {
    setTypedText(text);
    onChange(convertText(text));
  }

  return (
    <LabelledInput
      controller={controller}
      value={isTypedTextCurrent ? typedText : formattedValue}
      onChangeText={changeText}
      autoCorrect={false}
      {...inputProps}
    />
  );
}

/** Accepts a decimal point or comma. */
export function NumberField(fieldProps) {
  const { t } = useTranslation();
  return (
    <ParsedField
      keyboardType="decimal-pad"
      parseText={parseDecimal}
      formatValue={String}
      invalidMessage={t('validation.number')}
      {...fieldProps}
    />
  );
}

/** Its form value is in minutes. */
export function DurationField(fieldProps) {
  const { t } = useTranslation();
  return (
    <ParsedField
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      hint={t('durationHint')}
      parseText={parseDuration}
      formatValue={formatHoursAndMinutes}
      invalidMessage={t('validation.duration')}
      {...fieldProps}
    />
  );
}
