import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  buildRules,
  FormLoader,
  FormScreen,
  NumberField,
  REQUIRED,
  SelectField,
  TextField,
} from '../../../components';
import { useMemberValue } from '../../../store';
import { useClientOptions } from '../hooks/useClientOptions';
import { useCurrencies, useProject, useSaveProject } from '../hooks/useProjects';

const COMMON_CURRENCIES = ['EUR', 'PLN', 'UAH', 'USD', 'GBP'];

/** Offers the common currencies first. They and `currentCode` are there before the full list has loaded. */
function useCurrencyOptions(currentCode) {
  const currencies = useCurrencies().data?.items ?? [];
  const namesByCode = new Map(currencies.map(({ code, name }) => [code, name]));
  const codes = new Set([...COMMON_CURRENCIES, currentCode, ...namesByCode.keys()]);
  return [...codes].map((code) => ({ value: code, label: code, subtitle: namesByCode.get(code) }));
}

function ProjectForm({ project, clientId = null }) {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const [newId] = useState(randomUUID);
  const [lastCurrency, setLastCurrency] = useMemberValue('lastProjectCurrency', COMMON_CURRENCIES[0]);
  const { mutateAsync: saveProject } = useSaveProject();
  const defaultValues = project
    ? {
        id: project.id,
        updatedAt: project.updatedAt,
        name: project.name,
        clientId: project.clientId,
        hourlyRate: Number(project.hourlyRate),
        currency: project.currency,
      }
    : { id: newId, name: '', clientId, hourlyRate: null, currency: lastCurrency };
  const form = useForm({ defaultValues });
  const { control } = form;
  const clientOptions = useClientOptions(defaultValues.clientId);
  const currencyOptions = useCurrencyOptions(defaultValues.currency);

  async function submitProject({ hourlyRate, ...values }) {
    await saveProject({ ...values, hourlyRate: hourlyRate.toFixed(2) });
    setLastCurrency(values.currency);
    navigation.goBack();
  }

  return (
    <FormScreen title={project ? t('editProject') : t('newProject')} form={form} onSubmit={submitProject}>
      <TextField
        control={control}
        name="name"
        label={t('form.name')}
        rules={buildRules('ProjectCreate', 'name')}
      />
      <SelectField
        control={control}
        name="clientId"
        label={t('client')}
        placeholder={t('noClient')}
        hint={project && t('form.clientHint')}
        options={clientOptions}
        isClearable
      />
      <NumberField
        control={control}
        name="hourlyRate"
        label={t('form.hourlyRate')}
        hint={t('form.hourlyRateHint')}
        rules={buildRules('ProjectCreate', 'hourlyRate', { isRequired: true, maxFractionDigits: 2 })}
      />
      <SelectField
        control={control}
        name="currency"
        label={t('form.currency')}
        rules={REQUIRED}
        options={currencyOptions}
      />
    </FormScreen>
  );
}

/** Edits `projectId`, or creates a project, for `clientId` if that is given. */
export function ProjectFormScreen({ route }) {
  const { projectId, clientId } = route.params ?? {};
  const { t } = useTranslation('projects');
  const query = useProject(projectId);
  return projectId ? (
    <FormLoader title={t('editProject')} query={query}>
      {(project) => <ProjectForm project={project} />}
    </FormLoader>
  ) : (
    <ProjectForm clientId={clientId} />
  );
}
