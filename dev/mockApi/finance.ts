import type { HttpHandler } from 'msw';

import type {
  BalanceList,
  Charge,
  ChargeDetails,
  ChargePage,
  ClubFinance,
  CreateChargeInput,
  CreatePassInput,
  CreatePaymentInput,
  DebtList,
  FamilyFinance,
  MembershipFinance,
  PassDetails,
  PassPage,
  PassPreview,
  Payment,
  PaymentPage,
} from '@/api/generated/api.schemas';
import { addMonths } from '@/utils/dates';

import { createHandler } from './handlers';

const MEMBERSHIP_CONTEXT = {
  membershipId: 'membership-1',
  participantName: 'Marko Melnyk',
  clubId: 'club-1',
  clubName: 'Gambit Chess Club',
  currency: 'UAH',
  timeZone: 'Europe/Kyiv',
  today: '2027-01-11',
  isCoach: false,
  isGuardian: true,
};

const PAYMENT_INSTRUCTIONS = {
  paymentDetails: 'Olena Koval\nUA21 3223 1300 0002 6007 2335 6600 1',
  bankTransfer: {
    iban: 'UA213223130000026007233566001',
    amountMinor: 100_000,
    purpose: 'Payment for classes, Marko Melnyk',
  },
};

const RECORD_ORIGIN = {
  membershipId: 'membership-1',
  createdByName: 'Olena Koval',
  createdAt: '2026-12-26T10:00:00.000Z',
};

export const SAMPLE_DEBT: Charge = {
  ...RECORD_ORIGIN,
  id: 'charge-1',
  chargeType: 'manual',
  description: 'Tournament fee',
  amountMinor: 50_000,
  paidMinor: 20_000,
  remainingMinor: 30_000,
  dueDate: '2027-01-07',
  status: 'due',
  overdueDayCount: 4,
  isAwaitingConfirmation: false,
  paidAt: null,
  method: null,
  billingMonth: null,
  sessionId: null,
  passId: null,
  packageId: null,
  lessonId: null,
};

const SAMPLE_PASS_CHARGE: Charge = {
  ...SAMPLE_DEBT,
  id: 'charge-2',
  chargeType: 'pass',
  description: '4-visit pass',
  amountMinor: 70_000,
  paidMinor: 0,
  remainingMinor: 70_000,
  dueDate: '2027-01-15',
  overdueDayCount: 0,
  passId: 'pass-1',
};

const SAMPLE_PAYMENT: Payment = {
  id: 'payment-1',
  membershipId: 'membership-1',
  amountMinor: 20_000,
  paymentDate: '2027-01-05',
  method: 'cash',
  recordedBy: 'user-2',
  recordedByName: 'Olena Koval',
  voidedAt: null,
  voidedByName: null,
  createdAt: '2027-01-05T10:00:00.000Z',
};

export const SAMPLE_PASS: PassDetails = {
  ...MEMBERSHIP_CONTEXT,
  ...RECORD_ORIGIN,
  id: 'pass-1',
  passTypeId: 'pass-type-1',
  name: '4-visit pass',
  visits: 4,
  visitsLeft: 3,
  validFrom: '2026-12-26',
  validTo: '2027-01-24',
  status: 'active',
  charge: SAMPLE_PASS_CHARGE,
  usedVisits: [
    { sessionId: 'session-1', startsAt: '2027-01-04T16:30:00.000Z', groupName: 'Beginners' },
  ],
};

export const SAMPLE_CHARGE_DETAILS: ChargeDetails = {
  ...MEMBERSHIP_CONTEXT,
  ...PAYMENT_INSTRUCTIONS,
  ...SAMPLE_DEBT,
  cancelledByName: null,
  payments: [{ ...SAMPLE_PAYMENT, allocatedMinor: 20_000 }],
};

