import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components';
import { formatElapsedTime } from '../../../i18n/useFormat';
import { useNow } from '../../../lib/useNow';
import { getSessionStatus } from '../lib/callState';

/** 134000 → "02:14", and "1:02:14" after an hour. */
const formatCallTime = (milliseconds) => formatElapsedTime(milliseconds).replace(/^0:/, '');

export function StatusText(textProps) {
  return <AppText variant="message" color="onCallMuted" align="center" isTabular {...textProps} />;
}

/** The session's status, or its running time while it is connected. */
export function CallStatus({ session, ...textProps }) {
  const { t } = useTranslation('calls');
  const isNetworkConnected = useSelector((state) => state.device.isNetworkConnected);
  const status = isNetworkConnected || session.endReason ? getSessionStatus(session) : 'waitingForNetwork';
  const isConnected = status === 'connected';
  const now = useNow(isConnected ? 1000 : null);

  return (
    <StatusText
      role={isConnected ? 'timer' : 'status'}
      aria-live={isConnected ? 'off' : 'polite'}
      {...textProps}
    >
      {isConnected ? formatCallTime(now - session.connectedAt) : t(`status.${status}`)}
    </StatusText>
  );
}
