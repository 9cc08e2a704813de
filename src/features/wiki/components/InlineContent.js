import { Platform, Text } from 'react-native';

import { openExternalUrl } from '../../../lib/openExternalUrl';
import { createStyles } from '../../../theme';
import { findLinkMark, isAllowedLink } from '../lib/contentRules';

/** The text nodes and line breaks of a paragraph or heading. Render it inside a `Text`. */
export function InlineContent({ nodes = [] }) {
  const markStyles = useMarkStyles();
  return nodes.map((node, index) => {
    const href = findLinkMark(node)?.attrs.href;
    const linkProps = isAllowedLink(href) && { role: 'link', onPress: () => openExternalUrl(href) };
    return (
      <Text key={index} style={node.marks?.map((mark) => markStyles[mark.type])} {...linkProps}>
        {node.type === 'hardBreak' ? '\n' : node.text}
      </Text>
    );
  });
}

const useMarkStyles = createStyles(({ colors, tones }) => ({
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  link: { color: colors.brandText, textDecorationLine: 'underline' },
  code: {
    fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
    fontSize: 14,
    color: tones.violet.text,
    backgroundColor: colors.mutedSurface,
  },
}));
