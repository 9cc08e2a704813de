import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  IconButton,
  Pill,
  SectionHeader,
  showErrorToast,
  useConfirm,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useIsOnline } from '../../../store';
import { FileRow } from '../../files';
import { useDeleteExport } from '../hooks/useDataJobs';

export function ArchiveCard({ job }) {
  const { t } = useTranslation('dataTransfer');
  const { formatDate, formatTime } = useFormat();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const deleteExport = useDeleteExport();

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t('export.deleteTitle', { name: job.file.name }),
      message: t('export.deleteMessage'),
      confirmLabel: t('delete'),
    });
    if (isConfirmed) {
      await deleteExport.mutateAsync(job.id).catch(showErrorToast);
    }
  }

  return (
    <Card>
      <SectionHeader title={t('export.latest')}>
        <Pill tone="green" label={t('export.ready')} />
      </SectionHeader>
      <FileRow
        file={job.file}
        detail={`${formatDate(job.createdAt)}, ${formatTime(job.createdAt)}`}
        trailing={
          <IconButton
            icon={Trash2}
            size={18}
            color="muted"
            label={t('export.delete')}
            disabled={!isOnline || deleteExport.isPending}
            onPress={confirmAndDelete}
          />
        }
      />
      <AppText variant="meta">{t('export.expiry', { date: formatDate(job.expiresAt) })}</AppText>
    </Card>
  );
}
