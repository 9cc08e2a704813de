import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipBar, IconButton, QueryView, Screen, Skeleton, SkeletonList } from '../../../components';
import { useRefetchOnTaskChange } from '../../../runtime';
import { useDirectoryRecord } from '../../../sync';
import { radii } from '../../../theme';
import { GenerateInvoiceButton, InvoiceList } from '../../invoices';
import { ProjectReport, reportKeys } from '../../reports';
import { projectKeys } from '../api/queryKeys';
import { LinkedTaskList } from '../components/LinkedTaskList';
import { ProjectActionSheet } from '../components/ProjectActionSheet';
import { ProjectHero } from '../components/ProjectHero';
import { useProject } from '../hooks/useProjects';

export function ProjectScreen({ navigation, route }) {
  const { projectId } = route.params;
  const { t } = useTranslation('projects');
  const query = useProject(projectId);
  useRefetchOnTaskChange([projectKeys.detail(projectId), projectKeys.taskLists, reportKeys.projects]);
  const cachedName = useDirectoryRecord('projects', projectId)?.name;
  const [tab, setTab] = useState('report');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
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
            <IconButton
              icon={Pencil}
              label={t('editProject')}
              onPress={() => navigation.navigate('ProjectForm', { projectId })}
            />
            <IconButton icon={Ellipsis} label={t('moreActions')} onPress={() => setIsSheetOpen(true)} />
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
      {isSheetOpen && <ProjectActionSheet project={query.data} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
