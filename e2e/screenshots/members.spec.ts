import { signInToSeedAccount } from '../support/accounts';
import { getButton, waitForText } from '../support/elements';
import { createChild, getOwnClubId } from '../support/factories';
import { expect } from '../support/fixtures';
import { openScreen } from '../support/navigation';
import { defineScenes } from '../support/scenes';
import { waitForShareToastDismissal } from '../support/screenScenes';

/** Returns the sample studio with one student without an account and one paused student. */
async function getSampleStudio(apiServer) {
  const owner = await signInToSeedAccount(apiServer, 'owner');
  const clubId = await getOwnClubId(owner);
  const { items } = await owner.api.get(`/clubs/${clubId}/roster`);
  return {
    owner,
    clubId,
    unclaimedId: items.find(({ hasSignedRules }) => !hasSignedRules).membershipId,
    pausedId: items.find(({ status }) => status === 'paused').membershipId,
  };
}

/** A scene of the owner's that is ready once the text of `readyKey` is visible. */
function createOwnerScene(name, screenName, getParams, readyKey, runAction = undefined) {
  return {
    name,
    seedAccount: 'owner',
    async openScene({ page, apiServer, t }) {
      await openScreen(page, screenName, getParams(await getSampleStudio(apiServer)));
      await runAction?.(page, t);
      await page.getByText(t(readyKey), { exact: true }).last().scrollIntoViewIfNeeded();
    },
  };
}

function createInvitationScene(kind, getTargetId) {
  return {
    name: `invitation-${kind}`,
    seedAccount: 'parent',
    async openScene({ page, apiServer, t }) {
      const studio = await getSampleStudio(apiServer);
      const { api } = studio.owner;
      const { id, code } = await api.post('/invitations', { kind, targetId: getTargetId(studio) });
      await openScreen(page, 'Invitation', { code });
      await expect(page.getByText(t(`invitations.${kind}.offer`))).toBeVisible();
      await api.delete(`/invitations/${id}`);
    },
  };
}

async function openGuardians({ page, account }) {
  const { items } = await account.api.get('/participants');
  const child = items.find(({ name }) => name === 'Софія Мельник');
  await openScreen(page, 'Guardians', { participantId: child.id });
}

async function openGuardianInvitation({ page, createAccount, t }) {
  const parent = await createAccount({ displayName: 'Ірина Мельник' });
  const child = await createChild(parent, { name: 'Софія Мельник' });
  const { code } = await parent.api.post('/invitations', { kind: 'guardian', targetId: child.id });
  await openScreen(page, 'Invitation', { code });
  await waitForText(page, t('invitations.guardian.offer'));
}

async function acceptGuardianInvitation(scene) {
  await openGuardianInvitation(scene);
  await getButton(scene.page, scene.t('invitations.accept')).click();
  await waitForText(scene.page, scene.t('invitations.acceptedTitle'));
}

const getClubParams = ({ clubId }) => ({ clubId });
const getUnclaimedParams = ({ unclaimedId }) => ({ membershipId: unclaimedId });
const getPausedParams = ({ pausedId }) => ({ membershipId: pausedId });

defineScenes('members', [
  createOwnerScene('add-student', 'AddStudent', getClubParams, 'members.student.name'),
  createOwnerScene(
    'group-sheet',
    'AddStudent',
    getClubParams,
    'common.individualLessons',
    (page, t) => getButton(page, t('enrollment.apply.group')).last().click(),
  ),
  createOwnerScene('edit-student', 'StudentEditor', getUnclaimedParams, 'members.student.name'),
  createOwnerScene('actions', 'Student', getUnclaimedParams, 'members.actions.end'),
  createOwnerScene('invite-family', 'Student', getUnclaimedParams, 'invitations.create'),
  createOwnerScene('second-group', 'AddMembership', getPausedParams, 'members.student.joinDate'),
  createOwnerScene('resume', 'ResumeMembership', getPausedParams, 'members.resume.paused'),
  createOwnerScene('transfer', 'TransferMembership', getPausedParams, 'members.transfer.message'),
  createOwnerScene('coaches', 'Coaches', getClubParams, 'invitations.coach.description'),
  createOwnerScene('coach-actions', 'Coaches', getClubParams, 'members.coaches.remove', (page, t) =>
    page.getByRole('button', { name: t('members.actionsFor', { name: 'Андрій' }) }).click(),
  ),
  {
    name: 'former-students',
    seedAccount: 'owner',
    async openScene({ page, apiServer }) {
      const { owner, clubId } = await getSampleStudio(apiServer);
      const { items } = await owner.api.get(`/clubs/${clubId}/former-students`);
      await openScreen(page, 'FormerStudents', { clubId });
      await expect(page.getByRole('button', { name: items[0].participantName })).toBeVisible();
    },
  },
  {
    name: 'former-students-empty',
    seedAccount: 'tutor',
    async openScene({ page, account, t }) {
      await openScreen(page, 'FormerStudents', { clubId: await getOwnClubId(account) });
      await expect(page.getByText(t('members.former.emptyTitle'))).toBeVisible();
    },
  },
  {
    name: 'guardians',
    seedAccount: 'parent',
    async openScene({ page, account, t }) {
      await openGuardians({ page, account });
      await waitForText(page, t('members.guardians.primary'));
      await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
    },
  },
  {
    name: 'guardian-actions',
    seedAccount: 'parent',
    async openScene({ page, account, t }) {
      await openGuardians({ page, account });
      await getButton(page, t('members.actionsFor', { name: 'Олег' })).click();
      await waitForText(page, t('members.guardians.remove'));
    },
  },
  {
    name: 'guardian-code',
    seedAccount: 'parent',
    async openScene({ page, account, t }) {
      await openGuardians({ page, account });
      const responsePromise = page.waitForResponse((response) => response.status() === 201);
      await getButton(page, t('invitations.create')).click();
      const invitation = await (await responsePromise).json();
      await waitForShareToastDismissal(page);
      await account.api.delete(`/invitations/${invitation.id}`);
    },
  },
  {
    name: 'invitation-code',
    seedAccount: 'parent',
    async openScene({ page, t }) {
      await openScreen(page, 'Invitation', {});
      await expect(page.getByText(t('invitations.codeHint'))).toBeVisible();
    },
  },
  {
    name: 'invitation-invalid',
    seedAccount: 'parent',
    async openScene({ page, t }) {
      await openScreen(page, 'Invitation', { code: 'AAAA-AAAA-AAAA' });
      await expect(page.getByText(t('invitations.invalidTitle'))).toBeVisible();
    },
  },
  { name: 'invitation-guardian', newAccount: {}, openScene: openGuardianInvitation },
  { name: 'invitation-accepted', newAccount: {}, openScene: acceptGuardianInvitation },
  {
    name: 'notification-prompt',
    newAccount: {},
    async openScene(scene) {
      await scene.page.evaluate(() =>
        localStorage.setItem('notification-permission', 'undetermined'),
      );
      await scene.page.reload();
      await acceptGuardianInvitation(scene);
      await waitForText(scene.page, scene.t('notifications.permission.notNow'));
    },
  },
  createInvitationScene('student', ({ unclaimedId }) => unclaimedId),
  createInvitationScene('coach', ({ clubId }) => clubId),
]);
