import { ApplicationScreen } from './ApplicationScreen';
import { ApplicationsScreen } from './ApplicationsScreen';
import { ApplyScreen } from './ApplyScreen';
import { MyApplicationsScreen } from './MyApplicationsScreen';
import { RejectApplicationScreen } from './RejectApplicationScreen';
import { SignedRulesScreen } from './SignedRulesScreen';

export type EnrollmentParamList = {
  Apply: { clubId: string; groupId: string };
  MyApplications: undefined;
  Applications: { clubId: string };
  Application: { applicationId: string };
  RejectApplication: { applicationId: string; participantName: string };
  SignedRules: { membershipId: string };
};

export const ENROLLMENT_SCREENS = {
  Apply: ApplyScreen,
  MyApplications: MyApplicationsScreen,
  Applications: ApplicationsScreen,
  Application: ApplicationScreen,
  RejectApplication: RejectApplicationScreen,
  SignedRules: SignedRulesScreen,
};
