import { Text } from 'react-native';

import { openExternalUrl } from '../../lib/openExternalUrl';
import { useMarkdownStyles } from './useMarkdownStyles';

const OPENABLE_URL_PATTERN = /^(https?|mailto|tel):/i;

function InlineToken({ token }) {
  const styles = useMarkdownStyles();
  const content = token.tokens?.length ? <InlineTokens tokens={token.tokens} /> : token.text;

  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
    case 'codespan':
      return <Text style={styles[token.type]}>{content}</Text>;
    // An image is a link too, so that reading never contacts another server.
    case 'link':
    case 'image':
      return OPENABLE_URL_PATTERN.test(token.href) ? (
        <Text role="link" style={styles.link} onPress={() => openExternalUrl(token.href)}>
          {content || token.href}
        </Text>
      ) : (
        content
      );
    case 'br':
      return '\n';
    default:
      return content ?? null;
  }
}

/** Renders the inline tokens of `marked` inside a text. */
export function InlineTokens({ tokens }) {
  return tokens.map((token, index) => <InlineToken key={index} token={token} />);
}
