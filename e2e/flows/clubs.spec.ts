import { mockPhotoPicker } from '../support/device';
import { getButton } from '../support/elements';
import { expect, test } from '../support/fixtures';
import { fillFields } from '../support/forms';

test('a coach creates and publishes a club with a photo', async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount({ roles: ['coach'] }));
  mockPhotoPicker(page);

  await page.getByRole('tab', { name: 'Manage' }).click();
  await getButton(page, 'Create club').click();
  await fillFields(page, { 'Club name': 'Tatami Judo' });
  await page.getByRole('checkbox', { name: 'Sport' }).click();
  await page.getByRole('checkbox', { name: 'Judo' }).click();
  await getButton(page, 'Continue').click();
  await expect(getButton(page, /^Publish$/)).toBeDisabled();

  await getButton(page, /Finish setting up.*add: an address/).click();
  await page.getByPlaceholder('Street, number and city').fill('Хрещатик 22, Київ');
  await getButton(page, /Хрещатик, 22, Київ$/)
    .first()
    .click();
  await getButton(page, /^Save$/).click();

  await getButton(page, /Finish setting up.*add: a group/).click();
  await fillFields(page, {
    Name: 'White belts',
    'Age from': '6',
    'Age to': '9',
    Capacity: '12',
    Price: '1200',
  });
  await getButton(page, 'Add a class').click();
  await getButton(page, 'Save and add a pass').click();
  await fillFields(page, { 'Number of visits': '4', Name: 'Trial month', Price: '700' });
  await getButton(page, /^Save$/).click();

  await getButton(page, 'Add photo').click();
  await getButton(page, 'Choose from library').click();
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();

  await getButton(page, /^Publish$/).click();
  await expect(getButton(page, 'Unpublish')).toBeVisible();

  await getButton(page, 'View the club page').click();
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' }).last()).toBeVisible();
  await expect(page.getByText('Wed 17:00')).toBeVisible();
  await expect(page.getByText('4 visits · 30 days')).toBeVisible();
  await expect(getButton(page, 'Apply: White belts')).toBeVisible();
});
