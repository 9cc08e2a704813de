import { ProfilePhotoEditor } from './components/ProfilePhotoEditor';

export const profilePhotoFeature = { slots: { ownProfilePhoto: ProfilePhotoEditor } };
