import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildRules, FormScreen, FormLoader, SwitchField, TextField } from '../../../components';
import { useCourse, useCreateCourse, useUpdateCourse } from '../hooks/courseQueries';

/** Edits `course`, or creates one if it is undefined. */
function CourseForm({ course }) {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const createCourse = useCreateCourse();
  const updateCourse = useUpdateCourse();
  const [newId] = useState(randomUUID);
  const form = useForm({ defaultValues: course ?? { title: '', description: '', isOnboarding: false } });

  async function saveCourse({ title, description, isOnboarding, updatedAt }) {
    if (course) {
      await updateCourse.mutateAsync({ id: course.id, title, description, isOnboarding, updatedAt });
      navigation.goBack();
    } else {
      await createCourse.mutateAsync({ id: newId, title, description, isOnboarding });
      navigation.replace('Course', { courseId: newId });
    }
  }

  return (
    <FormScreen title={t(course ? 'course.edit' : 'course.new')} form={form} onSubmit={saveCourse}>
      <TextField
        control={form.control}
        name="title"
        rules={buildRules('CourseCreate', 'title')}
        label={t('titleField')}
      />
      <TextField
        multiline
        control={form.control}
        name="description"
        rules={buildRules('CourseCreate', 'description')}
        label={t('course.description')}
        placeholder={t('course.descriptionPlaceholder')}
      />
      <SwitchField
        control={form.control}
        name="isOnboarding"
        label={t('course.onboarding')}
        hint={t('course.onboardingHint')}
      />
    </FormScreen>
  );
}

export function CourseFormScreen({ route }) {
  const courseId = route.params?.courseId;
  const { t } = useTranslation('courses');
  const query = useCourse(courseId);
  if (!courseId) {
    return <CourseForm />;
  }
  return (
    <FormLoader title={t('course.edit')} query={query}>
      {(course) => <CourseForm course={course} />}
    </FormLoader>
  );
}
