import { ProfilePhotoEditor } from './components/ProfilePhotoEditor';

export const profilePhotoFeature = { slots: { profileFormFields: ProfilePhotoEditor } };
