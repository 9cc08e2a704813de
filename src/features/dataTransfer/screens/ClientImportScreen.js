import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';

import { Skeleton, SkeletonGroup } from '../../../components';
import { radii } from '../../../theme';
import { BadRows, ClientCounts, PreviewClients } from '../components/ClientPreview';
import { ColumnAssignments } from '../components/ColumnAssignments';
import { ImportFrame } from '../components/ImportFrame';
import { ImportGuide } from '../components/ImportGuide';
import { useImportDraft } from '../hooks/useImportDraft';

const APPEARANCE = { icon: FileSpreadsheet, tone: 'green' };

const buildParams = (columns) => ({ columns: columns.map((column) => column.field) });

export function ClientImportScreen() {
  const { t } = useTranslation('dataTransfer');
  const draft = useImportDraft('clients');
  const { preview } = draft;
  // A file without a client column is refused together with its columns.
  const columns = draft.choices.columns ?? preview?.columns ?? draft.error?.serverRecord?.columns;

  function changeColumns(newColumns) {
    draft.updateChoices({ columns: newColumns });
    draft.requestPreview(buildParams(newColumns));
  }

  return (
    <ImportFrame
      {...APPEARANCE}
      title={t('clients.title')}
      draft={draft}
      guide={<ImportGuide source="clients" {...APPEARANCE} />}
      submitLabel={t('clients.submit')}
      hasNewRecords={preview?.newClientCount > 0 || preview?.newContactCount > 0}
      onSubmit={() => draft.submitImport(buildParams(columns))}
    >
      {columns && (
        <>
          {draft.isPreviewing && (
            <SkeletonGroup>
              <Skeleton height={121} radius={radii.hero} />
            </SkeletonGroup>
          )}
          {preview && <ClientCounts preview={preview} />}
          {preview && <BadRows rows={preview.badRows} />}
          <ColumnAssignments columns={columns} disabled={draft.isSubmitting} onChange={changeColumns} />
          {preview && <PreviewClients clients={preview.clients} />}
        </>
      )}
    </ImportFrame>
  );
}
