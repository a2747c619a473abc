import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { LINK_PREFIX } from '@/constants/links';
import { enqueueMarks } from '@/context/attendanceQueue';
import { loadLanguage } from '@/context/language';
import { SAMPLE_CHILD, SAMPLE_USER } from '@/dev/mockApi/accounts';
import {
  createErrorHandler,
  createHandler,
  createNetworkErrorHandler,
} from '@/dev/mockApi/handlers';
import { i18n } from '@/locales/i18n';

import { fillField, pressText } from '../support/interactions';
import { createTokens, mockApi, mockRoute, USER_ID } from '../support/mockApi';
import { renderApp, renderScreen } from '../support/renderApp';

const SIGNED_OUT = { tokens: null };
const { email } = SAMPLE_USER;

function renderProfile() {
  return renderScreen('Home', { screen: 'Profile' });
}

function waitForRoute(routeName) {
  return waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(routeName));
}

describe('signed out', () => {
  it('shows a field error for a short password on sign-up', async () => {
    await renderScreen('SignUp', undefined, SIGNED_OUT);

    await fillField('Password', 'short');
    await pressText('Create account');

    expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
  });

  it('opens a link that arrived before the sign-in', async () => {
    await renderScreen('SignIn', undefined, SIGNED_OUT);
    const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;
    act(() => handleUrl({ url: `${LINK_PREFIX}invitations/ABCD2345` }));

    await fillField('E-mail', email);
    await fillField('Password', 'first-password');
    await pressText('Sign in');

    await waitForRoute('Invitation');
  });

  it('opens the code entry when a code was requested less than a minute ago', async () => {
    mockApi.use(
      createErrorHandler('post', '/auth/code/request', 429, {
        code: 'code_requested_recently',
        message: 'Wait',
      }),
    );
    await renderScreen('RequestCode', { intent: 'signIn', email }, SIGNED_OUT);

    await pressText('Send code');

    expect(await screen.findByRole('button', { name: /^New code in \d+ s$/ })).toBeDisabled();
  });
});

describe('onboarding', () => {
  it('asks for the code of the corrected address', async () => {
    let user = { ...SAMPLE_USER, email: 'iryna@exmaple.com', isEmailVerified: false, roles: [] };
    mockApi.use(
      createHandler('get', '/me', () => user),
      createHandler('put', '/me/email', ({ body }) => (user = { ...user, email: body.email })),
    );
    await renderApp({ roles: [] });

    fireEvent.press(await screen.findByLabelText('Change e-mail'));
    await fillField('E-mail', email);
    await pressText('Send code');

    expect(await screen.findByText(email)).toBeOnTheScreen();
  });

  it('requires a birth date of a student', async () => {
    await renderApp({ roles: [] });

    await pressText('Student');
    await pressText('Continue');

    expect(await screen.findByText('A date is required')).toBeOnTheScreen();
  });
});

