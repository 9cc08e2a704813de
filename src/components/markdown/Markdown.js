import { lexer } from 'marked';
import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../AppText';
import { Divider } from '../Card';
import { Column } from '../Row';
import { InlineTokens } from './InlineTokens';
import { useMarkdownStyles } from './useMarkdownStyles';

const INVISIBLE_TOKEN_TYPES = ['space', 'def', 'checkbox'];
const HEADING_VARIANTS = { 1: 'display', 2: 'title' };
// Deeper lists and quotes would leave no width for their text, so they show as their source.
const MAX_NESTING_DEPTH = 5;

function parseMarkdown(text) {
  try {
    return lexer(text);
  } catch {
    // Thousands of nested quotes overflow the parser's stack.
    return [{ type: 'text', raw: text }];
  }
}

function getListMarker(list, item, index) {
  if (item.task) {
    return item.checked ? '☑' : '☐';
  }
  return list.ordered ? `${list.start + index}.` : '•';
}

function List({ token, depth }) {
  const styles = useMarkdownStyles();
  return (
    <Column gap={6}>
      {token.items.map((item, index) => (
        <View key={index} style={styles.listItem}>
          <AppText color="brandText" style={[styles.paragraph, styles.marker]}>
            {getListMarker(token, item, index)}
          </AppText>
          <Blocks fill gap={6} tokens={item.tokens} depth={depth + 1} />
        </View>
      ))}
    </Column>
  );
}

function Table({ token }) {
  const styles = useMarkdownStyles();
  return (
    <View style={styles.table}>
      {[token.header, ...token.rows].map((cells, rowIndex) => (
        <View key={rowIndex} style={rowIndex === 0 ? styles.tableHeader : styles.tableRow}>
          {cells.map((cell, index) => (
            <AppText
              key={index}
              variant={rowIndex === 0 ? 'label' : 'body'}
              align={cell.align ?? undefined}
              style={styles.tableCell}
            >
              <InlineTokens tokens={cell.tokens} />
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

function Block({ token, depth }) {
  const styles = useMarkdownStyles();
  if (depth > MAX_NESTING_DEPTH) {
    return <AppText style={styles.paragraph}>{token.raw}</AppText>;
  }

  switch (token.type) {
    case 'heading':
      return (
        <AppText role="heading" variant={HEADING_VARIANTS[token.depth] ?? 'header'} style={styles.heading}>
          <InlineTokens tokens={token.tokens} />
        </AppText>
      );
    case 'list':
      return <List token={token} depth={depth} />;
    case 'table':
      return <Table token={token} />;
    case 'blockquote':
      return <Blocks tokens={token.tokens} depth={depth + 1} style={styles.quote} />;
    case 'code':
      return (
        <ScrollView horizontal style={styles.codeBlock}>
          <AppText selectable color="title" style={styles.code}>
            {token.text}
          </AppText>
        </ScrollView>
      );
    case 'hr':
      return <Divider />;
    default:
      return (
        <AppText selectable style={styles.paragraph}>
          {token.tokens ? <InlineTokens tokens={token.tokens} /> : token.raw.trim()}
        </AppText>
      );
  }
}

function Blocks({ tokens, depth, ...columnProps }) {
  return (
    <Column gap={14} {...columnProps}>
      {tokens
        .filter((token) => !INVISIBLE_TOKEN_TYPES.includes(token.type))
        .map((token, index) => (
          <Block key={index} token={token} depth={depth} />
        ))}
    </Column>
  );
}

/** Renders Markdown `text` with native views. HTML in it stays text. */
export function Markdown({ text }) {
  const tokens = useMemo(() => parseMarkdown(text), [text]);
  return <Blocks tokens={tokens} depth={0} />;
}
