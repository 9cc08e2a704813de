import { fetchAllPages, sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CourseSummary'][]>} */
export function fetchCourses() {
  return fetchAllPages({ url: '/courses' });
}

/** @returns {Promise<Schemas['CourseRead']>} */
export function fetchCourse(courseId) {
  return sendRequest({ url: `/courses/${courseId}` });
}

/** @param {Schemas['CourseCreate']} data */
export function createCourse(data) {
  return sendRequest({ method: 'POST', url: '/courses', data });
}

/** @param {{id: string} & Schemas['CourseUpdate']} course */
export function updateCourse({ id, ...data }) {
  return sendRequest({ method: 'PATCH', url: `/courses/${id}`, data });
}

export function deleteCourse(courseId) {
  return sendRequest({ method: 'DELETE', url: `/courses/${courseId}` });
}

/** @param {Schemas['OrderInput']['ids']} ids */
export function reorderCourses(ids) {
  return sendRequest({ method: 'PUT', url: '/course-order', data: { ids } });
}

/** @returns {Promise<Schemas['MemberCourseProgress'][]>} */
export function fetchTeamProgress(courseId) {
  return fetchAllPages({ url: `/courses/${courseId}/team-progress` });
}

/** @returns {Promise<Schemas['LessonRead']>} */
export function fetchLesson(lessonId) {
  return sendRequest({ url: `/lessons/${lessonId}` });
}

/** @param {{courseId: string} & Schemas['LessonCreate']} lesson */
export function createLesson({ courseId, ...data }) {
  return sendRequest({ method: 'POST', url: `/courses/${courseId}/lessons`, data });
}

/** @param {{id: string} & Schemas['LessonUpdate']} lesson */
export function updateLesson({ id, ...data }) {
  return sendRequest({ method: 'PATCH', url: `/lessons/${id}`, data });
}

export function deleteLesson(lessonId) {
  return sendRequest({ method: 'DELETE', url: `/lessons/${lessonId}` });
}

/** @param {{courseId: string} & Schemas['OrderInput']} order */
export function reorderLessons({ courseId, ids }) {
  return sendRequest({ method: 'PUT', url: `/courses/${courseId}/lesson-order`, data: { ids } });
}

/** @returns {Promise<Schemas['CourseRead']>} */
export function bookmarkLesson(lessonId) {
  return sendRequest({ method: 'PUT', url: `/lessons/${lessonId}/bookmark` });
}

/** @returns {Promise<Schemas['CourseRead']>} */
export function setLessonCompletion({ lessonId, isCompleted }) {
  return sendRequest({ method: isCompleted ? 'PUT' : 'DELETE', url: `/lessons/${lessonId}/completion` });
}
