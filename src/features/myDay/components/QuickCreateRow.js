import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AppText, IconButton, ListRow, OptionSheet, Row } from '../../../components';
import { useMembership, useMemberValue, useRole } from '../../../store';
import { createTask, planTask, useDirectory } from '../../../sync';

/** Creates a task called `title` for the member, on the board that they used last, and plans it. */
export function QuickCreateRow({ title, onCreated }) {
  const { t } = useTranslation('myDay');
  const dispatch = useDispatch();
  const { memberId, departmentId } = useMembership();
  const { isManager } = useRole();
  const boards = useDirectory().boards.filter((board) => !board.archivedAt);
  const [preferredBoardId, setPreferredBoardId] = useMemberValue('quickCreateBoardId', null);
  const [isPickingBoard, setIsPickingBoard] = useState(false);
  const board =
    boards.find(({ id }) => id === preferredBoardId) ??
    boards.find((candidate) => candidate.departmentId === departmentId) ??
    boards[0];

  function createAndPlanTask() {
    const id = dispatch(createTask({ boardId: board.id, title, performerId: memberId }));
    dispatch(planTask({ id, title, estimateMin: 0, loggedMinutes: 0 }));
    onCreated();
  }

  if (!board) {
    return <AppText variant="meta">{isManager ? t('add.noBoardForManager') : t('add.noBoard')}</AppText>;
  }
  return (
    <Row>
      <ListRow
        icon={Plus}
        tone="brand"
        title={t('add.create', { title })}
        titleColor="brandText"
        subtitle={t('add.onBoard', { board: board.name })}
        trailing={null}
        onPress={createAndPlanTask}
        style={{ flex: 1, paddingVertical: 0 }}
      />
      {boards.length > 1 && (
        <IconButton
          icon={ChevronDown}
          tone="grey"
          label={t('add.chooseBoard')}
          onPress={() => setIsPickingBoard(true)}
        />
      )}
      {isPickingBoard && (
        <OptionSheet
          title={t('add.chooseBoard')}
          options={boards.map(({ id, name }) => ({ value: id, label: name }))}
          value={board.id}
          onChange={setPreferredBoardId}
          onClose={() => setIsPickingBoard(false)}
        />
      )}
    </Row>
  );
}
