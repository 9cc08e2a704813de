// Each screen shows one section of the profile. Notifications open them.
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollBody } from '../../../components';
import { useDirectoryRecord } from '../../../sync';
import { growthKeys } from '../api/queryKeys';
import { AssessmentsSection } from '../components/AssessmentsSection';
import { DevelopmentPlanSection } from '../components/DevelopmentPlanSection';

function SectionScreen({ titleKey, queryKey, Section, memberId }) {
  const { t } = useTranslation('growth');
  const queryClient = useQueryClient();
  const member = useDirectoryRecord('members', memberId);
  return (
    <Screen title={t(titleKey)}>
      <ScrollBody onRefresh={() => queryClient.invalidateQueries({ queryKey })}>
        <Section memberId={memberId} title={member?.name} />
      </ScrollBody>
    </Screen>
  );
}

export function DevelopmentPlanScreen({ route }) {
  return (
    <SectionScreen
      titleKey="plan.title"
      queryKey={growthKeys.plans}
      Section={DevelopmentPlanSection}
      memberId={route.params.memberId}
    />
  );
}

export function AssessmentsScreen({ route }) {
  return (
    <SectionScreen
      titleKey="assessments.title"
      queryKey={growthKeys.assessments}
      Section={AssessmentsSection}
      memberId={route.params.memberId}
    />
  );
}
