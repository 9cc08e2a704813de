import Pencil from 'lucide-react-native/icons/pencil';
import UserCog from 'lucide-react-native/icons/user-cog';
import { useTranslation } from 'react-i18next';

import {
  FeatureSlot,
  IconButton,
  QueryView,
  Screen,
  ScrollBody,
  SectionHeader,
  Skeleton,
  SkeletonList,
} from '../../../components';
import { radii } from '../../../theme';
import { ProfileCard } from '../components/ProfileCard';
import { ProfileDetails } from '../components/ProfileDetails';
import { useMember } from '../hooks/useMembers';

export function ProfileScreen({ navigation, route }) {
  const { t } = useTranslation('people');
  const { memberId } = route.params;
  const query = useMember(memberId);

  const actions = (
    <>
      {query.data?.canAdminister && (
        <IconButton
          icon={UserCog}
          label={t('manage')}
          onPress={() => navigation.navigate('ManageMember', { memberId })}
        />
      )}
      {query.data?.canEdit && (
        <IconButton
          icon={Pencil}
          label={t('editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      )}
    </>
  );
  const skeleton = (
    <SkeletonList rowCount={4}>
      <Skeleton height={180} radius={radii.largeCard} />
    </SkeletonList>
  );

  return (
    <Screen title={t('profile')} actions={actions}>
      <QueryView query={query} skeleton={skeleton}>
        {(member) => (
          <ScrollBody onRefresh={query.refetch}>
            <ProfileCard member={member} />
            <SectionHeader title={t('details')} />
            <ProfileDetails member={member} />
            <FeatureSlot name="profileSections" memberId={member.id} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
