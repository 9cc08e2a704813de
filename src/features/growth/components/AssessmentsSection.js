import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Column,
  MemberAvatar,
  QueryView,
  RecordMenu,
  Row,
  SectionHeader,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useIsOnline } from '../../../store';
import { useDirectoryRecord } from '../../../sync';
import { createStyles, useTheme } from '../../../theme';
import { useAssessments, useDeleteAssessment } from '../hooks/growthQueries';
import { ScoreSummary } from './Score';
import { EmptySection, SectionSkeleton } from './SectionStates';

function TimelineEntry({ assessment, isLast }) {
  const styles = useStyles();
  const { t } = useTranslation('growth');
  const navigation = useNavigation();
  const date = useFormat().formatDate(assessment.date);
  const reviewer = useDirectoryRecord('members', assessment.reviewerId);
  const deleteAssessment = useDeleteAssessment();

  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <MemberAvatar memberId={assessment.reviewerId} size={32} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Column fill gap={4} style={!isLast && styles.spacedContent}>
        <Row>
          <Column fill gap={2}>
            <ScoreSummary score={assessment.score} />
            <AppText variant="meta">{[reviewer?.name, date].filter(Boolean).join(' · ')}</AppText>
          </Column>
          {assessment.canEdit && (
            <RecordMenu
              name={t('assessments.dated', { date })}
              color="muted"
              style={styles.menu}
              onEdit={() => navigation.navigate('AssessmentForm', { assessmentId: assessment.id })}
              deleteMessage={t('assessments.deleteMessage')}
              onDelete={() => deleteAssessment.mutateAsync(assessment.id)}
            />
          )}
        </Row>
        {Boolean(assessment.comment) && <AppText>{assessment.comment}</AppText>}
      </Column>
    </View>
  );
}

function Timeline({ items, canCreate }) {
  const styles = useStyles();
  const { t } = useTranslation('growth');
  if (items.length === 0) {
    const message = t(canCreate ? 'assessments.emptyEditor' : 'assessments.emptyReader');
    return <EmptySection icon={Star} tone="amber" title={t('assessments.emptyTitle')} message={message} />;
  }
  return (
    <Card style={styles.timeline}>
      {items.map((assessment, index) => (
        <TimelineEntry key={assessment.id} assessment={assessment} isLast={index === items.length - 1} />
      ))}
    </Card>
  );
}

export function AssessmentsSection({ memberId, title }) {
  const styles = useStyles();
  const { t } = useTranslation('growth');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useAssessments(memberId);
  return (
    <>
      <SectionHeader
        title={title ?? t('assessments.title')}
        actionLabel={query.data?.canCreate && isOnline && t('assessments.add')}
        onAction={() => navigation.navigate('AssessmentForm', { memberId })}
      />
      <QueryView query={query} skeleton={<SectionSkeleton />}>
        {(assessments) => <Timeline {...assessments} />}
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('assessments.showEarlier')}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
      <Row gap={6}>
        <Lock size={13} color={colors.muted} />
        <AppText variant="meta" style={styles.privacyNote}>
          {t('privacyNote')}
        </AppText>
      </Row>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  timeline: { gap: 0 },
  entry: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: 4, borderRadius: 1, backgroundColor: colors.border },
  spacedContent: { paddingBottom: 18 },
  menu: { marginVertical: -4, marginRight: -10 },
  privacyNote: { flex: 1 },
}));
