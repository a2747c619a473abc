import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

it('shows the Manage tab to a coach', async () => {
  await renderApp({ roles: ['coach'] });

  expect(await screen.findByRole('tab', { name: 'Manage' })).toBeOnTheScreen();
});

it('hides the Manage tab from a parent', async () => {
  await renderApp({ roles: ['parent'] });

  await screen.findByRole('tab', { name: 'Discover' });
  expect(screen.queryByRole('tab', { name: 'Manage' })).toBeNull();
});
