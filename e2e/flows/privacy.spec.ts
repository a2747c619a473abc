import { getButton } from '../support/elements';
import { createPublishedClub, enrollChild } from '../support/factories';
import { expect, test } from '../support/fixtures';

test('an owner deletes her club and then her account', async ({ createAccount, openApp }) => {
  const coach = await createAccount({ roles: ['coach'] });
  const parent = await createAccount({ roles: ['parent'] });
  const { group } = await createPublishedClub(coach);
  await enrollChild({ coach, parent, group });
  const page = await openApp(coach);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Delete account').click();
  await expect(page.getByText('You own 1 club')).toBeVisible();
  await expect(getButton(page, 'Delete my account')).toBeHidden();

  await getButton(page, 'Delete club').click();
  await expect(getButton(page, 'Export the club’s data')).toBeVisible();
  await getButton(page, 'Delete this club').click();
  await getButton(page, 'Delete permanently').click();

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete permanently').click();

  await expect(page.getByText('Account deleted')).toBeVisible();
  await expect(getButton(page, 'Create account')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(coach.id);
  await expect
    .poll(async () => (await parent.api.get('/notifications')).items.map(({ type }) => type))
    .toEqual(['club_deleted']);
});
