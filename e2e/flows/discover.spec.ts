import { grantLocation } from '../support/device';
import { createChild, createGroup, createPublishedClub, getKyivDate } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { openScreen } from '../support/navigation';

// Each test has a city of its own, because the database also holds the clubs of other tests.

test('acceptance 2: a published club is a pin on the map of another user', async ({
  createAccount,
  openApp,
}) => {
  const coach = await createAccount({ roles: ['coach'] });
  const club = await coach.api.post('/clubs', {
    name: 'Odesa Chess',
    categories: ['education'],
    activityAreas: ['chess'],
  });
  await createGroup(coach, club);
  const coachPage = await openApp(coach);
  await openScreen(coachPage, 'ClubEditor', { clubId: club.id });
  await coachPage.getByRole('button', { name: /add: an address/ }).click();
  await coachPage.getByRole('searchbox', { name: 'Address' }).fill('дерибас 12 одеса');
  await coachPage.getByRole('button', { name: 'Дерибасівська вулиця, 12, Одеса' }).click();
  await expect(coachPage.getByRole('button', { name: 'Club location' })).toBeVisible();
  await coachPage.getByRole('button', { name: 'Save', exact: true }).click();
  await coachPage.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(coachPage.getByRole('button', { name: 'Unpublish' })).toBeVisible();

  const page = await openApp(await createAccount(), grantLocation(46.48, 30.735));
  await page.getByRole('tab', { name: 'Map' }).click();
  const pin = page
    .getByRole('region', { name: 'Map of clubs' })
    .getByRole('button', { name: 'Odesa Chess' });
  await expect(pin).toBeInViewport();
  await pin.click();
  await page.getByRole('button', { name: 'View club' }).click();

  await expect(page.getByText('Dolphins')).toBeVisible();
});

test('acceptance 3: a club for ages 10 to 14 is not listed for a child aged 8', async ({
  createAccount,
  openApp,
}) => {
  const coach = await createAccount({ roles: ['coach'] });
  for (const [name, ageMin] of [
    ['Kharkiv Teens', 10],
    ['Kharkiv Juniors', 8],
  ]) {
    await createPublishedClub(coach, {
      clubValues: { name, lat: 50, lng: 36.23 },
      groupValues: { ageMin, ageMax: 14 },
    });
  }
  const parent = await createAccount();
  await createChild(parent, { birthDate: getKyivDate(-8 * 366) });
  const page = await openApp(parent, grantLocation(50, 36.24));
  await expect(page.getByText('2 clubs near you')).toBeVisible();
  await expect(page.getByText('Kharkiv Teens')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Sofia, 8' }).click();

  await expect(page.getByText('Kharkiv Teens')).toBeHidden();
  await expect(page.getByText('Kharkiv Juniors')).toBeVisible();
});

test('acceptance 11: without the location permission the map centers on a chosen city', async ({
  createAccount,
  openApp,
}) => {
  await createPublishedClub(await createAccount({ roles: ['coach'] }), {
    clubValues: { name: 'Lviv Pool', lat: 49.835, lng: 24.025 },
  });
  const page = await openApp(await createAccount(), { permissions: [] });
  const pin = page.getByRole('button', { name: 'Lviv Pool', exact: true });
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByText('Location access is off')).toBeVisible();
  await expect(pin).toBeHidden();

  await page.getByRole('button', { name: 'Choose city' }).click();
  await page.getByRole('button', { name: 'Lviv' }).click();
  await expect(pin).toBeInViewport();

  await page.reload();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(pin).toBeInViewport();
});
