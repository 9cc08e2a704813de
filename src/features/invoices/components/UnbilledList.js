import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FilePlus from 'lucide-react-native/icons/file-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Card,
  CardList,
  Column,
  EmptyState,
  ListRow,
  QueryView,
  Row,
  RowGroup,
  SectionHeader,
  Touchable,
} from '../../../components';
import { formatHoursAndMinutes, useFormat } from '../../../i18n/useFormat';
import { useRefetchOnTaskChange } from '../../../runtime';
import { useIsOnline } from '../../../store';
import { useDirectory } from '../../../sync';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { invoiceKeys } from '../api/queryKeys';
import { useUnbilledReport } from '../hooks/useInvoices';
import { GenerateInvoiceSheet } from './GenerateInvoiceSheet';

function UnbilledProjectCard({ project, onGenerate }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { formatDateRange, formatDuration, formatMoney } = useFormat();
  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('Project', { projectId: project.projectId })}
      >
        <Row wrap justify="space-between" style={styles.line}>
          <AppText variant="cardTitle" numberOfLines={2} style={styles.name}>
            {project.name}
          </AppText>
          <AppText variant="cardTitle" isTabular>
            {formatMoney(project.amount, project.currency)}
          </AppText>
        </Row>
        <Row wrap justify="space-between" style={styles.line}>
          <AppText numberOfLines={1} style={styles.name}>
            {project.clientName ?? t('projects:noClient')}
          </AppText>
          <AppText isTabular>{formatDuration(project.minutes)}</AppText>
        </Row>
      </Touchable>
      <Row wrap justify="space-between" style={styles.line}>
        <AppText variant="meta" style={styles.dates}>
          {formatDateRange(project.firstDate, project.lastDate)}
        </AppText>
        <Button
          variant="link"
          icon={FilePlus}
          label={t('unbilled.bill')}
          aria-label={`${t('unbilled.bill')}: ${project.name}`}
          disabled={!isOnline}
          onPress={onGenerate}
        />
      </Row>
    </Card>
  );
}

function UnassignedTaskCard({ task }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        title={task.title}
        subtitle={task.isDeleted && t('reports:deletedTask')}
        value={formatHoursAndMinutes(task.minutes)}
        onPress={() => navigation.navigate('Task', { taskId: task.taskId })}
      />
    </RowGroup>
  );
}

function buildItems({ projects, tasksWithoutProject }) {
  return [
    ...projects.map((project) => ({ type: 'project', id: project.projectId, project })),
    ...(tasksWithoutProject.length > 0 ? [{ type: 'heading', id: 'heading' }] : []),
    ...tasksWithoutProject.map((task) => ({ type: 'task', id: task.taskId, task })),
  ];
}

export function UnbilledList() {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { projects } = useDirectory();
  const query = useUnbilledReport();
  const [billedProject, setBilledProject] = useState(null);
  useRefetchOnTaskChange([invoiceKeys.unbilled]);

  function renderItem({ item }) {
    if (item.type === 'project') {
      return <UnbilledProjectCard project={item.project} onGenerate={() => setBilledProject(item.project)} />;
    }
    if (item.type === 'task') {
      return <UnassignedTaskCard task={item.task} />;
    }
    return (
      <Column>
        <SectionHeader title={t('unbilled.noProject')} />
        <AppText variant="meta">{t('unbilled.noProjectHint')}</AppText>
      </Column>
    );
  }

  return (
    <>
      <QueryView query={query}>
        {(report) => (
          <CardList
            data={buildItems(report)}
            query={query}
            getItemType={(item) => item.type}
            renderItem={renderItem}
            emptyState={
              <EmptyState
                icon={CircleCheck}
                title={t('unbilled.empty.title')}
                message={t('unbilled.empty.message')}
                actionLabel={t('projects:newProject')}
                onAction={projects.length === 0 ? () => navigation.navigate('ProjectForm') : undefined}
              />
            }
          />
        )}
      </QueryView>
      {billedProject && (
        <GenerateInvoiceSheet
          projectId={billedProject.projectId}
          projectName={billedProject.name}
          unbilled={billedProject}
          onClose={() => setBilledProject(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 2 },
  summary: { minHeight: MIN_TOUCH_SIZE, gap: 1 },
  line: { rowGap: 0 },
  dates: { flexGrow: 1, flexBasis: 120 },
  name: { flexShrink: 1 },
});
