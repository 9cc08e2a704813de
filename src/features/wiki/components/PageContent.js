import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CheckMark, Column } from '../../../components';
import { createStyles } from '../../../theme';
import { BLOCK_GAP, BODY_TEXT, getHeadingText, LIST_ITEM_GAP } from '../lib/contentStyle';
import { InlineContent } from './InlineContent';

function Paragraph({ node }) {
  return (
    <AppText selectable style={BODY_TEXT}>
      {node.content?.length ? <InlineContent nodes={node.content} /> : ' '}
    </AppText>
  );
}

function Heading({ node }) {
  const styles = useStyles();
  return (
    <AppText
      selectable
      role="heading"
      variant="header"
      style={[styles.heading, getHeadingText(node.attrs.level)]}
    >
      <InlineContent nodes={node.content} />
    </AppText>
  );
}

function Quote({ node }) {
  return <Blocks nodes={node.content} style={useStyles().quote} />;
}

function ListMarker({ list, item, index }) {
  const styles = useStyles();
  const { t } = useTranslation('wiki');
  if (list.type === 'taskList') {
    const isChecked = Boolean(item.attrs?.checked);
    return (
      <View
        accessible
        role="img"
        aria-label={t(isChecked ? 'page.checked' : 'page.unchecked')}
        style={styles.checkMark}
      >
        <CheckMark isChecked={isChecked} />
      </View>
    );
  }
  return (
    <AppText color="brandText" align="center" isTabular style={styles.marker}>
      {list.type === 'orderedList' ? `${(list.attrs?.start ?? 1) + index}.` : '•'}
    </AppText>
  );
}

function List({ node }) {
  const styles = useStyles();
  return (
    <Column role="list" gap={LIST_ITEM_GAP}>
      {node.content?.map((item, index) => (
        <View key={index} role="listitem" style={styles.listItem}>
          <ListMarker list={node} item={item} index={index} />
          <Blocks fill nodes={item.content} gap={LIST_ITEM_GAP} />
        </View>
      ))}
    </Column>
  );
}

const COMPONENTS_BY_BLOCK_TYPE = {
  paragraph: Paragraph,
  heading: Heading,
  blockquote: Quote,
  bulletList: List,
  orderedList: List,
  taskList: List,
};

function Blocks({ nodes = [], gap = BLOCK_GAP, ...columnProps }) {
  return (
    <Column gap={gap} {...columnProps}>
      {nodes.map((node, index) => {
        // A newer server may hold block types that this version of the app does not know.
        const Block = COMPONENTS_BY_BLOCK_TYPE[node.type];
        return Block && <Block key={index} node={node} />;
      })}
    </Column>
  );
}

/** Draws a page's ProseMirror JSON with native components. */
export function PageContent({ content }) {
  return <Blocks nodes={content.content} />;
}

const useStyles = createStyles(({ colors, tones }) => ({
  heading: { marginTop: 6 },
  quote: {
    padding: 12,
    borderLeftWidth: 3,
    borderLeftColor: colors.brand,
    borderTopRightRadius: 10,
    borderBottomRightRadius: 10,
    backgroundColor: tones.brand.fill,
  },
  listItem: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  marker: { ...BODY_TEXT, minWidth: 22, fontWeight: '700' },
  checkMark: { marginTop: 1 },
}));
