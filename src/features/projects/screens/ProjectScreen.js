import FilePlus from 'lucide-react-native/icons/file-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipBar, IconButton, QueryView, Screen, Skeleton, SkeletonList } from '../../../components';
import { useIsOnline } from '../../../store';
import { useDirectoryRecord } from '../../../sync';
import { radii } from '../../../theme';
import { GenerateInvoiceSheet, InvoiceList, useUnbilledReport } from '../../invoices';
import { ProjectReport } from '../../reports';
import { DeleteProjectButton } from '../components/DeleteProjectButton';
import { LinkedTaskList } from '../components/LinkedTaskList';
import { ProjectHero } from '../components/ProjectHero';
import { useProject } from '../hooks/useProjects';

function GenerateInvoiceButton({ project }) {
  const { t } = useTranslation('projects');
  const isOnline = useIsOnline();
  const [isGenerating, setIsGenerating] = useState(false);
  const unbilled = useUnbilledReport().data?.projects.find(({ projectId }) => projectId === project.id);
  return (
    <>
      <Button
        icon={FilePlus}
        label={t('generateInvoice')}
        disabled={!isOnline}
        onPress={() => setIsGenerating(true)}
      />
      {isGenerating && (
        <GenerateInvoiceSheet
          projectId={project.id}
          projectName={project.name}
          unbilled={unbilled}
          onClose={() => setIsGenerating(false)}
        />
      )}
    </>
  );
}

export function ProjectScreen({ navigation, route }) {
  const { projectId } = route.params;
  const { t } = useTranslation('projects');
  const query = useProject(projectId);
  const cachedName = useDirectoryRecord('projects', projectId)?.name;
  const [tab, setTab] = useState('report');
  const canEdit = query.data?.canEdit;
  const tabs = ['report', 'tasks', ...(canEdit ? ['invoices'] : [])];
  const skeleton = (
    <SkeletonList rowCount={3}>
      <Skeleton height={124} radius={radii.hero} />
    </SkeletonList>
  );

  return (
    <Screen
      title={query.data?.name ?? cachedName ?? t('project')}
      actions={
        canEdit && (
          <>
            {query.data.taskCount === 0 && <DeleteProjectButton project={query.data} />}
            <IconButton
              icon={Pencil}
              label={t('editProject')}
              onPress={() => navigation.navigate('ProjectForm', { projectId })}
            />
          </>
        )
      }
      headerContent={
        <ChipBar
          isOnSurface
          options={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      footer={canEdit && <GenerateInvoiceButton project={query.data} />}
      hasTimerStrip
    >
      <QueryView query={query} skeleton={skeleton}>
        {(project) => (
          <>
            {tab === 'report' && (
              <ProjectReport
                project={project}
                header={<ProjectHero project={project} />}
                onRefresh={query.refetch}
              />
            )}
            {tab === 'tasks' && <LinkedTaskList link={{ projectId, clientId: project.clientId }} />}
            {tab === 'invoices' && <InvoiceList filter={{ projectId }} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
