import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { navigationRef } from '@/app/navigation/navigationRef';
import { ClubSummary } from '@/components/discover/ClubSummary';
import { useLocationStore } from '@/context/location';
import { SAMPLE_LISTING } from '@/dev/mockApi/discover';
import { createErrorHandler, createHandler } from '@/dev/mockApi/handlers';

import { fillField, pressButton, pressControl } from '../support/interactions';
import { mockApi } from '../support/mockApi';
import { renderApp } from '../support/renderApp';

// The wrapper counts the renders of list rows.
jest.mock('@/components/discover/ClubSummary', () => {
  const actualModule = jest.requireActual('@/components/discover/ClubSummary');
  return { ...actualModule, ClubSummary: jest.fn(actualModule.ClubSummary) };
});

const { animateToRegion, Marker } = jest.requireMock('react-native-maps');

const SECOND_LISTING = { ...SAMPLE_LISTING, id: 'second', name: 'Gambit' };

beforeEach(() =>
  useLocationStore.setState({ ...useLocationStore.getInitialState(), isHydrated: true }),
);

/** Serves `getClubs(query)` as the list and as the pins. Returns the queries that were sent. */
function mockClubs(getClubs = (_query) => [SAMPLE_LISTING]) {
  const queries = [];
  function recordQuery(query) {
    queries.push(Object.fromEntries(query));
    return getClubs(queries.at(-1));
  }
  mockApi.use(
    createHandler('get', '/clubs', ({ query }) => ({
      items: recordQuery(query),
      nextCursor: null,
    })),
    createHandler('get', '/clubs/map', ({ query }) => ({
      pins: recordQuery(query),
      cells: [],
      cellSizeDegrees: 1,
    })),
  );
  return queries;
}

async function renderMap() {
  await renderApp();
  await pressControl('tab', 'Map');
}

describe('list', () => {
  it('shows clubs after one request while the location is pending', async () => {
    let resolveLocation;
    Location.hasServicesEnabledAsync.mockReturnValueOnce(
      new Promise((resolve) => (resolveLocation = resolve)),
    );
    const queries = mockClubs();

    await renderApp();

    expect(await screen.findByRole('button', { name: /Ippon Dojo/ })).toHaveTextContent(
      /Sport · Judo · 5–15 years.*450 m.*1\s350\s₴/,
    );
    expect(queries).toEqual([{ sort: 'distance', lat: '50.45', lng: '30.523' }]);
    await act(async () => resolveLocation(true));
  });

  it('clears a search that matches no club', async () => {
    mockClubs(({ q }) => (q ? [] : [SAMPLE_LISTING]));
    await renderApp();
    await fillField('Club or activity', 'curling');
    await screen.findByText('No clubs match');

    await pressButton('Clear filters');

    expect(await screen.findByText('Ippon Dojo')).toBeOnTheScreen();
  });

  it('renders only the new row when the user types', async () => {
    mockClubs(({ q }) => (q ? [SECOND_LISTING, SAMPLE_LISTING] : [SAMPLE_LISTING]));
    await renderApp();
    await screen.findByText('Ippon Dojo');
    ClubSummary.mockClear();

    await fillField('Club or activity', 'judo');
    await screen.findByText('Gambit');

    expect(ClubSummary.mock.calls.map(([props]) => props.club.name)).toEqual(['Gambit']);
  });

  it('limits the price sort to the area around the origin', async () => {
    const queries = mockClubs(({ bbox }) => (bbox ? [SECOND_LISTING] : [SAMPLE_LISTING]));
    await renderApp();

    await pressButton('Sort by: Nearest');
    await pressControl('radio', /Cheapest/);

    await screen.findByText('Gambit');
    expect(queries.at(-1)).toMatchObject({
      sort: 'price',
      bbox: expect.stringMatching(/^30\.16\d*,50\.22/),
    });
  });
});

