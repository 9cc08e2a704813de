import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { MUTATION_DEFINITIONS, useDirectory } from '../../../sync';

/** Returns a formatter for each field that is chosen instead of typed. A deleted record has no name. */
function useFieldFormatters(boardId) {
  const { t } = useTranslation('offline');
  const { formatDate, formatDuration, formatTime } = useFormat();
  const { boards, members, clients, projects } = useDirectory();
  const findById = (records, id) => records.find((record) => record.id === id);
  const formatInstant = (instant) => `${formatDate(instant)}, ${formatTime(instant)}`;

  return {
    boardId: (id) => findById(boards, id)?.name,
    status: (status) => findById(boards, boardId)?.columns.find(({ key }) => key === status)?.title,
    performerId: (id) => findById(members, id)?.name,
    deadline: formatDate,
    estimateMin: formatDuration,
    clientId: (id) => findById(clients, id)?.name,
    projectId: (id) => findById(projects, id)?.name,
    plannedMin: formatDuration,
    startedAt: formatInstant,
    stoppedAt: formatInstant,
    billable: (isBillable) => (isBillable ? t('values.yes') : t('values.no')),
  };
}

/** What the member typed and chose in a refused change. A new task's choices are in its form instead. */
export function ChangeDetails({ type, payload }) {
  const { t } = useTranslation('offline');
  const formatters = useFieldFormatters(payload.boardId);
  const typedTexts = MUTATION_DEFINITIONS[type].listTypedTexts?.(payload) ?? [];
  const values = type === 'createTask' ? {} : (payload.fields ?? payload);

  function describeField(name) {
    const value = values[name] === null ? t('values.none') : formatters[name](values[name]);
    return t(`fields.${name}`, { value: value ?? t('values.deleted') });
  }

  const lines = [
    ...typedTexts.map((text) => t('typedText', { text })),
    ...Object.keys(formatters)
      .filter((name) => name in values)
      .map(describeField),
  ];
  return lines.map((line, index) => (
    <AppText key={index} selectable color="title">
      {line}
    </AppText>
  ));
}
