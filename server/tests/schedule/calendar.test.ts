import ICAL from 'ical.js';
import { expect, it } from 'vitest';

import {
  createGroup,
  createMembership,
  createParticipant,
  createSession,
  createUser,
} from '../support/factories.js';
import { scheduleLesson, sellPackage } from '../support/lessonFactories.js';
import { requestAnonymously, requestAs } from '../support/testServer.js';

async function createFeedPath(user) {
  const response = await requestAs(user).post('/me/calendar').expect(201);
  return new URL(response.body.url).pathname;
}

async function readEvents(user) {
  const response = await requestAnonymously()
    .get(await createFeedPath(user))
    .expect('Content-Type', /^text\/calendar/);
  return new ICAL.Component(ICAL.parse(response.text))
    .getAllSubcomponents('vevent')
    .map((event) =>
      Object.fromEntries(
        event
          .getAllProperties()
          .map((property) => [property.name, String(property.getFirstValue())]),
      ),
    );
}

it("publishes the family's session in UTC", async () => {
  const { group, guardian, club } = await createMembership();
  const session = await createSession(group, { date: '2027-03-29' });
  await createSession(await createGroup({ club }));

  expect(await readEvents(guardian)).toMatchObject([
    {
      uid: session.id,
      dtstart: '2027-03-29T14:00:00Z',
      dtend: '2027-03-29T15:00:00Z',
      summary: 'Dolphins · Sofia Melnyk',
      location: 'вулиця Хрещатик, 22, Київ',
      status: 'CONFIRMED',
    },
  ]);
});

it("publishes a coach's sessions and lessons", async () => {
  const membership = await createMembership();
  await createSession(membership.group);
  await scheduleLesson(await sellPackage({ membership }));

  expect(await readEvents(membership.club.owner)).toMatchObject([
    { summary: 'Dolphins' },
    { summary: 'Sofia Melnyk' },
  ]);
});

it.each([
  [{ startsAt: '2027-03-11T08:00:00Z' }, { dtstart: '2027-03-11T08:00:00Z' }],
  [{ status: 'cancelled' }, { status: 'CANCELLED', summary: 'Cancelled: Dolphins' }],
])('keeps the UID after the change %j', async (change, expectedEvent) => {
  const group = await createGroup();
  const session = await createSession(group);

  await requestAs(group.club.owner).patch(`/sessions/${session.id}`).send(change);

  expect(await readEvents(group.club.owner)).toMatchObject([{ uid: session.id, ...expectedEvent }]);
});

it("publishes one event for a coach's two children in her own group", async () => {
  const group = await createGroup();
  const guardian = group.club.owner;
  for (const name of ['Marko', 'Sofia']) {
    await createMembership({ group, participant: await createParticipant({ guardian, name }) });
  }
  await createSession(group);

  expect(await readEvents(guardian)).toMatchObject([{ summary: 'Dolphins · Marko, Sofia' }]);
});

it('preserves long Cyrillic text with separators and line breaks', async () => {
  const name = 'Молодша група; плавання, стрибки у воду та синхронне плавання\nEND:VEVENT';
  const group = await createGroup({ name });
  await createSession(group);

  expect(await readEvents(group.club.owner)).toMatchObject([{ summary: name }]);
});

it('returns the created URL again', async () => {
  const user = await createUser();
  const feedPath = await createFeedPath(user);

  expect((await requestAs(user).get('/me/calendar')).body.url).toContain(feedPath);
});

it.each(['post', 'delete'])('revokes the previous URL on %s /me/calendar', async (method) => {
  const user = await createUser();
  const feedPath = await createFeedPath(user);

  await requestAs(user)[method]('/me/calendar');

  expect((await requestAnonymously().get(feedPath)).status).toBe(404);
});
