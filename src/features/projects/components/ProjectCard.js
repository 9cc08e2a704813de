import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Column, IconTile, Pill, ProgressBar, Row } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useTheme } from '../../../theme';

export function ProjectCard({ project, hasClientName = false }) {
  const { t } = useTranslation('projects');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatDuration } = useFormat();
  const isClosed = project.status === 'closed';

  return (
    <Card onPress={() => navigation.navigate('Project', { projectId: project.id })}>
      <Row gap={12}>
        <IconTile icon={FolderKanban} tone={isClosed ? 'grey' : 'blue'} size={40} />
        <Column fill gap={1}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {project.name}
          </AppText>
          {hasClientName && <AppText numberOfLines={1}>{project.clientName ?? t('noClient')}</AppText>}
          <Row wrap style={{ columnGap: 12, rowGap: 0 }}>
            <AppText variant="meta">
              {t('logged', { duration: formatDuration(project.loggedMinutes) })}
            </AppText>
            {project.unbilledMinutes > 0 && (
              <AppText variant="meta" color="brandText">
                {t('unbilled', { duration: formatDuration(project.unbilledMinutes) })}
              </AppText>
            )}
          </Row>
        </Column>
        {isClosed ? <Pill label={t('status.closed')} /> : <ChevronRight size={18} color={colors.control} />}
      </Row>
      {project.taskCount > 0 && (
        <Column gap={5}>
          <Row justify="space-between">
            <AppText variant="meta">{t('tasksDone')}</AppText>
            <AppText variant="pill" isTabular>
              {t('partOfTotal', { part: project.doneTaskCount, total: project.taskCount })}
            </AppText>
          </Row>
          <ProgressBar progress={project.doneTaskCount / project.taskCount} label={t('tasksDone')} />
        </Column>
      )}
    </Card>
  );
}
