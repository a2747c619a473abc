import { createUnpublishedClub } from '../support/factories';
import { expect } from '../support/fixtures';
import { openScreen } from '../support/navigation';
import { defineScenes } from '../support/scenes';

const PARENT = { seedAccount: 'parent' };
const OWNER = { seedAccount: 'owner' };
const NEW_COACH = { newAccount: { roles: ['coach'] } };

async function getPaymentsTabParams() {
  return { screen: 'Payments' };
}

/** Returns the ids of the sample parent's membership that has a pass and a debt. */
async function getFamilyParams(account) {
  const { memberships } = await account.api.get('/me/finance');
  const { membershipId, passes, charges } = memberships.find(
    (finance) => finance.passes.length > 0,
  );
  return {
    membershipId,
    passId: passes[0].id,
    chargeId: charges.find((charge) => charge.overdueDayCount > 0).id,
  };
}

/** Returns the ids of the sample owner's club and of a debtor in a monthly group. */
async function getDebtorParams(account) {
  const clubId = (await account.api.get('/me/clubs')).items[0].id;
  const { items: debtors } = await account.api.get(`/clubs/${clubId}/debts`);
  const { membershipId } = debtors.find(
    (debtor) => debtor.groupName === 'Юніори' && debtor.membershipStatus === 'active',
  );
  const { charges } = await account.api.get(`/memberships/${membershipId}/finance`);
  return {
    clubId,
    membershipId,
    chargeId: charges.findLast((charge) => charge.status === 'paid').id,
  };
}

async function getUnpaidChargeParams(account) {
  const { membershipId } = await getDebtorParams(account);
  const { charges } = await account.api.get(`/memberships/${membershipId}/finance`);
  const { id, remainingMinor } = charges.find((charge) => charge.status === 'due');
  return { membershipId, chargeId: id, amountMinor: remainingMinor };
}

async function createEmptyClub(account) {
  const { club, group } = await createUnpublishedClub(account);
  return { clubId: club.id, groupId: group.id };
}

async function getPassBuyerParams(account) {
  const { clubId } = await getDebtorParams(account);
  const { items } = await account.api.get(`/clubs/${clubId}/balances`);
  return { membershipId: items.find((member) => member.groupName === 'Дорослі').membershipId };
}

/** Opens `screenName`, presses the control named by `pressKey`, and waits for the text of `textKey`. */
function createScene(name, accountOptions, screenName, getParams, textKey, pressKey = undefined) {
  return {
    name,
    ...accountOptions,
    async openScene({ page, account, t }) {
      const findText = (key) =>
        page
          .getByText(t(key, { name: '' }))
          .filter({ visible: true })
          .last();
      await openScreen(page, screenName, await getParams(account));
      if (pressKey) await findText(pressKey).click();
      await expect(findText(textKey)).toBeVisible();
      await expect(page.getByLabel(t('common.loading')).filter({ visible: true })).toHaveCount(0);
    },
  };
}

defineScenes('finance', [
  createScene('payments', PARENT, 'Home', getPaymentsTabParams, 'finance.paidHistory'),
  createScene(
    'payments-switcher',
    PARENT,
    'Home',
    getPaymentsTabParams,
    'common.individualLessons',
    'finance.family.total',
  ),
  createScene(
    'payments-student',
    { seedAccount: 'student' },
    'Home',
    getPaymentsTabParams,
    'finance.paidHistory',
  ),
  createScene(
    'payments-empty',
    { newAccount: { roles: ['parent'] } },
    'Home',
    getPaymentsTabParams,
    'finance.family.emptyMessage',
  ),
  createScene('charge-family', PARENT, 'Charge', getFamilyParams, 'finance.enteredOn'),
  createScene('charge-coach', OWNER, 'Charge', getDebtorParams, 'finance.enteredOn'),
  createScene('pass', PARENT, 'Pass', getFamilyParams, 'finance.pass.usedVisits'),
  createScene(
    'history-charges',
    PARENT,
    'FinanceHistory',
    getFamilyParams,
    'finance.charge.notCharged',
  ),
  createScene(
    'history-payments',
    OWNER,
    'FinanceHistory',
    getDebtorParams,
    'finance.enteredByName',
    'finance.history.payments',
  ),
  createScene(
    'history-empty',
    OWNER,
    'FinanceHistory',
    getDebtorParams,
    'finance.history.noPasses',
    'finance.history.passes',
  ),
  createScene('membership', OWNER, 'MembershipFinance', getDebtorParams, 'finance.paidHistory'),
  createScene('club', OWNER, 'ClubFinance', getDebtorParams, 'finance.club.received'),
  {
    name: 'club-chart',
    ...OWNER,
    async openScene({ page, account }) {
      await openScreen(page, 'ClubFinance', await getDebtorParams(account));
      await page.getByRole('img', { name: '₴' }).last().scrollIntoViewIfNeeded();
    },
  },
  createScene('club-empty', NEW_COACH, 'ClubFinance', createEmptyClub, 'finance.club.received'),
  createScene('debts', OWNER, 'Debts', getDebtorParams, 'finance.payment.record'),
  createScene('debts-empty', NEW_COACH, 'Debts', createEmptyClub, 'finance.club.noDebtsMessage'),
  createScene('balances', OWNER, 'Balances', getDebtorParams, 'finance.club.balances'),
  createScene('balances-empty', NEW_COACH, 'Balances', createEmptyClub, 'finance.club.noStudents'),
  createScene('add-charge', OWNER, 'AddCharge', getDebtorParams, 'finance.charge.description'),
  createScene('group-charge', OWNER, 'GroupCharge', getDebtorParams, 'finance.groupCharge.hint'),
  createScene(
    'group-charge-empty',
    NEW_COACH,
    'GroupCharge',
    createEmptyClub,
    'finance.groupCharge.emptyTitle',
  ),
  createScene(
    'record-payment',
    OWNER,
    'RecordPayment',
    getUnpaidChargeParams,
    'finance.payment.method',
  ),
  createScene('sell-pass', OWNER, 'SellPass', getPassBuyerParams, 'finance.sale.visitsAfterSale'),
  createScene('sell-pass-empty', OWNER, 'SellPass', getDebtorParams, 'finance.sale.emptyTitle'),
  createScene('billing', OWNER, 'Billing', getDebtorParams, 'finance.billing.mode'),
]);
