import {
  createChild,
  createPublishedClub,
  getKyivDate,
  getOwnClubId,
  submitApplication,
} from '../support/factories';
import { expect } from '../support/fixtures';
import { openScreen } from '../support/navigation';
import { defineScenes } from '../support/scenes';
import { acceptRules, drawSignature } from '../support/signing';

// Outside the sample cities, so that the club stays out of other scenes.
const CLUB_LOCATION = { lat: 46.48, lng: 30.72, address: 'Дерибасівська вулиця, 1, Одеса' };

async function listItems(account, path) {
  return (await account.api.get(path)).items;
}

async function openApplyScreen({ page, createAccount }) {
  const coach = await createAccount({ roles: ['coach'] });
  const { club, group } = await createPublishedClub(coach, { clubValues: CLUB_LOCATION });
  await openScreen(page, 'Apply', { clubId: club.id, groupId: group.id });
}

async function signApplication(scene) {
  const { page, account } = scene;
  await createChild(account, { name: 'Софія Мельник' });
  await page.reload();
  await openApplyScreen(scene);
  await page.getByRole('radio', { name: /Софія/ }).click();
  await acceptRules(page);
  await drawSignature(page);
}

async function openApplication({ page, account, t }, isMatch) {
  const applications = await listItems(
    account,
    `/clubs/${await getOwnClubId(account)}/applications`,
  );
  await openScreen(page, 'Application', { applicationId: applications.find(isMatch).id });
  await expect(page.getByText(t('enrollment.application.sentOn'))).toBeVisible();
}

defineScenes('enrollment', [
  {
    name: 'apply',
    seedAccount: 'parent',
    async openScene({ page, account }) {
      const applications = await listItems(account, '/me/applications');
      const { clubId, groupId } = applications.find(({ waitlistPosition }) => waitlistPosition);
      await openScreen(page, 'Apply', { clubId, groupId });
      await page.getByRole('radio', { name: /Марко Мельник/ }).click();
    },
  },
  { name: 'apply-signature', newAccount: {}, openScene: signApplication },
  {
    name: 'apply-sent',
    newAccount: {},
    async openScene(scene) {
      await signApplication(scene);
      await scene.page.getByRole('button', { name: scene.t('common.submit') }).click();
      await expect(scene.page.getByText(scene.t('enrollment.apply.sentTitle'))).toBeVisible();
    },
  },
  {
    name: 'my-applications',
    seedAccount: 'parent',
    async openScene({ page, t }) {
      await openScreen(page, 'MyApplications');
      await expect(page.getByText(t('enrollment.status.rejected'))).toBeVisible();
    },
  },
  {
    name: 'my-applications-empty',
    newAccount: {},
    async openScene({ page, t }) {
      await openScreen(page, 'MyApplications');
      await expect(page.getByText(t('enrollment.mine.emptyTitle'))).toBeVisible();
    },
  },
  {
    name: 'inbox',
    seedAccount: 'owner',
    async openScene({ page, account, t }) {
      await openScreen(page, 'Applications', { clubId: await getOwnClubId(account) });
      await expect(page.getByText(t('enrollment.waitlistPosition', { position: 1 }))).toBeVisible();
    },
  },
  {
    name: 'inbox-empty',
    seedAccount: 'tutor',
    async openScene({ page, account, t }) {
      await openScreen(page, 'Applications', { clubId: await getOwnClubId(account) });
      await page.getByRole('tab', { name: t('enrollment.inbox.closed') }).click();
      await expect(page.getByText(t('enrollment.inbox.emptyTitles.closed'))).toBeVisible();
    },
  },
  {
    name: 'application',
    seedAccount: 'owner',
    openScene: (scene) => openApplication(scene, ({ waitlistPosition }) => !waitlistPosition),
  },
  {
    name: 'application-waitlisted',
    seedAccount: 'owner',
    openScene: (scene) => openApplication(scene, ({ waitlistPosition }) => waitlistPosition === 2),
  },
  {
    name: 'application-late',
    newAccount: { roles: ['coach'] },
    async openScene(scene) {
      const { group } = await createPublishedClub(scene.account, { clubValues: CLUB_LOCATION });
      const parent = await scene.createAccount({ displayName: 'Ірина Мельник' });
      const child = await createChild(parent, { name: 'Софія Мельник' });
      await submitApplication(parent, { group, child, desiredStart: getKyivDate(-40) });
      await openApplication(scene, ({ participantId }) => participantId === child.id);
    },
  },
  {
    name: 'reject',
    seedAccount: 'owner',
    async openScene(scene) {
      const { page, t } = scene;
      await openApplication(scene, ({ isAgeOutOfRange }) => isAgeOutOfRange);
      await page.getByRole('button', { name: t('enrollment.application.reject') }).click();
      await page.getByRole('button', { name: t('enrollment.reject.reasons.age') }).click();
    },
  },
  {
    name: 'family-rules',
    seedAccount: 'parent',
    async openScene({ page, t }) {
      await openScreen(page, 'Home', { screen: 'MyClasses', params: { section: 'rules' } });
      await expect(page.getByText(t('enrollment.rules.view')).first()).toBeVisible();
    },
  },
  {
    name: 'sign-rules',
    seedAccount: 'parent',
    async openScene({ page, account }) {
      const [{ id: membershipId }] = await listItems(account, '/me/memberships');
      const rules = await account.api.get(`/memberships/${membershipId}/rules`);
      // Every sample family has signed, so the response is replaced.
      await page.route(`**/memberships/${membershipId}/rules`, (route) =>
        route.fulfill({ json: { ...rules, canSign: true } }),
      );
      await openScreen(page, 'SignedRules', { membershipId });
      await expect(page.getByRole('checkbox')).toBeVisible();
    },
  },
  {
    name: 'signed-rules',
    seedAccount: 'parent',
    async openScene({ page, account, t }) {
      const [membership] = await listItems(account, '/me/memberships');
      await openScreen(page, 'SignedRules', { membershipId: membership.id });
      await expect(page.getByText(t('enrollment.rules.version', { version: 1 }))).toBeVisible();
    },
  },
]);
