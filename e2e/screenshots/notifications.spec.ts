import { getButton, waitForText } from '../support/elements';
import { getOwnClubId } from '../support/factories';
import { expect } from '../support/fixtures';
import { openScreen } from '../support/navigation';
import { defineScenes } from '../support/scenes';

async function findEntry(account, type) {
  return (await account.api.get('/notifications')).items.find((entry) => entry.type === type);
}

async function openInbox({ page, t }) {
  await openScreen(page, 'Inbox');
  await expect(
    page.getByRole('button', { name: t('notifications.inbox.unread') }).first(),
  ).toBeVisible();
}

async function openSettings({ page, t }) {
  await openScreen(page, 'NotificationSettings');
  await waitForText(page, t('notifications.settings.schedule.label'));
}

async function openAnnouncementForm({ page, account, t }) {
  await openScreen(page, 'NewAnnouncement', { clubId: await getOwnClubId(account) });
  await page
    .getByLabel(t('notifications.announcements.text'), { exact: true })
    .fill('У суботу відкрите заняття для батьків. Візьміть змінне взуття.');
}

async function openAbsenceForm({ page, account, t }) {
  const { target } = await findEntry(account, 'announcement_posted');
  await openScreen(page, 'ReportAbsence', { membershipId: target.membershipId });
  await waitForText(page, t('notices.absence.submit'));
}

defineScenes('notifications', [
  { name: 'inbox-family', seedAccount: 'parent', openScene: openInbox },
  { name: 'inbox-coach', seedAccount: 'owner', openScene: openInbox },
  {
    name: 'inbox-empty',
    newAccount: {},
    async openScene({ page, t }) {
      await openScreen(page, 'Inbox');
      await waitForText(page, t('notifications.inbox.emptyTitle'));
    },
  },
  { name: 'settings', seedAccount: 'owner', openScene: openSettings },
  {
    name: 'settings-permission-denied',
    seedAccount: 'parent',
    async openScene({ page, t }) {
      await page.evaluate(() => localStorage.setItem('notification-permission', 'denied'));
      await page.reload();
      await openSettings({ page, t });
    },
  },
  {
    name: 'announcements',
    seedAccount: 'owner',
    async openScene({ page, account, t }) {
      await openScreen(page, 'Announcements', { clubId: await getOwnClubId(account) });
      await waitForText(page, t('notifications.announcements.create'));
    },
  },
  {
    name: 'announcements-empty',
    newAccount: {},
    async openScene({ page, t }) {
      await openScreen(page, 'Announcements', {});
      await waitForText(page, t('notifications.announcements.emptyTitle'));
    },
  },
  { name: 'announcement-form', seedAccount: 'owner', openScene: openAnnouncementForm },
  {
    name: 'announcement-audience-sheet',
    seedAccount: 'owner',
    async openScene({ page, account, t }) {
      await openAnnouncementForm({ page, account, t });
      await page.getByText(t('notifications.announcements.wholeClub')).click();
      await waitForText(page, 'Юніори');
    },
  },
  { name: 'absence-form', seedAccount: 'parent', openScene: openAbsenceForm },
  {
    name: 'absence-session-sheet',
    seedAccount: 'parent',
    async openScene({ page, account, t }) {
      await openAbsenceForm({ page, account, t });
      await getButton(page, `${t('notices.absence.session')}: `).click();
      await page.getByRole('dialog').getByRole('radio').first().hover();
    },
  },
  {
    name: 'absence-form-date-range',
    seedAccount: 'parent',
    async openScene({ page, account, t }) {
      await openAbsenceForm({ page, account, t });
      await page.getByText(t('notices.absence.dateRange')).click();
      await waitForText(page, t('notices.absence.endDate'));
    },
  },
  {
    name: 'payment-form',
    seedAccount: 'parent',
    async openScene({ page, account, t }) {
      const { target } = await findEntry(account, 'charge_created');
      await openScreen(page, 'ReportPayment', { chargeId: target.subjectId });
      await waitForText(page, t('notices.payment.submit'));
    },
  },
  {
    name: 'payment-decision',
    seedAccount: 'owner',
    async openScene({ page, account, t }) {
      const { target } = await findEntry(account, 'payment_reported');
      await openScreen(page, 'Charge', { chargeId: target.subjectId });
      await page
        .getByRole('button', { name: t('notices.payment.decline') })
        .scrollIntoViewIfNeeded();
    },
  },
]);
