import Building2 from 'lucide-react-native/icons/building-2';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Sheet, Touchable } from '../../../components';
import { useMembership } from '../../../store';
import { createStyles, MIN_TOUCH_SIZE, radii, useTheme } from '../../../theme';
import { WorkspaceRow } from './WorkspaceRow';

export function WorkspaceSheet({ onClose }) {
  const { t } = useTranslation('auth');
  const memberships = useSelector((state) => state.session.memberships);
  return (
    <Sheet title={t('workspaces')} onClose={onClose}>
      <View>
        {memberships.map((membership) => (
          <WorkspaceRow key={membership.id} membership={membership} onSelect={onClose} />
        ))}
      </View>
    </Sheet>
  );
}

export function WorkspaceSwitcher() {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const { tones } = useTheme();
  const { name } = useMembership();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('switchWorkspace', { name })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Building2 size={19} color={tones.active.text} />
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <ChevronsUpDown size={17} color={tones.active.text} />
      </Touchable>
      {isOpen && <WorkspaceSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createStyles(({ tones }) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: radii.input,
    backgroundColor: tones.active.fill,
  },
  name: { flex: 1, color: tones.active.text },
}));
