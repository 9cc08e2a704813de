import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ErrorState,
  IconButton,
  NoMatchState,
  Pill,
  Row,
  Screen,
  SearchField,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import { useRole } from '../../../store';
import { radii } from '../../../theme';
import { BoardColumns } from '../components/BoardColumns';
import { BoardLoader } from '../components/BoardLoader';
import { BoardMenu } from '../components/BoardMenu';
import { ColumnChips } from '../components/ColumnChips';
import { ActiveFilters, FilterButton } from '../components/FilterControls';
import { useBoardColumns } from '../hooks/useBoardColumns';
import { useColumnPager } from '../hooks/useColumnPager';
import { useTaskFilters } from '../hooks/useTaskFilters';

// The department and board filters choose among boards, so they do not apply inside one.
const FILTER_NAMES = ['performerId'];

function BoardSkeleton() {
  return (
    <SkeletonGroup style={{ width: '90%', maxWidth: 372 }}>
      <Skeleton width="40%" height={20} />
      {[0, 1, 2, 3].map((index) => (
        <Skeleton key={index} height={140} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}

function BoardBody({ boardColumns, pager, query, isFiltered, onAddTask }) {
  const { t } = useTranslation('boards');
  const { columns, olderDoneTasks, isLoaded, isEmpty, error, refetch } = boardColumns;

  if (!isLoaded) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <BoardSkeleton />;
  }
  if (isEmpty) {
    return (
      <EmptyState
        icon={SquareKanban}
        title={t('emptyBoard.title')}
        message={onAddTask ? t('emptyBoard.message') : t('archivedHint')}
        actionLabel={t('tasks:newTask')}
        onAction={onAddTask}
      />
    );
  }
  if (query && olderDoneTasks.remainingCount === 0 && columns.every(({ tasks }) => tasks.length === 0)) {
    return <NoMatchState query={query} />;
  }
  return (
    <BoardColumns
      columns={columns}
      pager={pager}
      olderDoneTasks={olderDoneTasks}
      isFiltered={isFiltered}
      onAddTask={onAddTask}
      onRefresh={refetch}
    />
  );
}

function LoadedBoard({ board }) {
  const { t } = useTranslation('boards');
  const navigation = useNavigation();
  const { isManager } = useRole();
  const [{ performerId }] = useTaskFilters();
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState(null);
  const query = useDeferredValue(searchText?.trim() ?? '');
  const boardColumns = useBoardColumns(board, { performerId, query });
  const pager = useColumnPager(board.columns.length);
  const isSearching = searchText !== null;
  const addTask = board.archivedAt
    ? undefined
    : (status) => navigation.navigate('TaskForm', { boardId: board.id, initialValues: { status } });

  const actions = (
    <>
      <IconButton
        icon={isSearching ? X : Search}
        label={isSearching ? t('closeSearch') : t('search')}
        onPress={() => setSearchText(isSearching ? null : '')}
      />
      <FilterButton names={FILTER_NAMES} />
      {addTask && <IconButton icon={Plus} label={t('tasks:newTask')} onPress={() => addTask()} />}
    </>
  );
  const headerContent = (
    <>
      {isSearching && (
        <SearchField
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('searchBoard')}
        />
      )}
      {boardColumns.isLoaded && (
        <ColumnChips
          columns={boardColumns.columns}
          selectedIndex={pager.columnIndex}
          onSelect={pager.scrollToColumn}
        />
      )}
      <ActiveFilters names={FILTER_NAMES} />
      {board.archivedAt && (
        <Row>
          <Pill tone="amber" icon={Archive} label={t('archivedHint')} />
        </Row>
      )}
    </>
  );

  return (
    <Screen
      title={isManager ? <BoardMenu board={board} /> : board.name}
      actions={actions}
      headerContent={headerContent}
    >
      <BoardBody
        boardColumns={boardColumns}
        pager={pager}
        query={query}
        isFiltered={Boolean(query || performerId)}
        onAddTask={addTask}
      />
    </Screen>
  );
}

/** Params: `boardId`. */
export function BoardScreen({ route }) {
  const { t } = useTranslation('tasks');
  return (
    <BoardLoader boardId={route.params.boardId} title={t('board')}>
      {(board) => <LoadedBoard key={board.id} board={board} />}
    </BoardLoader>
  );
}
