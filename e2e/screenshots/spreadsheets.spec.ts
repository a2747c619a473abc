import { waitForText } from '../support/elements';
import { createGroup, createUnpublishedClub } from '../support/factories';
import { openScreen } from '../support/navigation';
import { defineScenes } from '../support/scenes';
import { waitForShareToastDismissal } from '../support/screenScenes';
import { pickCsvFile } from '../support/spreadsheets';

const HEADER = 'ПІБ;Дата народження;Група;Мама;Телефон;Борг;Залишок занять;Примітка';
const VALID_LINES = [
  HEADER,
  'Гнатюк Марта;05.03.2016;Юніори;Гнатюк Оксана;671234567;1 200,50 грн;4;алергія',
  'Квітка-Основ’яненко Анастасія-Марія Володимирівна;23.11.2015;Юніори;;;;;',
  'Бойко Данило;12.01.2013;Старші;Бойко Ірина;0501234567;600;;',
];
const FAULTY_LINES = [
  ...VALID_LINES,
  'Савчук Єва;05/03/2016;Юніори;;067123;1.200;;',
  'Лисенко Максим;30.08.2012;Старші;;;;;',
  'Мороз Соломія;17.06.2020;Малюки;;;;;',
];

/** A scene of a new club with two groups, the second of which has one vacancy. */
function createScene(name, screenName, runActions) {
  return {
    name,
    newAccount: { roles: ['coach'] },
    async openScene({ page, account, t }) {
      const { club } = await createUnpublishedClub(account, { groupValues: { name: 'Юніори' } });
      await createGroup(account, club, { name: 'Старші', capacity: 1 });
      await openScreen(page, screenName, { clubId: club.id });
      await runActions(page, t);
    },
  };
}

function createColumnsScene(name, lines, runActions = undefined) {
  return createScene(name, 'ImportStudents', async (page, t) => {
    await pickCsvFile(page, t('spreadsheets.file.choose'), lines);
    await waitForText(page, t('spreadsheets.columns.hint'));
    await runActions?.(page, t);
  });
}

function createPreviewScene(name, lines, runActions = undefined) {
  return createColumnsScene(name, lines, async (page, t) => {
    const continueButton = page.getByRole('button', { name: t('common.continue') });
    await continueButton.click();
    await continueButton.waitFor({ state: 'hidden' });
    await runActions?.(page, t);
  });
}

async function openSheet(page, buttonName, optionName) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('radio', { name: optionName }).hover();
}

async function submitImport(page, t) {
  await page.getByRole('button', { name: t('spreadsheets.preview.submit', { count: 3 }) }).click();
  await waitForText(page, t('spreadsheets.result.message'));
}

defineScenes('spreadsheets', [
  createScene('import-file', 'ImportStudents', (page, t) =>
    waitForText(page, t('spreadsheets.file.title')),
  ),
  createScene('import-rejected', 'ImportStudents', async (page, t) => {
    await pickCsvFile(page, t('spreadsheets.file.choose'), [HEADER, '"Гнатюк Марта']);
    await waitForText(page, t('spreadsheets.file.rejectedTitle'));
  }),
  createColumnsScene('import-columns', VALID_LINES),
  createColumnsScene('import-field-sheet', VALID_LINES, (page, t) =>
    openSheet(page, /ПІБ/, t('spreadsheets.fields.name')),
  ),
  createColumnsScene('import-header-sheet', VALID_LINES, (page, t) =>
    openSheet(page, t('spreadsheets.columns.headerRow'), t('spreadsheets.columns.noHeader')),
  ),
  createPreviewScene('import-preview', FAULTY_LINES),
  createPreviewScene('import-empty', [HEADER]),
  createPreviewScene('import-group-sheet', FAULTY_LINES, (page) =>
    openSheet(page, /Малюки/, /Юніори/),
  ),
  createPreviewScene('import-faulty-rows', FAULTY_LINES, (page) =>
    page.getByText('067123', { exact: true }).scrollIntoViewIfNeeded(),
  ),
  createPreviewScene('import-new-rows', VALID_LINES, (page) =>
    page.getByText('Бойко Данило').scrollIntoViewIfNeeded(),
  ),
  createPreviewScene('import-result', VALID_LINES, submitImport),
  createPreviewScene('invite-families', VALID_LINES, async (page, t) => {
    await submitImport(page, t);
    await page.getByRole('button', { name: t('invitations.families.title') }).click();
    const buttonName = t('invitations.families.invite', { name: 'Бойко Данило' });
    await page.getByRole('button', { name: buttonName }).click();
    await waitForShareToastDismissal(page);
    await waitForText(
      page,
      t('invitations.families.progress', { invitedCount: 1, studentCount: 3 }),
    );
  }),
  createScene('invite-families-empty', 'InviteFamilies', (page, t) =>
    waitForText(page, t('invitations.families.emptyTitle')),
  ),
  createScene('export', 'ExportData', (page, t) =>
    waitForText(page, t('spreadsheets.export.subtitle')),
  ),
]);
