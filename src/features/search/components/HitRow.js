import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Contact from 'lucide-react-native/icons/contact';
import Folder from 'lucide-react-native/icons/folder';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText, Column, IconTile, MemberAvatar, Pill, Row, Touchable } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { FileIcon, useFormatFileSize } from '../../files';
import { useRecentSearches } from '../hooks/useRecentSearches';
import { HighlightedText } from './HighlightedText';

const ICON_SIZE = 38;
const TILES = {
  tasks: { icon: SquareCheck, tone: 'brand' },
  clients: { icon: Briefcase, tone: 'blue' },
  contacts: { icon: Contact, tone: 'green' },
  projects: { icon: FolderKanban, tone: 'sky' },
  wikiPages: { icon: BookOpen, tone: 'amber' },
  files: { icon: Folder, tone: 'amber' },
};

function HitIcon({ kind, hit }) {
  if (hit.file) {
    return <FileIcon file={hit.file} size={ICON_SIZE} />;
  }
  if (kind in TILES) {
    return <IconTile {...TILES[kind]} size={ICON_SIZE} />;
  }
  return <MemberAvatar memberId={hit.senderId ?? hit.id} name={hit.title} size={ICON_SIZE} />;
}

/** @param {{kind: string, hit: import('../../../api/schema').components['schemas']['SearchHit']}} props */
export function HitRow({ kind, hit, searchText }) {
  const { t } = useTranslation('search');
  const { formatDate } = useFormat();
  const formatFileSize = useFormatFileSize();
  const navigation = useNavigation();
  const { addSearch } = useRecentSearches();
  // A personal chat has the name of its other member, who may be the sender.
  const context = hit.context !== hit.title && hit.context;
  const details = [context, hit.file && formatFileSize(hit.file.size)].filter(Boolean).join(' · ');

  function openRecord() {
    Keyboard.dismiss();
    addSearch(searchText);
    navigation.navigate(hit.target.screen, hit.target.params);
  }

  return (
    <Touchable onPress={openRecord} style={styles.row}>
      <HitIcon kind={kind} hit={hit} />
      <Column fill gap={1}>
        <Row>
          <HighlightedText
            variant="item"
            text={hit.title}
            searchText={searchText}
            numberOfLines={2}
            style={styles.title}
          />
          {hit.isClosed && <Pill label={t(`closed.${kind}`)} tone={kind === 'tasks' ? 'green' : 'grey'} />}
          {hit.createdAt && (
            <AppText variant="meta" maxFontSizeMultiplier={1.2}>
              {formatDate(hit.createdAt)}
            </AppText>
          )}
        </Row>
        {details !== '' && (
          <HighlightedText variant="meta" text={details} searchText={searchText} numberOfLines={1} />
        )}
        {hit.excerpt !== '' && (
          <HighlightedText text={hit.excerpt} searchText={searchText} numberOfLines={2} />
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  title: { flex: 1 },
});
