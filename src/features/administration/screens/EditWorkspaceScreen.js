import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildRules, FormLoader, FormScreen, SelectField, showToast, TextField } from '../../../components';
import { LanguageField } from '../components/fields';
import { useTimeZones, useUpdateWorkspace, useWorkspace } from '../hooks/useAdministration';

function WorkspaceForm({ workspace, timeZones }) {
  const { t } = useTranslation('administration');
  const navigation = useNavigation();
  const updateWorkspace = useUpdateWorkspace();
  const { name, defaultLocale, timeZone, updatedAt } = workspace;
  const form = useForm({ defaultValues: { name, defaultLocale, timeZone, updatedAt } });

  async function saveWorkspace(values) {
    await updateWorkspace.mutateAsync(values);
    showToast(t('saved'));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('workspace.title')} form={form} onSubmit={saveWorkspace}>
      <TextField
        control={form.control}
        name="name"
        rules={buildRules('WorkspaceUpdate', 'name')}
        label={t('workspace.name')}
      />
      <LanguageField
        control={form.control}
        name="defaultLocale"
        label={t('workspace.language')}
        hint={t('workspace.languageHint')}
      />
      <SelectField
        control={form.control}
        name="timeZone"
        label={t('people:timeZone')}
        hint={t('workspace.timeZoneHint')}
        // A zone stored under an old name is not among the options.
        placeholder={timeZone}
        options={timeZones.map((zone) => ({ value: zone.name, label: zone.label, subtitle: zone.name }))}
      />
    </FormScreen>
  );
}

export function EditWorkspaceScreen() {
  const { t } = useTranslation('administration');
  const workspaceQuery = useWorkspace();
  const timeZonesQuery = useTimeZones();
  return (
    <FormLoader title={t('workspace.title')} query={workspaceQuery}>
      {(workspace) => (
        <FormLoader title={t('workspace.title')} query={timeZonesQuery}>
          {({ items }) => <WorkspaceForm workspace={workspace} timeZones={items} />}
        </FormLoader>
      )}
    </FormLoader>
  );
}
