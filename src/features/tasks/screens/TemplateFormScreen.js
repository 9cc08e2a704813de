import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormLoader, FormScreen, IconButton, showErrorToast, useConfirm } from '../../../components';
import { useIsOnline } from '../../../store';
import { ChecklistField, EstimateField, TitleAndDescriptionFields } from '../components/ContentFields';
import { useCreateTemplate, useDeleteTemplate, useTemplates, useUpdateTemplate } from '../hooks/useTemplates';
import { convertTemplateToValues, EMPTY_TEMPLATE, normalizeFormValues } from '../lib/taskValues';

function TemplateForm({ currentTemplate }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  // The version that the form was opened with, so that a colleague's edit meanwhile conflicts.
  const [template] = useState(currentTemplate);
  const [newId] = useState(randomUUID);
  const form = useForm({ defaultValues: convertTemplateToValues(template ?? EMPTY_TEMPLATE) });
  const creation = useCreateTemplate();
  const update = useUpdateTemplate();
  const deletion = useDeleteTemplate();

  async function saveTemplate(values) {
    const { checklist, ...fields } = normalizeFormValues(values);
    const body = { ...fields, checklist: checklist.map((item) => item.title) };
    await (template
      ? update.mutateAsync({ ...body, id: template.id, updatedAt: template.updatedAt })
      : creation.mutateAsync({ ...body, id: newId }));
    navigation.goBack();
  }

  async function confirmDeletion() {
    const title = t('templates.deletePrompt', { title: template.title });
    if (await confirm({ title, message: t('templates.deleteMessage'), confirmLabel: t('delete') })) {
      deletion.mutate(template.id, { onSuccess: () => navigation.goBack(), onError: showErrorToast });
    }
  }

  const deleteButton = template && (
    <IconButton
      icon={Trash}
      color="danger"
      label={t('delete')}
      disabled={!isOnline}
      onPress={confirmDeletion}
    />
  );
  return (
    <FormScreen
      form={form}
      title={template ? t('templates.edit') : t('templates.new')}
      actions={deleteButton}
      onSubmit={saveTemplate}
    >
      <TitleAndDescriptionFields control={form.control} />
      <EstimateField control={form.control} />
      <ChecklistField control={form.control} />
    </FormScreen>
  );
}

/** Params: the `templateId` to edit, if any. */
export function TemplateFormScreen({ route }) {
  const { t } = useTranslation('tasks');
  const query = useTemplates();
  const templateId = route.params?.templateId;
  return templateId ? (
    <FormLoader title={t('templates.edit')} query={query}>
      {(templates) => <TemplateForm currentTemplate={templates.find(({ id }) => id === templateId)} />}
    </FormLoader>
  ) : (
    <TemplateForm />
  );
}
