import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, ListRow, RowGroup, showErrorToast, showToast } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useIsOnline } from '../../../store';
import { useDeleteEvent } from '../hooks/useCalendarMutations';
import { listSeriesScopes } from '../lib/seriesScopes';

const SCOPE_ICONS = { occurrence: Calendar, following: CalendarRange, all: Repeat };

/** Returns an `ActionSheet` action for each part of the series `meeting` that can be changed. */
function useScopeActions(meeting, onSelect) {
  const { t } = useTranslation('calendar');
  const { formatWeekdayDate } = useFormat();
  const date = formatWeekdayDate((meeting.occurrence ?? meeting).start);
  return listSeriesScopes(meeting).map((scope) => ({
    icon: SCOPE_ICONS[scope],
    label: t(`seriesScopes.${scope}`, { date }),
    onPress: () => onSelect(scope),
  }));
}

export function EditMeetingButton({ meeting }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const openForm = (scope) =>
    navigation.navigate('MeetingForm', {
      eventId: meeting.id,
      occurrenceDate: meeting.occurrence?.localDate,
      scope,
    });
  const scopeActions = useScopeActions(meeting, openForm);

  return (
    <>
      <IconButton
        icon={Pencil}
        size={20}
        label={t('edit')}
        disabled={!isOnline}
        onPress={() => (scopeActions.length > 1 ? setIsChoosingScope(true) : openForm('all'))}
      />
      {isChoosingScope && (
        <ActionSheet
          title={t('meeting.editPrompt')}
          subtitle={meeting.title}
          actions={scopeActions}
          onClose={() => setIsChoosingScope(false)}
        />
      )}
    </>
  );
}

export function CancelMeetingButton({ meeting }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { mutate: deleteEvent, isPending } = useDeleteEvent();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeScreen() {
    showToast(t('meeting.cancelled'));
    navigation.goBack();
  }

  const cancelMeeting = (scope) =>
    deleteEvent(
      { eventId: meeting.id, occurrenceDate: meeting.occurrence?.localDate, scope },
      { onSuccess: closeScreen, onError: showErrorToast },
    );
  const scopeActions = useScopeActions(meeting, cancelMeeting);
  const actions =
    meeting.repeat === 'never'
      ? [{ icon: CalendarX, label: t('meeting.cancelForEveryone'), onPress: () => cancelMeeting('all') }]
      : scopeActions;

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
          title={t('meeting.cancelPrompt', { title: meeting.title })}
          subtitle={t('meeting.cancelHint')}
          actions={actions.map((action) => ({ ...action, isDestructive: true }))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
