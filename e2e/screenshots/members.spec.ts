import { signInToSeedAccount } from '../support/accounts';
import { createChild } from '../support/factories';
import { expect } from '../support/fixtures';
import { openScreen } from '../support/navigation';
import { defineScenes } from '../support/scenes';

/** Returns the sample studio with one student without an account and one paused student. */
async function getSampleStudio(apiServer) {
  const owner = await signInToSeedAccount(apiServer, 'owner');
  const [{ id: clubId }] = (await owner.api.get('/me/clubs')).items;
  const { items } = await owner.api.get(`/clubs/${clubId}/roster`);
  return {
    owner,
    clubId,
    unclaimedId: items.find(({ hasSignedRules }) => !hasSignedRules).membershipId,
    pausedId: items.find(({ status }) => status === 'paused').membershipId,
  };
}

/** A scene of the owner's that is ready once the text of `readyKey` is visible. */
function defineOwnerScene(name, screenName, getParams, readyKey, runAction = undefined) {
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

function defineInvitationScene(kind, getTargetId) {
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

const getClubParams = ({ clubId }) => ({ clubId });
const getUnclaimedParams = ({ unclaimedId }) => ({ membershipId: unclaimedId });
const getPausedParams = ({ pausedId }) => ({ membershipId: pausedId });

defineScenes('members', [
  defineOwnerScene('add-student', 'AddStudent', getClubParams, 'members.student.name'),
  defineOwnerScene('edit-student', 'StudentEditor', getUnclaimedParams, 'members.student.name'),
  defineOwnerScene('actions', 'Student', getUnclaimedParams, 'members.actions.end'),
  defineOwnerScene('invite-family', 'Student', getUnclaimedParams, 'invitations.create'),
  defineOwnerScene('second-group', 'AddMembership', getPausedParams, 'members.student.joinDate'),
  defineOwnerScene('resume', 'ResumeMembership', getPausedParams, 'members.resume.paused'),
  defineOwnerScene('transfer', 'TransferMembership', getPausedParams, 'members.transfer.message'),
  defineOwnerScene('coaches', 'Coaches', getClubParams, 'invitations.coach.description'),
  defineOwnerScene('coach-actions', 'Coaches', getClubParams, 'members.coaches.remove', (page, t) =>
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
      const [club] = (await account.api.get('/me/clubs')).items;
      await openScreen(page, 'FormerStudents', { clubId: club.id });
      await expect(page.getByText(t('members.former.emptyTitle'))).toBeVisible();
    },
  },
  {
    name: 'guardians',
    newAccount: { displayName: 'Ірина Мельник' },
    async openScene({ page, account, t }) {
      const child = await createChild(account, { name: 'Софія Мельник' });
      await openScreen(page, 'Guardians', { participantId: child.id });
      await page.getByRole('button', { name: t('invitations.create') }).click();
      await expect(page.getByRole('button', { name: t('invitations.copyCode') })).toBeVisible();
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
  {
    name: 'invitation-guardian',
    newAccount: {},
    async openScene({ page, createAccount, t }) {
      const parent = await createAccount({ displayName: 'Ірина Мельник' });
      const child = await createChild(parent, { name: 'Софія Мельник' });
      const { code } = await parent.api.post('/invitations', {
        kind: 'guardian',
        targetId: child.id,
      });
      await openScreen(page, 'Invitation', { code });
      await expect(page.getByText(t('invitations.guardian.offer'))).toBeVisible();
    },
  },
  defineInvitationScene('student', ({ unclaimedId }) => unclaimedId),
  defineInvitationScene('coach', ({ clubId }) => clubId),
]);
