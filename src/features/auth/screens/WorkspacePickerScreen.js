import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AppText, Button, FeatureSlot, RowGroup, showToast } from '../../../components';
import { fetchMemberships } from '../../../sync';
import { SignOutButton } from '../components/SignOutButton';
import { WelcomeLayout } from '../components/WelcomeLayout';
import { WorkspaceRow } from '../components/WorkspaceRow';

function NoWorkspace({ email }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const [isChecking, setIsChecking] = useState(false);

  async function checkAgain() {
    setIsChecking(true);
    const isFetched = await dispatch(fetchMemberships());
    setIsChecking(false);
    showToast(isFetched ? t('noWorkspace.checked') : t('errors:offline'), { isError: !isFetched });
  }

  return (
    <WelcomeLayout
      title={t('noWorkspace.title')}
      subtitle={t('noWorkspace.subtitle', { email })}
      footer={<SignOutButton />}
    >
      <AppText variant="message" align="center">
        {t('noWorkspace.explanation')}
      </AppText>
      <Button
        variant="neutral"
        icon={RotateCw}
        label={t('noWorkspace.checkAgain')}
        isLoading={isChecking}
        onPress={checkAgain}
      />
      <FeatureSlot name="noWorkspaceActions" />
    </WelcomeLayout>
  );
}

export function WorkspacePickerScreen() {
  const { t } = useTranslation('auth');
  const { memberships, email } = useSelector((state) => state.session);

  if (memberships.length === 0) {
    return <NoWorkspace email={email} />;
  }
  return (
    <WelcomeLayout title={t('picker.title')} subtitle={t('picker.subtitle')} footer={<SignOutButton />}>
      <RowGroup>
        {memberships.map((membership) => (
          <WorkspaceRow key={membership.id} membership={membership} />
        ))}
      </RowGroup>
    </WelcomeLayout>
  );
}
