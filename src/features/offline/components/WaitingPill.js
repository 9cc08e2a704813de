import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Pill } from '../../../components';
import { selectIsTaskWaiting } from '../../../sync';

/** Renders only while a change to the task cannot be sent. */
export function WaitingPill({ taskId }) {
  const { t } = useTranslation('offline');
  const isWaiting = useSelector((state) => selectIsTaskWaiting(state, taskId));
  return isWaiting && <Pill tone="amber" icon={CloudUpload} label={t('waitingToSync')} />;
}
