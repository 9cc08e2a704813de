import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';

import { isTransientError } from '../../../api';
import { Button, Notice, Screen, ScrollBody } from '../../../components';
import { translateError } from '../../../i18n';
import { useIsOnline } from '../../../store';
import { SourceFileCard } from './SourceFileCard';

function PreviewError({ error, onRetry }) {
  const { t } = useTranslation('dataTransfer');
  const rowNumber = error.serverRecord?.rowNumber;
  return (
    <Notice
      title={rowNumber ? t('rowNumber', { number: rowNumber }) : t('file.refused')}
      message={translateError(error)}
      actions={isTransientError(error) ? [{ label: t('retry'), onPress: onRetry }] : []}
    />
  );
}

/** The screen of a `useImportDraft` draft: `guide` until a file is read, and then `children`. */
export function ImportFrame({
  title,
  icon,
  tone,
  draft,
  guide,
  submitLabel,
  hasNewRecords,
  onSubmit,
  children,
}) {
  const { t } = useTranslation('dataTransfer');
  const isOnline = useIsOnline();
  const isReadable = draft.isPreviewing || Boolean(children);

  const footer = isReadable ? (
    <Button
      label={draft.preview && !hasNewRecords ? t('nothingNew') : submitLabel}
      isLoading={draft.isSubmitting}
      disabled={!isOnline || !hasNewRecords}
      onPress={onSubmit}
    />
  ) : (
    <Button
      icon={FileUp}
      label={draft.file ? t('file.chooseAnother') : t('file.choose')}
      disabled={!isOnline}
      onPress={draft.pickFile}
    />
  );

  return (
    <Screen title={title} footer={footer}>
      <ScrollBody>
        {draft.file && <SourceFileCard icon={icon} tone={tone} draft={draft} />}
        {draft.error && <PreviewError error={draft.error} onRetry={draft.retryPreview} />}
        {isReadable ? children : guide}
      </ScrollBody>
    </Screen>
  );
}
