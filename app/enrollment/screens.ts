export type EnrollmentParamList = {
  Apply: { clubId: string; groupId: string };
  MyApplications: undefined;
  Applications: { clubId: string };
  Application: { applicationId: string };
  SignedRules: { membershipId: string };
};

// STUB
export const ENROLLMENT_SCREENS = {};
