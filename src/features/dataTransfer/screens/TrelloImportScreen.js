import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useTranslation } from 'react-i18next';

import { ImportFrame } from '../components/ImportFrame';
import { ImportGuide } from '../components/ImportGuide';
import { BoardChoices, NONE, Omissions, PeopleMatches, TrelloCounts } from '../components/TrelloPreview';
import { useImportDraft } from '../hooks/useImportDraft';

const APPEARANCE = { icon: SquareKanban, tone: 'blue' };

function getSuggestedChoices({ departmentId, doneListId, people }) {
  const memberIds = Object.fromEntries(people.map(({ id, memberId }) => [id, memberId ?? NONE]));
  return { departmentId, doneListId: doneListId ?? NONE, memberIds };
}

/** The server repeats its own matches, so only the changed ones lengthen the URL. */
function buildParams(preview, { departmentId, doneListId, memberIds }) {
  const people = preview.people
    .filter(({ id, memberId }) => memberIds[id] !== (memberId ?? NONE))
    .map(({ id }) => `${id}:${memberIds[id]}`);
  return { departmentId, doneListId, people };
}

export function TrelloImportScreen() {
  const { t } = useTranslation('dataTransfer');
  const draft = useImportDraft('trello');
  const { preview } = draft;
  const choices = preview && { ...getSuggestedChoices(preview), ...draft.choices };

  return (
    <ImportFrame
      {...APPEARANCE}
      title={t('trello.title')}
      draft={draft}
      guide={<ImportGuide source="trello" {...APPEARANCE} />}
      submitLabel={t('trello.submit')}
      hasNewRecords={Boolean(preview) && (!preview.existingBoardId || preview.newTaskCount > 0)}
      onSubmit={() => draft.submitImport(buildParams(preview, choices))}
    >
      {preview && (
        <>
          <TrelloCounts preview={preview} />
          <BoardChoices
            preview={preview}
            departmentId={choices.departmentId}
            doneListId={choices.doneListId}
            onChange={draft.updateChoices}
          />
          <PeopleMatches
            people={preview.people}
            memberIds={choices.memberIds}
            onChange={(memberIds) => draft.updateChoices({ memberIds })}
          />
          <Omissions omissions={preview.omissions} />
        </>
      )}
    </ImportFrame>
  );
}
