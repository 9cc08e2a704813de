import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components';

const TRIGRAM_LENGTH = 3;

/** The server searches only recent messages for a query that its trigram index cannot serve. */
export function ShortQueryHint({ searchText }) {
  const { t } = useTranslation('search');
  const isShort = searchText.split(/\s+/).every((word) => word.length < TRIGRAM_LENGTH);
  return (
    isShort && (
      <AppText variant="meta" align="center">
        {t('shortQueryHint')}
      </AppText>
    )
  );
}
