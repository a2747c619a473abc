import { grantLocation } from '../support/device';
import {
  createChild,
  createPublishedClub,
  enrollChild,
  submitApplication,
} from '../support/factories';
import { expect, test } from '../support/fixtures';
import { fillPickerField } from '../support/forms';
import { openScreen } from '../support/navigation';
import { acceptRules, drawSignature } from '../support/signing';

test('acceptance 4: Submit is disabled until the rules are signed, then the application is pending', async ({
  createAccount,
  openApp,
}) => {
  const { club } = await createPublishedClub(await createAccount({ roles: ['coach'] }));
  const parent = await createAccount();
  await createChild(parent);
  const page = await openApp(parent);
  await openScreen(page, 'Club', { clubId: club.id });

  await page.getByRole('button', { name: /^Apply/ }).click();
  await acceptRules(page);
  await expect(page.getByRole('button', { name: 'Submit' })).toBeDisabled();

  await drawSignature(page);
  await page.getByRole('button', { name: 'Submit' }).click();
  await page.getByRole('button', { name: 'My applications' }).click();

  await expect(page.getByRole('button', { name: 'Withdraw' })).toBeVisible();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
});

test('acceptance 5: accepting into a full group shows "Group full" and leaves the application pending', async ({
  createAccount,
  openApp,
}) => {
  const coach = await createAccount({ roles: ['coach'] });
  const { club, group } = await createPublishedClub(coach, { groupValues: { capacity: 1 } });
  const parent = await createAccount();
  await enrollChild({ coach, parent, group });
  const child = await createChild(parent, { name: 'Marko Melnyk' });
  const application = await submitApplication(parent, { group, child });
  const page = await openApp(coach);
  await openScreen(page, 'Applications', { clubId: club.id });

  await page.getByRole('button', { name: /Marko Melnyk/ }).click();
  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByText('Group full', { exact: true })).toBeVisible();
  expect((await parent.api.get(`/applications/${application.id}`)).status).toBe('pending');
});

test('a parent finds a club and applies, the coach accepts, and the classes appear', async ({
  createAccount,
  openApp,
}) => {
  const coach = await createAccount({ roles: ['coach'] });
  const slots = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
    weekday,
    startTime: '23:59',
    durationMin: 60,
  }));
  await createPublishedClub(coach, {
    clubValues: { name: 'Orca Water Polo' },
    groupValues: { name: 'Goalkeepers', slots },
  });
  const parentPage = await openApp(await createAccount(), grantLocation(50.45, 30.523));

  await parentPage.getByPlaceholder('Club or activity').fill('Orca');
  await parentPage.getByRole('button', { name: /Orca Water Polo/ }).click();
  await parentPage.getByRole('button', { name: /^Apply/ }).click();
  await parentPage.getByRole('button', { name: 'Add a child' }).click();
  await parentPage.getByRole('textbox', { name: /name/i }).fill('Sofia Melnyk');
  await fillPickerField(parentPage, 'Date of birth', '2016-05-20');
  await parentPage.getByRole('button', { name: 'Save' }).click();
  await expect(parentPage.getByRole('radio', { name: /Sofia Melnyk/ })).toBeChecked();
  await acceptRules(parentPage);
  await drawSignature(parentPage);
  await parentPage.getByRole('button', { name: 'Submit' }).click();
  await expect(parentPage.getByText('Application sent')).toBeVisible();

  const coachPage = await openApp(coach);
  await coachPage
    .getByRole('button', { name: /Applications/ })
    .first()
    .click();
  await coachPage.getByRole('button', { name: /Sofia Melnyk/ }).click();
  await coachPage.getByRole('button', { name: 'Accept' }).click();
  await expect(coachPage.getByText('No new applications')).toBeVisible();

  await parentPage.getByRole('button', { name: 'My applications' }).click();
  await parentPage.getByRole('button', { name: 'Details' }).click();
  await parentPage.getByRole('button', { name: 'Open My classes' }).click();
  await expect(parentPage.getByRole('button', { name: /Goalkeepers/ }).first()).toBeVisible();
});
