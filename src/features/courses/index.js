import GraduationCap from 'lucide-react-native/icons/graduation-cap';

import { restrictToAdmins } from '../../components';
import { UnfinishedBadge } from './components/UnfinishedBadge';
import { CourseFormScreen } from './screens/CourseFormScreen';
import { CourseScreen } from './screens/CourseScreen';
import { CoursesScreen } from './screens/CoursesScreen';
import { LessonFormScreen } from './screens/LessonFormScreen';
import { LessonScreen } from './screens/LessonScreen';

export const coursesFeature = {
  order: 64,
  sections: [
    {
      name: 'Courses',
      screen: CoursesScreen,
      labelKey: 'courses:title',
      icon: GraduationCap,
      tone: 'green',
      group: 'company',
      Badge: UnfinishedBadge,
    },
  ],
  fullScreens: {
    Course: CourseScreen,
    CourseForm: restrictToAdmins(CourseFormScreen),
    Lesson: LessonScreen,
    LessonForm: restrictToAdmins(LessonFormScreen),
  },
};
