import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Network from 'lucide-react-native/icons/network';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, IconButton, IconTile, Row, RowGroup, showToast } from '../../../components';
import { useDirectoryRecord } from '../../../sync';

function DetailRow({ icon, label, value, isCopyable = false }) {
  const { t } = useTranslation('people');

  async function copyValue() {
    await setStringAsync(value);
    showToast(t('copied'));
  }

  return (
    <Row gap={12} style={styles.row}>
      <IconTile icon={icon} />
      <Column fill gap={1}>
        <AppText variant="meta">{label}</AppText>
        <AppText variant="item" color={value ? 'title' : 'muted'}>
          {value || t('notSet')}
        </AppText>
      </Column>
      {isCopyable && Boolean(value) && (
        <IconButton icon={Copy} size={18} color="muted" label={t('copy', { label })} onPress={copyValue} />
      )}
    </Row>
  );
}

export function ProfileDetails({ member }) {
  const { t } = useTranslation('people');
  const department = useDirectoryRecord('departments', member.departmentId);
  return (
    <RowGroup>
      <DetailRow isCopyable icon={Mail} label={t('email')} value={member.email} />
      <DetailRow isCopyable icon={Phone} label={t('phone')} value={member.phone} />
      <DetailRow icon={Network} label={t('department')} value={department?.name} />
      <DetailRow icon={Globe} label={t('timeZone')} value={member.timeZone.replaceAll('_', ' ')} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 58, paddingVertical: 7 } });
