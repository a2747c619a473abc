import { SAMPLE_CHILD, SAMPLE_USER } from '@/dev/mockApi/accounts';
import { SHEET_SESSION } from '@/dev/mockApi/attendance';
import { SAMPLE_CLUB, SAMPLE_GROUP } from '@/dev/mockApi/clubs';
import { SAMPLE_APPLICATION } from '@/dev/mockApi/enrollment';

const email = SAMPLE_USER.email;
const participantId = SAMPLE_CHILD.id;
const participantName = SAMPLE_CHILD.name;
const clubId = SAMPLE_CLUB.id;
const groupId = SAMPLE_GROUP.id;
const applicationId = SAMPLE_APPLICATION.id;
const membershipId = 'membership-1';
const sessionId = 'session-1';
const lessonId = 'lesson-1';
const chargeId = 'charge-1';

export const SIGNED_OUT_ROUTE_PARAMS = {
  EnterCode: { email },
  RequestCode: { intent: 'signIn', email },
  ResetPassword: { email },
  SignIn: undefined,
  SignUp: undefined,
  Welcome: undefined,
};

export const ONBOARDING_ROUTE_PARAMS = { CorrectEmail: { email }, Onboarding: undefined };

export const SIGNED_IN_ROUTE_PARAMS = {
  AddCharge: { membershipId },
  AddHoliday: { clubId },
  AddMembership: { membershipId },
  AddSession: { clubId, date: '2027-03-12' },
  AddStudent: { clubId, groupId },
  Announcements: { clubId },
  Application: { applicationId },
  Applications: { clubId },
  Apply: { clubId, groupId },
  AttendanceHistory: { membershipId, participantName },
  AttendanceSheet: { sessionId: SHEET_SESSION.id },
  AttendanceSheets: undefined,
  Balances: { clubId },
  Billing: { membershipId },
  CalendarSubscription: undefined,
  CancelLesson: { lessonId },
  CancelSession: { sessionId },
  ChangePassword: undefined,
  Charge: { chargeId },
  ChildEditor: { participantId },
  CityPicker: undefined,
  Club: { clubId },
  ClubEditor: { clubId },
  ClubFinance: { clubId },
  ClubSchedule: { clubId },
  ClubSectionEditor: { clubId, section: 'details' },
  Coaches: { clubId },
  CorrectEmail: { email },
  CreatePackage: { membershipId },
  Debts: { clubId },
  DeleteAccount: undefined,
  DeleteClub: { clubId },
  ExportData: { clubId },
  FinanceHistory: { membershipId },
  FormerStudents: { clubId },
  GroupCharge: { clubId },
  GroupEditor: { clubId, groupId },
  Groups: { clubId },
  Guardians: { participantId },
  Holidays: { clubId },
  Home: { screen: 'Manage' },
  ImportStudents: { clubId },
  Inbox: undefined,
  IndividualLessons: { clubId },
  Invitation: { code: 'K7MQ-2XWD-9FHT' },
  InviteFamilies: { clubId },
  Lesson: { lessonId },
  MembershipFinance: { membershipId },
  MoveLesson: { lessonId },
  MoveSession: { sessionId },
  MyApplications: undefined,
  MyClubs: undefined,
  NewAnnouncement: { clubId },
  NotificationSettings: undefined,
  Pass: { passId: 'pass-1' },
  PassTypeEditor: { clubId, groupId },
  Privacy: undefined,
  ProfileEditor: undefined,
  ProgressNoteEditor: { membershipId, participantName },
  RecordPayment: { membershipId },
  RejectApplication: { applicationId, participantName },
  ReportAbsence: { membershipId },
  ReportPayment: { chargeId },
  ResetPassword: { email },
  ResumeMembership: { membershipId },
  Roles: undefined,
  Roster: { clubId },
  ScheduleLessons: { membershipId, packageId: 'package-1' },
  SelectLessonStudent: { clubId },
  SellPass: { membershipId },
  Session: { sessionId },
  SignedRules: { membershipId },
  Student: { membershipId },
  StudentEditor: { membershipId },
  StudentLessons: { membershipId },
  TransferMembership: { membershipId },
  VerifyEmail: undefined,
};
