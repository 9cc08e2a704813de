import dayjs from 'dayjs';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  Column,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
  SectionHeader,
  Segments,
  showErrorToast,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useIsOnline, useToday } from '../../../store';
import { NotificationCard } from '../components/NotificationCard';
import { useMarkAllRead, useMarkRead, useNotifications, useUnreadCount } from '../hooks/useNotifications';
import { useTargetNavigation } from '../hooks/useTargetNavigation';

function DayHeader({ instant }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormat();
  const dayCount = dayjs(useToday()).diff(dayjs(instant).startOf('day'), 'day');
  const title = [t('today'), t('yesterday')][dayCount] ?? formatLongDate(instant);
  return <SectionHeader variant="overline" title={title} />;
}

function NotificationList({ notifications, query, emptyState }) {
  const { openTarget } = useTargetNavigation();
  const markRead = useMarkRead();

  function openNotification(notification) {
    openTarget(notification.target);
    if (!notification.readAt) {
      markRead.mutate(notification);
    }
  }

  function renderItem({ item, index }) {
    const isFirstOfDay =
      index === 0 || !dayjs(item.createdAt).isSame(notifications[index - 1].createdAt, 'day');
    return (
      <Column gap={4}>
        {isFirstOfDay && <DayHeader instant={item.createdAt} />}
        <NotificationCard notification={item} onPress={openNotification} />
      </Column>
    );
  }

  return <CardList data={notifications} query={query} renderItem={renderItem} emptyState={emptyState} />;
}

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const isOnline = useIsOnline();
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const query = useNotifications(isUnreadOnly);
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const openSettings = () => navigation.navigate('NotificationSettings');

  const filterOptions = [
    { value: false, label: t('all') },
    { value: true, label: unreadCount > 0 ? `${t('unread')} · ${unreadCount}` : t('unread') },
  ];
  const actions = (
    <>
      <IconButton
        icon={CheckCheck}
        label={t('markAllRead')}
        disabled={!isOnline || unreadCount === 0 || markAllRead.isPending}
        onPress={() => markAllRead.mutate(undefined, { onError: showErrorToast })}
      />
      <IconButton icon={Settings2} label={t('settings.title')} onPress={openSettings} />
    </>
  );
  const emptyState = isUnreadOnly ? (
    <EmptyState icon={CheckCheck} title={t('allRead.title')} message={t('allRead.message')} />
  ) : (
    <EmptyState
      icon={Bell}
      title={t('empty.title')}
      message={t('empty.message')}
      actionLabel={t('empty.action')}
      actionIcon={Settings2}
      onAction={openSettings}
    />
  );

  return (
    <Screen
      title={t('title')}
      actions={actions}
      headerContent={<Segments options={filterOptions} value={isUnreadOnly} onChange={setIsUnreadOnly} />}
    >
      <QueryView key={String(isUnreadOnly)} query={query}>
        {(notifications) => (
          <NotificationList notifications={notifications} query={query} emptyState={emptyState} />
        )}
      </QueryView>
    </Screen>
  );
}
