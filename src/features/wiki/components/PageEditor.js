import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { Button, FieldError, IconButton, Screen } from '../../../components';
import { useServices } from '../../../runtime';
import { useIsOnline } from '../../../store';
import { createStyles, MIN_TOUCH_SIZE, spacing, typography, useTheme } from '../../../theme';
import { usePageEditor } from '../hooks/usePageEditor';
import { buildEditorCss } from '../lib/contentStyle';
import { ArticleBody, ArticleSkeleton } from './Article';
import { EditorNotice } from './EditorNotice';
import { EditorToolbar } from './EditorToolbar';
import { PageContent } from './PageContent';

function EditorBody({ session, content }) {
  const styles = useStyles();
  const { t } = useTranslation('wiki');
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const { RichTextEditor } = useServices();

  if (session.status === 'failed') {
    return (
      <ArticleBody>
        <PageContent content={content} />
      </ArticleBody>
    );
  }
  const css = buildEditorCss(theme, { fontScale, placeholder: t('editor.placeholder') });
  return (
    <View style={styles.surface}>
      <RichTextEditor initialContent={content} css={css} {...session.editorProps} />
      {session.status === 'ready' ? (
        <EditorToolbar formatState={session.formatState} onCommand={session.runCommand} />
      ) : (
        <View style={StyleSheet.absoluteFill}>
          <ArticleSkeleton />
        </View>
      )}
    </View>
  );
}

/** Edits `page`, or a new page under `parentId`. Leaving keeps the draft, so Back needs no prompt. */
export function PageEditor({ page, parentId }) {
  const styles = useStyles();
  const { t } = useTranslation('wiki');
  const { colors, isDark } = useTheme();
  const isOnline = useIsOnline();
  const editor = usePageEditor(page, parentId);
  const { session, values } = editor;

  const actions = (
    <>
      {editor.hasDraft && (
        <IconButton
          icon={Trash}
          color="muted"
          size={20}
          label={t('draft.discard')}
          onPress={editor.discardChanges}
        />
      )}
      <Button
        label={t('save')}
        isLoading={editor.isSaving}
        disabled={session.status !== 'ready' || !isOnline}
        onPress={editor.savePage}
        style={styles.saveButton}
      />
    </>
  );

  return (
    <Screen title={t(page ? 'editor.title' : 'newPage')} actions={actions} hasTimerStrip={false}>
      <View style={styles.heading}>
        <EditorNotice editor={editor} />
        <TextInput
          aria-label={t('editor.titleLabel')}
          placeholder={t('editor.titleLabel')}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.brand}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.5}
          autoFocus={values.title === ''}
          value={values.title}
          onChangeText={editor.changeTitle}
          returnKeyType="next"
          onSubmitEditing={() => session.status === 'ready' && session.runCommand('focus', 'end')}
          style={styles.titleInput}
        />
        <FieldError message={editor.titleError} />
      </View>
      <EditorBody session={session} content={values.content} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  surface: { flex: 1, backgroundColor: colors.surface },
  heading: {
    gap: 4,
    paddingHorizontal: spacing.gutter,
    paddingTop: 10,
    paddingBottom: 4,
    backgroundColor: colors.surface,
  },
  titleInput: {
    ...typography.display,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.title,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  saveButton: { minHeight: MIN_TOUCH_SIZE, marginRight: 10, paddingHorizontal: 16 },
}));
