import FilePlus from 'lucide-react-native/icons/file-plus';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../api';
import { Button, showErrorToast } from '../../../components';
import { useIsOnline } from '../../../store';
import { fetchUnbilledReport } from '../api/invoicesApi';
import { GenerateInvoiceSheet } from './GenerateInvoiceSheet';

/** Fetches the project's unbilled time on each press: a cached period could leave out the newest entries. */
export function GenerateInvoiceButton({ project }) {
  const { t } = useTranslation('invoices');
  const isOnline = useIsOnline();
  const { mutate: fetchReport, data: report, isPending, reset } = useApiMutation(fetchUnbilledReport);
  return (
    <>
      <Button
        icon={FilePlus}
        label={t('generate.action')}
        disabled={!isOnline}
        isLoading={isPending}
        onPress={() => fetchReport({ projectId: project.id }, { onError: showErrorToast })}
      />
      {report && (
        <GenerateInvoiceSheet
          projectId={project.id}
          projectName={project.name}
          unbilled={report.projects[0]}
          onClose={reset}
        />
      )}
    </>
  );
}
