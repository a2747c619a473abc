import { waitForText } from '../support/elements';
import { getKyivDate } from '../support/factories';
import { fillPickerField } from '../support/forms';
import { openScreen } from '../support/navigation';
import { defineScenes } from '../support/scenes';
import { createScreenScene } from '../support/screenScenes';

/** Returns the ids around the tutor's first lesson of today. */
async function getParams(account) {
  const { overview } = await account.api.get('/me/dashboard');
  const { id, clubId, membershipId, packageId } = await account.api.get(
    `/lessons/${overview.entries[0].id}`,
  );
  return { lessonId: id, clubId, membershipId, packageId };
}

async function getNewStudentParams(account) {
  const { clubId } = await getParams(account);
  const { items } = await account.api.get(`/clubs/${clubId}/lesson-students`);
  const { membershipId } = items.find(({ counts }) =>
    Object.values(counts).every((count) => count === 0),
  );
  return { membershipId };
}

async function getFamilyParams(account) {
  const { items } = await account.api.get(
    `/me/schedule?startDate=${getKyivDate(1)}&endDate=${getKyivDate(7)}`,
  );
  const { id, membershipId } = items.find(({ entryType }) => entryType === 'lesson');
  return { lessonId: id, membershipId };
}

defineScenes('lessons', [
  createScreenScene(
    'students',
    'tutor',
    'IndividualLessons',
    getParams,
    'lessons.noLessonsPlanned',
  ),
  {
    name: 'students-empty',
    newAccount: { roles: ['coach'] },
    async openScene({ page, account, t }) {
      const club = await account.api.post('/clubs', { name: 'Piano with Olha' });
      await openScreen(page, 'IndividualLessons', { clubId: club.id });
      await waitForText(page, t('lessons.students.emptyTitle'));
    },
  },
  createScreenScene(
    'select-student',
    'owner',
    'SelectLessonStudent',
    async (account) => ({ clubId: (await account.api.get('/me/dashboard')).overview.club.id }),
    'lessons.students.add',
  ),
  createScreenScene('packages', 'tutor', 'StudentLessons', getParams, 'lessons.package.cancel'),
  createScreenScene(
    'packages-empty',
    'tutor',
    'StudentLessons',
    getNewStudentParams,
    'lessons.package.emptyTitle',
  ),
  createScreenScene(
    'packages-family',
    'parent',
    'StudentLessons',
    getFamilyParams,
    'schedule.status.planned',
  ),
  {
    name: 'package-create',
    seedAccount: 'tutor',
    async openScene({ page, account, t }) {
      await openScreen(page, 'CreatePackage', await getParams(account));
      await page.getByRole('button', { name: '8 ×' }).click();
      await page.getByRole('radio', { name: t('lessons.package.payMode.perLesson') }).click();
      await waitForText(page, t('lessons.package.total'));
    },
  },
  {
    name: 'lessons-schedule',
    seedAccount: 'tutor',
    async openScene({ page, account, t }) {
      await openScreen(page, 'ScheduleLessons', await getParams(account));
      await fillPickerField(page, t('schedule.date'), getKyivDate(21));
      await page.getByRole('switch', { name: t('lessons.scheduling.repeat') }).click();
      await waitForText(page, t('lessons.scheduling.conflictTitle'));
    },
  },
  createScreenScene('lesson-coach', 'tutor', 'Lesson', getParams, 'lessons.markHeld'),
  createScreenScene('lesson-family', 'parent', 'Lesson', getFamilyParams, 'lessons.allLessons'),
  createScreenScene('lesson-move', 'tutor', 'MoveLesson', getParams, 'schedule.duration'),
  createScreenScene('lesson-cancel', 'tutor', 'CancelLesson', getParams, 'schedule.reason'),
]);
