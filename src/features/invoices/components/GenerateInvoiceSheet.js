import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline, useToday } from '../../../store';
import { getPresetPeriod, PeriodSheet } from '../../reports';
import { createDraft } from '../api/invoicesApi';
import { useInvoiceMutation } from '../hooks/useInvoices';

/** Asks for a period and opens its draft. `unbilled` is the project's row of the unbilled report, if any. */
export function GenerateInvoiceSheet({ projectId, projectName, unbilled, onClose }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const today = useToday();
  const [invoiceId] = useState(randomUUID);
  const { mutateAsync: saveDraft } = useInvoiceMutation(createDraft);
  const unbilledPeriod = unbilled && { periodFrom: unbilled.firstDate, periodTo: unbilled.lastDate };

  async function openDraft(period) {
    await saveDraft({ id: invoiceId, projectId, ...period });
    navigation.navigate('Invoice', { invoiceId });
  }

  return (
    <PeriodSheet
      title={t('generate.title')}
      subtitle={projectName}
      period={unbilledPeriod ?? getPresetPeriod('thisMonth', today)}
      extraPresets={unbilled && [{ label: t('generate.allUnbilled'), period: unbilledPeriod }]}
      submitLabel={t('generate.preview')}
      disabled={!isOnline}
      onSubmit={openDraft}
      onClose={onClose}
    />
  );
}
