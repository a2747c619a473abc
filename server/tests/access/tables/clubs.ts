import { COACHES, EVERYONE, OWNER, SIGNED_IN } from '../support/actors.js';
import { PHOTO_FILE, targetRecord } from '../support/inputs.js';

const LOCATION = { lat: 50.45, lng: 30.52 };
const SLOT = { weekday: 2, startTime: '18:00', durationMin: 45 };
const GROUP = {
  name: 'Sharks',
  ageMin: 6,
  ageMax: 9,
  capacity: 8,
  priceMinor: 90_000,
  priceUnit: 'month',
  slots: [SLOT],
};
const PASS_TYPE = { name: '8 visits', visits: 8, validDays: 30, priceMinor: 90_000 };

export const CLUB_ACCESS = {
  searchPlaces: [EVERYONE, () => ({ query: { q: 'Київ', ...LOCATION } })],
  'listClubs by distance': [EVERYONE, () => ({ query: { sort: 'distance', ...LOCATION } })],
  'listClubs by price': [EVERYONE, () => ({ query: { sort: 'price', priceUnit: 'month' } })],
  getClubMap: [EVERYONE, () => ({ query: { bbox: '30,50,31,51' } })],
  getClub: [EVERYONE, targetRecord('club')],
  'getClub when unpublished': [COACHES, targetRecord('unpublishedClub')],

  listMyClubs: [SIGNED_IN],
  createClub: [SIGNED_IN, () => ({ body: { name: 'Chess', ...LOCATION } })],
  updateClub: [COACHES, targetRecord('club', { body: { name: 'Chess', ...LOCATION } })],
  'updateClub with published': [OWNER, targetRecord('club', { body: { published: false } })],
  'updateClub with paymentDetails': [
    OWNER,
    targetRecord('club', { body: { paymentDetails: 'Cash' } }),
  ],
  'updateClub with currency': [
    OWNER,
    targetRecord('unpublishedClub', { body: { currency: 'EUR' } }),
  ],
  previewClubDeletion: [OWNER, targetRecord('club')],
  deleteClub: [OWNER, targetRecord('club')],

  listCoaches: [COACHES, targetRecord('club')],
  removeCoach: [
    OWNER,
    ({ club, secondCoach }) => ({ params: { id: club.id, userId: secondCoach.id } }),
  ],
  transferClub: [
    OWNER,
    ({ club, coach }) => ({ params: { id: club.id }, body: { userId: coach.id } }),
  ],

  addClubPhoto: [COACHES, targetRecord('club', { file: PHOTO_FILE })],
  reorderClubPhotos: [
    COACHES,
    ({ club, photo }) => ({ params: { id: club.id }, body: { photoIds: [photo.id] } }),
  ],
  deleteClubPhoto: [COACHES, ({ club, photo }) => ({ params: { id: club.id, photoId: photo.id } })],

  listClubGroups: [COACHES, targetRecord('club')],
  createGroup: [COACHES, ({ club }) => ({ body: { ...GROUP, clubId: club.id } })],
  updateGroup: [
    COACHES,
    ({ group }) => ({
      params: { id: group.id },
      body: { slots: [{ ...SLOT, id: group.slots[0].id }] },
    }),
  ],
  archiveGroup: [COACHES, targetRecord('emptyGroup')],
  restoreGroup: [COACHES, targetRecord('archivedGroup')],

  createPassType: [COACHES, ({ group }) => ({ body: { ...PASS_TYPE, groupId: group.id } })],
  updatePassType: [COACHES, targetRecord('passType', { body: PASS_TYPE })],
  archivePassType: [COACHES, targetRecord('passType')],
};
