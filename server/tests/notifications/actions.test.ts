import { beforeEach, describe, expect, it } from 'vitest';

import { createApplication, SIGNATURE_INPUT } from '../support/enrollmentFactories.js';
import {
  addCoach,
  addGuardian,
  createCharge,
  createGroup,
  createMembership,
  createPass,
  createPassType,
  createSession,
} from '../support/factories.js';
import { scheduleLesson, sellPackage } from '../support/lessonFactories.js';
import { deliverNotifications, reportPayment } from '../support/notificationFactories.js';
import { NOW, requestAs, testServer, TODAY } from '../support/testServer.js';

// Each case arranges its rows and returns the request that causes the event: [method, path, body].

const STARTS_AT = '2027-03-13T10:00:00Z';
const CHARGE_INPUT = { description: 'Tournament fee', amountMinor: 50_000, dueDate: TODAY };
const PAYMENT_INPUT = { amountMinor: 50_000, paymentDate: TODAY, method: 'cash' };
const DATE_RANGE = { startDate: TODAY, endDate: '2027-03-14' };

async function createLessonPath(membership, values = {}) {
  const lesson = await scheduleLesson(
    await sellPackage({ membership, payMode: 'upfront' }),
    values,
  );
  return `/lessons/${lesson.id}`;
}

async function createSessionPath({ group }, values = {}) {
  return `/sessions/${(await createSession(group, values)).id}`;
}

async function createApplicationPath({ club, participant }) {
  const application = await createApplication({ group: await createGroup({ club }), participant });
  return `/applications/${application.id}`;
}

async function createPaymentNoticePath(membership) {
  const { body } = await reportPayment(membership.guardian, await createCharge(membership));
  return `/payment-notices/${body.id}`;
}

const UPDATE_CASES = [
  ['application_accepted', createApplicationPath, { status: 'accepted' }],
  ['application_rejected', createApplicationPath, { status: 'rejected', rejectReason: 'Full' }],
  ['session_cancelled', createSessionPath, { status: 'cancelled' }],
  ['session_moved', createSessionPath, { startsAt: STARTS_AT }],
  [
    'session_restored',
    (membership) => createSessionPath(membership, { status: 'cancelled' }),
    { status: 'planned' },
  ],
  ['lesson_cancelled', createLessonPath, { status: 'cancelled' }],
  ['lesson_moved', createLessonPath, { startsAt: STARTS_AT }],
  [
    'lesson_restored',
    (membership) => createLessonPath(membership, { status: 'cancelled' }),
    { status: 'planned' },
  ],
  ['payment_recorded', createPaymentNoticePath, { status: 'confirmed' }],
  ['payment_declined', createPaymentNoticePath, { status: 'declined' }],
];

const COACH_ACTION_CASES = [
  [
    'session_added',
    'an extra session',
    ({ groupId }) => ['post', '/sessions', { groupId, startsAt: STARTS_AT, durationMin: 60 }],
  ],
  [
    'session_range_cancelled',
    'a holiday with a session and a lesson',
    async (membership) => {
      await createSessionPath(membership);
      await createLessonPath(membership);
      return [
        'post',
        `/clubs/${membership.clubId}/holidays`,
        { ...DATE_RANGE, includesLessons: true },
      ];
    },
  ],
  [
    'charge_created',
    'a manual charge',
    ({ id }) => ['post', '/charges', { ...CHARGE_INPUT, membershipId: id }],
  ],
  [
    'charge_created',
    'a group charge',
    ({ groupId }) => ['post', `/groups/${groupId}/charges`, CHARGE_INPUT],
  ],
  [
    'charge_created',
    'a pass sale',
    async ({ id, group }) => {
      const passType = await createPassType(group);
      return ['post', '/passes', { membershipId: id, passTypeId: passType.id, validFrom: TODAY }];
    },
  ],
  [
    'payment_recorded',
    'a payment',
    ({ id }) => ['post', '/payments', { ...PAYMENT_INPUT, membershipId: id }],
  ],
  [
    'debt_reminder',
    'Remind',
    async (membership) => {
      await createCharge(membership, { dueDate: '2027-03-01' });
      return ['post', `/memberships/${membership.id}/debt-reminders`];
    },
  ],
  [
    'pass_visits_low',
    'the mark that leaves one visit',
    async (membership) => {
      await createPass(membership, { visits: 2 });
      const session = await createSession(membership.group);
      const ids = { sessionId: session.id, membershipId: membership.id };
      return ['put', '/attendance', { marks: [{ ...ids, mark: 'present', markedAt: NOW }] }];
    },
  ],
  [
    'progress_note_added',
    'a progress note',
    ({ id }) => ['post', '/progress-notes', { membershipId: id, text: 'Swam 50 m' }],
  ],
  [
    'announcement_posted',
    'an announcement',
    ({ clubId }) => ['post', '/announcements', { clubId, text: 'Bring fins' }],
  ],
];

