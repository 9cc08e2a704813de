import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipBar, IconButton, Screen, Segments } from '../../../components';
import { ExportButton } from '../../reports';
import { UNBILLED_REPORT_URL } from '../api/invoicesApi';
import { InvoiceList } from '../components/InvoiceList';
import { UnbilledList } from '../components/UnbilledList';

const FILTERS_BY_NAME = {
  all: {},
  draft: { status: 'draft' },
  issued: { status: 'issued' },
  overdue: { isOverdue: true },
  paid: { status: 'paid' },
  void: { status: 'void' },
};

/** Params: `tab`, which is "unbilled" for the unbilled time. */
export function InvoicesScreen({ navigation, route }) {
  const { t } = useTranslation('invoices');
  const [isUnbilledShown, setIsUnbilledShown] = useState(route.params?.tab === 'unbilled');
  const [filterName, setFilterName] = useState('all');

  const tabOptions = [
    { value: false, label: t('title') },
    { value: true, label: t('unbilled.title') },
  ];
  const filterOptions = Object.keys(FILTERS_BY_NAME).map((value) => ({
    value,
    label: t(`filters.${value}`),
  }));

  return (
    <Screen
      title={t('title')}
      actions={
        <>
          {isUnbilledShown && <ExportButton url={UNBILLED_REPORT_URL} title={t('unbilled.title')} />}
          <IconButton
            icon={Settings}
            label={t('settings.title')}
            onPress={() => navigation.navigate('BillingSettings')}
          />
        </>
      }
      headerContent={
        <>
          <Segments options={tabOptions} value={isUnbilledShown} onChange={setIsUnbilledShown} />
          {!isUnbilledShown && (
            <ChipBar isOnSurface options={filterOptions} value={filterName} onChange={setFilterName} />
          )}
        </>
      }
    >
      {isUnbilledShown ? (
        <UnbilledList />
      ) : (
        <InvoiceList
          key={filterName}
          filter={FILTERS_BY_NAME[filterName]}
          onCreate={() => setIsUnbilledShown(true)}
        />
      )}
    </Screen>
  );
}
