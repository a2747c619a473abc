import { en } from '../../locales/en';
import { expect, test } from '../support/fixtures';
import { fillField, fillPickerField } from '../support/forms';
import { createEmail, signUpWithPassword } from '../support/signUp';

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('acceptance 1: a new parent adds a child, who appears in My classes without classes', async ({
  apiServer,
  openApp,
}) => {
  const email = createEmail();
  const page = await openApp();

  await signUpWithPassword(page, email, en.auth);
  await fillField(page, 'Code from the e-mail', await apiServer.waitForCode(email));
  await page.getByRole('checkbox', { name: 'Parent' }).click();
  await pressButton(page, 'Continue');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Add a child');
  await fillField(page, 'Child’s name', 'Sofia');
  await fillPickerField(page, 'Date of birth', '2016-05-20');
  await pressButton(page, 'Save');
  await page.getByRole('tab', { name: 'My classes' }).click();

  await expect(page.getByRole('radio', { name: 'Sofia' })).toBeVisible();
  await expect(page.getByText('No classes yet', { exact: true })).toBeVisible();
});

test('a coach signs up by code, signs out, and gets back in by password recovery', async ({
  apiServer,
  openApp,
}) => {
  const email = createEmail();
  const page = await openApp();

  await pressButton(page, 'Create account');
  await pressButton(page, 'Sign up with a code instead');
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send code');
  await fillField(page, 'Code from the e-mail', await apiServer.waitForCode(email));
  await fillField(page, 'Your name', 'Olena Koval');
  await page.getByRole('checkbox', { name: 'Coach' }).click();
  await pressButton(page, 'Continue');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Sign out');
  await expect(page.getByText('Sign out?')).toBeVisible();
  await pressButton(page, 'Sign out');

  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await expect.poll(() => apiServer.getMailLines(email)).toHaveLength(2);
  await fillField(page, 'Code from the e-mail', await apiServer.waitForCode(email));
  await fillField(page, 'New password', 'second-password');
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('tab', { name: 'Manage' })).toBeVisible();
});
