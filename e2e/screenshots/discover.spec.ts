import { expect } from '../support/fixtures';
import { openScreen } from '../support/navigation';
import { defineScenes } from '../support/scenes';

const PODIL = { latitude: 50.4585, longitude: 30.5245 };
const SHARED_ADDRESS = { latitude: 50.4322, longitude: 30.5161 };
const ODESA = { latitude: 46.48, longitude: 30.74 };

/** Without `geolocation` the permission is denied. `performSteps` starts on the loaded list. */
function createScene(name, geolocation, performSteps = async (_page, _t) => {}) {
  return {
    name,
    seedAccount: 'parent',
    contextOptions: { geolocation, permissions: geolocation ? ['geolocation'] : [] },
    async openScene({ page, t }) {
      const locationText = t(
        geolocation ? 'discover.subtitle.nearYou' : 'discover.location.denied',
      );
      await expect(page.getByText(locationText)).toBeVisible();
      await expect(page.getByText('₴').first()).toBeAttached();
      await performSteps(page, t);
      await expect(page.getByRole('progressbar')).toHaveCount(0);
    },
  };
}

function openMap(page, t) {
  return page.getByRole('tab', { name: t('discover.map') }).click();
}

async function typeAddress({ page, account, t }) {
  const club = await account.api.post('/clubs', { name: 'Шаховий клуб' });
  await openScreen(page, 'ClubSectionEditor', { clubId: club.id, section: 'contacts' });
  await page.getByPlaceholder(t('discover.address.placeholder')).fill('шевченка 12');
  const suggestion = page.getByRole('button', { name: 'Шевченка, 12, Львів' });
  await expect(suggestion).toBeAttached();
  return suggestion;
}

defineScenes('discover', [
  createScene('list', PODIL),
  createScene('list-location-denied', undefined),
  createScene('list-no-match', PODIL, async (page, t) => {
    await page.getByRole('searchbox').fill('керлінг');
    await expect(page.getByText(t('discover.empty.title'))).toBeVisible();
  }),
  createScene('sort', PODIL, async (page, t) => {
    await page.getByRole('button', { name: t('discover.sort.title') }).click();
    await expect(page.getByRole('radio').last()).toBeInViewport();
  }),
  createScene('filters', PODIL, async (page, t) => {
    await page.getByRole('button', { name: t('discover.filters.title') }).click();
    await page.getByRole('dialog').getByRole('checkbox', { name: 'Софія' }).click();
  }),
  createScene('filters-price', PODIL, async (page, t) => {
    await page.getByRole('button', { name: t('discover.filters.title') }).click();
    await page.getByRole('checkbox', { name: t('discover.filters.month') }).click();
  }),
  createScene('map', PODIL, async (page, t) => {
    await openMap(page, t);
    await expect(page.getByRole('button', { name: 'Теніс на Трухановому' })).toBeAttached();
  }),
  createScene('map-preview', PODIL, async (page, t) => {
    await openMap(page, t);
    await page.getByRole('button', { name: 'Теніс на Трухановому' }).click();
    await expect(
      page.getByRole('button', { name: t('discover.preview.viewClub') }),
    ).toBeInViewport();
  }),
  createScene('map-shared-address', SHARED_ADDRESS, async (page, t) => {
    await openMap(page, t);
    const { width, height } = page.viewportSize();
    // Each tap centers and expands the cluster, until only the clubs at one address remain.
    await expect(async () => {
      await page.mouse.click(width / 2, height / 2);
      await expect(page.getByText(t('discover.preview.sharedAddress'))).toBeInViewport({
        timeout: 3_000,
      });
    }).toPass({ timeout: 30_000 });
  }),
  createScene('map-empty', ODESA, openMap),
  createScene('map-location-denied', undefined, openMap),
  createScene('city-picker', undefined, async (page) => {
    await openScreen(page, 'CityPicker');
    await expect(page.getByText(/Львівська область|Lviv Oblast/)).toBeAttached();
  }),
  { name: 'address-suggestions', newAccount: { roles: ['coach'] }, openScene: typeAddress },
  {
    name: 'address-pin',
    newAccount: { roles: ['coach'] },
    openScene: async (scene) => (await typeAddress(scene)).click(),
  },
]);
