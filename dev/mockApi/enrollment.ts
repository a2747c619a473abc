import type { HttpHandler } from 'msw';

import type {
  Application,
  ApplicationDetails,
  ApplicationPage,
  CoachList,
  CreatedInvitation,
  FirstChargePreview,
  GuardianList,
  InvitableStudentList,
  InvitationList,
  InvitationPreview,
  Membership,
  MembershipDetails,
  MembershipList,
  MembershipPage,
  SignedRules,
  UpdateApplicationInput,
  AddStudentInput,
} from '@/api/generated/api.schemas';

import { SAMPLE_CHILD, SAMPLE_USER } from './accounts';
import { SAMPLE_CLUB, SAMPLE_GROUP } from './clubs';
import { createHandler } from './handlers';

const SIGNED_AT = '2027-01-05T18:00:00.000Z';
const FIRST_CHARGE_OFFER = { amountMinor: 60_000, remainingSessionCount: 5, totalSessionCount: 10 };

const SIGNATURE = {
  rulesVersion: 1,
  signaturePng: 'data:image/png;base64,c3Ryb2tl',
  signerName: SAMPLE_USER.displayName,
};

const ENROLLMENT = {
  clubId: SAMPLE_CLUB.id,
  clubName: SAMPLE_CLUB.name,
  currency: SAMPLE_CLUB.currency,
  groupId: SAMPLE_GROUP.id,
  groupName: SAMPLE_GROUP.name,
  participantId: SAMPLE_CHILD.id,
  participantName: SAMPLE_CHILD.name,
  firstChargeOffer: FIRST_CHARGE_OFFER,
};

export const SAMPLE_APPLICATION: ApplicationDetails = {
  ...ENROLLMENT,
  ...SIGNATURE,
  id: '00000000-0000-4000-8000-00000000e100',
  ageMin: 6,
  ageMax: 10,
  remainingCapacity: 3,
  participantAge: 10,
  isAgeOutOfRange: false,
  desiredStart: '2027-01-18',
  note: 'She can swim 25 metres.',
  signerPhone: SAMPLE_USER.phone,
  status: 'pending',
  waitlistPosition: null,
  rejectReason: null,
  membershipId: null,
  createdAt: SIGNED_AT,
  isCoach: true,
  isGuardian: false,
};

export const SAMPLE_MEMBERSHIP: MembershipDetails = {
  ...ENROLLMENT,
  id: '00000000-0000-4000-8000-00000000e200',
  timeZone: SAMPLE_CLUB.timeZone,
  joinDate: '2026-09-01',
  status: 'active',
  periodStartDate: '2026-09-01',
  rulesSignedAt: SIGNED_AT,
  unclaimedStudent: null,
  canResume: false,
};

export const SAMPLE_SIGNED_RULES: SignedRules = {
  ...SIGNATURE,
  clubName: SAMPLE_CLUB.name,
  participantName: SAMPLE_CHILD.name,
  rulesText: 'Arrive ten minutes early.',
  currentRulesVersion: 1,
  signedAt: SIGNED_AT,
  canSign: false,
};

const SAMPLE_INVITABLE_STUDENTS: InvitableStudentList = {
  clubName: SAMPLE_CLUB.name,
  items: [
    {
      membershipId: 'membership-2',
      participantName: 'Lina Boiko',
      guardianName: 'Iryna Boiko',
      guardianPhone: '+380671234567',
      isInvited: false,
    },
    {
      membershipId: 'membership-3',
      participantName: 'Taras Hnatiuk',
      guardianName: null,
      guardianPhone: null,
      isInvited: true,
    },
  ],
};

const SAMPLE_INVITATION: CreatedInvitation = {
  id: '00000000-0000-4000-8000-00000000e300',
  kind: 'guardian',
  code: 'K7MQ-2XWD-9FHT',
  createdAt: SIGNED_AT,
  expiresAt: '2027-01-19T18:00:00.000Z',
};

export const SAMPLE_INVITATION_PREVIEW: InvitationPreview = {
  kind: 'student',
  inviterName: 'Olena Koval',
  club: {
    id: SAMPLE_CLUB.id,
    name: SAMPLE_CLUB.name,
    rulesVersion: 1,
    rulesText: SAMPLE_SIGNED_RULES.rulesText,
  },
  participant: { name: 'Sonia M.', birthDate: null },
};

const OWN_CONTACT = {
  userId: SAMPLE_USER.id,
  displayName: SAMPLE_USER.displayName,
  email: SAMPLE_USER.email,
  photoUrl: null,
};
const OTHER_CONTACT = {
  userId: '00000000-0000-4000-8000-00000000e400',
  displayName: 'Andrii Bondar',
  email: 'andrii@example.com',
  photoUrl: null,
};

export const enrollmentHandlers: HttpHandler[] = [
  createHandler<Application>('post', '/applications', () => SAMPLE_APPLICATION),
  createHandler<ApplicationDetails>('get', '/applications/:id', () => SAMPLE_APPLICATION),
  createHandler<Application, UpdateApplicationInput>('patch', '/applications/:id', ({ body }) => ({
    ...SAMPLE_APPLICATION,
    ...body,
  })),
  ...['/me/applications', '/clubs/:id/applications'].map((path) =>
    createHandler<ApplicationPage>('get', path, () => ({
      items: [SAMPLE_APPLICATION],
      nextCursor: null,
    })),
  ),
  createHandler<MembershipList>('get', '/me/memberships', () => ({ items: [SAMPLE_MEMBERSHIP] })),
  createHandler<MembershipDetails>('get', '/memberships/:id', () => SAMPLE_MEMBERSHIP),
  createHandler<Membership>('patch', '/memberships/:id', () => SAMPLE_MEMBERSHIP),
  createHandler<Membership, AddStudentInput>('post', '/students', ({ body }) => ({
    ...SAMPLE_MEMBERSHIP,
    participantName: body.name,
  })),
  createHandler<SignedRules>('get', '/memberships/:id/rules', () => SAMPLE_SIGNED_RULES),
  createHandler<FirstChargePreview>('get', '/groups/:id/first-charge', () => ({
    firstChargeOffer: FIRST_CHARGE_OFFER,
  })),
  createHandler<MembershipPage>('get', '/clubs/:id/former-students', () => ({
    items: [{ ...SAMPLE_MEMBERSHIP, status: 'left' }],
    nextCursor: null,
  })),
  createHandler<InvitableStudentList>(
    'get',
    '/clubs/:id/invitable-students',
    () => SAMPLE_INVITABLE_STUDENTS,
  ),
  createHandler<InvitationList>('get', '/invitations', () => ({ items: [] })),
  createHandler<CreatedInvitation>('post', '/invitations', () => SAMPLE_INVITATION),
  createHandler<InvitationPreview>('get', '/invitations/preview', () => SAMPLE_INVITATION_PREVIEW),
  createHandler('post', '/invitations/accept', () => undefined),
  createHandler<GuardianList>('get', '/participants/:id/guardians', () => ({
    participantName: SAMPLE_CHILD.name,
    items: [
      { ...OWN_CONTACT, isPrimary: true },
      { ...OTHER_CONTACT, isPrimary: false },
    ],
  })),
  createHandler<CoachList>('get', '/clubs/:id/coaches', () => ({
    clubName: SAMPLE_CLUB.name,
    items: [
      { ...OWN_CONTACT, role: 'owner' },
      { ...OTHER_CONTACT, role: 'coach' },
    ],
  })),
];
