import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';

import { navigationRef } from '@/app/navigation/navigationRef';
import { SAMPLE_USER } from '@/dev/mockApi/accounts';
import { SAMPLE_INVITATION_PREVIEW } from '@/dev/mockApi/enrollment';
import { createErrorHandler, createHandler } from '@/dev/mockApi/handlers';
import {
  SAMPLE_ABSENCE_OVERVIEW,
  SAMPLE_ANNOUNCEMENT,
  SAMPLE_CHARGE_NOTICE_STATE,
  SAMPLE_INBOX_ENTRY,
  SAMPLE_PAYMENT_NOTICE,
  SAMPLE_PREFERENCES,
} from '@/dev/mockApi/notifications';

import { fillField, pressButton } from '../support/interactions';
import { createTokens, mockApi, mockRoute, USER_ID } from '../support/mockApi';
import { renderApp, renderScreen } from '../support/renderApp';

async function waitForBody(bodies) {
  await waitFor(() => expect(bodies).not.toHaveLength(0));
  return bodies.at(-1);
}

function mockInbox(entry) {
  mockRoute('get', '/notifications', { items: [entry], nextCursor: null });
  mockRoute('get', '/notifications/unread-count', { unreadCount: 1 });
}

function mockPermission(permission) {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(permission);
}

function mockLaunchResponse(response) {
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(response);
}

function mockDeviceTokenOnce() {
  jest
    .mocked(Notifications.getDevicePushTokenAsync)
    .mockResolvedValueOnce({ type: 'ios', data: 'a1' });
}

function createPressResponse(userId) {
  return { notification: { request: { content: { data: { ...SAMPLE_INBOX_ENTRY, userId } } } } };
}

/** `toBeChecked` does not support Android's host switch, whose value prop is `on`. */
function getSwitchValue(label) {
  const { value, on } = screen.getByLabelText(label).props;
  return value ?? on;
}

beforeEach(() => mockPermission({ granted: true }));

