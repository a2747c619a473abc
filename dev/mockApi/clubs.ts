import type { HttpHandler } from 'msw';

import type {
  Club,
  CreateClubInput,
  CreatePassTypeInput,
  Group,
  ManagedGroupList,
  MyClub,
  MyClubList,
  PassType,
  Photo,
  UpdateClubInput,
} from '@/api/generated/api.schemas';

import { createHandler, MOCK_API_URL } from './handlers';

const CLUB_ID = '00000000-0000-4000-8000-00000000c100';
const GROUP_ID = '00000000-0000-4000-8000-00000000c200';
const OWNER_USER_ID = '00000000-0000-4000-8000-00000000c300';

function createPhoto(id: string): Photo {
  return {
    id,
    url: `${MOCK_API_URL}/uploads/${id}-full.webp`,
    thumbnailUrl: `${MOCK_API_URL}/uploads/${id}-thumbnail.webp`,
  };
}

const SAMPLE_PHOTOS = [createPhoto('photo-1'), createPhoto('photo-2')];

export const SAMPLE_GROUP: Group = {
  id: GROUP_ID,
  clubId: CLUB_ID,
  name: 'Dolphins',
  groupType: 'group',
  ageMin: 6,
  ageMax: 10,
  capacity: 12,
  remainingCapacity: 3,
  priceMinor: 140_000,
  priceUnit: 'month',
  currency: 'UAH',
  archived: false,
  slots: [
    { id: 'slot-1', weekday: 1, startTime: '17:00', durationMin: 60 },
    { id: 'slot-2', weekday: 3, startTime: '17:00', durationMin: 60 },
  ],
  passTypes: [
    {
      id: 'pass-type-1',
      groupId: GROUP_ID,
      name: '4-visit pass',
      visits: 4,
      validDays: 30,
      priceMinor: 70_000,
    },
  ],
};

export const SAMPLE_INDIVIDUAL_OFFER: Group = {
  ...SAMPLE_GROUP,
  id: '00000000-0000-4000-8000-00000000c201',
  name: 'Private swimming',
  groupType: 'individual',
  capacity: null,
  remainingCapacity: null,
  priceMinor: 50_000,
  priceUnit: 'visit',
  slots: [],
  passTypes: [],
};

/** The club as a user without a role in it receives it. */
export const SAMPLE_CLUB: Club = {
  id: CLUB_ID,
  ownerUserId: OWNER_USER_ID,
  name: 'Dnipro Swim School',
  description: 'Swimming for children in a 25-metre pool.',
  categories: ['sport'],
  activityAreas: ['swimming'],
  format: 'mixed',
  address: 'вулиця Хрещатик, 22, Київ',
  lat: 50.45,
  lng: 30.523,
  timeZone: 'Europe/Kyiv',
  currency: 'UAH',
  contactPhone: '+380671234567',
  rulesText: 'Arrive ten minutes early.',
  rulesVersion: 1,
  published: true,
  updatedAt: '2027-01-01T10:00:00.000Z',
  photos: SAMPLE_PHOTOS,
  photoUrls: SAMPLE_PHOTOS.map((photo) => photo.url),
  coaches: [{ userId: OWNER_USER_ID, displayName: 'Olena Koval', photoUrl: null, role: 'owner' }],
  groups: [SAMPLE_GROUP, SAMPLE_INDIVIDUAL_OFFER],
  coachRole: null,
};

/** The club as its owner receives it. */
export const SAMPLE_OWNED_CLUB = {
  ...SAMPLE_CLUB,
  coachRole: 'owner',
  paymentDetails: 'UA213223130000026007233566001',
  isCurrencyFixed: false,
  completion: { completedStepCount: 7, totalStepCount: 7, requiredSteps: [], recommendedSteps: [] },
} satisfies Club;

const SAMPLE_MY_CLUB: MyClub = {
  ...SAMPLE_OWNED_CLUB,
  coverUrl: null,
  groupCount: 1,
  activeMemberCount: 9,
  pendingApplicationCount: 2,
};

export const clubHandlers: HttpHandler[] = [
  createHandler<MyClubList>('get', '/me/clubs', () => ({ items: [SAMPLE_MY_CLUB] })),
  createHandler<Club>('get', '/clubs/:id', () => SAMPLE_CLUB),
  createHandler<Club, CreateClubInput>('post', '/clubs', ({ body }) => ({
    ...SAMPLE_OWNED_CLUB,
    ...body,
  })),
  createHandler<Club, UpdateClubInput>('patch', '/clubs/:id', ({ body }) => ({
    ...SAMPLE_OWNED_CLUB,
    ...body,
  })),
  createHandler<ManagedGroupList>('get', '/clubs/:id/groups', () => ({
    items: [
      { ...SAMPLE_GROUP, activeMemberCount: 9, pendingApplicationCount: 2 },
      { ...SAMPLE_INDIVIDUAL_OFFER, activeMemberCount: 0, pendingApplicationCount: 0 },
    ],
  })),
  createHandler<Group>('post', '/groups', () => SAMPLE_GROUP),
  createHandler<PassType, CreatePassTypeInput>('post', '/pass-types', ({ body }) => ({
    ...body,
    id: 'pass-type-2',
  })),
];
