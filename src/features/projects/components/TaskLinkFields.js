import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice, SelectField } from '../../../components';
import { useDirectory } from '../../../sync';
import { useClientOptions } from '../hooks/useClientOptions';

/** The task form's client and project pickers. `task` is the saved task, if the form edits one. */
export function TaskLinkFields({ form, task }) {
  const { t } = useTranslation('projects');
  const { control, getValues, setValue } = form;
  const { clients, projects } = useDirectory();
  const [clientId, projectId] = useWatch({ control, name: ['clientId', 'projectId'] });
  const clientOptions = useClientOptions(clientId);
  const findClient = (id) => clients.find((client) => client.id === id);
  const findProject = (id) => projects.find((project) => project.id === id);

  const isOffered = (project) => project.status === 'active' && !findClient(project.clientId)?.isArchived;
  const projectOptions = projects
    .filter((project) => isOffered(project) || [projectId, task?.projectId].includes(project.id))
    .map((project) => ({
      value: project.id,
      label: project.name,
      subtitle: findClient(project.clientId)?.name,
    }));
  const movesLoggedTime = task?.loggedMinutes > 0 && projectId !== task.projectId;

  function adoptProjectClient() {
    const projectClientId = findProject(getValues('projectId'))?.clientId;
    if (projectClientId) {
      setValue('clientId', projectClientId, { shouldDirty: true });
    }
  }

  function clearProjectOfOtherClient() {
    const projectClientId = findProject(getValues('projectId'))?.clientId;
    if (projectClientId && projectClientId !== getValues('clientId')) {
      setValue('projectId', null, { shouldDirty: true });
    }
  }

  return (
    <>
      <SelectField
        control={control}
        name="projectId"
        rules={{ onChange: adoptProjectClient }}
        label={t('project')}
        placeholder={t('noProject')}
        options={projectOptions}
        isClearable
      />
      {movesLoggedTime && (
        <Notice
          title={t('moveWarning.title')}
          message={
            projectId
              ? t('moveWarning.toProject', { name: findProject(projectId)?.name })
              : t('moveWarning.toNoProject')
          }
        />
      )}
      <SelectField
        control={control}
        name="clientId"
        rules={{ onChange: clearProjectOfOtherClient }}
        label={t('client')}
        placeholder={t('noClient')}
        options={clientOptions}
        isClearable
      />
    </>
  );
}
