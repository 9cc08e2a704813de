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

const buildParams = ({ columns, hasHeader }) => ({
  columns: columns.map((column) => column.field),
  hasHeader,
});

export function ClientImportScreen() {
  const { t } = useTranslation('dataTransfer');
  const draft = useImportDraft('clients');
  const { preview, error } = draft;
  // A file without a client column is refused together with its layout.
  const refusedLayout = error?.code === 'import_client_column_missing' ? error.serverRecord : undefined;
  const layout = preview ?? refusedLayout ?? draft.choices.layout;

  function changeLayout(changes) {
    const newLayout = { columns: layout.columns, hasHeader: layout.hasHeader, ...changes };
    draft.updateChoices({ layout: newLayout });
    draft.requestPreview(buildParams(newLayout));
  }

  return (
    <ImportFrame
      {...APPEARANCE}
      title={t('clients.title')}
      draft={draft}
      guide={<ImportGuide source="clients" {...APPEARANCE} />}
      submitLabel={t('clients.submit')}
      hasNewRecords={preview?.newClientCount > 0 || preview?.newContactCount > 0}
      onSubmit={() => draft.submitImport(buildParams(layout))}
    >
      {layout && (
        <>
          {draft.isPreviewing && (
            <SkeletonGroup>
              <Skeleton height={121} radius={radii.hero} />
            </SkeletonGroup>
          )}
          {preview && <ClientCounts preview={preview} />}
          {preview && <BadRows rows={preview.badRows} />}
          <ColumnAssignments layout={layout} disabled={draft.isSubmitting} onChange={changeLayout} />
          {preview && <PreviewClients clients={preview.clients} />}
        </>
      )}
    </ImportFrame>
  );
}
