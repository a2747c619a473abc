import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DeleteClubScreen } from './DeleteClubScreen';
import { PrivacyScreen } from './PrivacyScreen';

export type PrivacyParamList = {
  Privacy: undefined;
  DeleteAccount: undefined;
  DeleteClub: { clubId: string };
};

export const PRIVACY_SCREENS = {
  Privacy: PrivacyScreen,
  DeleteAccount: DeleteAccountScreen,
  DeleteClub: DeleteClubScreen,
};
