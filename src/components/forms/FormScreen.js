import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useIsOnline } from '../../store/hooks';
import { createStyles, spacing } from '../../theme';
import { Screen } from '../screen/Screen';
import { useConfirmDiscard } from '../sheets/useConfirm';
import { showErrorToast } from '../toast';
import { ScrollToFieldContext } from './FieldFrame';
import { SubmitButton } from './SubmitButton';

// Keeps the focused field above the pinned submit button.
const FOOTER_CLEARANCE = 110;

/**
 * A react-hook-form `form` with a pinned submit button, which asks before it discards unsaved input.
 * `onSubmit` saves and then navigates. The button is disabled offline unless `worksOffline` is set.
 */
export function FormScreen({ form, onSubmit, submitLabel, worksOffline = false, children, ...screenProps }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isOnline = useIsOnline();
  const { isDirty } = useFormState({ control: form.control });
  const isSavingRef = useRef(false);
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSavingRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  async function saveValues(values) {
    isSavingRef.current = true;
    try {
      await onSubmit(values);
    } catch (error) {
      // A member who left during the save cannot see the form's own error.
      if (!navigation.isFocused()) {
        showErrorToast(error);
      }
      throw error;
    } finally {
      isSavingRef.current = false;
    }
  }

  function scrollToField(view) {
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: y - spacing.gutter }),
    );
  }

  const submitButton = (
    <SubmitButton
      form={form}
      onSubmit={saveValues}
      label={submitLabel ?? t('save')}
      disabled={!isOnline && !worksOffline}
    />
  );
  return (
    <Screen footer={submitButton} avoidsKeyboard={false} {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={FOOTER_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollView: { backgroundColor: colors.surface },
  content: { gap: spacing.fieldGap, padding: spacing.gutter, paddingBottom: 32 },
}));
