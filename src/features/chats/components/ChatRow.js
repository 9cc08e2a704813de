import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Column, CountBadge, Row } from '../../../components';
import { addDays, convertToCalendarDate } from '../../../domain/dates';
import { useFormat } from '../../../i18n/useFormat';
import { playImpactHaptic } from '../../../lib/haptics';
import { useToday } from '../../../store';
import { radii, useTheme } from '../../../theme';
import { ChatAvatar } from './ChatAvatar';
import { ChatPreview } from './ChatPreview';

function ActivityTime({ instant }) {
  const { t } = useTranslation();
  const { formatDate, formatDateWith, formatTime } = useFormat();
  const today = useToday();
  const date = convertToCalendarDate(instant);
  if (date >= today) {
    return formatTime(instant);
  }
  if (date === addDays(today, -1)) {
    return t('yesterday');
  }
  return date > addDays(today, -7) ? formatDateWith(date, { weekday: 'long' }) : formatDate(date);
}

export function ChatRow({ chat, onOpenActions }) {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isUnread = chat.unreadCount > 0;

  function openActions() {
    playImpactHaptic();
    onOpenActions(chat);
  }

  return (
    <Card
      accessibilityHint={isUnread ? t('unreadCount', { count: chat.unreadCount }) : undefined}
      onPress={() => navigation.navigate('Conversation', { chatId: chat.id })}
      onLongPress={openActions}
      style={styles.card}
    >
      <ChatAvatar chat={chat} />
      <Column fill gap={3}>
        <Row gap={6}>
          <AppText variant="cardTitle" numberOfLines={1} style={styles.title}>
            {chat.title}
          </AppText>
          {chat.isMuted && (
            <View accessible role="img" aria-label={t('muted')}>
              <BellOff size={14} color={colors.muted} />
            </View>
          )}
          <AppText variant="meta" isTabular maxFontSizeMultiplier={1.3} style={styles.time}>
            <ActivityTime instant={chat.lastActivityAt} />
          </AppText>
        </Row>
        <Row>
          <AppText
            color={isUnread ? 'title' : 'muted'}
            numberOfLines={1}
            style={[styles.preview, isUnread && styles.unread]}
          >
            <ChatPreview chat={chat} />
          </AppText>
          <CountBadge count={chat.unreadCount} color={chat.isMuted ? 'offlineSurface' : 'brandFill'} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, borderRadius: radii.largeCard },
  title: { flexShrink: 1, fontSize: 16 },
  time: { marginLeft: 'auto', paddingLeft: 6 },
  preview: { flex: 1 },
  unread: { fontWeight: '600' },
});
