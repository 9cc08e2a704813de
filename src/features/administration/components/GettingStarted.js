import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Import from 'lucide-react-native/icons/import';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckMark, ListRow, RowGroup, SectionHeader } from '../../../components';
import { useMemberValue, useRole } from '../../../store';
import { useDirectory } from '../../../sync';

const STEPS = [
  { name: 'invite', icon: UserPlus, tone: 'violet', screenName: 'Invite' },
  { name: 'import', icon: Import, tone: 'sky', screenName: 'Import' },
  { name: 'client', icon: Briefcase, tone: 'amber', screenName: 'ClientForm' },
];

/** A new workspace has one member and one board. A second board, or several clients, stand for an import. */
function getCompletionByStep({ members, boards, clients }) {
  return {
    invite: members.length > 1,
    import: boards.length > 1 || clients.length > 1,
    client: clients.length > 0,
  };
}

/** Steps for an Admin who was once alone in the workspace, until all are done or they hide them. */
export function GettingStarted() {
  const { t } = useTranslation('administration');
  const navigation = useNavigation();
  const { isAdmin } = useRole();
  const directory = useDirectory();
  const [isStarted, setIsStarted] = useMemberValue('isGettingStartedShown', false);
  const [isHidden, setIsHidden] = useMemberValue('isGettingStartedHidden', false);
  const isAlone = directory.members.length === 1;
  const isDone = getCompletionByStep(directory);

  useEffect(() => {
    if (isAdmin && isAlone) {
      setIsStarted(true);
    }
  }, [isAdmin, isAlone, setIsStarted]);

  const isLoaded = directory.members.length > 0;
  if (!isAdmin || !isStarted || isHidden || !isLoaded || STEPS.every(({ name }) => isDone[name])) {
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
            subtitle={isDone[name] ? t('done') : t(`gettingStarted.${name}.hint`)}
            trailing={isDone[name] ? <CheckMark isChecked isRound /> : undefined}
            onPress={() => navigation.navigate(screenName)}
          />
        ))}
      </RowGroup>
    </>
  );
}
