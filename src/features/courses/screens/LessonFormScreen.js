import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  buildRules,
  FieldError,
  FormScreen,
  Markdown,
  FormLoader,
  Segments,
  TextField,
} from '../../../components';
import { useCreateLesson, useLesson, useUpdateLesson } from '../hooks/courseQueries';

function BodyPreview({ form }) {
  const { t } = useTranslation('courses');
  const body = useWatch({ control: form.control, name: 'body' });
  return body.trim() ? <Markdown text={body} /> : <AppText color="muted">{t('lesson.emptyPreview')}</AppText>;
}

/** Edits `lesson`, or adds one to `courseId` if `lesson` is undefined. */
function LessonForm({ lesson, courseId }) {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const createLesson = useCreateLesson();
  const updateLesson = useUpdateLesson();
  const [newId] = useState(randomUUID);
  const [isPreview, setIsPreview] = useState(false);
  const form = useForm({ defaultValues: lesson ?? { title: '', body: '' } });

  async function saveLesson({ title, body, updatedAt }) {
    if (lesson) {
      await updateLesson.mutateAsync({ id: lesson.id, title, body, updatedAt });
    } else {
      await createLesson.mutateAsync({ id: newId, courseId, title, body });
    }
    navigation.goBack();
  }

  return (
    <FormScreen title={t(lesson ? 'lesson.edit' : 'lesson.new')} form={form} onSubmit={saveLesson}>
      <TextField
        control={form.control}
        name="title"
        rules={buildRules('LessonCreate', 'title')}
        label={t('titleField')}
      />
      <Segments
        options={[
          { value: false, label: t('lesson.write') },
          { value: true, label: t('lesson.preview') },
        ]}
        value={isPreview}
        onChange={setIsPreview}
      />
      {isPreview ? (
        <>
          <FieldError message={form.formState.errors.body?.message} />
          <BodyPreview form={form} />
        </>
      ) : (
        <TextField
          multiline
          control={form.control}
          name="body"
          rules={buildRules('LessonCreate', 'body')}
          label={t('lesson.body')}
          hint={t('lesson.markdownHint')}
          inputStyle={styles.body}
        />
      )}
    </FormScreen>
  );
}

export function LessonFormScreen({ route }) {
  const { lessonId, courseId } = route.params;
  const { t } = useTranslation('courses');
  const query = useLesson(lessonId);
  if (!lessonId) {
    return <LessonForm courseId={courseId} />;
  }
  return (
    <FormLoader title={t('lesson.edit')} query={query}>
      {(lesson) => <LessonForm lesson={lesson} />}
    </FormLoader>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 280 } });
