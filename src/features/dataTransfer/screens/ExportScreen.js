import Database from 'lucide-react-native/icons/database';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ListRow,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  SectionHeader,
  showErrorToast,
} from '../../../components';
import { translateError } from '../../../i18n';
import { useIsOnline } from '../../../store';
import { ArchiveCard } from '../components/ArchiveCard';
import { JobProgress } from '../components/JobProgress';
import { isUnfinished, useExports, useStartExport } from '../hooks/useDataJobs';

const CONTENT_ROWS = [
  { name: 'records', icon: Database, tone: 'blue' },
  { name: 'files', icon: Paperclip, tone: 'amber' },
  { name: 'chats', icon: MessageCircle, tone: 'green' },
  { name: 'excluded', icon: Lock, tone: 'grey' },
];

/** `jobs` are newest first. An earlier archive stays available until a later export is done. */
function ExportStatus({ jobs }) {
  const { t } = useTranslation('dataTransfer');
  const [latestJob] = jobs;
  const doneJob = jobs.find((job) => job.file);

  if (!latestJob) {
    return (
      <EmptyState icon={FileArchive} title={t('export.empty.title')} message={t('export.empty.message')} />
    );
  }
  if (isUnfinished(latestJob)) {
    return <JobProgress job={latestJob} title={t('export.running')} message={t('export.canLeave')} />;
  }
  return (
    <>
      {latestJob.status === 'failed' && (
        <Notice title={t('export.failed')} message={translateError({ code: latestJob.errorCode })} />
      )}
      {doneJob && <ArchiveCard job={doneJob} />}
    </>
  );
}

export function ExportScreen() {
  const { t } = useTranslation('dataTransfer');
  const isOnline = useIsOnline();
  const query = useExports();
  const { mutate: startExport, isPending } = useStartExport();
  const hasArchive = query.data?.some((job) => job.file);

  const footer = query.data && (
    <Button
      variant={hasArchive ? 'soft' : 'primary'}
      label={t(hasArchive ? 'export.startAgain' : 'export.start')}
      isLoading={isPending}
      disabled={!isOnline || isUnfinished(query.data[0])}
      onPress={() => startExport(undefined, { onError: showErrorToast })}
    />
  );

  return (
    <Screen title={t('export.title')} footer={footer}>
      <QueryView query={query}>
        {(jobs) => (
          <ScrollBody onRefresh={query.refetch}>
            <ExportStatus jobs={jobs} />
            <SectionHeader variant="overline" title={t('export.contents')} />
            <RowGroup>
              {CONTENT_ROWS.map(({ name, icon, tone }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  tone={tone}
                  title={t(`export.${name}.title`)}
                  subtitle={t(`export.${name}.detail`)}
                />
              ))}
            </RowGroup>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
