import {
  createExtraSession,
  createPublishedClub,
  createUnpublishedClub,
  enrollChild,
  getKyivDate,
} from '../support/factories';
import { openScreen } from '../support/navigation';
import { defineScenes } from '../support/scenes';

/** Returns the latest marked sheet of the sample group, its next planned one, and Sofia. */
async function fetchSampleData({ api }) {
  const { items, students } = await api.get('/attendance/sheets');
  const sessions = items
    .map(({ session }) => session)
    .filter(({ groupName }) => groupName === 'Юніори');
  const { membershipId, participantName } = students.find(
    (student) => student.participantName === 'Софія Мельник',
  );
  return {
    heldSession: sessions.findLast(({ status }) => status === 'held'),
    futureSession: sessions.find(({ date }) => date > getKyivDate()),
    studentParams: { membershipId, participantName },
  };
}

async function openSheet(page, session) {
  await openScreen(page, 'AttendanceSheet', { sessionId: session.id });
  await page.getByRole('radio', { name: /: / }).first().waitFor();
}

async function openRoster({ page, account }, { isGroupRoster = false } = {}) {
  const { clubId, groupId } = (await fetchSampleData(account)).heldSession;
  await openScreen(page, 'Roster', isGroupRoster ? { clubId, groupId } : { clubId });
  await page.getByRole('searchbox').waitFor();
}

async function openStudentScreen({ page, account }, screenName) {
  await openScreen(page, screenName, (await fetchSampleData(account)).studentParams);
}

function openFamilySection(page, section) {
  return openScreen(page, 'Home', { screen: 'MyClasses', params: { section } });
}

/** Changes a mark on a sheet opened from the Manage tab, and saves it. */
async function saveChangedMark({ page, account, t }) {
  await page.getByRole('tab', { name: t('common.tabs.manage') }).click();
  await openSheet(page, (await fetchSampleData(account)).heldSession);
  await page.getByRole('radio', { checked: false }).first().click();
  await page.getByRole('button', { name: t('attendance.sheet.save') }).click();
}

const OWNER = { seedAccount: 'owner' };
const PARENT = { seedAccount: 'parent' };
const NEW_PARENT = { newAccount: { roles: ['parent'] } };
const NEW_COACH = { newAccount: { roles: ['coach'] } };

