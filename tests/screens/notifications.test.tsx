import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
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

import { createTokens, mockApi, USER_ID } from '../support/mockApi';
import { renderApp, renderScreen } from '../support/renderApp';

function spyOnRoute(method, path, result = undefined) {
  const handleRequest = jest.fn(() => result);
  mockApi.use(createHandler(method, path, handleRequest));
  return handleRequest;
}

async function waitForRequest(handleRequest) {
  await waitFor(() => expect(handleRequest).toHaveBeenCalled());
  return handleRequest.mock.lastCall[0];
}

function mockInbox(entry) {
  spyOnRoute('get', '/notifications', { items: [entry], nextCursor: null });
  spyOnRoute('get', '/notifications/unread-count', { unreadCount: 1 });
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

async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

beforeEach(() => mockPermission({ granted: true }));

describe('inbox', () => {
  it("opens an entry's screen from the bell and marks the entry as read", async () => {
    mockInbox(SAMPLE_INBOX_ENTRY);
    const markRead = spyOnRoute('post', '/notifications/:id/read');
    await renderScreen('Home', { screen: 'Profile' });

    await pressButton('Inbox, 1');
    await pressButton(/^Unread · Announcement/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Announcements',
      params: { clubId: 'club-1' },
    });
    expect((await waitForRequest(markRead)).params.id).toBe('notification-1');
  });

  it('offers the system settings when the permission is denied', async () => {
    mockPermission({ granted: false, canAskAgain: false });

    await renderScreen('Inbox');

    expect(await screen.findByText('Nothing new yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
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
    const register = spyOnRoute('put', '/me/device-token');

    await renderApp();

    expect((await waitForRequest(register)).body).toEqual({ value: 'a1', platform: 'ios' });
  });

  it('registers the device token again after a password reset', async () => {
    mockDeviceTokenOnce();
    const register = spyOnRoute('put', '/me/device-token');
    spyOnRoute('post', '/auth/code/verify', {
      ...createTokens({ loginId: 'login-2' }),
      user: SAMPLE_USER,
    });
    await renderScreen('ResetPassword', { email: SAMPLE_USER.email });
    await waitForRequest(register);
    mockDeviceTokenOnce();

    fireEvent.changeText(await screen.findByLabelText('Code from the e-mail'), '123456');
    fireEvent.changeText(screen.getByLabelText('New password'), 'second-password');
    await pressButton('Save');

    await waitFor(() => expect(register).toHaveBeenCalledTimes(2));
  });

  it('asks for the permission after an invitation is accepted', async () => {
    mockPermission({ granted: false, canAskAgain: true });
    spyOnRoute('get', '/invitations/preview', { ...SAMPLE_INVITATION_PREVIEW, kind: 'guardian' });
    await renderScreen('Invitation', { code: 'K7MQ-2XWD-9FHT' });

    await pressButton('Accept invitation');

    expect(await screen.findByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
  });

  it('registers the background task without a device token', async () => {
    const register = spyOnRoute('put', '/me/device-token');

    await renderScreen('Inbox');

    await screen.findByText('Nothing new yet');
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledTimes(1);
    expect(register).not.toHaveBeenCalled();
  });
});

describe('settings', () => {
  it('saves only the changed preference', async () => {
    const update = spyOnRoute('patch', '/me/notification-preferences', {
      ...SAMPLE_PREFERENCES,
      progress: false,
    });
    await renderScreen('NotificationSettings');

    fireEvent(await screen.findByLabelText('Progress notes'), 'valueChange', false);

    expect((await waitForRequest(update)).body).toEqual({ progress: false });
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
    spyOnRoute('get', '/announcements', {
      items: [{ ...SAMPLE_ANNOUNCEMENT, canDelete: true }],
      nextCursor: null,
      canPost: true,
    });
    await renderScreen('Announcements', { clubId: 'club-1' });
  }

  it('posts to the whole club by default', async () => {
    const create = spyOnRoute('post', '/announcements', SAMPLE_ANNOUNCEMENT);
    await renderCoachAnnouncements();

    await pressButton('New announcement');
    fireEvent.changeText(await screen.findByLabelText('Message'), 'No water on Friday');
    await pressButton('Send');

    expect((await waitForRequest(create)).body).toMatchObject({
      clubId: 'club-1',
      groupId: null,
      text: 'No water on Friday',
    });
  });

  it('deletes after a confirmation', async () => {
    const remove = spyOnRoute('delete', '/announcements/:id');
    await renderCoachAnnouncements();

    await pressButton('Delete announcement');
    await pressButton('Delete');

    expect((await waitForRequest(remove)).params.id).toBe('announcement-1');
  });
});

describe('notices', () => {
  it.each([
    ['the next session', SAMPLE_ABSENCE_OVERVIEW.sessions, { sessionId: 'session-1' }],
    ['today without sessions', [], { startDate: '2027-03-10', endDate: '2027-03-10' }],
  ])('defaults an absence to %s', async (_description, sessions, expectedPeriod) => {
    spyOnRoute('get', '/memberships/:id/absence-notices', { ...SAMPLE_ABSENCE_OVERVIEW, sessions });
    const create = spyOnRoute('post', '/absence-notices', {});
    await renderScreen('ReportAbsence', { membershipId: 'membership-1' });

    await pressButton('Tell the coach');

    expect((await waitForRequest(create)).body).toEqual({
      membershipId: 'membership-1',
      reason: '',
      ...expectedPeriod,
    });
  });

  it('reports the unpaid amount and then asks for the permission', async () => {
    mockPermission({ granted: false, canAskAgain: true });
    const create = spyOnRoute('post', '/payment-notices', {});
    await renderScreen('ReportPayment', { chargeId: 'charge-1' });

    await pressButton('Send for confirmation');
    const enableButton = await screen.findByRole('button', { name: 'Turn on' });
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    await act(async () => fireEvent.press(enableButton));

    expect((await waitForRequest(create)).body).toMatchObject({
      chargeId: 'charge-1',
      amountMinor: 50_000,
      paymentDate: '2027-03-10',
      method: 'transfer',
    });
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('asks before confirming a payment that the charge no longer needs', async () => {
    const notice = { ...SAMPLE_PAYMENT_NOTICE, excessMinor: 50_000 };
    spyOnRoute('get', '/charges/:id/payment-notice', {
      ...SAMPLE_CHARGE_NOTICE_STATE,
      notice,
      isCoach: true,
    });
    const decide = spyOnRoute('patch', '/payment-notices/:id', { ...notice, status: 'confirmed' });
    await renderScreen('Charge', { chargeId: 'charge-1' });

    await pressButton('Confirm');
    await screen.findByText('Record another payment?');
    expect(decide).not.toHaveBeenCalled();
    await pressButton('Record payment');

    expect((await waitForRequest(decide)).body).toEqual({
      status: 'confirmed',
      allowsExcess: true,
    });
  });

  it('disables Remind after the reminder is sent', async () => {
    const items = [];
    spyOnRoute('get', '/debt-reminders', { items });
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
