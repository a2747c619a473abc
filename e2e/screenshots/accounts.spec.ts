import { expect } from '../support/fixtures';
import { openScreen } from '../support/navigation';
import { defineScenes } from '../support/scenes';
import { createEmail, signUpWithPassword } from '../support/signUp';

const EMAIL = 'iryna.melnyk@example.com';

function getButton({ page, t }, labelKey) {
  return page.getByRole('button', { name: t(labelKey) }).last();
}

/** Returns an `openScene` that opens a screen and waits for one of its buttons. */
function createScreenOpener(screenName, buttonLabelKey, params = undefined) {
  return async (scene) => {
    await openScreen(scene.page, screenName, params);
    await expect(getButton(scene, buttonLabelKey)).toBeVisible();
  };
}

const openProfile = createScreenOpener('Home', 'profile.details.edit', { screen: 'Profile' });

async function openEmailVerification({ page, t }) {
  const email = createEmail();
  await signUpWithPassword(page, email, t('auth', { returnObjects: true }));
  return email;
}

async function openChildEditor(scene) {
  const { items } = await scene.account.api.get('/participants');
  await openScreen(scene.page, 'ChildEditor', { participantId: items[0].id });
  await expect(getButton(scene, 'common.save')).toBeVisible();
}

defineScenes('accounts', [
  { name: 'welcome', openScene: createScreenOpener('Welcome', 'auth.createAccount') },
  { name: 'sign-up', openScene: createScreenOpener('SignUp', 'auth.signUp.useCode') },
  {
    name: 'sign-in-refused',
    async openScene({ page, t }) {
      await openScreen(page, 'SignIn');
      await page.getByRole('textbox', { name: t('auth.fields.email') }).fill(createEmail());
      await page.getByRole('textbox', { name: t('auth.fields.password') }).fill('incorrect');
      await page.keyboard.press('Enter');
      await expect(page.getByRole('alert')).toBeVisible();
    },
  },
  {
    name: 'request-code',
    openScene: createScreenOpener('RequestCode', 'auth.code.send', {
      intent: 'signIn',
      email: EMAIL,
    }),
  },
  {
    name: 'enter-code',
    openScene: createScreenOpener('EnterCode', 'common.continue', { email: EMAIL }),
  },
  {
    name: 'reset-password',
    openScene: createScreenOpener('ResetPassword', 'auth.code.savePassword', { email: EMAIL }),
  },
  { name: 'verify-email', openScene: openEmailVerification },
  {
    name: 'correct-email',
    seedAccount: 'parent',
    openScene: createScreenOpener('CorrectEmail', 'auth.code.send', { email: EMAIL }),
  },
  {
    name: 'role-picker',
    async openScene({ page, t, apiServer }) {
      const email = await openEmailVerification({ page, t });
      await page
        .getByRole('textbox', { name: t('auth.fields.code') })
        .fill(await apiServer.waitForCode(email));
      await page.getByRole('checkbox', { name: t('auth.roles.parent.label') }).click();
    },
  },
  { name: 'profile', seedAccount: 'parent', openScene: openProfile },
  {
    name: 'profile-without-children',
    newAccount: { displayName: 'Олександра-Вікторія Костянтинівна Нечуй-Левицька-Квітка' },
    openScene: openProfile,
  },
  {
    name: 'language',
    seedAccount: 'owner',
    async openScene(scene) {
      await openProfile(scene);
      await getButton(scene, 'profile.settings.language').click();
      await expect(scene.page.getByRole('radio', { name: 'English' })).toBeVisible();
    },
  },
  {
    name: 'sign-out',
    seedAccount: 'parent',
    async openScene(scene) {
      await openProfile(scene);
      await getButton(scene, 'auth.signOut.action').click();
      await expect(getButton(scene, 'common.cancel')).toBeVisible();
    },
  },
  {
    name: 'profile-editor',
    seedAccount: 'student',
    openScene: createScreenOpener('ProfileEditor', 'common.save'),
  },
  { name: 'roles', seedAccount: 'student', openScene: createScreenOpener('Roles', 'common.save') },
  {
    name: 'change-password',
    seedAccount: 'parent',
    openScene: createScreenOpener('ChangePassword', 'common.save'),
  },
  {
    name: 'add-child',
    seedAccount: 'parent',
    openScene: createScreenOpener('ChildEditor', 'common.save', {}),
  },
  { name: 'edit-child', seedAccount: 'parent', openScene: openChildEditor },
  {
    name: 'remove-child',
    seedAccount: 'parent',
    async openScene(scene) {
      await openChildEditor(scene);
      await getButton(scene, 'profile.children.remove').click();
      await expect(getButton(scene, 'common.cancel')).toBeVisible();
    },
  },
]);
