import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipBar, QueryView, Screen } from '../../../components';
import { useRefetchOnTaskChange } from '../../../runtime';
import { useRole } from '../../../store';
import { useDirectoryRecord } from '../../../sync';
import { spacing } from '../../../theme';
import { InvoiceList } from '../../invoices';
import { LinkedTaskList, projectKeys, ProjectList } from '../../projects';
import { clientKeys } from '../api/queryKeys';
import { ClientHeader } from '../components/ClientHeader';
import { ClientOverview } from '../components/ClientOverview';
import { useClient } from '../hooks/useClients';

export function ClientScreen({ navigation, route }) {
  const { clientId } = route.params;
  const { t } = useTranslation('clients');
  const { isAdmin } = useRole();
  const query = useClient(clientId);
  useRefetchOnTaskChange([
    clientKeys.detail(clientId),
    projectKeys.list({ clientId }),
    projectKeys.taskLists,
  ]);
  const cachedName = useDirectoryRecord('clients', clientId)?.name;
  const [tab, setTab] = useState('overview');
  const tabs = ['overview', 'projects', 'tasks', ...(isAdmin ? ['invoices'] : [])];

  return (
    <Screen
      header={<ClientHeader name={query.data?.name ?? cachedName ?? t('client')} client={query.data} />}
    >
      <QueryView query={query}>
        {(client) => (
          <>
            <View style={styles.tabs}>
              <ChipBar
                options={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
                value={tab}
                onChange={setTab}
              />
            </View>
            {tab === 'overview' && <ClientOverview client={client} onRefresh={query.refetch} />}
            {tab === 'projects' && <ProjectList clientId={clientId} />}
            {tab === 'tasks' && <LinkedTaskList link={{ clientId }} />}
            {tab === 'invoices' && (
              <InvoiceList
                filter={{ clientId }}
                onCreate={() => navigation.navigate('Invoices', { tab: 'unbilled' })}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: spacing.gutter, paddingTop: 10 } });
