import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { navigationRef } from '@/app/navigation/navigationRef';
import { ClubSummary } from '@/components/discover/ClubSummary';
import { useLocationStore } from '@/context/location';
import { SAMPLE_LISTING } from '@/dev/mockApi/discover';
import { createErrorHandler, createHandler } from '@/dev/mockApi/handlers';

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
function serveClubs(getClubs = (_query) => [SAMPLE_LISTING]) {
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

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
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
    const queries = serveClubs();

    await renderApp();

    expect(await screen.findByRole('button', { name: /Ippon Dojo/ })).toHaveTextContent(
      /Sport · Judo · 5–15 years.*450 m.*1\s350\s₴/,
    );
    expect(queries).toEqual([{ sort: 'distance', lat: '50.45', lng: '30.523' }]);
    await act(async () => resolveLocation(true));
  });

  it('clears a search that matches no club', async () => {
    serveClubs(({ q }) => (q ? [] : [SAMPLE_LISTING]));
    await renderApp();
    fireEvent.changeText(await screen.findByLabelText('Club or activity'), 'curling');
    await screen.findByText('No clubs match');

    await pressControl('button', 'Clear filters');

    expect(await screen.findByText('Ippon Dojo')).toBeOnTheScreen();
  });

  it('renders only the new row when the user types', async () => {
    serveClubs(({ q }) => (q ? [SECOND_LISTING, SAMPLE_LISTING] : [SAMPLE_LISTING]));
    await renderApp();
    await screen.findByText('Ippon Dojo');
    ClubSummary.mockClear();

    fireEvent.changeText(screen.getByLabelText('Club or activity'), 'judo');
    await screen.findByText('Gambit');

    expect(ClubSummary.mock.calls.map(([props]) => props.club.name)).toEqual(['Gambit']);
  });

  it('limits the price sort to the area around the origin', async () => {
    const queries = serveClubs(({ bbox }) => (bbox ? [SECOND_LISTING] : [SAMPLE_LISTING]));
    await renderApp();

    await pressControl('button', 'Sort by: Nearest');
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
    const queries = serveClubs();
    await renderApp();

    await pressControl('button', 'Filters');
    await pressControl('button', 'Show more');
    for (const name of ['Saturday', 'Online', 'Judo', 'Per visit'])
      await pressControl('checkbox', name);
    await pressControl('button', 'Decrease: Up to');
    await pressControl('button', 'Show clubs');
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
    serveClubs(({ weekdays }) => (weekdays ? [] : [SAMPLE_LISTING]));
    await renderApp();
    await pressControl('button', 'Filters');
    await pressControl('checkbox', 'Saturday');
    await screen.findByText('No clubs match');

    await pressControl('button', 'Remove filter: Sat');

    expect(await screen.findByText('Ippon Dojo')).toBeOnTheScreen();
  });
});

describe('map', () => {
  it('opens the club page from the preview of a pin', async () => {
    await renderMap();

    await pressControl('button', 'Ippon Dojo');
    await pressControl('button', 'View club');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Club',
      params: { clubId: SAMPLE_LISTING.id },
    });
  });

  it('zooms in on a tapped cluster', async () => {
    serveClubs(() => [SAMPLE_LISTING, { ...SECOND_LISTING, lat: 50.456 }]);
    await renderMap();

    await pressControl('button', '2 clubs');

    const { initialRegion } = screen.getByLabelText('Map of clubs').props;
    expect(animateToRegion).toHaveBeenLastCalledWith(
      expect.objectContaining({
        latitude: expect.closeTo(50.455, 5),
        longitudeDelta: initialRegion.longitudeDelta / 4,
      }),
    );
  });

  it('lists the clubs that share an address', async () => {
    serveClubs(() => [SAMPLE_LISTING, SECOND_LISTING]);
    await renderMap();

    await pressControl('button', '2 clubs');

    expect(await screen.findAllByRole('button', { name: /Ippon Dojo|Gambit/ })).toHaveLength(2);
  });

  it('renders only the new pin after a pan', async () => {
    await renderMap();
    await screen.findByRole('button', { name: 'Ippon Dojo' });
    serveClubs(() => [{ ...SECOND_LISTING, lng: 30.6 }, SAMPLE_LISTING]);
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
    serveClubs();

    await pressControl('button', 'Retry');

    expect(await screen.findByRole('button', { name: 'Ippon Dojo' })).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('centers the map on the device once the permission is granted', async () => {
    await renderMap();
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });

    await pressControl('button', 'Use my location');

    await screen.findByLabelText('You are here');
    expect(animateToRegion).toHaveBeenLastCalledWith(
      expect.objectContaining({ latitude: 46.48, longitude: 30.74 }),
    );
  });

  it('offers the settings when the permission stays denied', async () => {
    await renderMap();

    await pressControl('button', 'Use my location');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('says that location services are off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

    await renderMap();

    expect(await screen.findByText(/Location is turned off/)).toBeOnTheScreen();
  });

  it('names the region of a city in English', async () => {
    await renderMap();

    await pressControl('button', 'Choose city');

    expect(await screen.findByText('Lviv Oblast')).toBeOnTheScreen();
  });

  it('centers the map on the chosen city', async () => {
    await renderMap();

    await pressControl('button', 'Choose city');
    await pressControl('button', /Lviv/);

    expect(animateToRegion).toHaveBeenLastCalledWith(
      expect.objectContaining({ latitude: 49.838, longitude: 24.023 }),
    );
  });
});
