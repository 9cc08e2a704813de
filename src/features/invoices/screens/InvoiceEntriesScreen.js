import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  AppText,
  CardList,
  CheckMark,
  Column,
  ListRow,
  QueryView,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  showErrorToast,
  showToast,
} from '../../../components';
import { formatHoursAndMinutes, useFormat } from '../../../i18n/useFormat';
import { useIsOnline } from '../../../store';
import { useTheme } from '../../../theme';
import { updateInvoiceEntries } from '../api/invoicesApi';
import { useInvoice, useInvoiceEntries, useInvoiceMutation } from '../hooks/useInvoices';

function EntryCard({ entry, onToggle }) {
  const { formatWeekdayDate } = useFormat();
  const checkboxProps = onToggle && {
    role: 'checkbox',
    'aria-checked': !entry.isExcluded,
    leading: <CheckMark isChecked={!entry.isExcluded} />,
    onPress: onToggle,
  };
  return (
    <RowGroup>
      <ListRow
        title={entry.memberName}
        titleColor={entry.isExcluded ? 'muted' : undefined}
        subtitle={formatWeekdayDate(entry.workDate)}
        value={formatHoursAndMinutes(entry.minutes)}
        trailing={null}
        {...checkboxProps}
      />
    </RowGroup>
  );
}

function TotalRow({ invoice, isSaving }) {
  const { colors } = useTheme();
  const { t } = useTranslation('invoices');
  const { formatDuration, formatMoney } = useFormat();
  return (
    <Row wrap justify="space-between" aria-live="polite">
      <AppText variant="item">{`${t('total')} · ${formatDuration(invoice.minutes)}`}</AppText>
      {isSaving && <ActivityIndicator aria-label={t('loading')} color={colors.brand} />}
      <AppText variant="title" isTabular>
        {formatMoney(invoice.total, invoice.currency)}
      </AppText>
    </Row>
  );
}

/** Lists an invoice's time entries by task. On a draft, each entry or whole task can be left out. */
export function InvoiceEntriesScreen({ route }) {
  const { invoiceId } = route.params;
  const { t } = useTranslation('invoices');
  const isOnline = useIsOnline();
  const { data: invoice } = useInvoice(invoiceId);
  const query = useInvoiceEntries(invoiceId);
  const { mutateAsync, isPending } = useInvoiceMutation((changes) =>
    updateInvoiceEntries(invoiceId, changes),
  );
  const canEdit = invoice?.status === 'draft' && isOnline;

  function saveChanges(changes) {
    mutateAsync(changes).catch((error) =>
      error.code === 'nothing_to_bill'
        ? showToast(t('entries.keepOne'), { isError: true })
        : showErrorToast(error),
    );
  }

  function renderTaskHeader({ taskId, taskTitle }) {
    const isIncluded = invoice?.lines.some((line) => line.taskId === taskId);
    return (
      <SectionHeader
        title={taskTitle}
        actionLabel={canEdit && (isIncluded ? t('entries.excludeTask') : t('entries.includeTask'))}
        actionIcon={null}
        onAction={() => saveChanges({ taskIds: [taskId], isExcluded: isIncluded })}
      />
    );
  }

  function renderEntry({ item: entry, index }) {
    const toggleEntry = () =>
      saveChanges({ timeEntryIds: [entry.timeEntryId], isExcluded: !entry.isExcluded });
    return (
      <Column gap={8}>
        {query.data[index - 1]?.taskId !== entry.taskId && renderTaskHeader(entry)}
        <EntryCard entry={entry} onToggle={canEdit && toggleEntry} />
      </Column>
    );
  }

  return (
    <Screen
      title={t('entries.title')}
      footer={invoice && <TotalRow invoice={invoice} isSaving={isPending} />}
    >
      <QueryView query={query}>
        {(entries) => (
          <CardList
            data={entries}
            query={query}
            header={canEdit && <AppText variant="meta">{t('entries.hint')}</AppText>}
            keyExtractor={(entry) => entry.timeEntryId}
            renderItem={renderEntry}
          />
        )}
      </QueryView>
    </Screen>
  );
}
