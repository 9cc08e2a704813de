import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ActionSheet,
  AppText,
  Avatar,
  Column,
  IconButton,
  Row,
  showErrorToast,
  showToast,
  Touchable,
  useConfirm,
} from '../../../components';
import { buildMailUrl, buildPhoneUrl } from '../../../lib/contactUrls';
import { openExternalUrl } from '../../../lib/openExternalUrl';
import { useIsOnline } from '../../../store';
import { useDeleteContact } from '../hooks/useClients';

function ContactSheet({ contact, onClose }) {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const disabled = !useIsOnline();
  const { mutateAsync: deleteContact } = useDeleteContact();
  const { id: contactId, clientId, name, position, phone, email } = contact;

  async function copyText(text) {
    await setStringAsync(text);
    showToast(t('contacts.copied'));
  }

  async function confirmDeletion() {
    if (await confirm({ title: t('contacts.deleteTitle', { name }), confirmLabel: t('delete') })) {
      deleteContact(contact).catch(showErrorToast);
    }
  }

  const actions = [
    phone && { icon: Copy, label: t('contacts.copy', { value: phone }), onPress: () => copyText(phone) },
    email && { icon: Copy, label: t('contacts.copy', { value: email }), onPress: () => copyText(email) },
    {
      icon: Pencil,
      label: t('contacts.edit'),
      disabled,
      onPress: () => navigation.navigate('ContactForm', { clientId, contactId }),
    },
    { icon: Trash2, label: t('contacts.delete'), isDestructive: true, disabled, onPress: confirmDeletion },
  ];
  return <ActionSheet title={name} subtitle={position} actions={actions} onClose={onClose} />;
}

export function ContactRow({ contact }) {
  const { t } = useTranslation('clients');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { name, position, phone, email } = contact;

  return (
    <Row>
      <Touchable style={styles.summary} onPress={() => setIsSheetOpen(true)}>
        <Avatar name={name} size={44} />
        <Column fill>
          <AppText variant="cardTitle" numberOfLines={2}>
            {name}
          </AppText>
          {[position, phone, email].filter(Boolean).map((detail, index) => (
            <AppText key={index} variant="meta" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {detail}
            </AppText>
          ))}
        </Column>
      </Touchable>
      {Boolean(phone) && (
        <IconButton
          icon={Phone}
          tone="green"
          label={t('contacts.call', { name })}
          onPress={() => openExternalUrl(buildPhoneUrl(phone))}
        />
      )}
      {Boolean(email) && (
        <IconButton
          icon={Mail}
          tone="blue"
          label={t('contacts.mail', { name })}
          onPress={() => openExternalUrl(buildMailUrl(email))}
        />
      )}
      {isSheetOpen && <ContactSheet contact={contact} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 10 },
});
