import { randomUUID } from 'expo-crypto';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, IconButton, showErrorToast, useConfirm } from '../../../components';
import { useIsOnline } from '../../../store';
import { ChecklistField, EstimateField, TitleAndDescriptionFields } from '../components/ContentFields';
import { useCreateTemplate, useDeleteTemplate, useTemplates, useUpdateTemplate } from '../hooks/useTemplates';
import { convertTemplateToValues, normalizeFormValues } from '../lib/taskValues';

const EMPTY_TEMPLATE = { title: '', description: '', estimateMin: 0, checklist: [] };

/** Params: the `templateId` to edit, if any, from the list that the Templates screen has loaded. */
export function TemplateFormScreen({ navigation, route }) {
  const { t } = useTranslation('tasks');
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { data: templates } = useTemplates();
  const [template] = useState(() => templates?.find(({ id }) => id === route.params?.templateId));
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
