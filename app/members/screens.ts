import { AddMembershipScreen } from './AddMembershipScreen';
import { AddStudentScreen } from './AddStudentScreen';
import { CoachesScreen } from './CoachesScreen';
import { FormerStudentsScreen } from './FormerStudentsScreen';
import { GuardiansScreen } from './GuardiansScreen';
import { InvitationScreen } from './InvitationScreen';
import { InviteFamiliesScreen } from './InviteFamiliesScreen';
import { ResumeMembershipScreen } from './ResumeMembershipScreen';
import { StudentEditorScreen } from './StudentEditorScreen';
import { TransferMembershipScreen } from './TransferMembershipScreen';

export type MemberParamList = {
  AddStudent: { clubId: string; groupId?: string | null };
  StudentEditor: { membershipId: string };
  AddMembership: { membershipId: string };
  ResumeMembership: { membershipId: string };
  TransferMembership: { membershipId: string };
  FormerStudents: { clubId: string };
  Invitation: { code?: string };
  InviteFamilies: { clubId: string };
  Guardians: { participantId: string };
  Coaches: { clubId: string };
};

export const MEMBER_SCREENS = {
  AddStudent: AddStudentScreen,
  StudentEditor: StudentEditorScreen,
  AddMembership: AddMembershipScreen,
  ResumeMembership: ResumeMembershipScreen,
  TransferMembership: TransferMembershipScreen,
  FormerStudents: FormerStudentsScreen,
  Invitation: InvitationScreen,
  InviteFamilies: InviteFamiliesScreen,
  Guardians: GuardiansScreen,
  Coaches: CoachesScreen,
};
