import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components';
import { openExternalUrl } from '../../../lib/openExternalUrl';
import { useRuntime } from '../../../runtime';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ForgotPasswordSheet } from './ForgotPasswordSheet';

function SignUpButton({ variant }) {
  const { t, i18n } = useTranslation('account');
  const { getServerUrl } = useRuntime();
  return (
    <Button
      role="link"
      variant={variant}
      icon={ExternalLink}
      label={t('createSpace')}
      onPress={() => openExternalUrl(`${getServerUrl()}/sign-up?lang=${i18n.language}`)}
    />
  );
}

/** Both links need a server, so they appear once its address is known. */
export function SignInLinks({ getEmail }) {
  const { t } = useTranslation('account');
  const { getServerUrl } = useRuntime();
  const [isResetOpen, setIsResetOpen] = useState(false);

  if (!getServerUrl()) {
    return null;
  }
  return (
    <View>
      <Button variant="link" label={t('reset.title')} onPress={() => setIsResetOpen(true)} />
      <SignUpButton variant="link" />
      {isResetOpen && <ForgotPasswordSheet initialEmail={getEmail()} onClose={() => setIsResetOpen(false)} />}
    </View>
  );
}

export function NoWorkspaceActions() {
  const { t } = useTranslation('account');
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  return (
    <>
      <SignUpButton variant="primary" />
      <Button variant="link" label={t('deletion.open')} onPress={() => setIsDeletionOpen(true)} />
      {isDeletionOpen && <DeleteAccountSheet onClose={() => setIsDeletionOpen(false)} />}
    </>
  );
}
