import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Notice } from '../../../components';
import { translateError } from '../../../i18n';
import { useFormat } from '../../../i18n/useFormat';
import { countPageCharacters, findContentError, MAX_TEXT_LENGTH } from '../lib/contentRules';

const COUNTER_THRESHOLD = MAX_TEXT_LENGTH * 0.9;

function SaveErrorNotice({ editor }) {
  const { t } = useTranslation('wiki');
  const navigation = useNavigation();
  const { code, serverRecord: page } = editor.saveError;

  if (code === 'conflict' && page) {
    const showVersion = () =>
      navigation.navigate('WikiVersion', { pageId: page.id, number: page.versionNumber });
    return (
      <Notice
        title={t('conflict.title')}
        message={t('conflict.message', { name: page.updaterName })}
        actions={[
          { label: t('conflict.view'), onPress: showVersion },
          { label: t('conflict.overwrite'), onPress: () => editor.saveOverVersion(page.updatedAt) },
        ]}
      />
    );
  }
  const saveAsNewAction = { label: t('editor.saveAsNew'), onPress: () => editor.saveAsNewPage(null) };
  return (
    <Notice
      title={t('editor.notSaved')}
      message={translateError(editor.saveError)}
      actions={code === 'not_found' ? [saveAsNewAction] : []}
    />
  );
}

/** Says why the page cannot be saved, or how near its text is to the limit. `editor` is `usePageEditor`'s. */
export function EditorNotice({ editor }) {
  const { t } = useTranslation('wiki');
  const { formatNumber } = useFormat();
  const { content } = editor.values;
  const contentError = useMemo(() => findContentError(content), [content]);
  const characterCount = useMemo(() => countPageCharacters(content), [content]);

  if (editor.session.status === 'failed') {
    return (
      <Notice
        title={t('editor.failed')}
        message={t('editor.failedMessage')}
        actions={[{ label: t('retry'), onPress: editor.session.reloadEditor }]}
      />
    );
  }
  const counter = characterCount > COUNTER_THRESHOLD && (
    <AppText variant="meta" isTabular>
      {t('partOfTotal', { part: formatNumber(characterCount), total: formatNumber(MAX_TEXT_LENGTH) })}
    </AppText>
  );
  if (contentError) {
    const { linkText } = contentError;
    return (
      <Notice
        title={linkText && t('link.refused', { text: linkText })}
        message={translateError(contentError)}
      >
        {counter}
      </Notice>
    );
  }
  return editor.saveError ? <SaveErrorNotice editor={editor} /> : counter;
}
