import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useTranslation } from 'react-i18next';

import { AppText, Hero, ListRow, RowGroup, Screen, ScrollBody, SectionHeader } from '../../../components';
import { useRole } from '../../../store';
import { ClientExportRow } from '../components/ClientExportRow';
import { WorkspaceExportRow } from '../components/WorkspaceExportRow';

export function ImportScreen({ navigation }) {
  const { t } = useTranslation('dataTransfer');
  const { isAdmin } = useRole();

  return (
    <Screen title={t('title')}>
      <ScrollBody>
        <Hero>
          <AppText variant="display" color="onFill">
            {t('hero.title')}
          </AppText>
          <AppText variant="item" color="onFill">
            {t('hero.message')}
          </AppText>
        </Hero>
        <SectionHeader variant="overline" title={t('importSection')} />
        <RowGroup>
          {isAdmin && (
            <ListRow
              icon={FileSpreadsheet}
              tone="green"
              title={t('clients.title')}
              subtitle={t('clients.description')}
              onPress={() => navigation.navigate('ClientImport')}
            />
          )}
          <ListRow
            icon={SquareKanban}
            tone="blue"
            title={t('trello.title')}
            subtitle={t('trello.description')}
            onPress={() => navigation.navigate('TrelloImport')}
          />
        </RowGroup>
        {isAdmin ? (
          <>
            <SectionHeader variant="overline" title={t('exportSection')} />
            <RowGroup>
              <WorkspaceExportRow />
              <ClientExportRow />
            </RowGroup>
          </>
        ) : (
          <AppText variant="meta">{t('adminsOnly')}</AppText>
        )}
      </ScrollBody>
    </Screen>
  );
}
