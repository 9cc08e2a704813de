import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { FloatingButton, IconButton, QueryView, Screen, SearchField } from '../../../components';
import { useSearchText } from '../../../lib/useSearchText';
import { PageSearchResults } from '../components/PageSearchResults';
import { PageTree } from '../components/PageTree';
import { usePageTree } from '../hooks/wikiQueries';

export function WikiScreen({ navigation }) {
  const { t } = useTranslation('wiki');
  const treeQuery = usePageTree();
  const { searchText, fieldProps } = useSearchText();

  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton icon={Trash} label={t('trash:title')} onPress={() => navigation.navigate('WikiTrash')} />
      }
      headerContent={<SearchField {...fieldProps} placeholder={t('searchPlaceholder')} />}
      floatingButton={
        treeQuery.data?.length > 0 && (
          <FloatingButton
            icon={Plus}
            label={t('newPage')}
            onPress={() => navigation.navigate('WikiEditor')}
          />
        )
      }
    >
      {searchText ? (
        <PageSearchResults searchText={searchText} />
      ) : (
        <QueryView query={treeQuery}>{(pages) => <PageTree pages={pages} query={treeQuery} />}</QueryView>
      )}
    </Screen>
  );
}
