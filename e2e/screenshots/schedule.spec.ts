import { waitForText } from '../support/elements';
import { createChild, getKyivDate } from '../support/factories';
import { openScreen } from '../support/navigation';
import { defineScenes } from '../support/scenes';
import { createScreenScene } from '../support/screenScenes';

const NEXT_WEEK_QUERY = `startDate=${getKyivDate(1)}&endDate=${getKyivDate(7)}`;

async function getClubParams(account) {
  const { overview } = await account.api.get('/me/dashboard');
  return { clubId: overview.club.id, date: getKyivDate() };
}

async function getMovedSessionParams(account) {
  const { items } = await account.api.get(`/sessions?${NEXT_WEEK_QUERY}`);
  return { sessionId: items.find((session) => session.originalStartsAt).id };
}

async function getCancelledSessionParams(account) {
  const { items } = await account.api.get(`/sessions?${NEXT_WEEK_QUERY}`);
  return { sessionId: items.find((session) => session.status === 'cancelled').id };
}

defineScenes('schedule', [
  {
    name: 'manage',
    seedAccount: 'owner',
    openScene: ({ page, t }) => waitForText(page, t('manage.fullSchedule')),
  },
  {
    name: 'manage-sections',
    seedAccount: 'owner',
    openScene: ({ page, t }) =>
      page.getByText(t('manage.sections.ExportData')).evaluate((row) => row.scrollIntoView()),
  },
  {
    name: 'manage-tutor',
    seedAccount: 'tutor',
    openScene: ({ page, t }) => waitForText(page, t('manage.fullSchedule')),
  },
  {
    name: 'manage-first-run',
    newAccount: { roles: ['coach'] },
    openScene: ({ page, t }) => waitForText(page, t('manage.firstRun.title')),
  },
  {
    name: 'club-switcher',
    seedAccount: 'owner',
    async openScene({ page, t }) {
      await page.getByRole('button', { name: 'Ритм' }).click();
      await waitForText(page, t('manage.myClubs'));
    },
  },
  createScreenScene('club-schedule', 'owner', 'ClubSchedule', getClubParams, 'schedule.allGroups'),
  createScreenScene(
    'session-coach',
    'owner',
    'Session',
    getMovedSessionParams,
    'schedule.session.change',
  ),
  {
    name: 'session-change',
    seedAccount: 'owner',
    async openScene({ page, account, t }) {
      await openScreen(page, 'Session', await getMovedSessionParams(account));
      await page.getByRole('button', { name: t('schedule.session.change') }).click();
      await waitForText(page, t('schedule.session.editSeries'));
    },
  },
  createScreenScene('session-add', 'owner', 'AddSession', getClubParams, 'schedule.duration'),
  createScreenScene(
    'session-move',
    'owner',
    'MoveSession',
    getMovedSessionParams,
    'schedule.duration',
  ),
  createScreenScene(
    'session-cancel',
    'owner',
    'CancelSession',
    getMovedSessionParams,
    'schedule.reason',
  ),
  createScreenScene(
    'holidays-empty',
    'tutor',
    'Holidays',
    getClubParams,
    'schedule.holidays.emptyTitle',
  ),
  createScreenScene('holidays', 'owner', 'Holidays', getClubParams, 'schedule.allGroups'),
  createScreenScene(
    'holiday-add',
    'owner',
    'AddHoliday',
    getClubParams,
    'schedule.holidays.endDate',
  ),
  createScreenScene(
    'my-classes',
    'parent',
    'Home',
    () => ({ screen: 'MyClasses' }),
    'schedule.family.everyone',
  ),
  createScreenScene(
    'my-classes-next-week',
    'parent',
    'Home',
    () => ({
      screen: 'MyClasses',
      params: { date: getKyivDate(8 - (new Date(getKyivDate()).getUTCDay() || 7)) },
    }),
    'schedule.backToToday',
  ),
  {
    name: 'my-classes-empty',
    newAccount: { roles: ['parent'] },
    async openScene({ page, account, t }) {
      await createChild(account);
      await openScreen(page, 'Home', { screen: 'MyClasses' });
      await waitForText(page, t('schedule.family.emptyTitle'));
    },
  },
  createScreenScene(
    'session-family',
    'parent',
    'Session',
    getMovedSessionParams,
    'schedule.status.planned',
  ),
  createScreenScene(
    'session-cancelled',
    'parent',
    'Session',
    getCancelledSessionParams,
    'schedule.reason',
  ),
  createScreenScene(
    'calendar-off',
    'student',
    'CalendarSubscription',
    () => undefined,
    'schedule.calendar.create',
  ),
  {
    name: 'calendar',
    seedAccount: 'parent',
    async openScene({ page, account, t }) {
      await account.api.post('/me/calendar');
      await openScreen(page, 'CalendarSubscription');
      await waitForText(page, t('schedule.calendar.link'));
    },
  },
]);
