import { saveAllPresent } from '../support/attendance';
import {
  createExtraSession,
  createGroup,
  createPublishedClub,
  createSlotsAfterToday,
  enrollChild,
} from '../support/factories';
import { expect, test } from '../support/fixtures';
import { openScreen } from '../support/navigation';
import { acceptRules, drawSignature } from '../support/signing';
import { pickCsvFile, pickFile } from '../support/spreadsheets';

const GROUP_NAMES = [
  'Зірочки',
  'Сонечка',
  'Промінці',
  'Юніори',
  'Старші',
  'Балет',
  'Модерн',
  'Брейк',
];
const ROSTER_LINES = [
  'Список учнів;;;;',
  'ПІБ;Дата народження;Група;Телефон;Борг',
  'Мельник Софія;05.03.2016;Зірочки;671234567;1 200,50 грн',
  ...Array.from(
    { length: 119 },
    (_, index) => `Учень ${index + 2};23.11.2015;${GROUP_NAMES[(index + 1) % 8]};;`,
  ),
];

/** Creates a club with 8 empty groups, whose only class of today is an extra one of the first. */
async function createStudio(coach) {
  const slots = createSlotsAfterToday();
  const [firstName, ...otherNames] = GROUP_NAMES;
  const { club, group } = await createPublishedClub(coach, {
    groupValues: { name: firstName, slots },
  });
  for (const name of otherNames) await createGroup(coach, club, { name, slots });
  await createExtraSession(coach, group, { time: '23:30' });
  return club;
}

test('a coach imports 120 students and marks a class, and a parent claims one with the mark and the debt', async ({
  createAccount,
  openApp,
}) => {
  const coach = await createAccount({ roles: ['coach'] });
  const club = await createStudio(coach);
  const coachPage = await openApp(coach);

  await openScreen(coachPage, 'ImportStudents', { clubId: club.id });
  await pickCsvFile(coachPage, 'Choose a file', ROSTER_LINES);
  await expect(coachPage.getByRole('button', { name: /ПІБ.*Full name/ })).toBeVisible();
  await coachPage.getByRole('button', { name: 'Continue' }).click();
  await expect(coachPage.getByText('15 of 20 spots')).toHaveCount(8);
  await coachPage.getByRole('button', { name: 'Import 120 students' }).click();
  await expect(coachPage.getByText('120 students imported')).toBeVisible();
  await coachPage.getByRole('button', { name: 'View students' }).click();
  await expect(coachPage.getByRole('button', { name: /Мельник Софія/ })).toContainText(
    /1\s200[.,]50/,
  );

  await coachPage.getByRole('button', { name: 'Back' }).click();
  await coachPage.getByRole('button', { name: /Mark attendance/ }).click();
  await saveAllPresent(coachPage);

  const { items } = await coach.api.get(`/clubs/${club.id}/roster`);
  const { membershipId } = items.find(({ participantName }) => participantName === 'Мельник Софія');
  const { code } = await coach.api.post('/invitations', {
    kind: 'student',
    targetId: membershipId,
  });
  const parentPage = await openApp(await createAccount());
  await openScreen(parentPage, 'Invitation', { code });
  await acceptRules(parentPage);
  await drawSignature(parentPage);
  await parentPage.getByRole('button', { name: 'Accept invitation' }).click();
  await parentPage.getByRole('button', { name: 'Continue' }).click();

  await parentPage.getByRole('tab', { name: 'Attendance' }).click();
  await expect(parentPage.getByRole('button', { name: /Зірочки.*Present/ })).toBeVisible();
  await parentPage.getByRole('tab', { name: 'Payments' }).click();
  await expect(parentPage.getByRole('button', { name: /Opening debt/ }).first()).toContainText(
    /1\s200[.,]50/,
  );
});

test('an exported roster imports again with nothing new', async ({
  createAccount,
  openApp,
}, testInfo) => {
  const coach = await createAccount({ roles: ['coach'] });
  const { club, group } = await createPublishedClub(coach);
  await enrollChild({ coach, parent: await createAccount(), group });
  const page = await openApp(coach);

  await openScreen(page, 'ExportData', { clubId: club.id });
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share: Students' }).click();
  const filePath = testInfo.outputPath('roster.xlsx');
  await (await downloadPromise).saveAs(filePath);
  await openScreen(page, 'ImportStudents', { clubId: club.id });
  await pickFile(page, 'Choose a file', filePath);
  await expect(page.getByRole('button', { name: /Sofia Melnyk.*Full name/ })).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('radio', { name: 'Already added: 1' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});
