import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, useConfirm } from '../../../components';
import { useIsOnline } from '../../../store';
import { reopenInvoice, voidInvoice } from '../api/invoicesApi';
import { useInvoiceAction } from '../hooks/useInvoiceAction';

/** The header menu of an issued or paid invoice. */
export function InvoiceMenu({ invoice }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const voidAction = useInvoiceAction(invoice, voidInvoice, 'void.done');
  const reopenAction = useInvoiceAction(invoice, reopenInvoice, 'reopen.done');
  const { number, projectId } = invoice;

  async function confirmVoiding() {
    const title = t('void.title', { number });
    if (await confirm({ title, message: t('void.message'), confirmLabel: t('void.confirm') })) {
      voidAction.onPress();
    }
  }

  const actions = [
    {
      icon: FolderKanban,
      label: t('openProject'),
      onPress: () => navigation.navigate('Project', { projectId }),
    },
    invoice.status === 'paid' && {
      icon: Undo2,
      label: t('reopen.action'),
      disabled: !isOnline || reopenAction.isLoading,
      onPress: reopenAction.onPress,
    },
    invoice.status === 'issued' && {
      icon: Ban,
      label: t('void.action'),
      isDestructive: true,
      disabled: !isOnline || voidAction.isLoading,
      onPress: confirmVoiding,
    },
  ];
  return (
    <>
      <IconButton icon={Ellipsis} label={t('moreActions')} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={number} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
