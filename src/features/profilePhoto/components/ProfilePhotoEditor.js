import Camera from 'lucide-react-native/icons/camera';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import {
  AppText,
  Column,
  MemberAvatar,
  RowGroup,
  showErrorToast,
  showToast,
  Touchable,
} from '../../../components';
import { useIsOnline, useMembership } from '../../../store';
import { fetchDirectory, useDirectoryRecord } from '../../../sync';
import { createStyles, radii, useTheme } from '../../../theme';
import { AttachSheet, UploadRow, useUploads } from '../../files';
import { deleteProfilePhoto, setProfilePhoto } from '../api/profilePhotoApi';

/** The member's own avatar. A change is saved at once, apart from the form around it. */
export function ProfilePhotoEditor() {
  const { t } = useTranslation('profilePhoto');
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const { memberId, memberName } = useMembership();
  const photoKey = useDirectoryRecord('members', memberId)?.photoKey;
  const { uploads, startUploads } = useUploads('profilePhoto');
  const [isPicking, setIsPicking] = useState(false);

  async function savePhoto({ fileKey }) {
    await setProfilePhoto({ fileKey });
    await dispatch(fetchDirectory());
  }

  async function removePhoto() {
    await deleteProfilePhoto();
    await dispatch(fetchDirectory());
    const undo = { label: t('undo'), onPress: () => savePhoto({ fileKey: photoKey }).catch(showErrorToast) };
    showToast(t('removed'), { action: undo });
  }

  const removeAction = photoKey && {
    icon: Trash2,
    label: t('remove'),
    isDestructive: true,
    disabled: !isOnline,
    onPress: () => removePhoto().catch(showErrorToast),
  };

  return (
    <Column gap={10}>
      <Touchable onPress={() => setIsPicking(true)} style={styles.button}>
        <View>
          <MemberAvatar memberId={memberId} name={memberName} size={88} />
          <View style={styles.badge}>
            <Camera size={16} color={colors.onFill} />
          </View>
        </View>
        <AppText variant="label" color="brandText">
          {photoKey ? t('change') : t('addPhoto')}
        </AppText>
      </Touchable>
      {uploads.map((upload) => (
        <RowGroup key={upload.id}>
          <UploadRow upload={upload} />
        </RowGroup>
      ))}
      {isPicking && (
        <AttachSheet
          title={t('title')}
          isMultiple={false}
          isSquare
          hasDocuments={false}
          extraActions={[removeAction]}
          onPick={(files) => startUploads(files, savePhoto)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignSelf: 'center', alignItems: 'center', gap: 8 },
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 6,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.round,
    backgroundColor: colors.brandFill,
  },
}));
