import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  CardList,
  Column,
  EmptyState,
  FeatureSlot,
  MemberAvatar,
  QueryView,
  Row,
  SectionHeader,
} from '../../../components';
import { ElapsedTime } from '../../timer';
import { useActivityReport } from '../hooks/useReports';

function ActivityCard({ member }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { memberId, name, taskId, taskTitle, projectName, startedAt } = member;
  return (
    <Card onPress={taskId ? () => navigation.navigate('Task', { taskId }) : undefined}>
      <Row gap={12}>
        <MemberAvatar memberId={memberId} name={name} />
        <Column fill gap={1}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {name}
          </AppText>
          <AppText color={taskId ? 'body' : 'muted'} numberOfLines={2}>
            {taskTitle ?? t('activity.noTimer')}
          </AppText>
          {Boolean(projectName) && (
            <AppText variant="meta" numberOfLines={1}>
              {projectName}
            </AppText>
          )}
        </Column>
        {startedAt ? (
          <ElapsedTime startedAt={startedAt} variant="label" color="brandText" />
        ) : (
          <FeatureSlot name="memberStatus" memberId={memberId} />
        )}
      </Row>
    </Card>
  );
}

export function ActivityReport({ departmentId }) {
  const { t } = useTranslation('reports');
  const query = useActivityReport({ departmentId });
  return (
    <QueryView query={query}>
      {({ members }) => {
        const counts = { part: members.filter((member) => member.startedAt).length, total: members.length };
        return (
          <CardList
            data={members}
            query={query}
            keyExtractor={(member) => member.memberId}
            header={
              members.length > 0 && <SectionHeader variant="overline" title={t('activity.running', counts)} />
            }
            renderItem={({ item }) => <ActivityCard member={item} />}
            emptyState={
              <EmptyState
                icon={Users}
                title={t('activity.empty.title')}
                message={t('activity.empty.message')}
              />
            }
          />
        );
      }}
    </QueryView>
  );
}
