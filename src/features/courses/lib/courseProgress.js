export function calculateProgress({ completedLessonCount, lessonCount }) {
  return lessonCount === 0 ? 0 : completedLessonCount / lessonCount;
}

export function isFinished(course) {
  return calculateProgress(course) === 1;
}

export function isStarted(course) {
  return course.lastOpenedAt !== null || course.completedLessonCount > 0;
}

/** Counts the courses with lessons left that the member has started or that are onboarding. */
export function countUnfinishedCourses(courses) {
  return courses.filter((course) => course.resumeLessonId && (course.isOnboarding || isStarted(course)))
    .length;
}

/** Returns the unfinished course that the member opened last, if there is one. */
export function findCourseToContinue(courses) {
  return courses
    .filter((course) => course.resumeLessonId && course.lastOpenedAt)
    .sort((first, second) => Date.parse(second.lastOpenedAt) - Date.parse(first.lastOpenedAt))[0];
}
