import { useTranslation } from 'react-i18next';

import {
  AppText,
  Column,
  Divider,
  MemberAvatar,
  Row,
  ScrollBody,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { createStyles } from '../../../theme';
import { countPageCharacters } from '../lib/contentRules';
import { PageContent } from './PageContent';

const SKELETON_LINE_WIDTHS = ['100%', '92%', '96%', '60%', '100%', '85%'];

/** Scrolls on the surface colour, like a sheet of paper. */
export function ArticleBody(scrollBodyProps) {
  const styles = useStyles();
  return <ScrollBody style={styles.surface} contentContainerStyle={styles.content} {...scrollBodyProps} />;
}

/** A page or one of its versions, with who saved it and when. */
export function Article({ title, content, authorId, authorName, savedAt }) {
  const { t } = useTranslation('wiki');
  const { formatDate, formatTime } = useFormat();
  return (
    <>
      <AppText selectable role="heading" variant="display">
        {title}
      </AppText>
      <Row gap={10}>
        <MemberAvatar memberId={authorId} size={32} />
        <Column fill>
          <AppText variant="label" numberOfLines={1}>
            {authorName}
          </AppText>
          <AppText variant="meta">
            {t('page.updatedAt', { date: formatDate(savedAt), time: formatTime(savedAt) })}
          </AppText>
        </Column>
      </Row>
      <Divider />
      {countPageCharacters(content) > 0 ? (
        <PageContent content={content} />
      ) : (
        <AppText color="muted">{t('page.noText')}</AppText>
      )}
    </>
  );
}

export function ArticleSkeleton() {
  const styles = useStyles();
  return (
    <Column fill style={styles.surface}>
      <SkeletonGroup style={styles.content}>
        <Skeleton width="70%" height={26} />
        <Skeleton width="40%" height={32} radius={16} />
        {SKELETON_LINE_WIDTHS.map((width, index) => (
          <Skeleton key={index} width={width} />
        ))}
      </SkeletonGroup>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  surface: { backgroundColor: colors.surface },
  content: { gap: 14, paddingBottom: 88 },
}));
