import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ChildEditorScreen } from './ChildEditorScreen';
import { ProfileEditorScreen } from './ProfileEditorScreen';
import { RolesScreen } from './RolesScreen';
import { CorrectEmailScreen } from '../auth/CorrectEmailScreen';
import { ResetPasswordScreen } from '../auth/ResetPasswordScreen';
import { VerifyEmailScreen } from '../auth/VerifyEmailScreen';

export type ProfileParamList = {
  ChildEditor: { participantId?: string };
  ProfileEditor: undefined;
  Roles: undefined;
  ChangePassword: undefined;
};

export const PROFILE_SCREENS = {
  ChildEditor: ChildEditorScreen,
  ProfileEditor: ProfileEditorScreen,
  Roles: RolesScreen,
  ChangePassword: ChangePasswordScreen,
  ResetPassword: ResetPasswordScreen,
  VerifyEmail: VerifyEmailScreen,
  CorrectEmail: CorrectEmailScreen,
};
