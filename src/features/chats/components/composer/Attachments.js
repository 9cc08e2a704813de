import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { IconButton } from '../../../../components';
import { AttachSheet, UploadRow } from '../../../files';

export function AttachButton({ disabled, onPick }) {
  const { t } = useTranslation('files');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Paperclip}
        color="muted"
        label={t('attach')}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && <AttachSheet onPick={onPick} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function UploadList({ uploads }) {
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ button: { marginLeft: -10, marginRight: -6 }, list: { maxHeight: 150 } });
