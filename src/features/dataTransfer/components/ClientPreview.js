import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { ListRow, Pill } from '../../../components';
import { CountsHero } from './CountsHero';
import { PreviewSection } from './PreviewSection';

export function ClientCounts({ preview }) {
  const { t } = useTranslation('dataTransfer');
  const { newClientCount, newContactCount, existingClientCount, existingContactCount } = preview;
  const existingCounts = [
    existingClientCount > 0 && t('clientCount', { count: existingClientCount }),
    existingContactCount > 0 && t('contactCount', { count: existingContactCount }),
  ].filter(Boolean);
  return (
    <CountsHero
      title={t('willBeCreated')}
      counts={[
        { count: newClientCount, label: t('units.client', { count: newClientCount }) },
        { count: newContactCount, label: t('units.contact', { count: newContactCount }) },
      ]}
      footnote={existingCounts.length > 0 && t('alreadyHere', { records: existingCounts.join(', ') })}
    />
  );
}

export function BadRows({ rows }) {
  const { t } = useTranslation('dataTransfer');
  return (
    <PreviewSection
      title={t('clients.badRows', { count: rows.length })}
      items={rows}
      renderItem={({ rowNumber, problem, value }) => (
        <ListRow
          icon={TriangleAlert}
          tone="amber"
          title={`${t('rowNumber', { number: rowNumber })} · ${value}`}
          subtitle={t(`clients.problems.${problem}`)}
        />
      )}
    />
  );
}

export function PreviewClients({ clients }) {
  const { t } = useTranslation('dataTransfer');
  return (
    <PreviewSection
      title={t('clients.inFile')}
      items={clients}
      renderItem={({ name, isExisting, newContactCount }) => (
        <ListRow
          title={name}
          subtitle={newContactCount > 0 && t('clients.newContacts', { count: newContactCount })}
          trailing={
            <Pill
              label={t(isExisting ? 'clients.existing' : 'clients.new')}
              tone={isExisting ? 'grey' : 'green'}
            />
          }
        />
      )}
    />
  );
}
