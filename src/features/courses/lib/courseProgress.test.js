import { countUnfinishedCourses, findCourseToContinue, isFinished } from './courseProgress';

const buildCourse = (fields) => ({
  isOnboarding: false,
  lessonCount: 3,
  completedLessonCount: 0,
  resumeLessonId: 'lesson',
  lastOpenedAt: null,
  ...fields,
});

test('a course without lessons is not finished', () => {
  expect(isFinished(buildCourse({ lessonCount: 0, resumeLessonId: null }))).toBe(false);
});

test('only started and onboarding courses count as unfinished', () => {
  const courses = [
    buildCourse({ isOnboarding: true }),
    buildCourse({ completedLessonCount: 1 }),
    buildCourse({ completedLessonCount: 3, resumeLessonId: null }),
    buildCourse(),
  ];

  expect(countUnfinishedCourses(courses)).toBe(2);
});

test('the course to continue is the unfinished one that was opened last', () => {
  const expectedCourse = buildCourse({ lastOpenedAt: '2027-05-03T09:00:00Z' });
  const courses = [
    buildCourse({ lastOpenedAt: '2027-05-01T09:00:00Z' }),
    expectedCourse,
    buildCourse({ lastOpenedAt: '2027-05-04T09:00:00Z', resumeLessonId: null }),
  ];

  expect(findCourseToContinue(courses)).toBe(expectedCourse);
});