defineScenes('attendance', [
  {
    name: 'sheet',
    ...OWNER,
    async openScene({ page, account, t }) {
      const { items } = await account.api.get('/attendance/sheets');
      const { session } = items.findLast(
        (item) => item.session.date < getKyivDate() && item.session.status === 'planned',
      );
      await openSheet(page, session);
      for (const [index, mark] of ['present', 'absent', 'excused'].entries()) {
        await page
          .getByRole('radio', { name: `: ${t(`attendance.marks.${mark}`)}` })
          .nth(index)
          .click();
      }
    },
  },
  {
    name: 'sheet-offline',
    ...OWNER,
    async openScene({ page, account, apiServer }) {
      const { heldSession } = await fetchSampleData(account);
      await page.waitForFunction(() =>
        localStorage.getItem('query-cache')?.includes('studentIndex'),
      );
      await page.route(`${apiServer.url}/**`, (route) => route.abort());
      await openSheet(page, heldSession);
      await page.getByRole('status').first().waitFor();
    },
  },
  {
    name: 'sheet-future',
    ...OWNER,
    openScene: async ({ page, account }) =>
      openSheet(page, (await fetchSampleData(account)).futureSession),
  },
  {
    name: 'sheet-menu',
    ...OWNER,
    async openScene({ page, account, t }) {
      await openSheet(page, (await fetchSampleData(account)).heldSession);
      await page.getByRole('button', { name: t('common.moreActions') }).click();
      await page.getByText(t('attendance.sheet.openRoster')).waitFor();
    },
  },
  {
    name: 'sheet-empty',
    ...NEW_COACH,
    async openScene({ page, account, t }) {
      const { group } = await createUnpublishedClub(account);
      const session = await createExtraSession(account, group, { time: '09:00' });
      await openScreen(page, 'AttendanceSheet', { sessionId: session.id });
      await page.getByText(t('attendance.sheet.emptyTitle')).waitFor();
    },
  },
  {
    name: 'sheet-cancelled',
    ...NEW_COACH,
    async openScene({ page, account, createAccount }) {
      const { club, group } = await createPublishedClub(account);
      const session = await createExtraSession(account, group, { time: '09:00' });
      await enrollChild({ coach: account, parent: await createAccount(), group });
      // Keeps the club out of the Discover scenes, which share this database.
      await account.api.patch(`/clubs/${club.id}`, { published: false });
      await account.api.patch(`/sessions/${session.id}`, { status: 'cancelled' });
      await openSheet(page, session);
    },
  },
  {
    name: 'sheet-list',
    ...OWNER,
    async openScene({ page, t }) {
      await openScreen(page, 'AttendanceSheets');
      await page.getByRole('button', { name: t('attendance.list.previousDay') }).click();
    },
  },
  {
    name: 'marks-waiting',
    ...OWNER,
    async openScene(scene) {
      const { page, apiServer, t } = scene;
      await page.route(`${apiServer.url}/{attendance,health}`, (route) => route.abort());
      await saveChangedMark(scene);
      await page.getByRole('button', { name: t('attendance.queue.chooseClass') }).waitFor();
    },
  },
  {
    name: 'marks-rejected',
    ...OWNER,
    async openScene(scene) {
      const { page, apiServer, t } = scene;
      await page.route(`${apiServer.url}/attendance`, (route) => {
        const marks = route
          .request()
          .postDataJSON()
          .marks.map((mark) => ({ ...mark, markedAt: '2020-01-01T00:00:00Z' }));
        return route.continue({ postData: { marks } });
      });
      await saveChangedMark(scene);
      await page.getByRole('button', { name: t('attendance.queue.dismiss') }).waitFor();
    },
  },
  { name: 'roster', ...OWNER, openScene: (scene) => openRoster(scene) },
  {
    name: 'roster-group-menu',
    ...OWNER,
    async openScene({ page, account, t }) {
      await openRoster({ page, account }, { isGroupRoster: true });
      await page.getByRole('button', { name: t('common.moreActions') }).click();
      await page.getByRole('button', { name: t('students.roster.editGroup') }).waitFor();
    },
  },
  {
    name: 'roster-no-match',
    ...OWNER,
    async openScene({ page, account, t }) {
      await openRoster({ page, account });
      await page.getByRole('searchbox').fill('Zzz');
      await page.getByText(t('students.roster.noMatchTitle')).waitFor();
    },
  },
  {
    name: 'roster-empty',
    ...NEW_COACH,
    async openScene({ page, account, t }) {
      await openScreen(page, 'Roster', { clubId: (await createUnpublishedClub(account)).club.id });
      await page.getByText(t('students.roster.emptyTitle')).waitFor();
    },
  },
  {
    name: 'student',
    ...OWNER,
    async openScene(scene) {
      await openStudentScreen(scene, 'Student');
      await scene.page.getByText(scene.t('students.profile.contacts')).waitFor();
    },
  },
  {
    name: 'student-notes',
    ...OWNER,
    async openScene(scene) {
      await openStudentScreen(scene, 'Student');
      await scene.page
        .getByText('Вийшов подвійний пірует')
        .evaluate((note) => note.scrollIntoView({ block: 'center' }));
    },
  },
  {
    name: 'student-history',
    ...OWNER,
    async openScene(scene) {
      await openStudentScreen(scene, 'AttendanceHistory');
      await scene.page
        .getByRole('button', { name: scene.t('attendance.history.previousMonth') })
        .first()
        .click();
      await scene.page.getByLabel(scene.t('attendance.history.rate')).waitFor();
    },
  },
  {
    name: 'note-editor',
    ...OWNER,
    async openScene(scene) {
      await openStudentScreen(scene, 'ProgressNoteEditor');
      await scene.page.getByText(scene.t('students.notes.textHint')).waitFor();
    },
  },
  {
    name: 'family-attendance',
    ...PARENT,
    async openScene({ page, t }) {
      await openFamilySection(page, 'attendance');
      await page
        .getByRole('button', { name: t('attendance.history.previousMonth') })
        .first()
        .click();
      await page.getByLabel(t('attendance.history.rate')).waitFor();
    },
  },
  {
    name: 'family-progress',
    ...PARENT,
    async openScene({ page }) {
      await openFamilySection(page, 'progress');
      await page.getByText('Вийшов подвійний пірует').waitFor();
    },
  },
  {
    name: 'family-attendance-empty',
    ...NEW_PARENT,
    async openScene({ page, t }) {
      await openFamilySection(page, 'attendance');
      await page.getByText(t('attendance.history.emptyTitle')).waitFor();
    },
  },
  {
    name: 'family-progress-empty',
    ...NEW_PARENT,
    async openScene({ page, t }) {
      await openFamilySection(page, 'progress');
      await page.getByText(t('students.notes.familyEmptyMessage')).waitFor();
    },
  },
]);
