import {
  createExtraSession,
  createPublishedClub,
  createSlotsAfterToday,
  enrollChild,
  getKyivDate,
  getKyivInstant,
} from '../support/factories';
import { expect, test } from '../support/fixtures';
import { openScreen } from '../support/navigation';

/** Creates a group with one student whose only class of today is an extra one. */
async function createTodayClass(createAccount) {
  const coach = await createAccount({ roles: ['coach'], displayName: 'Olena Koval' });
  const parent = await createAccount();
  const slots = createSlotsAfterToday();
  const { club, group } = await createPublishedClub(coach, { groupValues: { slots } });
  await enrollChild({ coach, parent, group });
  await createExtraSession(coach, group, { time: '23:30' });
  return { coach, parent, club, group };
}

/** Resolves once the Manage tab and the prefetched sheets are in the stored cache. */
async function openManageTab(page) {
  await page.getByRole('tab', { name: 'Manage' }).click();
  await expect(page.getByRole('button', { name: /Mark attendance/ })).toBeVisible();
  for (const queryPath of ['/attendance/sheets', '/dashboard']) {
    await page.waitForFunction(
      (path) => localStorage.getItem('query-cache')?.includes(path),
      queryPath,
    );
  }
}

async function markAllPresentOffline(page) {
  await page.getByRole('button', { name: /Mark attendance/ }).click();
  await page.getByRole('button', { name: 'Mark all present' }).click();
  await expect(
    page.getByRole('status').filter({ hasText: /Offline, last updated \d\d:\d\d/ }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Save attendance' }).click();
  await expect(page.getByRole('button', { name: 'Save attendance' })).toBeHidden();
  await expect(page.getByText('1 mark waiting to be sent')).toBeVisible();
}

async function reloadOnManageTab(page) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Manage' }).click();
}

async function openFamilySection(page, sectionName) {
  await page.getByRole('tab', { name: 'My classes' }).click();
  await page.getByRole('tab', { name: sectionName }).click();
}

async function expectPresentMark(familyPage) {
  await openFamilySection(familyPage, 'Attendance');
  await expect(familyPage.getByRole('button', { name: /Dolphins.*Present/ })).toBeVisible();
}

test('acceptance 10: marks made offline are uploaded on reconnect and visible to the student', async ({
  createAccount,
  openApp,
}) => {
  const { coach, parent } = await createTodayClass(createAccount);
  const page = await openApp(coach);
  await openManageTab(page);
  await page.context().setOffline(true);

  await markAllPresentOffline(page);
  await page.context().setOffline(false);

  await expect(page.getByText('1 mark waiting to be sent')).toBeHidden();
  await expectPresentMark(await openApp(parent));
});

test('acceptance 10: sheets and marks survive reloads while the API is unreachable', async ({
  apiServer,
  createAccount,
  openApp,
}) => {
  const { coach, parent } = await createTodayClass(createAccount);
  const page = await openApp(coach);
  await openManageTab(page);
  await page.route(`${apiServer.url}/**`, (route) => route.abort());

  await reloadOnManageTab(page);
  await markAllPresentOffline(page);
  await reloadOnManageTab(page);
  await expect(page.getByText('1 mark waiting to be sent')).toBeVisible();
  await page.unrouteAll();

  await expect(page.getByText('1 mark waiting to be sent')).toBeHidden();
  await expectPresentMark(await openApp(parent));
});

test("a Manage tab cached two days ago leads to today's sheet offline", async ({
  apiServer,
  createAccount,
  openApp,
}) => {
  const { coach, group } = await createTodayClass(createAccount);
  for (const dayOffset of [1, 2]) {
    await createExtraSession(coach, group, { dayOffset, time: '10:00' });
  }
  const page = await openApp(coach);
  await openManageTab(page);
  await page.route(`${apiServer.url}/**`, (route) => route.abort());
  await page.clock.install({ time: getKyivInstant(getKyivDate(2), '12:00') });

  await reloadOnManageTab(page);
  await markAllPresentOffline(page);

  await expect(page.getByRole('button', { name: /10:00.*Dolphins.*1 of 1/ })).toBeVisible();
});

test('a coach adds, edits and deletes a progress note, which the family reads', async ({
  createAccount,
  openApp,
}) => {
  const { coach, parent, club } = await createTodayClass(createAccount);
  const page = await openApp(coach);
  await openScreen(page, 'Roster', { clubId: club.id });
  await page.getByRole('button', { name: /Sofia Melnyk/ }).click();

  for (const [buttonName, text] of [
    ['Add note', 'Swam 25 metres.'],
    ['Edit note', 'Swam 50 metres.'],
  ]) {
    await page.getByRole('button', { name: buttonName }).click();
    await page.getByRole('textbox', { name: 'Note' }).fill(text);
    await page.getByRole('button', { name: 'Save note' }).click();
    await expect(page.getByRole('button', { name: 'Save note' })).toBeHidden();
  }
  const familyPage = await openApp(parent);
  await openFamilySection(familyPage, 'Progress');
  await expect(familyPage.getByText('Swam 50 metres.')).toBeVisible();

  await page.getByRole('button', { name: 'Delete note' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No notes yet')).toBeVisible();
});
