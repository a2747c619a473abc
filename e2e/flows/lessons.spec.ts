import moment from 'moment-timezone';

import { createPublishedClub, enrollChild, getKyivDate } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { fillPickerField } from '../support/forms';

const INDIVIDUAL_OFFER = { groupType: 'individual', capacity: null, priceUnit: 'visit', slots: [] };

async function enrollStudent(createAccount, joinDate) {
  const coach = await createAccount({ roles: ['coach'] });
  const parent = await createAccount();
  const { group } = await createPublishedClub(coach, { groupValues: INDIVIDUAL_OFFER });
  return { coach, parent, ...(await enrollChild({ coach, parent, group, joinDate })) };
}

async function openStudent(page) {
  await page.getByRole('button', { name: 'Individual lessons' }).click();
  await page.getByRole('button', { name: /Sofia Melnyk.*No lessons planned/ }).click();
}

test('acceptance 8: two lessons of a per-lesson package of 4 at 800 create two charges of 200', async ({
  createAccount,
  openApp,
}) => {
  const { coach, parent, membershipId } = await enrollStudent(createAccount, getKyivDate());
  const page = await openApp(coach);
  await openStudent(page);
  await page.getByRole('button', { name: 'New package' }).click();
  await page.getByRole('textbox', { name: 'Number of lessons' }).fill('4');
  await page.getByRole('textbox', { name: 'Package price' }).fill('800');
  await page.getByRole('radio', { name: 'Per lesson' }).click();
  await expect(page.getByText('4 × 200 ₴', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Create package' }).click();

  await page.getByRole('button', { name: 'Schedule lessons' }).click();
  await fillPickerField(page, 'Start time', '16:00');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await page.getByRole('button', { name: 'Decrease: Number of lessons' }).click();
  await page.getByRole('button', { name: 'Decrease: Number of lessons' }).click();
  await page.getByRole('button', { name: 'Schedule 2 lessons' }).click();

  await expect(page.getByRole('button', { name: /16:00.*Planned/ })).toHaveCount(2);
  const { charges } = await parent.api.get(`/memberships/${membershipId}/finance`);
  expect(charges.map((charge) => charge.amountMinor)).toEqual([20_000, 20_000]);
});

test('acceptance 9: a lesson before the join date is saved and shown as "scheduled until"', async ({
  createAccount,
  openApp,
}) => {
  const { coach, membershipId } = await enrollStudent(createAccount, getKyivDate(31));
  await coach.api.post('/packages', {
    membershipId,
    lessonCount: 4,
    priceMinor: 80_000,
    payMode: 'upfront',
  });
  const lessonDate = getKyivDate();
  const page = await openApp(coach);
  await openStudent(page);

  await page.getByRole('button', { name: 'Schedule lessons' }).click();
  await fillPickerField(page, 'Date', lessonDate);
  await fillPickerField(page, 'Start time', '16:00');
  await page.getByRole('button', { name: 'Schedule 1 lesson' }).click();
  await expect(page.getByRole('button', { name: /16:00.*Planned/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(
    page.getByText(`scheduled until ${moment(lessonDate).format('D MMMM')}`),
  ).toBeVisible();
});
