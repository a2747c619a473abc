import { saveAllPresent } from '../support/attendance';
import {
  createExtraSession,
  createPublishedClub,
  enrollChild,
  getKyivDate,
} from '../support/factories';
import { expect, test } from '../support/fixtures';
import { openScreen } from '../support/navigation';

const STUDENT_NAME = 'Daryna Melnyk';

async function enrollStudent(createAccount) {
  const coach = await createAccount({ roles: ['coach'], displayName: 'Olena Koval' });
  const student = await createAccount({ roles: ['student'], displayName: STUDENT_NAME });
  const { club, group } = await createPublishedClub(coach, {
    groupValues: { priceUnit: 'visit', priceMinor: 20_000, ageMax: 99 },
  });
  const childValues = { name: STUDENT_NAME, birthDate: '2000-05-20', isSelf: true };
  const { membershipId } = await enrollChild({ coach, parent: student, group, childValues });
  return { coach, student, club, group, membershipId };
}

function addChargeDueYesterday(coach, membershipId) {
  return coach.api.post('/charges', {
    membershipId,
    description: 'Tournament fee',
    amountMinor: 50_000,
    dueDate: getKyivDate(-1),
  });
}

async function openPaymentsTab(page) {
  await page.getByRole('tab', { name: 'Payments' }).click();
}

test('acceptance 6: a present mark leaves 3 visits on a 4-visit pass', async ({
  createAccount,
  openApp,
}) => {
  const { coach, student, group, membershipId } = await enrollStudent(createAccount);
  await coach.api.post('/pass-types', {
    groupId: group.id,
    name: '4-visit pass',
    visits: 4,
    validDays: 30,
    priceMinor: 70_000,
  });
  const session = await createExtraSession(coach, group, { time: '09:00' });
  const coachPage = await openApp(coach);
  await openScreen(coachPage, 'SellPass', { membershipId });
  await coachPage.getByRole('button', { name: 'Sell a pass' }).click();
  await expect(coachPage.getByText('Pass sold')).toBeVisible();
  const studentPage = await openApp(student);
  await openPaymentsTab(studentPage);
  await expect(studentPage.getByRole('button', { name: '4 visits left' })).toBeVisible();

  await openScreen(coachPage, 'AttendanceSheet', { sessionId: session.id });
  await saveAllPresent(coachPage);
  await studentPage.reload();
  await openPaymentsTab(studentPage);

  await expect(studentPage.getByRole('button', { name: '3 visits left' })).toBeVisible();
});

test('acceptance 7: a charge due yesterday is a debt for the student and on the roster', async ({
  createAccount,
  openApp,
}) => {
  const { coach, student, club, group, membershipId } = await enrollStudent(createAccount);
  await addChargeDueYesterday(coach, membershipId);

  const studentPage = await openApp(student);
  await openPaymentsTab(studentPage);
  const coachPage = await openApp(coach);
  await openScreen(coachPage, 'Roster', { clubId: club.id, groupId: group.id });

  const debts = studentPage.getByRole('group', { name: 'Debts' });
  await expect(debts.getByRole('button', { name: 'Tournament fee' })).toContainText(
    '1 day overdue',
  );
  await expect(coachPage.getByRole('button', { name: STUDENT_NAME })).toContainText('Debt 500 ₴');
});

test('a coach records a payment in two taps from the debts list, and the student sees it paid', async ({
  createAccount,
  openApp,
}) => {
  const { coach, student, club, membershipId } = await enrollStudent(createAccount);
  await addChargeDueYesterday(coach, membershipId);
  const coachPage = await openApp(coach);
  await openScreen(coachPage, 'Debts', { clubId: club.id });

  await coachPage.getByRole('button', { name: `Record payment: ${STUDENT_NAME}` }).click();
  await coachPage.getByRole('button', { name: 'Save payment' }).click();

  await expect(coachPage.getByText('Nobody has an overdue charge.')).toBeVisible();
  const studentPage = await openApp(student);
  await openPaymentsTab(studentPage);
  await expect(studentPage.getByRole('group', { name: 'Paid' })).toContainText('Tournament fee');
});
