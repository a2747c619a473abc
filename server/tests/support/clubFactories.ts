import { requestAs } from './testServer.js';

export const MONDAY_SLOT = { weekday: 1, startTime: '17:00', durationMin: 60 };

export function postGroup(club, body = {}) {
  return requestAs(club.owner)
    .post('/groups')
    .send({
      clubId: club.id,
      name: 'Sharks',
      ageMin: 10,
      ageMax: 14,
      capacity: 12,
      priceMinor: 180_000,
      priceUnit: 'month',
      slots: [MONDAY_SLOT],
      ...body,
    });
}

export function patchGroup(group, body) {
  return requestAs(group.club.owner).patch(`/groups/${group.id}`).send(body);
}

export function archiveGroup(group) {
  return requestAs(group.club.owner).post(`/groups/${group.id}/archive`);
}

export function patchClub(club, body, user = club.owner) {
  return requestAs(user).patch(`/clubs/${club.id}`).send(body);
}
