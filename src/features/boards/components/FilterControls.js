import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CountBadge, IconButton, Row, Touchable } from '../../../components';
import { useDirectoryRecord } from '../../../sync';
import { createStyles, MIN_TOUCH_SIZE, radii, useTheme } from '../../../theme';
import { useTaskFilters } from '../hooks/useTaskFilters';
import { FilterSheet } from './FilterSheet';

const DIRECTORY_LISTS = { performerId: 'members', departmentId: 'departments', boardId: 'boards' };

/** Opens the sheet for the filters called `names`, and counts those in use. */
export function FilterButton({ names }) {
  const styles = useStyles();
  const { t } = useTranslation('boards');
  const [filters] = useTaskFilters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={SlidersHorizontal} label={t('filters.title')} onPress={() => setIsOpen(true)}>
        <CountBadge
          count={names.filter((name) => filters[name]).length}
          color="brandFill"
          style={styles.badge}
        />
      </IconButton>
      {isOpen && <FilterSheet names={names} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function FilterTag({ name, value, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation('boards');
  const { tones } = useTheme();
  const label = useDirectoryRecord(DIRECTORY_LISTS[name], value)?.name ?? t('tasks:unassigned');
  return (
    <Touchable aria-label={t('filters.remove', { label })} onPress={onRemove} style={styles.target}>
      <View style={styles.tag}>
        <AppText variant="label" numberOfLines={1} style={styles.tagLabel}>
          {label}
        </AppText>
        <X size={14} color={tones.brand.text} />
      </View>
    </Touchable>
  );
}

/** Shows which of the filters called `names` are in use; pressing one removes it. */
export function ActiveFilters({ names }) {
  const [filters, setFilters] = useTaskFilters();
  const activeNames = names.filter((name) => filters[name]);
  return (
    activeNames.length > 0 && (
      <Row wrap style={{ rowGap: 0, marginVertical: -5 }}>
        {activeNames.map((name) => (
          <FilterTag
            key={name}
            name={name}
            value={filters[name]}
            onRemove={() => setFilters({ ...filters, [name]: null })}
          />
        ))}
      </Row>
    )
  );
}

const useStyles = createStyles(({ tones }) => ({
  badge: { position: 'absolute', top: 3, right: 1 },
  target: { maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  tag: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radii.round,
    backgroundColor: tones.brand.fill,
  },
  tagLabel: { flexShrink: 1, fontSize: 13, color: tones.brand.text },
}));
