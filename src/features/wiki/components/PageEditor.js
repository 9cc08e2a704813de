import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Button, FieldError, IconButton, Screen } from '../../../components';
import { useServices } from '../../../runtime';
import { useIsOnline } from '../../../store';
import { createStyles, MIN_TOUCH_SIZE, spacing, useTheme } from '../../../theme';
import { usePageEditor } from '../hooks/usePageEditor';
import { usePageTree } from '../hooks/wikiQueries';
import { buildEditorCss } from '../lib/contentStyle';
import { ArticleBody, ArticleSkeleton } from './Article';
import { EditorNotice } from './EditorNotice';
import { EditorToolbar } from './EditorToolbar';
import { PageContent } from './PageContent';
import { TitleInput } from './TitleInput';

function ParentLabel({ parentId }) {
  const { t } = useTranslation('wiki');
  const parent = usePageTree().data?.find((page) => page.id === parentId);
  return (
    parent && (
      <AppText variant="meta" numberOfLines={1}>
        {t('editor.parent', { title: parent.title })}
      </AppText>
    )
  );
}

function EditorBody({ session, content, isSaving }) {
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
    <View style={[styles.surface, isSaving && styles.locked]}>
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
export function PageEditor({ page, parentId, draftId }) {
  const styles = useStyles();
  const { t } = useTranslation('wiki');
  const isOnline = useIsOnline();
  const editor = usePageEditor({ page, parentId, draftId });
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
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.heading}
        contentContainerStyle={styles.headingContent}
      >
        <EditorNotice editor={editor} />
        {!page && values.parentId && <ParentLabel parentId={values.parentId} />}
        <TitleInput
          value={values.title}
          editable={!editor.isSaving}
          onChangeText={editor.changeTitle}
          onSubmitEditing={() => session.status === 'ready' && session.runCommand('focus', 'end')}
        />
        <FieldError message={editor.titleError} />
      </ScrollView>
      <EditorBody session={session} content={values.content} isSaving={editor.isSaving} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  surface: { flex: 1, backgroundColor: colors.surface },
  locked: { pointerEvents: 'none' },
  // A long title or a notice in large text scrolls, so that the page's text keeps its room.
  heading: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '50%',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  headingContent: { gap: 4, paddingHorizontal: spacing.gutter, paddingTop: 10, paddingBottom: 4 },
  saveButton: { minHeight: MIN_TOUCH_SIZE, marginRight: 10, paddingHorizontal: 16, paddingVertical: 0 },
}));
