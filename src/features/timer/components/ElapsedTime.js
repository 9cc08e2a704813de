import { AppText } from '../../../components';
import { formatElapsedTime } from '../../../i18n/useFormat';
import { useLiveNow } from '../hooks/useLiveNow';

export function ElapsedTime({ startedAt, ...textProps }) {
  const now = useLiveNow(true);
  return (
    <AppText role="timer" isTabular {...textProps}>
      {formatElapsedTime(now - Date.parse(startedAt))}
    </AppText>
  );
}
