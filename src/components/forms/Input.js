import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { createContext, createElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createStyles, radii, useTheme } from '../../theme';
import { IconButton } from '../Button';

/** A bottom sheet needs its own text input to stay above the keyboard. */
export const TextInputComponentContext = createContext(TextInput);

/** The box of a text input or select. */
export function InputFrame({ isFocused, hasError, isRound, style, ...viewProps }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        isRound && styles.round,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      {...viewProps}
    />
  );
}

/** A text input outside a form. In a form, use `TextField`. */
export function Input({
  leading,
  trailing,
  hasError,
  isRound,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputFrame isFocused={isFocused} hasError={hasError} isRound={isRound} style={style}>
      {leading}
      {createElement(use(TextInputComponentContext), {
        placeholderTextColor: colors.placeholder,
        cursorColor: colors.brand,
        keyboardAppearance: isDark ? 'dark' : 'light',
        maxFontSizeMultiplier: 2,
        style: [styles.input, inputProps.multiline && styles.multiline, inputStyle],
        onFocus: (event) => {
          setIsFocused(true);
          onFocus?.(event);
        },
        onBlur: (event) => {
          setIsFocused(false);
          onBlur?.(event);
        },
        ...inputProps,
      })}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </InputFrame>
  );
}

export function SearchField({ value, onChangeText, placeholder, ...inputProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Input
      aria-label={placeholder ?? t('search')}
      placeholder={placeholder ?? t('search')}
      value={value}
      onChangeText={onChangeText}
      maxLength={200}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Search size={18} color={colors.muted} />}
      trailing={
        value !== '' && (
          <IconButton icon={X} size={18} color="muted" label={t('clear')} onPress={() => onChangeText('')} />
        )
      }
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  frame: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: isDark ? colors.mutedSurface : colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.mutedSurface,
  },
  round: { paddingHorizontal: 18, borderRadius: radii.sheet },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 12,
    fontSize: 16,
    color: colors.title,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  trailing: { marginRight: -12 },
}));
