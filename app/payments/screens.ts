export type PaymentParamList = {
  MembershipFinance: { membershipId: string };
  ClubFinance: { clubId: string };
  Debts: { clubId: string };
  Charge: { chargeId: string };
  Pass: { passId: string };
};

// STUB
export const PAYMENT_SCREENS = {};
