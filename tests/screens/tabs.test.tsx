import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { http } from 'msw';

import { QUERY_CACHE_STORAGE_KEY } from '@/api/queryPersistence';
import { MOCK_API_URL } from '@/dev/mockApi/handlers';

import { pressControl } from '../support/interactions';
import { mockApi, mockRoute } from '../support/mockApi';
import { renderApp, renderScreen } from '../support/renderApp';

/** Leaves every request unanswered, except those for `answeredPath`. */
function suspendResponses(answeredPath = '') {
  mockApi.use(
    http.get(`${MOCK_API_URL}/*`, async ({ request }) => {
      if (new URL(request.url).pathname !== answeredPath) await new Promise(jest.fn());
    }),
  );
}

it('shows the Manage tab to a coach', async () => {
  await renderApp({ roles: ['coach'] });

  expect(await screen.findByRole('tab', { name: 'Manage' })).toBeOnTheScreen();
});

it('hides the Manage tab from a parent', async () => {
  await renderApp({ roles: ['parent'] });

  await screen.findByRole('tab', { name: 'Discover' });
  expect(screen.queryByRole('tab', { name: 'Manage' })).toBeNull();
});

it('refetches data older than a minute on returning to a tab', async () => {
  await renderApp({ roles: ['parent'] });
  await screen.findAllByText(/Ippon Dojo/);
  await pressControl('tab', 'Profile');
  mockRoute('get', '/clubs', { items: [], nextCursor: null });
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61_000);

  await pressControl('tab', 'Discover');
  nowSpy.mockRestore();

  expect(await screen.findByText('No clubs match')).toBeOnTheScreen();
});

describe.each([
  { tab: 'Discover', role: 'parent', path: '/clubs', expectedText: /Ippon Dojo/ },
  { tab: 'MyClasses', role: 'parent', path: '/me/schedule', expectedText: /Seals/ },
  { tab: 'Payments', role: 'parent', path: '/me/finance', expectedText: /Gambit Chess Club/ },
  { tab: 'Manage', role: 'coach', path: '/me/dashboard', expectedText: /Dnipro Swim School/ },
  { tab: 'Profile', role: 'parent', path: '/me', expectedText: /Iryna Melnyk/ },
])('$tab', ({ tab, role, path, expectedText }) => {
  async function renderTabContent() {
    await renderScreen('Home', { screen: tab }, { roles: [role] });
    return screen.findAllByText(expectedText);
  }

  it(`shows content after the response to ${path} alone`, async () => {
    suspendResponses(path);

    expect(await renderTabContent()).not.toHaveLength(0);
  });

  it('shows cached content on a warm start before any response', async () => {
    await renderTabContent();
    await waitFor(async () =>
      expect(await AsyncStorage.getItem(QUERY_CACHE_STORAGE_KEY)).toContain(`"${path}"`),
    );
    screen.unmount();
    suspendResponses();

    expect(await renderTabContent()).not.toHaveLength(0);
  });
});
