import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Breadcrumb,
  Divider,
  FloatingButton,
  IconButton,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
} from '../../../components';
import { Article, ArticleBody, ArticleSkeleton } from '../components/Article';
import { DraftNotice } from '../components/DraftNotice';
import { PageActions } from '../components/PageActions';
import { usePage, usePageTree } from '../hooks/wikiQueries';

// The rest are in the tree, which is virtualised.
const MAX_SUBPAGE_COUNT = 50;

function Subpages({ pageId, onOpen }) {
  const { t } = useTranslation('wiki');
  const { data: pages = [] } = usePageTree();
  const subpages = pages.filter((page) => page.parentId === pageId);
  if (subpages.length === 0) {
    return null;
  }
  return (
    <>
      <Divider />
      <View>
        <SectionHeader variant="overline" title={t('page.subpages', { count: subpages.length })} />
        {subpages.slice(0, MAX_SUBPAGE_COUNT).map(({ id, title }) => (
          <ListRow key={id} icon={FileText} tone="amber" title={title} onPress={() => onOpen(id)} />
        ))}
      </View>
    </>
  );
}

export function WikiPageScreen({ navigation, route }) {
  const { t } = useTranslation('wiki');
  const { pageId } = route.params;
  const query = usePage(pageId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const page = query.error?.status === 404 ? undefined : query.data;

  function openPage(id) {
    if (id) {
      navigation.push('WikiPage', { pageId: id });
    } else {
      navigation.popTo('Wiki');
    }
  }

  return (
    <Screen
      title={
        <Breadcrumb
          segments={[{ id: null, name: t('title') }, ...(page?.ancestors ?? [])]}
          onSelect={openPage}
        />
      }
      actions={
        page && <IconButton icon={Ellipsis} label={t('moreActions')} onPress={() => setIsMenuOpen(true)} />
      }
      floatingButton={
        page && (
          <FloatingButton
            icon={Pencil}
            label={t('edit')}
            onPress={() => navigation.navigate('WikiEditor', { pageId })}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<ArticleSkeleton />}>
        {({ title, content, updatedBy, updaterName, updatedAt }) => (
          <ArticleBody onRefresh={query.refetch}>
            <DraftNotice hasPage pageId={pageId} />
            <Article
              title={title}
              content={content}
              authorId={updatedBy}
              authorName={updaterName}
              savedAt={updatedAt}
            />
            <Subpages pageId={pageId} onOpen={openPage} />
          </ArticleBody>
        )}
      </QueryView>
      {isMenuOpen && page && (
        <PageActions page={page} onClose={() => setIsMenuOpen(false)} onDeleted={() => navigation.goBack()} />
      )}
    </Screen>
  );
}
