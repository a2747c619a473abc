import { screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import {
  SAMPLE_CHARGE_DETAILS,
  SAMPLE_DEBT,
  SAMPLE_FINANCE,
  SAMPLE_PASS,
} from '@/dev/mockApi/finance';
import { createHandler } from '@/dev/mockApi/handlers';

import { fillField, pressButton, pressControl, pressText } from '../support/interactions';
import { mockApi, mockRoute } from '../support/mockApi';
import { renderScreen } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const MEMBERSHIP_PARAMS = { membershipId: 'membership-1' };
const CLUB_PARAMS = { clubId: 'club-1' };
const PASS_TYPE = {
  id: 'pass-type-1',
  name: '4-visit pass',
  visits: 4,
  validDays: 30,
  priceMinor: 70_000,
};
const GROUP = {
  id: 'group-1',
  name: 'Beginners',
  groupType: 'group',
  currency: 'UAH',
  activeMemberCount: 12,
  passTypes: [PASS_TYPE],
};

function renderPaymentsTab() {
  return renderScreen('Home', { screen: 'Payments' });
}

describe('the Payments tab', () => {
  it('lists a part-paid overdue charge under debts with its pending notice', async () => {
    const charges = [{ ...SAMPLE_DEBT, isAwaitingConfirmation: true }];
    mockRoute('get', '/me/finance', { totals: [], memberships: [{ ...SAMPLE_FINANCE, charges }] });

    await renderPaymentsTab();

    const debts = within(await screen.findByLabelText('Debts'));
    expect(debts.getByText('200 ₴ of 500 ₴ paid')).toBeOnTheScreen();
    expect(debts.getByText('4 days overdue')).toBeOnTheScreen();
    expect(debts.getByText('Awaiting confirmation')).toBeOnTheScreen();
  });

  it.each([
    ['IBAN', 'UA213223130000026007233566001'],
    ['Amount', '1000'],
  ])('copies the %s in the form that a bank accepts', async (label, expectedText) => {
    await renderPaymentsTab();

    await pressButton(`Copy: ${label}`);

    expect(await screen.findByText('Copied')).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenLastCalledWith(expectedText);
  });

  it('opens on the membership in debt and switches to another', async () => {
    const prepaidFinance = {
      ...SAMPLE_FINANCE,
      membershipId: 'membership-2',
      participantName: 'Sofia Melnyk',
      balanceMinor: 15_000,
      debtMinor: 0,
      charges: [],
    };
    mockRoute('get', '/me/finance', {
      totals: [{ currency: 'UAH', unpaidMinor: 100_000, debtMinor: 30_000 }],
      memberships: [prepaidFinance, SAMPLE_FINANCE],
    });
    await renderPaymentsTab();
    await screen.findByText('Tournament fee');

    await pressButton(/Total to pay/);
    await pressText('Sofia Melnyk · Gambit Chess Club');

    expect(
      await screen.findByText('150 ₴ paid in advance will go to the next charge'),
    ).toBeOnTheScreen();
  });
});

describe('the finance of a membership', () => {
  it('offers a family no coach action', async () => {
    await renderScreen('MembershipFinance', MEMBERSHIP_PARAMS);

    await screen.findByText('Tournament fee');
    expect(
      screen.queryByRole('button', { name: /Record payment|Add charge|Sell a pass/ }),
    ).toBeNull();
  });

  it('lists payments in the history with who entered them', async () => {
    await renderScreen('FinanceHistory', MEMBERSHIP_PARAMS);

    await pressControl('tab', 'Payments');

    expect(await screen.findByText('Cash · Entered by Olena Koval')).toBeOnTheScreen();
  });

  it('voids a payment after a confirmation', async () => {
    mockRoute('get', '/charges/:id', { ...SAMPLE_CHARGE_DETAILS, isCoach: true });
    const bodies = mockRoute('post', '/payments/payment-1/void');
    await renderScreen('Charge', { chargeId: 'charge-1' });

    await pressButton(/Void the payment of 200/);
    await pressButton('Void payment');

    expect(await screen.findByText('Payment voided')).toBeOnTheScreen();
    expect(bodies).toHaveLength(1);
  });

  it('lists the classes that used a pass', async () => {
    await renderScreen('Pass', { passId: SAMPLE_PASS.id });

    expect(await screen.findByText(/Mon 4 January.*18:30/)).toBeOnTheScreen();
  });
});

describe('the finance forms', () => {
  it.each([
    ['0', 'The amount must be more than zero'],
    ['-5', 'The amount must be more than zero'],
    ['10000000', /The amount cannot be more than/],
    ['10.555', 'Enter an amount like 1200 or 1200.50'],
  ])('show a field error for the amount %s', async (amountText, expectedMessage) => {
    await renderScreen('AddCharge', MEMBERSHIP_PARAMS);

    await fillField('Amount', amountText);
    await pressButton('Add charge');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('send the same payment id again after a failure', async () => {
    const handlePayment = jest
      .fn(() => ({ amountMinor: 30_000 }))
      .mockImplementationOnce(() => {
        throw Response.json({ code: 'internal_error', message: 'Try again' }, { status: 500 });
      });
    mockApi.use(createHandler('post', '/payments', ({ body }) => handlePayment(body)));
    await renderScreen('RecordPayment', { ...MEMBERSHIP_PARAMS, amountMinor: 30_000 });
    await pressButton('Save payment');
    await screen.findByText('Try again');

    await pressButton('Save payment');

    await screen.findByText('Payment recorded');
    const [[firstBody], [secondBody]] = handlePayment.mock.calls;
    expect(firstBody).toMatchObject({ id: expect.any(String), amountMinor: 30_000 });
    expect(secondBody).toEqual(firstBody);
  });

  it('report the saved amount when a retry returns the first attempt', async () => {
    mockRoute('post', '/payments', { amountMinor: 20_000 });
    await renderScreen('RecordPayment', { ...MEMBERSHIP_PARAMS, amountMinor: 30_000 });

    await pressButton('Save payment');

    expect(await screen.findByText(/first attempt was saved with 200/)).toBeOnTheScreen();
  });

  it('switch a member of a per-visit group from passes to the group price', async () => {
    const group = { ...SAMPLE_FINANCE.group, priceUnit: 'visit' };
    mockRoute('get', '/memberships/:id/finance', { ...SAMPLE_FINANCE, group, billingMode: 'pass' });
    const bodies = mockRoute('patch', '/memberships/membership-1/billing');
    await renderScreen('Billing', MEMBERSHIP_PARAMS);

    await pressText('Per visit');
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(bodies).toEqual([expect.objectContaining({ billingMode: 'groupPrice' })]);
  });

  it('require an answer about the monthly fee before selling a pass', async () => {
    mockRoute('get', '/clubs/:id/groups', { items: [GROUP] });
    await renderScreen('SellPass', MEMBERSHIP_PARAMS);
    await screen.findByText(/Covers 1 class already attended/);

    await pressButton('Sell a pass');

    expect(await screen.findByText('Choose an option')).toBeOnTheScreen();
  });

  it('send a personal price in minor units', async () => {
    const bodies = mockRoute('patch', '/memberships/membership-1/billing');
    await renderScreen('Billing', MEMBERSHIP_PARAMS);

    await fillField('Personal price', '1 000,50');
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(bodies).toEqual([
      {
        personalPriceMinor: 100_050,
        billingMode: 'groupPrice',
      },
    ]);
  });

  it('charge a group after a confirmation that counts its students', async () => {
    mockRoute('get', '/clubs/:id/groups', { items: [GROUP] });
    mockRoute('post', '/groups/group-1/charges', { chargeCount: 12 });
    await renderScreen('GroupCharge', CLUB_PARAMS);
    await pressButton(/^Group/);
    await pressText('Beginners');
    await fillField('What for', 'Costume');
    await fillField('Amount', '850');

    await pressButton('Add charge');
    await screen.findByText('Charge 12 students?');
    await pressButton('Confirm');

    expect(await screen.findByText('12 students charged')).toBeOnTheScreen();
  });
});

describe('the finance of a club', () => {
  it('labels each bar of the chart with its exact amount', async () => {
    await renderScreen('ClubFinance', CLUB_PARAMS);

    expect(await screen.findByLabelText('September 2026: 8 200 ₴')).toHaveTextContent('8.2kSep');
  });

  it('dials a debtor’s phone', async () => {
    await renderScreen('Debts', CLUB_PARAMS);

    await pressButton('Call: Marko Melnyk');

    await waitFor(() => expect(openURL).toHaveBeenCalledWith('tel:+380671234567'));
  });

  it('filters the balances by the search text', async () => {
    await renderScreen('Balances', CLUB_PARAMS);
    await screen.findByText('Marko Melnyk');

    await fillField('Search by student or group', 'Sofia');

    expect(await screen.findByText('No students match')).toBeOnTheScreen();
  });
});
