import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { Button, QueryView, Screen, showErrorToast, showToast } from '../../../components';
import { useIsOnline } from '../../../store';
import { Article, ArticleBody, ArticleSkeleton } from '../components/Article';
import { usePage, useRestoreVersion, useVersion } from '../hooks/wikiQueries';

export function WikiVersionScreen({ navigation, route }) {
  const { t } = useTranslation('wiki');
  const isOnline = useIsOnline();
  const { pageId } = route.params;
  const number = Number(route.params.number);
  const query = useVersion(pageId, number);
  const { data: page } = usePage(pageId);
  const restoreVersion = useRestoreVersion();

  function showRestoredPage() {
    showToast(t('history.restored', { number }));
    navigation.popTo('WikiPage', { pageId });
  }

  const restoreButton = query.data && page?.versionNumber > number && (
    <Button
      icon={Undo2}
      label={t('history.restore')}
      isLoading={restoreVersion.isPending}
      disabled={!isOnline}
      onPress={() =>
        restoreVersion.mutate(
          { pageId, number, updatedAt: page.updatedAt },
          { onSuccess: showRestoredPage, onError: showErrorToast },
        )
      }
    />
  );

  return (
    <Screen title={t('history.version', { number })} footer={restoreButton}>
      <QueryView query={query} skeleton={<ArticleSkeleton />}>
        {({ createdAt, ...version }) => (
          <ArticleBody>
            <Article {...version} savedAt={createdAt} />
          </ArticleBody>
        )}
      </QueryView>
    </Screen>
  );
}
