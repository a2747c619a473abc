// The app is mounted once for each stage, because mounting it costs more than opening a route.
import '@testing-library/react-native/dont-cleanup-after-each';

import { act, cleanup, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';

import {
  ONBOARDING_ROUTE_PARAMS,
  SIGNED_IN_ROUTE_PARAMS,
  SIGNED_OUT_ROUTE_PARAMS,
} from './routeParams';
import { renderApp } from '../support/renderApp';

const TAB_NAMES = ['Discover', 'MyClasses', 'Payments', 'Manage', 'Profile'];

// React reports a render error here, and the mock API a request that has no handler.
const consoleErrorSpy = jest.spyOn(console, 'error');

/** Omits the `act` warnings of background queries, which settle between the tests. */
function listLoggedErrors() {
  return consoleErrorSpy.mock.calls.filter(([message]) => !/not wrapped in act/.test(message));
}

/** The test renderer accepts a string outside `Text`, which is an error on a phone. */
function listBareStrings(node, parentType = '') {
  if (typeof node === 'string') return parentType === 'Text' ? [] : [node];
  return (node.children ?? []).flatMap((child) => listBareStrings(child, node.type));
}

async function expectRouteToRender(name, params) {
  await act(async () => navigationRef.resetRoot({ routes: [{ name, params }] }));
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0), {
    interval: 10,
  });

  expect(navigationRef.getCurrentRoute()?.name).toBe(params?.screen ?? name);
  expect(listBareStrings({ children: [screen.toJSON()].flat() })).toEqual([]);
  expect(listLoggedErrors()).toEqual([]);
}

function defineRouteTests(renderOptions, paramsByRoute) {
  beforeAll(() => renderApp(renderOptions));
  afterAll(cleanup);

  it('has an entry in routeParams.ts for each registered route', () => {
    expect(new Set(Object.keys(paramsByRoute))).toEqual(
      new Set(navigationRef.getRootState().routeNames),
    );
  });

  it.each(Object.entries(paramsByRoute))('renders %s', expectRouteToRender);
}

describe('signed out', () => defineRouteTests({ tokens: null }, SIGNED_OUT_ROUTE_PARAMS));

describe('onboarding', () => defineRouteTests({ roles: [] }, ONBOARDING_ROUTE_PARAMS));

describe('signed in', () => {
  defineRouteTests({ roles: ['coach', 'parent'] }, SIGNED_IN_ROUTE_PARAMS);

  it.each(TAB_NAMES)('renders the %s tab', async (tabName) => {
    await expectRouteToRender('Home', { screen: tabName });

    expect(navigationRef.getRootState().routes[0]?.state?.routeNames).toEqual(TAB_NAMES);
  });
});
