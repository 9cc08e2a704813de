import { restrictToManagers } from '../../components';
import { ProfileSections } from './components/ProfileSections';
import { AssessmentFormScreen } from './screens/AssessmentFormScreen';
import { AssessmentsScreen, DevelopmentPlanScreen } from './screens/sectionScreens';

export const growthFeature = {
  order: 63,
  fullScreens: {
    DevelopmentPlan: DevelopmentPlanScreen,
    Assessments: AssessmentsScreen,
    AssessmentForm: restrictToManagers(AssessmentFormScreen),
  },
  slots: { profileSections: ProfileSections },
};
