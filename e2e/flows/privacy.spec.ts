import { createPublishedClub, enrollChild } from '../support/factories';
import { expect, test } from '../support/fixtures';

test('an owner deletes her club and then her account', async ({ createAccount, openApp }) => {
  const coach = await createAccount({ roles: ['coach'] });
  const parent = await createAccount({ roles: ['parent'] });
  const { group } = await createPublishedClub(coach);
  await enrollChild({ coach, parent, group });
  const page = await openApp(coach);
  const getButton = (name) => page.getByRole('button', { name });

  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton('Delete account').click();
  await expect(page.getByText('You own 1 club')).toBeVisible();
  await expect(getButton('Delete my account')).toBeHidden();

  await getButton('Delete club').click();
  await expect(getButton("Export the club's data")).toBeVisible();
  await getButton('Delete this club').click();
  await getButton('Delete permanently').click();

  await getButton('Delete my account').click();
  await getButton('Delete permanently').click();

  await expect(getButton('Create account')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(coach.id);
  await expect
    .poll(async () => (await parent.api.get('/notifications')).items.map(({ type }) => type))
    .toEqual(['club_deleted']);
});
