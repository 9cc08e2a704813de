import { memo } from 'react';

import { AppText, Column } from '../../../components';
import { ActionCard } from './ActionCard';
import { Bubble } from './Bubble';
import { RecordLink } from './RecordLink';

export const MessageItem = memo(function MessageItem({ message }) {
  const { role, text, links, proposedAction } = message;
  const isOwn = role === 'user';
  // A proposal's card names its record already.
  const shownLinks = proposedAction ? [] : links;
  return (
    <Column gap={10}>
      <Bubble isOwn={isOwn} isWide={shownLinks.length > 0}>
        <AppText selectable variant="message" color={isOwn ? 'onFill' : 'title'}>
          {text}
        </AppText>
        {shownLinks.map((link, index) => (
          <RecordLink key={index} link={link} />
        ))}
      </Bubble>
      {proposedAction && <ActionCard action={proposedAction} />}
    </Column>
  );
});
