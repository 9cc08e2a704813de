import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ListRow, RowGroup, showErrorToast, showToast } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useIsOnline } from '../../../store';
import { useDeleteEvent } from '../hooks/useCalendarMutations';

export function CancelMeetingButton({ meeting }) {
  const { t } = useTranslation('calendar');
  const { formatWeekdayDate } = useFormat();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { mutate: deleteEvent, isPending } = useDeleteEvent();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, title, occurrence } = meeting;
  const isSeries = meeting.repeat !== 'never';

  function cancelMeeting(occurrenceDate) {
    function closeScreen() {
      showToast(t('meeting.cancelled'));
      navigation.goBack();
    }
    deleteEvent({ eventId: id, occurrenceDate }, { onSuccess: closeScreen, onError: showErrorToast });
  }

  const actions = [
    isSeries &&
      occurrence && {
        icon: CalendarX,
        label: t('meeting.cancelOccurrence', { date: formatWeekdayDate(occurrence.start) }),
        isDestructive: true,
        onPress: () => cancelMeeting(occurrence.localDate),
      },
    {
      icon: isSeries ? Repeat : CalendarX,
      label: t(isSeries ? 'meeting.cancelSeries' : 'meeting.cancelForEveryone'),
      isDestructive: true,
      onPress: () => cancelMeeting(),
    },
  ];

  return (
    <>
      <RowGroup>
        <ListRow
          icon={CalendarX}
          title={t('meeting.cancel')}
          titleColor="danger"
          trailing={null}
          disabled={!isOnline || isPending}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ActionSheet
          title={t('meeting.cancelPrompt', { title })}
          subtitle={t('meeting.cancelHint')}
          actions={actions}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
