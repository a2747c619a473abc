import { AddChargeScreen } from './AddChargeScreen';
import { BalancesScreen } from './BalancesScreen';
import { BillingScreen } from './BillingScreen';
import { ChargeScreen } from './ChargeScreen';
import { ClubFinanceScreen } from './ClubFinanceScreen';
import { DebtsScreen } from './DebtsScreen';
import { FinanceHistoryScreen } from './FinanceHistoryScreen';
import { GroupChargeScreen } from './GroupChargeScreen';
import { MembershipFinanceScreen } from './MembershipFinanceScreen';
import { PassScreen } from './PassScreen';
import { RecordPaymentScreen } from './RecordPaymentScreen';
import { SellPassScreen } from './SellPassScreen';

export type PaymentParamList = {
  MembershipFinance: { membershipId: string };
  FinanceHistory: { membershipId: string };
  ClubFinance: { clubId: string };
  Debts: { clubId: string };
  Balances: { clubId: string };
  Charge: { chargeId: string };
  Pass: { passId: string };
  AddCharge: { membershipId: string };
  GroupCharge: { clubId: string };
  RecordPayment: { membershipId: string; chargeId?: string; amountMinor?: number };
  SellPass: { membershipId: string };
  Billing: { membershipId: string };
};

export const PAYMENT_SCREENS = {
  MembershipFinance: MembershipFinanceScreen,
  FinanceHistory: FinanceHistoryScreen,
  ClubFinance: ClubFinanceScreen,
  Debts: DebtsScreen,
  Balances: BalancesScreen,
  Charge: ChargeScreen,
  Pass: PassScreen,
  AddCharge: AddChargeScreen,
  GroupCharge: GroupChargeScreen,
  RecordPayment: RecordPaymentScreen,
  SellPass: SellPassScreen,
  Billing: BillingScreen,
};
