import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Network from 'lucide-react-native/icons/network';
import { useTranslation } from 'react-i18next';

import { AppText, ListRow, RowGroup, SectionHeader, useMemberOptions } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useDirectory } from '../../../sync';
import { ChoiceRow } from './ChoiceRow';
import { CountsHero } from './CountsHero';

// The API's value for "no list" and for "no member".
export const NONE = '';

export function TrelloCounts({ preview }) {
  const { t } = useTranslation('dataTransfer');
  const { boardName, newTaskCount, commentCount, checklistItemCount, existingTaskCount } = preview;
  const footnotes = [
    checklistItemCount > 0 && t('trello.checklistItems', { count: checklistItemCount }),
    existingTaskCount > 0 && t('alreadyHere', { records: t('taskCount', { count: existingTaskCount }) }),
  ];
  return (
    <CountsHero
      title={t(preview.existingBoardId ? 'trello.addedToBoard' : 'trello.newBoard', { name: boardName })}
      counts={[
        { count: newTaskCount, label: t('units.task', { count: newTaskCount }) },
        { count: commentCount, label: t('units.comment', { count: commentCount }) },
      ]}
      footnote={footnotes.filter(Boolean).join('\n')}
    />
  );
}

export function BoardChoices({ preview, departmentId, doneListId, onChange }) {
  const { t } = useTranslation('dataTransfer');
  const { departments } = useDirectory();
  const listOptions = preview.lists.map(({ id, name, cardCount }) => ({
    value: id,
    label: name,
    subtitle: t('trello.cardCount', { count: cardCount }),
  }));
  return (
    <RowGroup>
      {!preview.existingBoardId && (
        <ChoiceRow
          icon={Network}
          title={t('trello.department')}
          options={departments.map(({ id, name }) => ({ value: id, label: name }))}
          value={departmentId}
          onChange={(value) => onChange({ departmentId: value })}
        />
      )}
      <ChoiceRow
        icon={CircleCheck}
        title={t('trello.doneList')}
        options={[...listOptions, { value: NONE, label: t('trello.noDoneList') }]}
        value={doneListId}
        isUnset={doneListId === NONE}
        onChange={(value) => onChange({ doneListId: value })}
      />
    </RowGroup>
  );
}

/** `memberIds` maps the Trello id of each of `people` to a member id or to `NONE`. */
export function PeopleMatches({ people, memberIds, onChange }) {
  const { t } = useTranslation('dataTransfer');
  const options = [{ value: NONE, label: t('trello.nobody') }, ...useMemberOptions()];
  if (people.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('trello.people')} />
      <RowGroup>
        {people.map(({ id, name }) => (
          <ChoiceRow
            key={id}
            title={name}
            options={options}
            value={memberIds[id]}
            isUnset={memberIds[id] === NONE}
            onChange={(memberId) => onChange({ ...memberIds, [id]: memberId })}
          />
        ))}
      </RowGroup>
      <AppText variant="meta">{t('trello.peopleHint')}</AppText>
    </>
  );
}

export function Omissions({ omissions }) {
  const { t } = useTranslation('dataTransfer');
  const { formatNumber } = useFormat();
  const entries = Object.entries(omissions).filter(([, count]) => count > 0);
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('trello.leftOut')} />
      <RowGroup>
        {entries.map(([name, count]) => (
          <ListRow
            key={name}
            icon={CircleMinus}
            title={t(`trello.omissions.${name}.title`)}
            subtitle={t(`trello.omissions.${name}.detail`)}
            value={formatNumber(count)}
          />
        ))}
      </RowGroup>
    </>
  );
}
