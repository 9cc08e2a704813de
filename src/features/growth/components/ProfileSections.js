import { ErrorState } from '../../../components';
import { useMembership, useRole } from '../../../store';
import { useDevelopmentPlan } from '../hooks/growthQueries';
import { AssessmentsSection } from './AssessmentsSection';
import { DevelopmentPlanSection } from './DevelopmentPlanSection';

/** Appears only once the server has answered, so that a hidden plan shows no heading either. */
function PermittedSections({ memberId, isAccessCertain }) {
  const { data, error, refetch } = useDevelopmentPlan(memberId);
  if (error?.status === 403) {
    return null;
  }
  if (!data && !isAccessCertain) {
    return error && <ErrorState error={error} onRetry={refetch} />;
  }
  return (
    <>
      <DevelopmentPlanSection memberId={memberId} />
      <AssessmentsSection memberId={memberId} />
    </>
  );
}

export function ProfileSections({ memberId }) {
  const { isAdmin, isManager } = useRole();
  const isOwnProfile = useMembership().memberId === memberId;
  return (
    (isOwnProfile || isManager) && (
      <PermittedSections memberId={memberId} isAccessCertain={isOwnProfile || isAdmin} />
    )
  );
}
