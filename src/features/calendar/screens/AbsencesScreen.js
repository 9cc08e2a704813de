import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, EmptyState, FloatingButton, QueryView, Screen, Segments } from '../../../components';
import { useIsOnline, useMembership, useRole } from '../../../store';
import { AbsenceCard } from '../components/AbsenceCard';
import { OPEN_REQUESTS_FILTER, useAbsences } from '../hooks/useCalendarQueries';
import { useOpenEvent } from '../hooks/useOpenEvent';

export function AbsencesScreen({ navigation }) {
  const { t } = useTranslation('calendar');
  const { memberId } = useMembership();
  const { isManager } = useRole();
  const isOnline = useIsOnline();
  const { openAbsence } = useOpenEvent();
  const [selectedList, setSelectedList] = useState('requests');
  const listName = isManager ? selectedList : 'mine';
  const filtersByList = {
    requests: OPEN_REQUESTS_FILTER,
    team: { isReviewable: true },
    mine: { creatorId: memberId },
  };
  const query = useAbsences(filtersByList[listName]);
  const isOwnList = listName === 'mine';

  const openForm = () => navigation.navigate('AbsenceForm');
  const segments = (
    <Segments
      options={Object.keys(filtersByList).map((value) => ({ value, label: t(`absences.${value}.label`) }))}
      value={listName}
      onChange={setSelectedList}
    />
  );
  const emptyState = (
    <EmptyState
      icon={listName === 'requests' ? Inbox : TreePalm}
      title={t(`absences.${listName}.emptyTitle`)}
      message={t(`absences.${listName}.emptyMessage`)}
      actionLabel={t('absence.request')}
      onAction={isOwnList && isOnline ? openForm : undefined}
    />
  );

  return (
    <Screen
      title={t('absences.title')}
      headerContent={isManager && segments}
      floatingButton={
        isOwnList &&
        query.data?.length > 0 && (
          <FloatingButton icon={Plus} label={t('absence.request')} disabled={!isOnline} onPress={openForm} />
        )
      }
    >
      <QueryView query={query}>
        {(absences) => (
          <CardList
            key={listName}
            data={absences}
            query={query}
            emptyState={emptyState}
            renderItem={({ item }) => <AbsenceCard absence={item} onPress={() => openAbsence(item)} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
