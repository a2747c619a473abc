import type { HttpHandler } from 'msw';

import type {
  ClubListing,
  ClubListingPage,
  ClubMap,
  Place,
  PlaceList,
} from '@/api/generated/api.schemas';

import { createHandler } from './handlers';

export const SAMPLE_LISTING: ClubListing = {
  id: '00000000-0000-4000-8000-00000000d001',
  name: 'Ippon Dojo',
  categories: ['sport'],
  activityAreas: ['judo'],
  format: 'group',
  lat: 50.454,
  lng: 30.523,
  photoUrl: null,
  ageMin: 5,
  ageMax: 15,
  lowestPriceMinor: 135_000,
  priceUnit: 'month',
  currency: 'UAH',
  distanceMeters: 450,
};

const SAMPLE_PLACES: Place[] = [
  {
    id: 1,
    placeType: 'street',
    name: 'вулиця Хрещатик',
    nameEn: 'vulytsia Khreshchatyk',
    city: 'Київ',
    region: 'Київ',
    lat: 50.447,
    lng: 30.522,
    houseNumber: '22',
    isPartialMatch: false,
  },
  {
    id: 2,
    placeType: 'city',
    name: 'Львів',
    nameEn: 'Lviv',
    city: 'Львів',
    region: 'Львівська область',
    lat: 49.838,
    lng: 24.023,
    houseNumber: null,
    isPartialMatch: true,
  },
];

export const discoverHandlers: HttpHandler[] = [
  createHandler<ClubListingPage>('get', '/clubs', () => ({
    items: [SAMPLE_LISTING],
    nextCursor: null,
  })),
  createHandler<ClubMap>('get', '/clubs/map', () => ({
    pins: [SAMPLE_LISTING],
    cells: [],
    cellSizeDegrees: 2 ** -7,
  })),
  createHandler<PlaceList>('get', '/places', ({ query }) => ({
    items: SAMPLE_PLACES.filter(
      (place) => !query.has('placeType') || place.placeType === query.get('placeType'),
    ),
  })),
];