describe('inbox', () => {
  it("opens an entry's screen from the bell and marks the entry as read", async () => {
    mockInbox(SAMPLE_INBOX_ENTRY);
    const bodies = mockRoute('post', '/notifications/notification-1/read');
    await renderScreen('Home', { screen: 'Profile' });

    await pressButton('Inbox, 1');
    await pressButton(/^Unread · Announcement/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Announcements',
      params: { clubId: 'club-1' },
    });
    await waitFor(() => expect(bodies).toHaveLength(1));
  });

  it('offers the system settings when the permission is denied', async () => {
    mockPermission({ granted: false, canAskAgain: false });

    await renderScreen('Inbox');

    expect(await screen.findByText('Nothing new yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

describe('device notifications', () => {
  it('opens the screen of the notification that started the app', async () => {
    mockLaunchResponse(createPressResponse(USER_ID));

    await renderApp();

    expect(await screen.findByText('Bring fins on Monday.')).toBeOnTheScreen();
  });

  it("ignores a press on another account's notification", async () => {
    mockLaunchResponse(createPressResponse('other-user'));

    await renderApp();

    await waitFor(() => expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled());
    expect(navigationRef.getCurrentRoute().name).not.toBe('Announcements');
  });

  it('registers the device token', async () => {
    mockDeviceTokenOnce();
    const bodies = mockRoute('put', '/me/device-token');

    await renderApp();

    expect(await waitForBody(bodies)).toEqual({ value: 'a1', platform: 'ios' });
  });

  it('registers the device token again after a password reset', async () => {
    mockDeviceTokenOnce();
    const bodies = mockRoute('put', '/me/device-token');
    mockRoute('post', '/auth/code/verify', {
      ...createTokens({ loginId: 'login-2' }),
      user: SAMPLE_USER,
    });
    await renderScreen('ResetPassword', { email: SAMPLE_USER.email });
    await waitForBody(bodies);
    mockDeviceTokenOnce();

    await fillField('Code from the e-mail', '123456');
    await fillField('New password', 'second-password');
    await pressButton('Save');

    await waitFor(() => expect(bodies).toHaveLength(2));
  });

  it('asks for the permission after an invitation is accepted', async () => {
    mockPermission({ granted: false, canAskAgain: true });
    mockRoute('get', '/invitations/preview', { ...SAMPLE_INVITATION_PREVIEW, kind: 'guardian' });
    await renderScreen('Invitation', { code: 'K7MQ-2XWD-9FHT' });

    await pressButton('Accept invitation');

    expect(await screen.findByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
  });

  it('registers no background task when the permission is denied', async () => {
    mockPermission({ granted: false, canAskAgain: false });

    await renderScreen('Inbox');
    await screen.findByRole('button', { name: 'Open settings' });

    expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
  });

  it('registers the background task without a device token', async () => {
    const bodies = mockRoute('put', '/me/device-token');

    await renderScreen('Inbox');

    await screen.findByText('Nothing new yet');
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledTimes(1);
    expect(bodies).toEqual([]);
  });
});

describe('settings', () => {
  it('saves only the changed preference', async () => {
    const bodies = mockRoute('patch', '/me/notification-preferences', {
      ...SAMPLE_PREFERENCES,
      progress: false,
    });
    await renderScreen('NotificationSettings');

    fireEvent(await screen.findByLabelText('Progress notes'), 'valueChange', false);

    expect(await waitForBody(bodies)).toEqual({ progress: false });
    expect(getSwitchValue('Progress notes')).toBe(false);
  });

  it('restores a preference after a failed save', async () => {
    mockApi.use(
      createErrorHandler('patch', '/me/notification-preferences', 500, {
        code: 'internal_error',
        message: 'Try again',
      }),
    );
    await renderScreen('NotificationSettings');

    fireEvent(await screen.findByLabelText('Progress notes'), 'valueChange', false);

    expect(await screen.findByText('Try again')).toBeOnTheScreen();
    await waitFor(() => expect(getSwitchValue('Progress notes')).toBe(true));
  });
});

describe('announcements', () => {
  async function renderCoachAnnouncements() {
    mockRoute('get', '/announcements', {
      items: [{ ...SAMPLE_ANNOUNCEMENT, canDelete: true }],
      nextCursor: null,
      canPost: true,
    });
    await renderScreen('Announcements', { clubId: 'club-1' });
  }

  it('posts to the whole club by default', async () => {
    const bodies = mockRoute('post', '/announcements', SAMPLE_ANNOUNCEMENT);
    await renderCoachAnnouncements();

    await pressButton('New announcement');
    await fillField('Message', 'No water on Friday');
    await pressButton('Send');

    expect(await waitForBody(bodies)).toMatchObject({
      clubId: 'club-1',
      groupId: null,
      text: 'No water on Friday',
    });
  });

  it('deletes after a confirmation', async () => {
    const bodies = mockRoute('delete', '/announcements/announcement-1');
    await renderCoachAnnouncements();

    await pressButton('Delete announcement');
    await pressButton('Delete');

    await waitFor(() => expect(bodies).toHaveLength(1));
  });
});

describe('notices', () => {
  it.each([
    ['the next session', SAMPLE_ABSENCE_OVERVIEW.sessions, { sessionId: 'session-1' }],
    ['today without sessions', [], { startDate: '2027-03-10', endDate: '2027-03-10' }],
  ])('defaults an absence to %s', async (_description, sessions, expectedPeriod) => {
    mockRoute('get', '/memberships/:id/absence-notices', { ...SAMPLE_ABSENCE_OVERVIEW, sessions });
    const bodies = mockRoute('post', '/absence-notices', {});
    await renderScreen('ReportAbsence', { membershipId: 'membership-1' });

    await pressButton('Tell the coach');

    expect(await waitForBody(bodies)).toEqual({
      membershipId: 'membership-1',
      reason: '',
      ...expectedPeriod,
    });
  });

  it('reports the unpaid amount by default', async () => {
    const bodies = mockRoute('post', '/payment-notices', {});
    await renderScreen('ReportPayment', { chargeId: 'charge-1' });

    await pressButton('Send for confirmation');

    expect(await waitForBody(bodies)).toMatchObject({
      chargeId: 'charge-1',
      amountMinor: 50_000,
      paymentDate: '2027-03-10',
      method: 'transfer',
    });
  });

  it('requests the permission after a payment report only once the user agrees', async () => {
    mockPermission({ granted: false, canAskAgain: true });
    mockRoute('post', '/payment-notices', {});
    await renderScreen('ReportPayment', { chargeId: 'charge-1' });
    await pressButton('Send for confirmation');
    await screen.findByRole('button', { name: 'Turn on' });
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

    await pressButton('Turn on');

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('asks before confirming a payment that the charge no longer needs', async () => {
    const notice = { ...SAMPLE_PAYMENT_NOTICE, excessMinor: 50_000 };
    mockRoute('get', '/charges/:id/payment-notice', {
      ...SAMPLE_CHARGE_NOTICE_STATE,
      notice,
      isCoach: true,
    });
    const bodies = mockRoute('patch', '/payment-notices/:id', { ...notice, status: 'confirmed' });
    await renderScreen('Charge', { chargeId: 'charge-1' });

    await pressButton('Confirm');
    await screen.findByText('Record another payment?');
    expect(bodies).toEqual([]);
    await pressButton('Record payment');

    expect(await waitForBody(bodies)).toEqual({
      status: 'confirmed',
      allowsExcess: true,
    });
  });

  it('disables Remind after the reminder is sent', async () => {
    const items = [];
    mockRoute('get', '/debt-reminders', { items });
    mockApi.use(
      createHandler('post', '/memberships/:id/debt-reminders', ({ params }) => {
        items.push({ membershipId: params.id });
        return { isDeferred: true };
      }),
    );
    await renderScreen('Debts', { clubId: 'club-1' });

    await pressButton('Remind');

    expect(await screen.findByText('The reminder will go out at 09:00')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Reminded today' })).toBeDisabled();
  });
});
