import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildRules, showToast } from '../../../components';
import { EMPTY_CONTENT, findContentError } from '../lib/contentRules';
import { useDraft } from './useDraft';
import { useEditorSession } from './useEditorSession';
import { useCreatePage, useUpdatePage } from './wikiQueries';

/** The text and saving of `page`, or of a new page under `parentId`. `draftId` is `useDraft`'s argument. */
export function usePageEditor({ page, parentId, draftId }) {
  const { t } = useTranslation('wiki');
  const navigation = useNavigation();
  const createPage = useCreatePage();
  const updatePage = useUpdatePage();
  const { draft, setDraft, discardDraft } = useDraft(draftId);
  const [values, setValues] = useState(() => ({
    title: page?.title ?? '',
    content: page?.content ?? EMPTY_CONTENT,
    updatedAt: page?.updatedAt,
    ...draft,
    parentId: parentId ?? draft?.parentId ?? null,
  }));
  // The editor answers asynchronously, by which time the title in a closure may be out of date.
  const valuesRef = useRef(values);
  const isClosedRef = useRef(false);
  const [newPageId] = useState(randomUUID);
  const hasSentNewPageRef = useRef(false);
  const [titleError, setTitleError] = useState(null);
  const [saveError, setSaveError] = useState(null);
  const [isSaving, setIsSaving] = useState(false);

  function changeValues(changes) {
    if (!isClosedRef.current) {
      valuesRef.current = { ...valuesRef.current, ...changes };
      setValues(valuesRef.current);
      setDraft(valuesRef.current);
    }
  }

  const session = useEditorSession((content) => changeValues({ content }));

  function changeTitle(title) {
    setTitleError(null);
    changeValues({ title });
  }

  /** Deletes the draft, and keeps a late answer of the editor from writing it again. */
  function closeDraft() {
    isClosedRef.current = true;
    setDraft(undefined);
  }

  async function saveWith(sendPage) {
    const { title } = values;
    const titleResult = buildRules('WikiPageCreate', 'title').validate.validateLimits(title);
    if (titleResult !== true) {
      setTitleError(titleResult);
      return;
    }
    setSaveError(null);
    setIsSaving(true);
    // Text typed during the request would be deleted with the draft.
    session.runCommand('blur');
    try {
      const content = await session.readContent();
      if (content) {
        changeValues({ content });
      }
      if (content && !findContentError(content)) {
        showSavedPage(await sendPage({ title, content }));
      }
    } catch (error) {
      setSaveError(error);
    } finally {
      setIsSaving(false);
    }
  }

  function showSavedPage(savedPage) {
    closeDraft();
    showToast(t('editor.saved'));
    if (!navigation.isFocused()) {
      return;
    }
    if (savedPage.id === page?.id) {
      navigation.goBack();
    } else {
      navigation.replace('WikiPage', { pageId: savedPage.id });
    }
  }

  async function sendNewPage(newParentId, fields) {
    const isRetry = hasSentNewPageRef.current;
    hasSentNewPageRef.current = true;
    const newPage = await createPage.mutateAsync({ id: newPageId, parentId: newParentId, ...fields });
    // If only the response to an earlier attempt was lost, `newPage` has that attempt's text.
    return isRetry
      ? updatePage.mutateAsync({ pageId: newPageId, updatedAt: newPage.updatedAt, ...fields })
      : newPage;
  }

  const saveOverVersion = (updatedAt) =>
    saveWith((fields) => updatePage.mutateAsync({ pageId: page.id, updatedAt, ...fields }));
  const saveAsNewPage = (newParentId) => saveWith((fields) => sendNewPage(newParentId, fields));

  async function discardChanges() {
    if (await discardDraft()) {
      closeDraft();
      navigation.goBack();
    }
  }

  return {
    session,
    values,
    hasDraft: Boolean(draft),
    titleError,
    saveError,
    isSaving,
    changeTitle,
    discardChanges,
    saveOverVersion,
    saveAsNewPage,
    savePage: () => (page ? saveOverVersion(values.updatedAt) : saveAsNewPage(values.parentId)),
  };
}
