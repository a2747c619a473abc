import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { saveTokens } from '@/api/tokens';
import { createTokens, SAMPLE_CHILD } from '@/dev/mockApi/accounts';
import { SAMPLE_CLUB, SAMPLE_GROUP } from '@/dev/mockApi/clubs';
import {
  SAMPLE_APPLICATION,
  SAMPLE_INVITATION_PREVIEW,
  SAMPLE_MEMBERSHIP,
  SAMPLE_SIGNED_RULES,
} from '@/dev/mockApi/enrollment';
import { createErrorHandler, createHandler } from '@/dev/mockApi/handlers';

import { mockApi } from '../support/mockApi';
import { renderApp, renderScreen } from '../support/renderApp';

const CLUB_PARAMS = { clubId: SAMPLE_CLUB.id };
const GROUP_PARAMS = { ...CLUB_PARAMS, groupId: SAMPLE_GROUP.id };
const APPLICATION_PARAMS = { applicationId: SAMPLE_APPLICATION.id };
const MEMBERSHIP_PARAMS = { membershipId: SAMPLE_MEMBERSHIP.id };
const SIGNATURE = { rulesAccepted: true, signaturePng: 'data:image/png;base64,c3Ryb2tl' };

/** Answers a route with `result`, and returns the list that collects its requests. */
function stubRoute(method, path, result = undefined) {
  const requests = [];
  mockApi.use(
    createHandler(method, path, (request) => {
      requests.push(request);
      return result;
    }),
  );
  return requests;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function confirmDialog(title, buttonName) {
  await screen.findByText(title);
  fireEvent.press(screen.getAllByRole('button', { name: buttonName }).at(-1));
}

async function signRules() {
  fireEvent.press(await screen.findByRole('checkbox', { name: /I have read the rules/ }));
  fireEvent(screen.getByTestId('signature-canvas'), 'end');
}

async function signForSofia() {
  fireEvent.press(await screen.findByRole('radio', { name: /Sofia Melnyk/ }));
  await signRules();
}

describe('Apply', () => {
  it('disables Submit again after the signature is cleared', async () => {
    await renderScreen('Apply', GROUP_PARAMS);
    await signForSofia();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();

    await pressButton('Clear signature');

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  it('does not scroll while a finger is on the signature pad', async () => {
    await renderScreen('Apply', GROUP_PARAMS);

    fireEvent(await screen.findByTestId('signature-canvas'), 'touchStart');

    expect(
      screen.UNSAFE_queryAllByProps({ scrollEnabled: false, keyboardShouldPersistTaps: 'handled' }),
    ).not.toHaveLength(0);
  });

  it('warns of a child outside the age range', async () => {
    stubRoute('get', '/clubs/:id', { ...SAMPLE_CLUB, groups: [{ ...SAMPLE_GROUP, ageMin: 8 }] });
    await renderScreen('Apply', GROUP_PARAMS);

    fireEvent.press(await screen.findByRole('radio', { name: /Marko Melnyk/ }));

    expect(screen.getByText(/This group is for another age: 8–10 years/)).toBeOnTheScreen();
  });

  it('shows changed rules and requires a new signature', async () => {
    await renderScreen('Apply', GROUP_PARAMS);
    await signForSofia();
    stubRoute('get', '/clubs/:id', { ...SAMPLE_CLUB, rulesVersion: 9, rulesText: 'Bring a cap.' });
    mockApi.use(
      createErrorHandler('post', '/applications', 422, {
        code: 'rules_outdated',
        message: 'Changed',
      }),
    );

    await pressButton('Submit');

    expect(await screen.findByText('Bring a cap.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /I have read the rules/ })).not.toBeChecked();
  });
});

describe('applications', () => {
  it('shows a family its position on the waitlist', async () => {
    stubRoute('get', '/me/applications', {
      items: [{ ...SAMPLE_APPLICATION, waitlistPosition: 2 }],
      nextCursor: null,
    });

    await renderScreen('MyApplications');

    expect(await screen.findByText('No. 2 on the waitlist')).toBeOnTheScreen();
  });

  it('accepts from the inbox with the prorated first charge', async () => {
    const requests = stubRoute('patch', '/applications/:id', SAMPLE_APPLICATION);
    await renderScreen('Applications', CLUB_PARAMS);
    await pressButton(/Sofia Melnyk/);

    await pressButton('Accept');

    await screen.findByText('Sofia Melnyk is enrolled');
    expect(requests[0].body).toEqual({ status: 'accepted', firstChargeMinor: 60_000 });
  });

  it('accepts from today, with today’s charge, after the desired start has passed', async () => {
    const firstChargeOffer = {
      amountMinor: 24_000,
      remainingSessionCount: 2,
      totalSessionCount: 10,
    };
    const lateStart = { joinDate: '2027-04-26', firstChargeOffer };
    stubRoute('get', '/applications/:id', { ...SAMPLE_APPLICATION, lateStart });
    const requests = stubRoute('patch', '/applications/:id', SAMPLE_APPLICATION);
    await renderScreen('Application', APPLICATION_PARAMS);
    fireEvent.press(await screen.findByRole('radio', { name: 'From today' }));

    await pressButton('Accept');

    await screen.findByText('Sofia Melnyk is enrolled');
    expect(requests[0].body).toMatchObject({ joinDate: '2027-04-26', firstChargeMinor: 24_000 });
  });

  it('rejects with a suggested reason', async () => {
    const requests = stubRoute('patch', '/applications/:id', SAMPLE_APPLICATION);
    await renderScreen('Application', APPLICATION_PARAMS);
    await pressButton('Reject');
    await pressButton('There are no free spots');

    await pressButton('Reject application');

    await screen.findByText('Application rejected');
    expect(requests[0].body).toEqual({
      status: 'rejected',
      rejectReason: 'There are no free spots',
    });
  });
});

describe('memberships', () => {
  it('lets a guardian sign unsigned rules from My classes', async () => {
    stubRoute('get', '/me/memberships', { items: [{ ...SAMPLE_MEMBERSHIP, rulesSignedAt: null }] });
    stubRoute('get', '/memberships/:id/rules', { ...SAMPLE_SIGNED_RULES, canSign: true });
    const requests = stubRoute('post', '/memberships/:id/signature', SAMPLE_SIGNED_RULES);
    await renderScreen('Home', { screen: 'MyClasses', params: { section: 'rules' } });
    await pressButton('Sign the rules');
    await signRules();

    await pressButton('Sign the rules');

    await screen.findByText('Rules signed');
    expect(requests[0].body).toEqual({ ...SIGNATURE, rulesVersion: 1 });
  });

  it('adds several students in a row, each under its own id', async () => {
    const requests = stubRoute('post', '/students', SAMPLE_MEMBERSHIP);
    await renderScreen('AddStudent', GROUP_PARAMS);

    for (const [index, name] of ['Ivan Boiko', 'Olha Moroz'].entries()) {
      fireEvent.changeText(await screen.findByLabelText('Student’s name'), name);
      await pressButton('Add student');
      await screen.findByText(`Added so far: ${index + 1}`, { exact: false });
    }

    expect(requests[1].body).toMatchObject({ name: 'Olha Moroz', groupId: SAMPLE_GROUP.id });
    expect(requests[1].body.id).not.toBe(requests[0].body.id);
  });

  it('resumes without a charge when the coach declines the offer', async () => {
    const requests = stubRoute('patch', '/memberships/:id', SAMPLE_MEMBERSHIP);
    await renderScreen('ResumeMembership', MEMBERSHIP_PARAMS);
    fireEvent.press(await screen.findByRole('radio', { name: 'No charge' }));

    await pressButton('Resume classes');

    await screen.findByText('Classes resumed');
    expect(requests[0].body).toEqual({ status: 'active', groupId: SAMPLE_GROUP.id });
  });

  it('resumes in another group with that group’s prorated charge', async () => {
    const otherGroup = { ...SAMPLE_GROUP, id: 'other-group-id', name: 'Sharks' };
    const firstChargeOffer = {
      amountMinor: 30_000,
      remainingSessionCount: 2,
      totalSessionCount: 8,
    };
    stubRoute('get', '/clubs/:id', { ...SAMPLE_CLUB, groups: [SAMPLE_GROUP, otherGroup] });
    stubRoute('get', '/groups/:id/first-charge', { firstChargeOffer });
    const requests = stubRoute('patch', '/memberships/:id', SAMPLE_MEMBERSHIP);
    await renderScreen('ResumeMembership', MEMBERSHIP_PARAMS);
    fireEvent.press(await screen.findByText(SAMPLE_GROUP.name));
    fireEvent.press(await screen.findByText('Sharks'));
    await screen.findByText(/2 of 8/);

    await pressButton('Resume classes');

    await screen.findByText('Classes resumed');
    expect(requests[0].body).toMatchObject({ groupId: 'other-group-id', firstChargeMinor: 30_000 });
  });

  it('transfers with the prorated charge that the server offers for the membership', async () => {
    const otherGroup = { ...SAMPLE_GROUP, id: 'other-group-id', name: 'Sharks' };
    stubRoute('get', '/clubs/:id', { ...SAMPLE_CLUB, groups: [SAMPLE_GROUP, otherGroup] });
    stubRoute('get', '/memberships/:id', { ...SAMPLE_MEMBERSHIP, status: 'active' });
    const requests = stubRoute('patch', '/memberships/:id', SAMPLE_MEMBERSHIP);
    await renderScreen('TransferMembership', MEMBERSHIP_PARAMS);
    await pressButton(/^New group/);
    fireEvent.press(await screen.findByText('Sharks'));
    await screen.findByDisplayValue('600');

    await pressButton('Transfer');

    await screen.findByText('Student transferred');
    expect(requests[0].body).toEqual({ groupId: 'other-group-id', firstChargeMinor: 60_000 });
  });

  it.each([
    ['SignedRules', MEMBERSHIP_PARAMS, 'Signed on 5 January 2027'],
    ['StudentEditor', MEMBERSHIP_PARAMS, 'Optional details'],
    ['AddMembership', MEMBERSHIP_PARAMS, /stays in the current classes too/],
    ['TransferMembership', MEMBERSHIP_PARAMS, /Debts, credit and passes move with the student/],
    ['FormerStudents', CLUB_PARAMS, /Left on 1 September/],
  ])('renders %s', async (screenName, params, expectedText) => {
    await renderScreen(screenName, params);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('invitations', () => {
  it('shares a new code with its deep link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderScreen('Guardians', { participantId: SAMPLE_CHILD.id });

    await pressButton('Send invitation');

    await waitFor(() => expect(share).toHaveBeenCalled());
    expect(share.mock.calls[0][0].message).toContain('gurtok://invitations/K7MQ-2XWD-9FHT');
  });

  it('claims a student for an existing child with the code of a pasted message', async () => {
    const requests = stubRoute('post', '/invitations/accept');
    await renderScreen('Invitation', {});
    fireEvent.changeText(
      await screen.findByLabelText('Invitation code'),
      'Open gurtok://invitations/K7MQ-2XWD-9FHT today',
    );
    await pressButton('Continue');
    await signForSofia();

    await pressButton('Accept invitation');

    await screen.findByText('Invitation accepted');
    expect(requests[0].body).toEqual({
      code: 'K7MQ-2XWD-9FHT',
      claim: { ...SIGNATURE, rulesVersion: 1, participantId: SAMPLE_CHILD.id },
    });
  });

  it('opens a link that arrived before sign-up once onboarding is complete', async () => {
    await renderApp({ tokens: null });
    const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.calls.at(-1);
    act(() => handleUrl({ url: 'gurtok://invitations/K7MQ-2XWD-9FHT' }));

    await act(() => saveTokens(createTokens({ roles: [] })));
    await act(() => saveTokens(createTokens({ roles: ['parent'] })));

    expect(await screen.findByText('Sonia M.')).toBeOnTheScreen();
  });

  it('does not open the launch link again for the next account', async () => {
    const launchUrl = 'gurtok://invitations/K7MQ-2XWD-9FHT';
    await renderApp();
    await act(() => saveTokens(null));
    await screen.findByRole('button', { name: 'Create account' });

    await jest.mocked(Linking.getInitialURL).withImplementation(
      async () => launchUrl,
      async () => {
        await act(() => saveTokens(createTokens({ roles: ['parent'] })));
      },
    );

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
  });

  it('opens the Manage tab after a coach invitation is accepted', async () => {
    stubRoute('get', '/invitations/preview', {
      ...SAMPLE_INVITATION_PREVIEW,
      kind: 'coach',
      participant: null,
    });
    stubRoute('post', '/auth/refresh', createTokens({ roles: ['parent', 'coach'], version: 2 }));
    await renderScreen('Invitation', { code: 'K7MQ-2XWD-9FHT' });

    await pressButton('Accept invitation');
    await pressButton('Continue');

    expect(await screen.findByRole('tab', { name: 'Manage' })).toBeSelected();
  });

  it('transfers the club after a confirmation', async () => {
    const requests = stubRoute('put', '/clubs/:id/owner');
    await renderScreen('Coaches', CLUB_PARAMS);
    await pressButton('Actions: Andrii Bondar');
    await pressButton('Transfer the club');

    await confirmDialog('Transfer the club?', 'Transfer the club');

    await screen.findByText('Club transferred');
    expect(requests[0].body).toEqual({ userId: '00000000-0000-4000-8000-00000000e400' });
  });
});