export const SAMPLE_FINANCE: MembershipFinance = {
  ...MEMBERSHIP_CONTEXT,
  ...PAYMENT_INSTRUCTIONS,
  membershipStatus: 'active',
  group: { id: 'group-1', name: 'Beginners', priceMinor: 120_000, priceUnit: 'month' },
  billingMode: 'groupPrice',
  personalPriceMinor: null,
  balanceMinor: -100_000,
  debtMinor: 30_000,
  charges: [SAMPLE_DEBT, SAMPLE_PASS_CHARGE],
  passes: [SAMPLE_PASS],
};

const SAMPLE_MEMBER = {
  membershipId: 'membership-1',
  membershipStatus: 'active',
  participantName: 'Marko Melnyk',
  groupName: 'Beginners',
  debtMinor: 30_000,
} as const;

const SAMPLE_CLUB_FINANCE: ClubFinance = {
  clubName: 'Gambit Chess Club',
  currency: 'UAH',
  receivedMinor: 1_250_000,
  receivedByMethod: [
    { method: 'cash', amountMinor: 250_000 },
    { method: 'transfer', amountMinor: 1_000_000 },
    { method: 'other', amountMinor: 0 },
  ],
  dueMinor: 70_000,
  debtMinor: 30_000,
  debtorCount: 1,
  months: [0, 820_000, 1_100_000, 1_400_000, 1_600_000, 1_250_000].map((receivedMinor, index) => ({
    month: addMonths('2026-08-01', index),
    receivedMinor,
  })),
};

export const financeHandlers: HttpHandler[] = [
  createHandler<FamilyFinance>('get', '/me/finance', () => ({
    totals: [{ currency: 'UAH', unpaidMinor: 100_000, debtMinor: 30_000 }],
    memberships: [SAMPLE_FINANCE],
  })),
  createHandler<MembershipFinance>('get', '/memberships/:id/finance', () => SAMPLE_FINANCE),
  createHandler<ChargePage>('get', '/memberships/:id/charges', () => ({
    items: [],
    nextCursor: null,
  })),
  createHandler<PaymentPage>('get', '/memberships/:id/payments', () => ({
    items: [SAMPLE_PAYMENT],
    nextCursor: null,
  })),
  createHandler<PassPage>('get', '/memberships/:id/passes', () => ({
    items: [SAMPLE_PASS],
    nextCursor: null,
  })),
  createHandler<ClubFinance>('get', '/clubs/:id/finance', () => SAMPLE_CLUB_FINANCE),
  createHandler<DebtList>('get', '/clubs/:id/debts', () => ({
    currency: 'UAH',
    debtMinor: 30_000,
    items: [
      {
        ...SAMPLE_MEMBER,
        overdueDayCount: 4,
        isAwaitingConfirmation: false,
        hasGuardian: true,
        phone: '+380671234567',
      },
    ],
  })),
  createHandler<BalanceList>('get', '/clubs/:id/balances', () => ({
    currency: 'UAH',
    items: [{ ...SAMPLE_MEMBER, balanceMinor: -100_000 }],
  })),
  createHandler<ChargeDetails>('get', '/charges/:id', () => SAMPLE_CHARGE_DETAILS),
  createHandler<PassPreview>('get', '/passes/preview', () => ({
    validTo: '2027-02-09',
    visitsLeft: 3,
    coveredDates: ['2027-01-11'],
    cancelledChargesMinor: 20_000,
    monthlyChargeMinor: 0,
  })),
  createHandler<PassDetails>('get', '/passes/:id', () => SAMPLE_PASS),
  createHandler<Charge, CreateChargeInput>('post', '/charges', ({ body }) => ({
    ...SAMPLE_DEBT,
    ...body,
  })),
  createHandler<Payment, CreatePaymentInput>('post', '/payments', ({ body }) => ({
    ...SAMPLE_PAYMENT,
    ...body,
  })),
  createHandler<PassDetails, CreatePassInput>('post', '/passes', ({ body }) => ({
    ...SAMPLE_PASS,
    ...body,
  })),
];
