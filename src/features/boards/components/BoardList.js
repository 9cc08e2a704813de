import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { Fragment, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useThrottledCallback } from 'use-debounce';

import { EmptyState, ListRow, Pill, RowGroup, ScrollBody, SectionHeader } from '../../../components';
import { useRuntime, useSocketEvent } from '../../../runtime';
import { useMembership, useRole } from '../../../store';
import { fetchBoardCounts, useDirectory } from '../../../sync';
import { useTheme } from '../../../theme';
import { useTaskFilters } from '../hooks/useTaskFilters';
import { matchesBoard } from '../lib/filters';
import { selectBoardCounts } from '../lib/selectors';
import { NoFilterMatchState } from './NoFilterMatchState';

const DEPARTMENT_TONES = ['brand', 'blue', 'green', 'violet', 'sky', 'amber'];
const COUNT_REFRESH_INTERVAL_MS = 5000;

function useLiveBoardCounts() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const refreshCounts = useThrottledCallback(() => dispatch(fetchBoardCounts()), COUNT_REFRESH_INTERVAL_MS);
  useFocusEffect(
    useCallback(() => {
      refreshCounts();
      return refreshCounts.cancel;
    }, [refreshCounts]),
  );
  useSocketEvent('task:changed', () => navigation.isFocused() && refreshCounts());
  return useSelector(selectBoardCounts);
}

function BoardRow({ board, tone, counts, subtitle }) {
  const { t } = useTranslation('boards');
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={SquareKanban}
      tone={tone}
      title={board.name}
      subtitle={counts ? t('openCount', { count: counts.openCount }) : subtitle}
      trailing={
        <>
          {counts?.overdueCount > 0 && (
            <Pill tone="red" label={t('overdueCount', { count: counts.overdueCount })} />
          )}
          <ChevronRight size={18} color={colors.control} />
        </>
      }
      onPress={() => navigation.navigate('Board', { boardId: board.id })}
      style={{ paddingVertical: 12 }}
    />
  );
}

function LibraryRows({ archivedBoards, departments }) {
  const { t } = useTranslation('boards');
  const navigation = useNavigation();
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);
  const { colors } = useTheme();
  const Chevron = isArchiveOpen ? ChevronUp : ChevronDown;
  return (
    <RowGroup style={{ marginTop: 10 }}>
      <ListRow
        icon={LayoutTemplate}
        title={t('tasks:templates.title')}
        onPress={() => navigation.navigate('TaskTemplates')}
      />
      {archivedBoards.length > 0 && (
        <ListRow
          icon={Archive}
          title={t('archivedBoards')}
          value={String(archivedBoards.length)}
          trailing={<Chevron size={18} color={colors.control} />}
          aria-expanded={isArchiveOpen}
          onPress={() => setIsArchiveOpen(!isArchiveOpen)}
        />
      )}
      {isArchiveOpen &&
        archivedBoards.map((board) => (
          <BoardRow
            key={board.id}
            board={board}
            tone="grey"
            subtitle={departments.find(({ id }) => id === board.departmentId)?.name}
          />
        ))}
    </RowGroup>
  );
}

function NoBoardsState() {
  const { t } = useTranslation('boards');
  const navigation = useNavigation();
  const { isManager } = useRole();
  return (
    <EmptyState
      icon={SquareKanban}
      title={t('empty.title')}
      message={isManager ? t('empty.manager') : t('empty.member')}
      actionLabel={t('newBoard')}
      onAction={isManager ? () => navigation.navigate('BoardForm') : undefined}
    />
  );
}

/** The boards by department, the member's own department first. */
export function BoardList() {
  const { catchUp } = useRuntime();
  const { departmentId } = useMembership();
  const { boards, departments } = useDirectory();
  const [filters] = useTaskFilters();
  const countsByBoardId = useLiveBoardCounts();

  const activeBoards = boards.filter((board) => !board.archivedAt);
  const groups = departments
    .map((department, index) => ({
      department,
      tone: DEPARTMENT_TONES[index % DEPARTMENT_TONES.length],
      boards: activeBoards.filter(
        (board) => board.departmentId === department.id && matchesBoard(filters, board),
      ),
    }))
    .filter((group) => group.boards.length > 0)
    .sort(
      (first, second) => (second.department.id === departmentId) - (first.department.id === departmentId),
    );

  return (
    <ScrollBody onRefresh={catchUp} contentContainerStyle={{ paddingTop: 8, paddingBottom: 84 }}>
      {groups.map((group) => (
        <Fragment key={group.department.id}>
          <SectionHeader variant="overline" title={group.department.name} />
          <RowGroup style={{ marginTop: -6 }}>
            {group.boards.map((board) => (
              <BoardRow key={board.id} board={board} tone={group.tone} counts={countsByBoardId[board.id]} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {groups.length === 0 && (activeBoards.length === 0 ? <NoBoardsState /> : <NoFilterMatchState />)}
      <LibraryRows archivedBoards={boards.filter((board) => board.archivedAt)} departments={departments} />
    </ScrollBody>
  );
}
