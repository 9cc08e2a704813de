import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  CardList,
  Column,
  EmptyState,
  MemberAvatar,
  ProgressBar,
  QueryView,
  Row,
  ScrollBody,
  SectionHeader,
  SkeletonList,
} from '../../../components';
import { useTeamProgress } from '../hooks/courseQueries';
import { calculateProgress } from '../lib/courseProgress';

function MemberProgressCard({ member, lessonCount }) {
  const { t } = useTranslation('courses');
  const progress = calculateProgress({ ...member, lessonCount });
  return (
    <Card>
      <Row gap={12}>
        <MemberAvatar memberId={member.memberId} name={member.name} size={36} />
        <Column fill gap={6}>
          <Row>
            <AppText variant="item" numberOfLines={1} style={{ flex: 1 }}>
              {member.name}
            </AppText>
            <AppText variant="meta" isTabular>
              {t('partOfTotal', { part: member.completedLessonCount, total: lessonCount })}
            </AppText>
          </Row>
          <ProgressBar progress={progress} color={progress === 1 ? 'success' : 'brand'} label={member.name} />
        </Column>
      </Row>
    </Card>
  );
}

/** `header` scrolls with the list. */
export function TeamProgress({ course, header }) {
  const { t } = useTranslation('courses');
  const query = useTeamProgress(course.id);
  const members = query.data;

  if (!members) {
    return (
      <ScrollBody>
        {header}
        <QueryView query={query} skeleton={<SkeletonList rowCount={3} />} />
      </ScrollBody>
    );
  }
  const finishedCount = members.filter((member) => member.completedLessonCount >= course.lessonCount).length;
  return (
    <CardList
      data={members}
      query={query}
      keyExtractor={(member) => member.memberId}
      header={
        <>
          {header}
          <SectionHeader
            variant="overline"
            title={t('team.summary', { part: finishedCount, total: members.length })}
          />
        </>
      }
      emptyState={<EmptyState icon={Users} title={t('team.emptyTitle')} message={t('team.emptyMessage')} />}
      renderItem={({ item }) => <MemberProgressCard member={item} lessonCount={course.lessonCount} />}
    />
  );
}
