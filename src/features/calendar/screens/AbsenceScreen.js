import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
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
import { useIsOnline } from '../../../store';
import { useDirectoryRecord } from '../../../sync';
import { AbsenceCard } from '../components/AbsenceCard';
import { useCalendarFormat } from '../hooks/useCalendarFormat';
import { useDeleteEvent } from '../hooks/useCalendarMutations';
import { useCalendarEvent } from '../hooks/useCalendarQueries';

function WithdrawButton({ absence }) {
  const { t } = useTranslation('calendar');
  const { formatDateRange } = useCalendarFormat();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const member = useDirectoryRecord('members', absence.creatorId);
  const { mutate: deleteEvent, isPending } = useDeleteEvent();

  function closeScreen() {
    showToast(t('absence.withdrawn'));
    navigation.goBack();
  }

  async function withdrawAbsence() {
    const isConfirmed = await confirm({
      title: t('absence.withdrawPrompt'),
      message: `${member?.name ?? ''} · ${formatDateRange(absence)}`,
      confirmLabel: t('absence.withdraw'),
    });
    if (isConfirmed) {
      deleteEvent({ eventId: absence.id }, { onSuccess: closeScreen, onError: showErrorToast });
    }
  }

  return (
    <RowGroup>
      <ListRow
        icon={Undo2}
        title={t('absence.withdraw')}
        titleColor="danger"
        trailing={null}
        disabled={!isOnline || isPending}
        onPress={withdrawAbsence}
      />
    </RowGroup>
  );
}

export function AbsenceScreen({ navigation, route }) {
  const { t } = useTranslation('calendar');
  const { eventId } = route.params;
  const query = useCalendarEvent(eventId);
  const editButton = query.data?.canEdit && (
    <IconButton
      icon={Pencil}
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
            {absence.canDelete && <WithdrawButton absence={absence} />}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
