export const courseKeys = {
  all: ['courses'],
  list: ['courses', 'list'],
  course: (courseId) => ['courses', 'course', courseId],
  teamProgress: (courseId) => ['courses', 'teamProgress', courseId],
  lesson: (lessonId) => ['courses', 'lesson', lessonId],
};
