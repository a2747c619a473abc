import { expect } from '../support/fixtures';
import { openScreen } from '../support/navigation';
import { defineScenes } from '../support/scenes';

function getButton({ page, t }, labelKey) {
  return page.getByRole('button', { name: t(labelKey) }).first();
}

async function openAccountDeletion(scene, expectedLabelKey = 'account.deleteAccount.action') {
  await openScreen(scene.page, 'DeleteAccount');
  await expect(getButton(scene, expectedLabelKey)).toBeVisible();
}

async function openClubDeletion(scene) {
  await openScreen(scene.page, 'DeleteAccount');
  await getButton(scene, 'account.deleteClub.title').click();
  await expect(getButton(scene, 'account.deleteClub.action')).toBeVisible();
}

function createDialogOpener(openScene, labelKey) {
  return async (scene) => {
    await openScene(scene);
    await getButton(scene, labelKey).click();
    await expect(getButton(scene, 'account.deletePermanently')).toBeVisible();
  };
}

defineScenes('privacy', [
  {
    name: 'privacy',
    seedAccount: 'parent',
    async openScene({ page, t }) {
      await openScreen(page, 'Privacy');
      await expect(page.getByText(t('account.privacy.storedTitle'))).toBeVisible();
    },
  },
  { name: 'delete-account', seedAccount: 'parent', openScene: openAccountDeletion },
  {
    name: 'delete-account-confirmation',
    seedAccount: 'parent',
    openScene: createDialogOpener(openAccountDeletion, 'account.deleteAccount.action'),
  },
  {
    name: 'delete-account-owner',
    seedAccount: 'owner',
    openScene: (scene) => openAccountDeletion(scene, 'account.ownedClubs.transfer'),
  },
  { name: 'delete-club', seedAccount: 'owner', openScene: openClubDeletion },
  {
    name: 'delete-club-confirmation',
    seedAccount: 'owner',
    openScene: createDialogOpener(openClubDeletion, 'account.deleteClub.action'),
  },
  {
    name: 'crash',
    seedAccount: 'parent',
    async openScene(scene) {
      // A response without its lists makes the screen throw while it renders.
      await scene.page.route('**/me/deletion-preview', (route) => route.fulfill({ json: {} }));
      await openAccountDeletion(scene, 'account.crash.restart');
    },
  },
]);
