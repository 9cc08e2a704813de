import { Platform } from 'react-native';

import { createStyles, radii } from '../../theme';

const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const useMarkdownStyles = createStyles(({ colors, tones }) => ({
  paragraph: { fontSize: 16, lineHeight: 26 },
  heading: { marginTop: 8 },
  strong: { fontWeight: '700', color: colors.title },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  link: { color: colors.brandText, textDecorationLine: 'underline' },
  codespan: { fontFamily: MONOSPACE_FONT, fontSize: 14, backgroundColor: colors.mutedSurface },
  codeBlock: { flexGrow: 0, borderRadius: radii.input, backgroundColor: colors.mutedSurface },
  code: { padding: 14, fontFamily: MONOSPACE_FONT },
  quote: {
    padding: 14,
    borderLeftWidth: 3,
    borderLeftColor: colors.brand,
    borderTopRightRadius: radii.input,
    borderBottomRightRadius: radii.input,
    backgroundColor: tones.brand.fill,
  },
  listItem: { flexDirection: 'row', gap: 6 },
  marker: { minWidth: 20, fontWeight: '700' },
  table: { overflow: 'hidden', borderWidth: 1, borderColor: colors.border, borderRadius: radii.input },
  tableHeader: { flexDirection: 'row', backgroundColor: colors.mutedSurface },
  tableRow: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  tableCell: { flex: 1, padding: 10 },
}));
