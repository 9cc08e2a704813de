import { useTranslation } from 'react-i18next';

import { QueryView, Screen } from '../../../components';
import { ArticleSkeleton } from '../components/Article';
import { PageEditor } from '../components/PageEditor';
import { usePage } from '../hooks/wikiQueries';

export function WikiEditorScreen({ route }) {
  const { t } = useTranslation('wiki');
  const { pageId, parentId, draftId = pageId } = route.params ?? {};
  const query = usePage(pageId);

  // Outside `QueryView`, so that the member's text stays on screen if the page is deleted meanwhile.
  if (!pageId || query.data) {
    return <PageEditor key={draftId} page={query.data} parentId={parentId} draftId={draftId} />;
  }
  return (
    <Screen title={t('editor.title')}>
      <QueryView query={query} skeleton={<ArticleSkeleton />} />
    </Screen>
  );
}