describe('profile', () => {
  it('shows the Manage tab right after the coach role is saved', async () => {
    mockApi.use(
      createHandler('post', '/auth/refresh', () => createTokens({ roles: ['parent', 'coach'] })),
    );
    await renderScreen('Roles');

    await pressText('Coach');
    await pressText('Save');

    expect(await screen.findByText('Manage')).toBeOnTheScreen();
  });

  it('sends a cleared phone as null', async () => {
    const bodies = mockRoute('patch', '/me', SAMPLE_USER);
    await renderScreen('ProfileEditor');

    await fillField('Phone', '');
    await pressText('Save');

    await screen.findByText('Saved');
    expect(bodies).toEqual([{ displayName: 'Iryna Melnyk', phone: null }]);
  });

  it('sets a first password without a current one', async () => {
    mockRoute('get', '/me', { ...SAMPLE_USER, hasPassword: false });
    const bodies = mockRoute('put', '/me/password');
    await renderScreen('ChangePassword');

    await fillField('New password', 'second-password');
    await pressText('Save');

    await screen.findByText('Password saved');
    expect(bodies).toEqual([{ newPassword: 'second-password' }]);
  });

  it('returns to the tabs after a password recovery', async () => {
    await renderScreen('ResetPassword', { email });

    await fillField('Code from the e-mail', '123456');
    await fillField('New password', 'second-password');
    await pressText('Save');

    await waitForRoute('Discover');
  });

  it('submits a verification code on its sixth digit and shows the refusal', async () => {
    mockApi.use(
      createErrorHandler('post', '/me/email/verify', 422, {
        code: 'code_incorrect',
        message: 'Wrong code',
      }),
    );
    await renderScreen('VerifyEmail');

    await fillField('Code from the e-mail', '123456');

    expect(await screen.findByText('Wrong code')).toBeOnTheScreen();
  });

  it('sends the chosen language to the server', async () => {
    const bodies = mockRoute('patch', '/me', SAMPLE_USER);
    await renderProfile();

    await pressText('Language');
    await pressText('Українська');

    await waitFor(() => expect(bodies).toEqual([{ language: 'uk' }]));
  });

  it('restores the chosen language on the next start', async () => {
    await renderApp(SIGNED_OUT);
    await pressText('Українська');
    await screen.findByText('Знайди свій гурток');
    await act(() => i18n.changeLanguage('en'));

    await act(loadLanguage);

    expect(i18n.language).toBe('uk');
  });
});

describe('child removal', () => {
  function mockGuardianCount(guardianCount) {
    const items = Array.from({ length: guardianCount }, (_, index) => ({
      userId: `user-${index}`,
    }));
    mockApi.use(createHandler('get', '/participants/:id/guardians', () => ({ items })));
  }

  function waitUntilRemovable() {
    return waitFor(() => expect(screen.getByText('Remove child')).toBeEnabled());
  }

  beforeEach(() => mockGuardianCount(1));

  it.each([
    [1, /erased for good/],
    [2, /other guardians keep/],
  ])('names the consequence with guardianCount=%i', async (guardianCount, expectedText) => {
    mockGuardianCount(guardianCount);
    await renderScreen('ChildEditor', { participantId: SAMPLE_CHILD.id });
    await waitUntilRemovable();

    await pressText('Remove child');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('closes an edited form without asking to discard it', async () => {
    mockApi.use(createHandler('delete', '/participants/:id', () => undefined));
    await renderScreen('ChildEditor', { participantId: SAMPLE_CHILD.id });
    await fillField('Child’s name', 'Sofiia');

    await waitUntilRemovable();
    await pressText('Remove child');
    await pressText('Delete permanently');

    await waitForRoute('Discover');
  });

  it('shows the reason of a refusal', async () => {
    mockApi.use(
      createErrorHandler('delete', '/participants/:id', 422, {
        code: 'participant_enrolled',
        message: 'Still enrolled',
      }),
    );
    await renderScreen('ChildEditor', { participantId: SAMPLE_CHILD.id });

    await waitUntilRemovable();
    await pressText('Remove child');
    await pressText('Delete permanently');

    expect(await screen.findByText('Still enrolled')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('warns of unsent attendance marks', async () => {
    mockApi.use(createNetworkErrorHandler());
    await enqueueMarks(
      USER_ID,
      ['anna', 'danylo', 'ivanna'].map((membershipId) => ({
        sessionId: 'session-1',
        membershipId,
        mark: 'present',
      })),
    );
    await renderProfile();

    await pressText('Sign out');

    expect(await screen.findByText(/^3 attendance marks have not been sent/)).toBeOnTheScreen();
  });

  it('works after an offline start, and revokes the login on reconnection', async () => {
    mockApi.use(createNetworkErrorHandler());
    await renderProfile();

    await pressText('Sign out');
    await screen.findByText('Sign out?');
    await pressText('Sign out');
    await screen.findByText('Find your club');
    const bodies = mockRoute('post', '/auth/logout');
    act(() => onlineManager.setOnline(true));

    await waitFor(() => expect(bodies).toEqual([{ refreshToken: 'refresh-1' }]));
  });
});
