import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppText, Card, Column, EmptyState, IconButton, MemberAvatar, Row } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useDirectoryRecord } from '../../../sync';
import { selectTaskComments } from '../lib/selectors';
import { CommentSheet } from './CommentSheet';
import { TaskRecordList } from './TaskRecordList';

function CommentCard({ comment, onOpenActions }) {
  const { t } = useTranslation('tasks');
  const { formatDate, formatTime } = useFormat();
  const author = useDirectoryRecord('members', comment.authorId);
  const isWaiting = useSelector((state) => comment.updatedAt === null && state.device.isQueueStalled);
  const notes = [
    `${formatDate(comment.createdAt)}, ${formatTime(comment.createdAt)}`,
    comment.editedAt && t('comments.edited'),
    isWaiting && t('offline:waitingToSync'),
  ];

  return (
    <Card>
      <Row gap={10}>
        <MemberAvatar memberId={comment.authorId} size={32} />
        <Column fill>
          <AppText variant="label">{author?.name}</AppText>
          <AppText variant="meta">{notes.filter(Boolean).join(' · ')}</AppText>
        </Column>
        {comment.canDelete && (
          <IconButton
            icon={Ellipsis}
            color="muted"
            label={t('comments.actions')}
            onPress={onOpenActions}
            style={{ margin: -8 }}
          />
        )}
      </Row>
      <AppText variant="message" selectable>
        {comment.text}
      </AppText>
    </Card>
  );
}

export function CommentList({ task, commentsFetch }) {
  const { t } = useTranslation('tasks');
  const comments = useSelector((state) => selectTaskComments(state, task.id));
  const [openComment, setOpenComment] = useState(null);

  return (
    <TaskRecordList
      recordsFetch={commentsFetch}
      recordCount={comments.length}
      isComplete={comments.length === task.commentCount}
      emptyState={
        <EmptyState
          icon={MessageCircle}
          title={t('comments.empty.title')}
          message={t('comments.empty.message')}
        />
      }
    >
      {comments.map((comment) => (
        <CommentCard key={comment.id} comment={comment} onOpenActions={() => setOpenComment(comment)} />
      ))}
      {openComment && <CommentSheet task={task} comment={openComment} onClose={() => setOpenComment(null)} />}
    </TaskRecordList>
  );
}
