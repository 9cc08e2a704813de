import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, Screen, ScrollBody } from '../../../components';
import { translateError } from '../../../i18n';
import { openTab } from '../../../lib/openScreen';
import { JobProgress } from '../components/JobProgress';
import { isUnfinished, useImport } from '../hooks/useDataJobs';

function ImportStatus({ job, navigation }) {
  const { t } = useTranslation('dataTransfer');
  const isTrello = job.kind === 'trello_import';

  if (isUnfinished(job)) {
    return <JobProgress job={job} title={t('progress.running')} message={t('progress.canLeave')} />;
  }
  if (job.status === 'failed') {
    return (
      <EmptyState
        icon={CircleAlert}
        title={t('progress.failed')}
        message={`${t('progress.nothingAdded')} ${translateError({ code: job.errorCode })}`}
        actionLabel={t('progress.startAgain')}
        actionIcon={RotateCw}
        onAction={() => navigation.replace(isTrello ? 'TrelloImport' : 'ClientImport')}
      />
    );
  }
  const { boardId, taskCount, commentCount, clientCount, contactCount } = job.result;
  const counts = isTrello
    ? [t('taskCount', { count: taskCount }), t('commentCount', { count: commentCount })]
    : [t('clientCount', { count: clientCount }), t('contactCount', { count: contactCount })];
  return (
    <EmptyState
      icon={CircleCheck}
      title={t('progress.done')}
      message={t('progress.added', { records: counts.join(', ') })}
      actionLabel={t(isTrello ? 'progress.openBoard' : 'progress.openClients')}
      actionIcon={ArrowRight}
      onAction={() => (isTrello ? navigation.replace('Board', { boardId }) : openTab(navigation, 'Clients'))}
    />
  );
}

export function ImportProgressScreen({ navigation, route }) {
  const { t } = useTranslation('dataTransfer');
  const query = useImport(route.params.importId);
  return (
    <Screen title={t('importSection')}>
      <QueryView query={query}>
        {(job) => (
          <ScrollBody>
            <ImportStatus job={job} navigation={navigation} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
