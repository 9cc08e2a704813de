import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, Column, IconTile, MemberAvatar, Row } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { createStyles, radii } from '../../../theme';
import { getAppearance } from '../lib/groups';

const AVATAR_SIZE = 42;

function Sender({ notification }) {
  const styles = useStyles();
  const appearance = getAppearance(notification);
  if (!notification.actorId) {
    return <IconTile {...appearance} size={AVATAR_SIZE} />;
  }
  return (
    <View>
      <MemberAvatar memberId={notification.actorId} size={AVATAR_SIZE} />
      <View style={styles.kindBadge}>
        <IconTile {...appearance} size={20} />
      </View>
    </View>
  );
}

export function NotificationCard({ notification, onPress }) {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { formatTime } = useFormat();
  const { title, body, createdAt } = notification;
  const isUnread = !notification.readAt;
  const label = [isUnread && t('unreadItem'), title, body, formatTime(createdAt)].filter(Boolean).join('. ');

  return (
    <Card aria-label={label} onPress={() => onPress(notification)} style={styles.card}>
      <Sender notification={notification} />
      <Column fill gap={2}>
        <Row style={styles.titleRow}>
          <AppText variant={isUnread ? 'cardTitle' : 'item'} numberOfLines={4} style={styles.text}>
            {title}
          </AppText>
          <AppText
            variant="meta"
            color={isUnread ? 'brandText' : 'muted'}
            isTabular
            maxFontSizeMultiplier={1.3}
            style={styles.time}
          >
            {formatTime(createdAt)}
          </AppText>
        </Row>
        <Row>
          <AppText color={isUnread ? 'body' : 'muted'} numberOfLines={2} style={styles.text}>
            {body}
          </AppText>
          {isUnread && <View style={styles.unreadDot} />}
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  kindBadge: {
    position: 'absolute',
    right: -8,
    bottom: -9,
    padding: 2,
    borderRadius: 9,
    backgroundColor: colors.surface,
  },
  titleRow: { alignItems: 'flex-start' },
  text: { flex: 1 },
  time: { marginTop: 2 },
  unreadDot: { width: 9, height: 9, borderRadius: radii.round, backgroundColor: colors.brand },
}));
