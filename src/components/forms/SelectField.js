import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDirectory } from '../../sync/hooks';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { MemberAvatar } from '../Avatar';
import { IconButton } from '../Button';
import { FeatureSlot } from '../FeatureSlot';
import { OptionSheet } from '../sheets/OptionSheet';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';
import { InputFrame } from './Input';

/** Looks like an input and opens a picker. With `onClear`, a chosen value has a button that removes it. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon: Icon = ChevronDown,
  maxFontSizeMultiplier = 2,
  hasError,
  disabled,
  onPress,
  onClear,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isClearable = Boolean(onClear && text) && !disabled;
  return (
    <InputFrame hasError={hasError}>
      <Touchable
        aria-label={text ? `${label}: ${text}` : label}
        disabled={disabled}
        onPress={onPress}
        style={styles.button}
      >
        <AppText
          variant="message"
          color={text ? 'title' : 'placeholder'}
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.text}
        >
          {text || (placeholder ?? t('choose'))}
        </AppText>
        {!isClearable && <Icon size={18} color={colors.muted} />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon={X}
          size={18}
          color="muted"
          label={t('clearField', { label })}
          onPress={onClear}
          style={styles.clear}
        />
      )}
    </InputFrame>
  );
}

/** `options` and `isMultiple` are those of `OptionSheet`. `isClearable` allows null. */
export function SelectField({
  control,
  name,
  rules,
  label,
  hint,
  options,
  isMultiple,
  isClearable,
  style,
  ...buttonProps
}) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules });
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = isMultiple ? value : [value];
  const selectedOptions = options.filter((option) => selectedValues.includes(option.value));

  return (
    <FieldFrame ref={ref} label={label} hint={hint} errorMessage={fieldState.error?.message} style={style}>
      <PickerButton
        label={label}
        text={selectedOptions.map((option) => option.label).join(', ')}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(isMultiple ? [] : null) : undefined}
        {...buttonProps}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          isMultiple={isMultiple}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

/** Returns the active members as options. `keptIds` lists deactivated ones that are already chosen. */
export function useMemberOptions(keptIds = []) {
  return useDirectory()
    .members.filter((member) => member.active || keptIds.includes(member.id))
    .map((member) => ({
      value: member.id,
      label: member.name,
      subtitle: member.position,
      leading: <MemberAvatar memberId={member.id} size={36} />,
      accessory: <FeatureSlot name="memberStatus" memberId={member.id} />,
    }));
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 46, flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1, marginVertical: 8, fontSize: 16 },
  clear: { marginRight: -12 },
});
