import { createCharge, createMembership } from './factories.js';
import { requestAs, testServer, TODAY } from './testServer.js';
import { deliverBatch } from '../../src/services/notifications/delivery.js';
import { createInboxPushService } from '../../src/services/notifications/inboxPushService.js';
import { publishEvents } from '../../src/services/notifications/publishEvents.js';

export function publishAs(user, ...events) {
  return publishEvents({ ...testServer.context, userId: user.id }, events);
}

/** Drains the due deliveries into the fakes, and returns every push message sent so far. */
export async function deliverNotifications(context = testServer.context) {
  while ((await deliverBatch(context, 'push')) + (await deliverBatch(context, 'email')) > 0);
  return testServer.context.pushService.sentMessages.map(({ userId, message }) => ({
    userId,
    ...message,
  }));
}

/** Drains the due deliveries through the production `PushService`, and returns `user`'s inbox. */
export async function readInbox(user, language = 'en') {
  const { database, clock } = testServer.context;
  const context = { ...testServer.context, pushService: createInboxPushService(database, clock) };
  while ((await deliverBatch(context, 'push')) > 0);
  const response = await requestAs(user)
    .get('/notifications')
    .set('Accept-Language', language)
    .expect(200);
  return response.body.items;
}

export function reportPayment(guardian, charge, values = {}) {
  return requestAs(guardian)
    .post('/payment-notices')
    .send({
      chargeId: charge.id,
      amountMinor: 50_000,
      paymentDate: TODAY,
      method: 'transfer',
      ...values,
    });
}

export async function createPendingPaymentNotice() {
  const membership = await createMembership();
  const charge = await createCharge(membership);
  const response = await reportPayment(membership.guardian, charge).expect(201);
  return { ...response.body, charge, guardian: membership.guardian, coach: membership.club.owner };
}
