import { TODAY } from '../../support/testServer.js';
import {
  COACHES,
  FORMER_MEMBER_AND_COACHES,
  GUARDIAN,
  GUARDIAN_AND_COACHES,
  SIGNED_IN,
} from '../support/actors.js';
import { targetRecord } from '../support/inputs.js';

const CHARGE = { description: 'Swimming cap', amountMinor: 20_000, dueDate: TODAY };
const PAYMENT = { amountMinor: 20_000, paymentDate: TODAY, method: 'cash' };

function buildPassSale({ membership, passType }) {
  return { membershipId: membership.id, passTypeId: passType.id, validFrom: TODAY };
}

export const FINANCE_ACCESS = {
  getFamilyFinance: [SIGNED_IN],
  getMembershipFinance: [GUARDIAN_AND_COACHES, targetRecord('membership')],
  'getMembershipFinance after leaving': [
    FORMER_MEMBER_AND_COACHES,
    targetRecord('formerMembership'),
  ],
  updateBilling: [COACHES, targetRecord('membership', { body: { personalPriceMinor: 100 } })],
  getClubFinance: [COACHES, targetRecord('club')],
  listDebts: [COACHES, targetRecord('club')],
  listBalances: [COACHES, targetRecord('club')],

  createCharge: [
    COACHES,
    ({ membership }) => ({ body: { ...CHARGE, membershipId: membership.id } }),
  ],
  createGroupCharge: [COACHES, targetRecord('group', { body: CHARGE })],
  getCharge: [GUARDIAN_AND_COACHES, targetRecord('charge')],
  cancelCharge: [COACHES, targetRecord('charge')],
  listChargeHistory: [GUARDIAN_AND_COACHES, targetRecord('membership')],

  recordPayment: [
    COACHES,
    ({ membership, charge }) => ({
      body: { ...PAYMENT, membershipId: membership.id, chargeId: charge.id },
    }),
  ],
  voidPayment: [COACHES, targetRecord('payment')],
  listPaymentHistory: [GUARDIAN_AND_COACHES, targetRecord('membership')],

  sellPass: [COACHES, (records) => ({ body: buildPassSale(records) })],
  previewPassSale: [COACHES, (records) => ({ query: buildPassSale(records) })],
  getPass: [GUARDIAN_AND_COACHES, targetRecord('pass')],
  cancelPass: [COACHES, targetRecord('pass')],
  listPassHistory: [GUARDIAN_AND_COACHES, targetRecord('membership')],

  getChargeNoticeState: [GUARDIAN_AND_COACHES, targetRecord('charge')],
  listPendingPaymentNotices: [COACHES, targetRecord('club')],
  createPaymentNotice: [GUARDIAN, ({ charge }) => ({ body: { ...PAYMENT, chargeId: charge.id } })],
  decidePaymentNotice: [COACHES, targetRecord('paymentNotice', { body: { status: 'confirmed' } })],
  withdrawPaymentNotice: [GUARDIAN, targetRecord('paymentNotice')],
};
