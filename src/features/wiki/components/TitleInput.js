import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, typography, useTheme } from '../../../theme';

/** A page's title. It wraps, but holds no line break: Return submits, and a pasted one becomes a space. */
export function TitleInput({ value, onChangeText, ...inputProps }) {
  const styles = useStyles();
  const { t } = useTranslation('wiki');
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      multiline
      scrollEnabled={false}
      submitBehavior="blurAndSubmit"
      returnKeyType="next"
      aria-label={t('editor.titleLabel')}
      placeholder={t('editor.titleLabel')}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.brand}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={1.5}
      autoFocus={value === ''}
      value={value}
      onChangeText={(text) => onChangeText(text.replace(/[\r\n]+/g, ' '))}
      style={styles.input}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    ...typography.display,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 7,
    color: colors.title,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
