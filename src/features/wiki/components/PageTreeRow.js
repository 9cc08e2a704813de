import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, IconButton, IconTile, Pill, Touchable } from '../../../components';
import { createStyles, MIN_TOUCH_SIZE, radii } from '../../../theme';

const INDENT_WIDTH = 16;
// Deeper levels share one indent, so that titles keep room on a narrow screen.
const MAX_INDENT_DEPTH = 5;

export const getIndent = (depth) => Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH;

/** One row of `flattenTree`. Together the rows look like one card. */
export function PageTreeRow({ row, isFirst, isLast, onOpen, onToggle, onShowActions }) {
  const styles = useStyles();
  const { t } = useTranslation('wiki');
  const { title, depth, childCount, isExpanded } = row;
  return (
    <View
      testID="wiki-tree-row"
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { paddingLeft: 4 + getIndent(depth) },
      ]}
    >
      {childCount > 0 ? (
        <IconButton
          icon={isExpanded ? ChevronDown : ChevronRight}
          size={20}
          color="brandText"
          label={t(isExpanded ? 'tree.collapse' : 'tree.expand', { title })}
          aria-expanded={isExpanded}
          onPress={onToggle}
        />
      ) : (
        <View style={styles.icon}>
          <IconTile icon={FileText} tone={depth === 0 ? 'amber' : 'grey'} size={28} />
        </View>
      )}
      <Touchable aria-label={title} onPress={onOpen} style={styles.link}>
        <AppText variant={depth === 0 ? 'cardTitle' : 'item'} numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {childCount > 0 && <Pill label={String(childCount)} style={styles.count} />}
      </Touchable>
      <IconButton
        icon={Ellipsis}
        size={20}
        color="muted"
        label={t('recordMenu.label', { name: title })}
        onPress={onShowActions}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 0, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  icon: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  link: { flex: 1, minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 8 },
  title: { flexShrink: 1 },
  count: { flexShrink: 0 },
}));
