import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Import from 'lucide-react-native/icons/import';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeader } from '../../../components';
import { useMemberValue, useRole } from '../../../store';
import { useDirectory } from '../../../sync';

const STEPS = [
  { name: 'invite', icon: UserPlus, tone: 'violet', screenName: 'Invite' },
  { name: 'import', icon: Import, tone: 'sky', screenName: 'Import' },
  { name: 'client', icon: Briefcase, tone: 'amber', screenName: 'ClientForm' },
];

/** Shortcuts for a new workspace's Admin, until a colleague joins or they hide them. */
export function GettingStarted() {
  const { t } = useTranslation('administration');
  const navigation = useNavigation();
  const { isAdmin } = useRole();
  const { members } = useDirectory();
  const [isHidden, setIsHidden] = useMemberValue('isGettingStartedHidden', false);

  if (!isAdmin || isHidden || members.length !== 1) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('gettingStarted.title')}
        actionLabel={t('gettingStarted.hide')}
        actionIcon={X}
        onAction={() => setIsHidden(true)}
      />
      <RowGroup>
        {STEPS.map(({ name, icon, tone, screenName }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`gettingStarted.${name}.title`)}
            subtitle={t(`gettingStarted.${name}.hint`)}
            onPress={() => navigation.navigate(screenName)}
          />
        ))}
      </RowGroup>
    </>
  );
}
