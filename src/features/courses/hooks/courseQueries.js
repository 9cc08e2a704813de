import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiMutation } from '../../../api';
import * as api from '../api/coursesApi';
import { courseKeys } from '../api/queryKeys';

export function useCourses() {
  return useQuery({ queryKey: courseKeys.list, queryFn: api.fetchCourses });
}

export function useCourse(courseId) {
  return useQuery({
    queryKey: courseKeys.course(courseId),
    queryFn: () => api.fetchCourse(courseId),
    enabled: Boolean(courseId),
  });
}

export function useTeamProgress(courseId) {
  return useQuery({
    queryKey: courseKeys.teamProgress(courseId),
    queryFn: () => api.fetchTeamProgress(courseId),
  });
}

export function useLesson(lessonId) {
  return useQuery({
    queryKey: courseKeys.lesson(lessonId),
    queryFn: () => api.fetchLesson(lessonId),
    enabled: Boolean(lessonId),
  });
}

const useAuthoringMutation = (mutationFn) => useApiMutation(mutationFn, [courseKeys.all]);

export const useCreateCourse = () => useAuthoringMutation(api.createCourse);
export const useUpdateCourse = () => useAuthoringMutation(api.updateCourse);
export const useDeleteCourse = () => useAuthoringMutation(api.deleteCourse);
export const useReorderCourses = () => useAuthoringMutation(api.reorderCourses);
export const useCreateLesson = () => useAuthoringMutation(api.createLesson);
export const useUpdateLesson = () => useAuthoringMutation(api.updateLesson);
export const useDeleteLesson = () => useAuthoringMutation(api.deleteLesson);
export const useReorderLessons = () => useAuthoringMutation(api.reorderLessons);

/** For a write that answers with the course. The shared scope keeps those answers in order. */
function useProgressMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    scope: { id: 'courseProgress' },
    async onSuccess(course) {
      const queryKey = courseKeys.course(course.id);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, course);
      queryClient.invalidateQueries({ queryKey: courseKeys.list });
      queryClient.invalidateQueries({ queryKey: courseKeys.teamProgress(course.id) });
    },
  });
}

export const useBookmarkLesson = () => useProgressMutation(api.bookmarkLesson);
export const useSetLessonCompletion = () => useProgressMutation(api.setLessonCompletion);
