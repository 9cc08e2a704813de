import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Row } from '../../../../components';
import { useFormat } from '../../../../i18n/useFormat';
import { useTheme } from '../../../../theme';

const STATUS_ICONS = { sending: Clock, sent: Check, read: CheckCheck, failed: CircleAlert };

/** The time, whether the message was edited, and the delivery `status` if it has one. */
export function MessageMeta({ message, status, color }) {
  const { t } = useTranslation('chats');
  const { colors } = useTheme();
  const { formatTime } = useFormat();
  const StatusIcon = STATUS_ICONS[status];
  return (
    <Row gap={4} justify="flex-end">
      <AppText variant="meta" color={color} isTabular style={styles.text}>
        {message.editedAt && !message.deletedAt && `${t('edited')} · `}
        {formatTime(message.createdAt)}
      </AppText>
      {StatusIcon && (
        <View accessible role="img" aria-label={t(`status.${status}`)}>
          <StatusIcon size={14} color={colors[color]} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ text: { fontSize: 11, lineHeight: 15 } });
