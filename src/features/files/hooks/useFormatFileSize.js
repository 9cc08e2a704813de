import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../i18n/useFormat';

const UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes'];

/** Returns `formatFileSize`: 2516582 → "2.4 MB". */
export function useFormatFileSize() {
  const { t } = useTranslation('files');
  const { formatNumber } = useFormat();
  return function formatFileSize(byteCount) {
    const exponent = Math.min(Math.floor(Math.log2(Math.max(byteCount, 1)) / 10), UNITS.length - 1);
    const size = formatNumber(byteCount / 1024 ** exponent, { maximumFractionDigits: exponent > 1 ? 1 : 0 });
    return t(`sizes.${UNITS[exponent]}`, { size });
  };
}
