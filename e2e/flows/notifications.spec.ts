import {
  createExtraSession,
  createPublishedClub,
  enrollChild,
  getKyivDate,
} from '../support/factories';
import { expect, test } from '../support/fixtures';
import { openScreen } from '../support/navigation';

async function createMemberWithSession(createAccount) {
  const coach = await createAccount({ roles: ['coach'], displayName: 'Olena Koval' });
  const parent = await createAccount();
  // A monthly price would add a second "New charge" entry, depending on the date and the hour.
  const { group } = await createPublishedClub(coach, { groupValues: { priceUnit: 'visit' } });
  const session = await createExtraSession(coach, group, { dayOffset: 2, time: '10:00' });
  return { coach, parent, session, ...(await enrollChild({ coach, parent, group })) };
}

/** Waits for the delivery worker, then opens the entry through the bell. */
async function openInboxEntry(page, account, title) {
  await expect
    .poll(async () => (await account.api.get('/notifications')).items.map((entry) => entry.title))
    .toContain(title);
  await page.getByRole('button', { name: /^Inbox/ }).click();
  await page.getByRole('button', { name: `Unread · ${title}` }).click();
}

test('a coach cancels a class, and both guardians see it in the inbox and the schedule', async ({
  apiServer,
  createAccount,
  openApp,
}) => {
  const { coach, parent, child, session } = await createMemberWithSession(createAccount);
  const secondGuardian = await createAccount({ displayName: 'Taras Melnyk' });
  const { code } = await parent.api.post('/invitations', { kind: 'guardian', targetId: child.id });
  await secondGuardian.api.post('/invitations/accept', { code });
  const coachPage = await openApp(coach);

  await openScreen(coachPage, 'Session', { sessionId: session.id });
  await coachPage.getByRole('button', { name: 'Move or cancel' }).click();
  await coachPage.getByRole('button', { name: 'Cancel this class' }).click();
  await coachPage.getByRole('textbox', { name: 'Reason' }).fill('The pool is closed');
  await coachPage.getByRole('button', { name: 'Cancel this class', exact: true }).click();

  for (const guardian of [parent, secondGuardian]) {
    const page = await openApp(guardian);
    await expect
      .poll(() => apiServer.getMailLines(guardian.email).join())
      .toContain('Class cancelled');
    await openScreen(page, 'Home', { screen: 'MyClasses', params: { date: session.date } });
    await expect(page.getByRole('button', { name: /10:00.*Dolphins.*Cancelled/ })).toBeVisible();

    await openInboxEntry(page, guardian, 'Class cancelled');
    await expect(page.getByRole('heading', { name: 'Dolphins' })).toBeVisible();
    await expect(page.getByText('The pool is closed').filter({ visible: true })).toBeVisible();
  }
});

test('a parent reports an absence and a payment, and the coach confirms both', async ({
  createAccount,
  openApp,
}) => {
  const { coach, parent, membershipId, session } = await createMemberWithSession(createAccount);
  const charge = await coach.api.post('/charges', {
    membershipId,
    description: 'Tournament fee',
    amountMinor: 50_000,
    dueDate: getKyivDate(5),
  });
  const getChargeStatus = async () => (await parent.api.get(`/charges/${charge.id}`)).status;
  const getMark = async () =>
    (await parent.api.get(`/sessions/${session.id}`)).familyMembers[0].mark;
  const parentPage = await openApp(parent);

  await openInboxEntry(parentPage, parent, 'New charge');
  await parentPage.getByRole('button', { name: 'I have paid' }).click();
  await parentPage.getByRole('button', { name: 'Send for confirmation' }).click();
  await expect(parentPage.getByText('Awaiting confirmation').first()).toBeVisible();
  await openScreen(parentPage, 'Session', { sessionId: session.id });
  await parentPage.getByRole('button', { name: 'Report absence' }).click();
  await parentPage.getByRole('textbox', { name: 'Reason' }).fill('A cold');
  await parentPage.getByRole('button', { name: 'Tell the coach' }).click();
  await expect(parentPage.getByText('The coach has been told')).toBeVisible();
  expect([await getChargeStatus(), await getMark()]).toEqual(['due', null]);

  const coachPage = await openApp(coach);
  await openInboxEntry(coachPage, coach, 'Absence reported');
  await expect(coachPage.getByText('Reported: A cold')).toBeVisible();
  await expect(coachPage.getByRole('radio', { name: 'Sofia Melnyk: Excused' })).toBeChecked();
  await coachPage.getByRole('button', { name: 'Save attendance' }).click();
  await coachPage.getByRole('button', { name: 'Unread · Payment to confirm' }).click();
  await coachPage.getByRole('button', { name: 'Confirm', exact: true }).click();

  await expect(coachPage.getByText('Payment recorded')).toBeVisible();
  await expect.poll(getMark).toBe('excused');
  expect(await getChargeStatus()).toBe('paid');
});
