import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  showErrorToast,
  showToast,
  SkeletonList,
  useConfirm,
} from '../../../components';
import { useIsOnline, useMembership } from '../../../store';
import { useDirectoryRecord } from '../../../sync';
import { AbsenceCard } from '../components/AbsenceCard';
import { ReverseDecisionRow } from '../components/ReviewButtons';
import { useCalendarFormat } from '../hooks/useCalendarFormat';
import { useDeleteEvent } from '../hooks/useCalendarMutations';
import { useCalendarEvent } from '../hooks/useCalendarQueries';

function WithdrawRow({ absence }) {
  const { t } = useTranslation('calendar');
  const { formatAbsenceDates } = useCalendarFormat();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const member = useDirectoryRecord('members', absence.creatorId);
  // A member withdraws their own absence, and an Admin removes someone else's.
  const action = useMembership().memberId === absence.creatorId ? 'withdraw' : 'remove';
  const { mutate: deleteEvent, isPending } = useDeleteEvent();

  function closeScreen() {
    showToast(t(`absence.${action}.done`));
    navigation.goBack();
  }

  async function withdrawAbsence() {
    const isConfirmed = await confirm({
      title: t(`absence.${action}.prompt`),
      message: `${member?.name ?? ''} · ${formatAbsenceDates(absence)}`,
      confirmLabel: t(`absence.${action}.action`),
    });
    if (isConfirmed) {
      deleteEvent({ eventId: absence.id }, { onSuccess: closeScreen, onError: showErrorToast });
    }
  }

  return (
    <ListRow
      icon={action === 'withdraw' ? Undo2 : Trash2}
      title={t(`absence.${action}.action`)}
      titleColor="danger"
      trailing={null}
      disabled={!isOnline || isPending}
      onPress={withdrawAbsence}
    />
  );
}

export function AbsenceScreen({ navigation, route }) {
  const { t } = useTranslation('calendar');
  const { eventId } = route.params;
  const query = useCalendarEvent(eventId);
  const isOnline = useIsOnline();
  const editButton = query.data?.canEdit && !query.isError && (
    <IconButton
      icon={Pencil}
      size={20}
      disabled={!isOnline}
      label={t('absence.edit')}
      onPress={() => navigation.navigate('AbsenceForm', { eventId })}
    />
  );

  return (
    <Screen title={t('absence.screenTitle')} actions={editButton}>
      <QueryView query={query} skeleton={<SkeletonList rowCount={2} />}>
        {(absence) => (
          <ScrollBody onRefresh={query.refetch}>
            <AbsenceCard absence={absence} />
            {(absence.canReverseDecision || absence.canDelete) && (
              <RowGroup>
                {absence.canReverseDecision && <ReverseDecisionRow absence={absence} />}
                {absence.canDelete && <WithdrawRow absence={absence} />}
              </RowGroup>
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