const GUARDIAN_ACTION_CASES = [
  [
    'application_received',
    async ({ club, participantId }) => {
      const group = await createGroup({ club });
      return [
        'post',
        '/applications',
        { ...SIGNATURE_INPUT, groupId: group.id, participantId, desiredStart: TODAY },
      ];
    },
  ],
  [
    'absence_reported',
    ({ id }) => ['post', '/absence-notices', { ...DATE_RANGE, membershipId: id }],
  ],
  [
    'payment_reported',
    async (membership) => {
      const charge = await createCharge(membership);
      return ['post', '/payment-notices', { ...PAYMENT_INPUT, chargeId: charge.id }];
    },
  ],
  ['member_left', ({ id }) => ['patch', `/memberships/${id}`, { status: 'left' }]],
];

async function createMembershipWithTwoGuardians(values = {}) {
  const membership = await createMembership(values);
  return {
    ...membership,
    guardians: [membership.guardian, await addGuardian(membership.participant)],
  };
}

/** Sends the request as `actor` and returns the push messages that it alone caused. */
async function collectMessages(actor, [method, path, body = undefined]) {
  const previousCount = (await deliverNotifications()).length;
  const response = await requestAs(actor)[method](path).send(body);
  expect(response.ok, response.text).toBe(true);
  return (await deliverNotifications()).slice(previousCount);
}

function expectOneMessageEach(messages, type, recipients) {
  expect(messages.map((message) => `${message.type} ${message.userId}`).sort()).toEqual(
    recipients.map((user) => `${type} ${user.id}`).sort(),
  );
}

describe("a coach's request", () => {
  it.each(UPDATE_CASES)('sends %s once to each guardian', async (type, createPath, body) => {
    const membership = await createMembershipWithTwoGuardians();
    const path = await createPath(membership);

    const messages = await collectMessages(membership.club.owner, ['patch', path, body]);

    expectOneMessageEach(messages, type, membership.guardians);
  });

  it.each(UPDATE_CASES)(
    'sends %s once for two concurrent requests',
    async (type, createPath, body) => {
      const membership = await createMembership();
      const path = await createPath(membership);
      const sendRequest = () => requestAs(membership.club.owner).patch(path).send(body);

      await Promise.all([sendRequest(), sendRequest()]);

      const messages = await deliverNotifications();
      expect(messages.filter((message) => message.type === type)).toHaveLength(1);
    },
  );

  it.each(COACH_ACTION_CASES)(
    'sends %s once to each guardian for %s',
    async (type, _action, createRequest) => {
      const membership = await createMembershipWithTwoGuardians();

      const messages = await collectMessages(
        membership.club.owner,
        await createRequest(membership),
      );

      expectOneMessageEach(messages, type, membership.guardians);
    },
  );

  it.each([
    ['cancelled package', ({ id }) => ['post', `/packages/${id}/cancel`]],
    [
      'terminated membership',
      ({ membership }) => ['patch', `/memberships/${membership.id}`, { status: 'left' }],
    ],
  ])('sends one message for all the lessons of a %s', async (_cause, createRequest) => {
    const lessonPackage = await sellPackage();
    const firstLesson = await scheduleLesson(lessonPackage, { weekCount: 3 });

    const messages = await collectMessages(lessonPackage.coach, createRequest(lessonPackage));

    expect(messages).toMatchObject([
      {
        body: 'Fri 12 March, 16:00.\nLater lessons also cancelled: 2.',
        target: { subjectId: firstLesson.id },
      },
    ]);
    expect(testServer.context.mailer.sentMessages).toHaveLength(1);
  });

  it('sends one message for the charges of weekly lessons', async () => {
    const { id: packageId, coach } = await sellPackage();
    const input = { packageId, startsAt: STARTS_AT, weekCount: 3 };

    const messages = await collectMessages(coach, ['post', '/lessons', input]);

    expect(messages).toMatchObject([{ type: 'charge_created', target: { date: '2027-03-13' } }]);
    expect(messages[0].body).toMatch(/^200\s₴, due .*New charges in all: 3, for 600\s₴\.$/s);
  });
});

describe("a guardian's request", () => {
  it.each(GUARDIAN_ACTION_CASES)('sends %s once to each coach', async (type, createRequest) => {
    const membership = await createMembership();
    const coaches = [membership.club.owner, await addCoach(membership.club)];

    const messages = await collectMessages(membership.guardian, await createRequest(membership));

    expectOneMessageEach(messages, type, coaches);
  });
});

describe("at night in the club's time zone", () => {
  beforeEach(() => {
    testServer.context.clock.setNow('2027-03-10T00:30:00Z');
  });

  it("does not defer a coach's charge", async () => {
    const { id, club, guardian } = await createMembership();
    const body = { ...CHARGE_INPUT, membershipId: id };

    const messages = await collectMessages(club.owner, ['post', '/charges', body]);

    expectOneMessageEach(messages, 'charge_created', [guardian]);
  });

  it.each(GUARDIAN_ACTION_CASES)('does not defer %s', async (type, createRequest) => {
    const membership = await createMembership();

    const messages = await collectMessages(membership.guardian, await createRequest(membership));

    expectOneMessageEach(messages, type, [membership.club.owner]);
  });
});