describe('filters', () => {
  it('sends the filters of the sheet with the request for pins', async () => {
    const queries = mockClubs();
    await renderApp();

    await pressButton('Filters');
    await pressButton('Show more');
    for (const name of ['Saturday', 'Online', 'Judo', 'Per visit'])
      await pressControl('checkbox', name);
    await pressButton('Decrease: Up to');
    await pressButton('Show clubs');
    await pressControl('tab', 'Map');

    await screen.findByRole('button', { name: 'Ippon Dojo' });
    expect(queries).toContainEqual({
      bbox: expect.any(String),
      weekdays: '6',
      format: 'online',
      activityAreas: 'judo',
      priceUnit: 'visit',
      maxPriceMinor: '145000',
    });
  });

  it('removes a filter with its chip', async () => {
    mockClubs(({ weekdays }) => (weekdays ? [] : [SAMPLE_LISTING]));
    await renderApp();
    await pressButton('Filters');
    await pressControl('checkbox', 'Saturday');
    await screen.findByText('No clubs match');

    await pressButton('Remove filter: Sat');

    expect(await screen.findByText('Ippon Dojo')).toBeOnTheScreen();
  });
});

describe('map', () => {
  it('opens the club page from the preview of a pin', async () => {
    await renderMap();

    await pressButton('Ippon Dojo');
    await pressButton('View club');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Club',
      params: { clubId: SAMPLE_LISTING.id },
    });
  });

  it('zooms in on a tapped cluster', async () => {
    mockClubs(() => [SAMPLE_LISTING, { ...SECOND_LISTING, lat: 50.456 }]);
    await renderMap();

    await pressButton('2 clubs');

    const { initialRegion } = screen.getByLabelText('Map of clubs').props;
    expect(animateToRegion).toHaveBeenLastCalledWith(
      expect.objectContaining({
        latitude: expect.closeTo(50.455, 5),
        longitudeDelta: initialRegion.longitudeDelta / 4,
      }),
    );
  });

  it('lists the clubs that share an address', async () => {
    mockClubs(() => [SAMPLE_LISTING, SECOND_LISTING]);
    await renderMap();

    await pressButton('2 clubs');

    expect(await screen.findAllByRole('button', { name: /Ippon Dojo|Gambit/ })).toHaveLength(2);
  });

  it('renders only the new pin after a pan over 500 pins', async () => {
    const gridListings = Array.from({ length: 499 }, (_value, index) => ({
      ...SAMPLE_LISTING,
      id: `club-${index}`,
      name: `Club ${index}`,
      lat: 50.4 + Math.floor(index / 25) * 0.0015,
      lng: 30.53 + (index % 25) * 0.0015,
    }));
    mockClubs(() => [SAMPLE_LISTING, ...gridListings]);
    await renderMap();
    await screen.findByRole('button', { name: 'Ippon Dojo' });
    mockClubs(() => [{ ...SECOND_LISTING, lng: 30.6 }, SAMPLE_LISTING, ...gridListings]);
    Marker.mockClear();

    const map = screen.getByLabelText('Map of clubs');
    fireEvent(map, 'regionChangeComplete', { ...map.props.initialRegion, longitude: 30.57 });
    await screen.findByRole('button', { name: 'Gambit' });

    expect(Marker.mock.calls.map(([props]) => props.accessibilityLabel)).toEqual(['Gambit']);
  });

  it('loads the pins again with Retry after a failure', async () => {
    mockApi.use(
      createErrorHandler('get', '/clubs/map', 500, { code: 'internal', message: 'Failed' }),
    );
    await renderMap();
    await screen.findByText('Could not load the clubs');
    mockClubs();

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Ippon Dojo' })).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('centers the map on the device once the permission is granted', async () => {
    await renderMap();
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });

    await pressButton('Use my location');

    await screen.findByLabelText('You are here');
    expect(animateToRegion).toHaveBeenLastCalledWith(
      expect.objectContaining({ latitude: 46.48, longitude: 30.74 }),
    );
  });

  it('offers the settings when the permission stays denied', async () => {
    await renderMap();

    await pressButton('Use my location');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('says that location services are off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

    await renderMap();

    expect(await screen.findByText(/Location is turned off/)).toBeOnTheScreen();
  });

  it('names the region of a city in English', async () => {
    await renderMap();

    await pressButton('Choose city');

    expect(await screen.findByText('Lviv Oblast')).toBeOnTheScreen();
  });

  it('centers the map on the chosen city', async () => {
    await renderMap();

    await pressButton('Choose city');
    await pressButton(/Lviv/);

    expect(animateToRegion).toHaveBeenLastCalledWith(
      expect.objectContaining({ latitude: 49.838, longitude: 24.023 }),
    );
  });
});
