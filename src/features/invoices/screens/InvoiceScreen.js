import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Hero,
  IconButton,
  Notice,
  QueryView,
  Row,
  Screen,
  ScrollBody,
  SectionHeader,
  Skeleton,
  SkeletonList,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useIsOnline } from '../../../store';
import { radii, useTheme } from '../../../theme';
import { PeriodCard } from '../../reports';
import { changeDraftPeriod } from '../api/invoicesApi';
import { DraftActions, IssuedActions, PaidActions } from '../components/InvoiceActions';
import { InvoiceDetails } from '../components/InvoiceDetails';
import { InvoiceLines } from '../components/InvoiceLines';
import { InvoiceMenu } from '../components/InvoiceMenu';
import { InvoiceStatusPill } from '../components/InvoiceStatusPill';
import { ShareDocumentSheet } from '../components/ShareDocumentSheet';
import { useInvoice, useInvoiceMutation } from '../hooks/useInvoices';

const ACTIONS_BY_STATUS = { draft: DraftActions, issued: IssuedActions, paid: PaidActions };

function InvoiceHero({ invoice }) {
  const { t } = useTranslation('invoices');
  const { formatDuration, formatMoney } = useFormat();
  const terms = {
    duration: formatDuration(invoice.minutes),
    rate: formatMoney(invoice.hourlyRate, invoice.currency),
  };
  return (
    <Hero>
      <Row>
        <AppText variant="label" color="onFill" numberOfLines={2} style={styles.fill}>
          {[invoice.projectName, invoice.clientName].filter(Boolean).join(' · ')}
        </AppText>
        <InvoiceStatusPill invoice={invoice} />
      </Row>
      <AppText variant="hero" color="onFill" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(invoice.grossTotal, invoice.currency)}
      </AppText>
      <AppText color="onFill">{t(invoice.taxRate === null ? 'terms' : 'termsWithTax', terms)}</AppText>
    </Hero>
  );
}

function InvoiceContent({ invoice, onRefresh }) {
  const { t } = useTranslation('invoices');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { mutateAsync: changePeriod } = useInvoiceMutation((period) => changeDraftPeriod(invoice, period));
  const isDraft = invoice.status === 'draft';
  const entryCount = invoice.lines.reduce((total, line) => total + line.entryCount, 0);
  const notes = [
    invoice.excludedEntryCount > 0 && t('excludedCount', { count: invoice.excludedEntryCount }),
    t(`notes.${invoice.status}`),
  ];

  return (
    <ScrollBody onRefresh={onRefresh}>
      {invoice.isStale && <Notice title={t('stale.title')} message={t('stale.message')} />}
      <InvoiceHero invoice={invoice} />
      <PeriodCard period={invoice} onChange={isDraft && isOnline ? changePeriod : undefined} />
      <SectionHeader
        variant="overline"
        title={`${t('lineCount', { count: invoice.lines.length })} · ${t('entryCount', { count: entryCount })}`}
        actionLabel={isDraft ? t('entries.choose') : t('entries.view')}
        actionIcon={ListChecks}
        onAction={() => navigation.navigate('InvoiceEntries', { invoiceId: invoice.id })}
      />
      <InvoiceLines invoice={invoice} />
      <Row gap={6}>
        <Info size={15} color={colors.muted} />
        <AppText variant="meta" style={styles.fill}>
          {notes.filter(Boolean).join(' ')}
        </AppText>
      </Row>
      <InvoiceDetails invoice={invoice} />
    </ScrollBody>
  );
}

export function InvoiceScreen({ route }) {
  const { t } = useTranslation('invoices');
  const isOnline = useIsOnline();
  const query = useInvoice(route.params.invoiceId);
  const [isSharing, setIsSharing] = useState(false);
  const invoice = query.data;
  const Actions = ACTIONS_BY_STATUS[invoice?.status];
  const isIssued = ['issued', 'paid'].includes(invoice?.status);
  const openShareSheet = () => setIsSharing(true);
  const shareButton = (
    <IconButton icon={Share2} label={t('documents.share')} disabled={!isOnline} onPress={openShareSheet} />
  );
  const skeleton = (
    <SkeletonList rowCount={4}>
      <Skeleton height={124} radius={radii.hero} />
    </SkeletonList>
  );

  return (
    <Screen
      title={invoice?.status === 'draft' ? t('preview') : (invoice?.number ?? t('documents.invoice'))}
      actions={invoice && (isIssued ? <InvoiceMenu invoice={invoice} /> : shareButton)}
      footer={Actions && <Actions invoice={invoice} onShare={openShareSheet} />}
    >
      <QueryView query={query} skeleton={skeleton}>
        {() => <InvoiceContent invoice={invoice} onRefresh={query.refetch} />}
      </QueryView>
      {isSharing && <ShareDocumentSheet invoice={invoice} onClose={() => setIsSharing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
