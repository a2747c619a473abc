import AsyncStorage from '@react-native-async-storage/async-storage';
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
import { createErrorHandler } from '@/dev/mockApi/handlers';

import { fillField, pressButton, pressControl, pressText } from '../support/interactions';
import { mockApi, mockRoute } from '../support/mockApi';
import { renderApp, renderScreen } from '../support/renderApp';

const CLUB_PARAMS = { clubId: SAMPLE_CLUB.id };
const GROUP_PARAMS = { ...CLUB_PARAMS, groupId: SAMPLE_GROUP.id };
const APPLICATION_PARAMS = { applicationId: SAMPLE_APPLICATION.id };
const MEMBERSHIP_PARAMS = { membershipId: SAMPLE_MEMBERSHIP.id };
const SIGNATURE = { rulesAccepted: true, signaturePng: 'data:image/png;base64,c3Ryb2tl' };

async function signRules() {
  await pressControl('checkbox', /I have read the rules/);
  fireEvent(screen.getByTestId('signature-canvas'), 'end');
}

async function signForSofia() {
  await pressControl('radio', /Sofia Melnyk/);
  await signRules();
}

describe('Apply', () => {
  it.each([
    { items: [SAMPLE_MEMBERSHIP], expectedText: /is already enrolled/ },
    { items: [], expectedText: /has already applied/ },
  ])('warns before signing: $expectedText', async ({ items, expectedText }) => {
    mockRoute('get', '/me/memberships', { items });
    await renderScreen('Apply', GROUP_PARAMS);

    await pressControl('radio', /Sofia Melnyk/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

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
    mockRoute('get', '/clubs/:id', { ...SAMPLE_CLUB, groups: [{ ...SAMPLE_GROUP, ageMin: 8 }] });
    await renderScreen('Apply', GROUP_PARAMS);

    await pressControl('radio', /Marko Melnyk/);

    expect(screen.getByText(/This group is for another age: 8–10 years/)).toBeOnTheScreen();
  });

  it('shows changed rules and requires a new signature', async () => {
    await renderScreen('Apply', GROUP_PARAMS);
    await signForSofia();
    mockRoute('get', '/clubs/:id', { ...SAMPLE_CLUB, rulesVersion: 9, rulesText: 'Bring a cap.' });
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
    mockRoute('get', '/me/applications', {
      items: [{ ...SAMPLE_APPLICATION, waitlistPosition: 2 }],
      nextCursor: null,
    });

    await renderScreen('MyApplications');

    expect(await screen.findByText('No. 2 on the waitlist')).toBeOnTheScreen();
  });

  it('accepts from the inbox with the prorated first charge', async () => {
    const bodies = mockRoute('patch', '/applications/:id', SAMPLE_APPLICATION);
    await renderScreen('Applications', CLUB_PARAMS);
    await pressButton(/Sofia Melnyk/);

    await pressButton('Accept');

    await screen.findByText('Sofia Melnyk is enrolled');
    expect(bodies[0]).toEqual({ status: 'accepted', firstChargeMinor: 60_000 });
  });

  it('accepts from today, with today’s charge, after the desired start has passed', async () => {
    const firstChargeOffer = {
      amountMinor: 24_000,
      remainingSessionCount: 2,
      totalSessionCount: 10,
    };
    const lateStart = { joinDate: '2027-04-26', firstChargeOffer };
    mockRoute('get', '/applications/:id', { ...SAMPLE_APPLICATION, lateStart });
    const bodies = mockRoute('patch', '/applications/:id', SAMPLE_APPLICATION);
    await renderScreen('Application', APPLICATION_PARAMS);
    await pressControl('radio', 'From today');

    await pressButton('Accept');

    await screen.findByText('Sofia Melnyk is enrolled');
    expect(bodies[0]).toMatchObject({ joinDate: '2027-04-26', firstChargeMinor: 24_000 });
  });

  it('rejects with a suggested reason', async () => {
    const bodies = mockRoute('patch', '/applications/:id', SAMPLE_APPLICATION);
    await renderScreen('Application', APPLICATION_PARAMS);
    await pressButton('Reject');
    await pressButton('There are no free spots');

    await pressButton('Reject application');

    await screen.findByText('Application rejected');
    expect(bodies[0]).toEqual({
      status: 'rejected',
      rejectReason: 'There are no free spots',
    });
  });
});

describe('memberships', () => {
  it('lets a guardian sign unsigned rules from My classes', async () => {
    mockRoute('get', '/me/memberships', { items: [{ ...SAMPLE_MEMBERSHIP, rulesSignedAt: null }] });
    mockRoute('get', '/memberships/:id/rules', { ...SAMPLE_SIGNED_RULES, canSign: true });
    const bodies = mockRoute('post', '/memberships/:id/signature', SAMPLE_SIGNED_RULES);
    await renderScreen('Home', { screen: 'MyClasses', params: { section: 'rules' } });
    await pressButton('Sign the rules');
    await signRules();

    await pressButton('Sign the rules');

    await screen.findByText('Rules signed');
    expect(bodies[0]).toEqual({ ...SIGNATURE, rulesVersion: 1 });
  });

  it('preselects the only group of the club', async () => {
    await renderScreen('AddStudent', CLUB_PARAMS);

    expect(await screen.findByText(SAMPLE_GROUP.name)).toBeOnTheScreen();
  });

  it('adds several students in a row, each under its own id', async () => {
    const bodies = mockRoute('post', '/students', SAMPLE_MEMBERSHIP);
    await renderScreen('AddStudent', GROUP_PARAMS);

    for (const [index, name] of ['Ivan Boiko', 'Olha Moroz'].entries()) {
      await fillField('Student’s name', name);
      await pressButton('Add student');
      await screen.findByText(`Added so far: ${index + 1}`, { exact: false });
    }

    expect(bodies[1]).toMatchObject({ name: 'Olha Moroz', groupId: SAMPLE_GROUP.id });
    expect(bodies[1].id).not.toBe(bodies[0].id);
  });

  it('resumes without a charge when the coach declines the offer', async () => {
    const bodies = mockRoute('patch', '/memberships/:id', SAMPLE_MEMBERSHIP);
    await renderScreen('ResumeMembership', MEMBERSHIP_PARAMS);
    await pressControl('radio', 'No charge');

    await pressButton('Resume classes');

    await screen.findByText('Classes resumed');
    expect(bodies[0]).toEqual({ status: 'active', groupId: SAMPLE_GROUP.id });
  });

  it('resumes in another group with that group’s prorated charge', async () => {
    const otherGroup = { ...SAMPLE_GROUP, id: 'other-group-id', name: 'Sharks' };
    const firstChargeOffer = {
      amountMinor: 30_000,
      remainingSessionCount: 2,
      totalSessionCount: 8,
    };
    mockRoute('get', '/clubs/:id', { ...SAMPLE_CLUB, groups: [SAMPLE_GROUP, otherGroup] });
    mockRoute('get', '/groups/:id/first-charge', { firstChargeOffer });
    const bodies = mockRoute('patch', '/memberships/:id', SAMPLE_MEMBERSHIP);
    await renderScreen('ResumeMembership', MEMBERSHIP_PARAMS);
    await pressText(SAMPLE_GROUP.name);
    await pressText('Sharks');
    await screen.findByText(/2 of 8/);

    await pressButton('Resume classes');

    await screen.findByText('Classes resumed');
    expect(bodies[0]).toMatchObject({ groupId: 'other-group-id', firstChargeMinor: 30_000 });
  });

  it('transfers with the prorated charge that the server offers for the membership', async () => {
    const otherGroup = { ...SAMPLE_GROUP, id: 'other-group-id', name: 'Sharks' };
    mockRoute('get', '/clubs/:id', { ...SAMPLE_CLUB, groups: [SAMPLE_GROUP, otherGroup] });
    mockRoute('get', '/memberships/:id', { ...SAMPLE_MEMBERSHIP, status: 'active' });
    const bodies = mockRoute('patch', '/memberships/:id', SAMPLE_MEMBERSHIP);
    await renderScreen('TransferMembership', MEMBERSHIP_PARAMS);
    await pressButton(/^New group/);
    await pressText('Sharks');
    await screen.findByDisplayValue('600');

    await pressButton('Transfer');

    await screen.findByText('Student transferred');
    expect(bodies[0]).toEqual({ groupId: 'other-group-id', firstChargeMinor: 60_000 });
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
    const bodies = mockRoute('post', '/invitations/accept');
    await renderScreen('Invitation', {});
    await fillField('Invitation code', 'Open gurtok://invitations/K7MQ-2XWD-9FHT today');
    await pressButton('Continue');
    await signForSofia();

    await pressButton('Accept invitation');

    await screen.findByText('Invitation accepted');
    expect(bodies[0]).toEqual({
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

  it('opens the inviting club in Manage after a coach invitation is accepted', async () => {
    mockRoute('get', '/invitations/preview', {
      ...SAMPLE_INVITATION_PREVIEW,
      kind: 'coach',
      participant: null,
    });
    mockRoute('post', '/auth/refresh', createTokens({ roles: ['parent', 'coach'], version: 2 }));
    await renderScreen('Invitation', { code: 'K7MQ-2XWD-9FHT' });

    await pressButton('Accept invitation');
    await pressButton('Continue');

    expect(await screen.findByRole('tab', { name: 'Manage' })).toBeSelected();
    expect(await AsyncStorage.getItem('selected-clubs')).toContain(SAMPLE_CLUB.id);
  });

  it('transfers the club after a confirmation', async () => {
    const bodies = mockRoute('put', '/clubs/:id/owner');
    await renderScreen('Coaches', CLUB_PARAMS);
    await pressButton('Actions: Andrii Bondar');
    await pressButton('Transfer the club');

    await screen.findByText('Transfer the club?');
    await pressButton('Transfer the club');

    await screen.findByText('Club transferred');
    expect(bodies[0]).toEqual({ userId: '00000000-0000-4000-8000-00000000e400' });
  });
});
