import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  buildRules,
  DateField,
  FormScreen,
  ListRow,
  MemberAvatar,
  FormLoader,
  TextField,
} from '../../../components';
import { useToday } from '../../../store';
import { useDirectoryRecord } from '../../../sync';
import { ScoreField } from '../components/Score';
import { useAssessment, useCreateAssessment, useUpdateAssessment } from '../hooks/growthQueries';

/** Edits `assessment`, or writes a new one about `memberId` if `assessment` is undefined. */
function AssessmentForm({ assessment, memberId }) {
  const { t } = useTranslation('growth');
  const navigation = useNavigation();
  const today = useToday();
  const member = useDirectoryRecord('members', memberId);
  const createAssessment = useCreateAssessment();
  const updateAssessment = useUpdateAssessment();
  const [newId] = useState(randomUUID);
  const form = useForm({ defaultValues: assessment ?? { score: null, comment: '', date: today } });

  async function saveAssessment({ score, comment, date, updatedAt }) {
    if (assessment) {
      await updateAssessment.mutateAsync({ id: assessment.id, score, comment, date, updatedAt });
    } else {
      await createAssessment.mutateAsync({ id: newId, memberId, score, comment, date });
    }
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(assessment ? 'assessments.edit' : 'assessments.new')}
      form={form}
      onSubmit={saveAssessment}
    >
      <ListRow
        leading={<MemberAvatar memberId={memberId} size={44} />}
        title={member?.name}
        subtitle={member?.position}
      />
      <ScoreField control={form.control} name="score" />
      <TextField
        multiline
        control={form.control}
        name="comment"
        rules={buildRules('AssessmentCreate', 'comment')}
        label={t('assessments.comment')}
        placeholder={t('assessments.commentPlaceholder')}
        hint={t('privacyNote')}
      />
      <DateField control={form.control} name="date" label={t('assessments.date')} />
    </FormScreen>
  );
}

export function AssessmentFormScreen({ route }) {
  const { assessmentId, memberId } = route.params;
  const { t } = useTranslation('growth');
  const query = useAssessment(assessmentId);
  if (!assessmentId) {
    return <AssessmentForm memberId={memberId} />;
  }
  return (
    <FormLoader title={t('assessments.edit')} query={query}>
      {(assessment) => <AssessmentForm assessment={assessment} memberId={assessment.memberId} />}
    </FormLoader>
  );
}
