import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { FloatingButton, IconButton, QueryView, Screen, SearchField } from '../../../components';
import { PageSearchResults } from '../components/PageSearchResults';
import { PageTree } from '../components/PageTree';
import { usePageTree } from '../hooks/wikiQueries';

const SEARCH_DELAY_MS = 300;

export function WikiScreen({ navigation }) {
  const { t } = useTranslation('wiki');
  const treeQuery = usePageTree();
  const [typedText, setTypedText] = useState('');
  const [searchText] = useDebounce(typedText.trim(), SEARCH_DELAY_MS);

  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton icon={Trash} label={t('trash:title')} onPress={() => navigation.navigate('WikiTrash')} />
      }
      headerContent={
        <SearchField value={typedText} onChangeText={setTypedText} placeholder={t('searchPlaceholder')} />
      }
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
