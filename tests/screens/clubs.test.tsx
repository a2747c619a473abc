import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { Share } from 'react-native';
import { Image as ImageCompressor } from 'react-native-compressor';
import { openCropper } from 'react-native-image-crop-picker';

import { nativeAdapters } from '@/adapters/nativeAdapters';
import { navigationRef } from '@/app/navigation/navigationRef';
import {
  SAMPLE_CLUB,
  SAMPLE_GROUP,
  SAMPLE_INDIVIDUAL_OFFER,
  SAMPLE_OWNED_CLUB,
} from '@/dev/mockApi/clubs';
import { createErrorHandler } from '@/dev/mockApi/handlers';

import { fillFields, pressButton, pressControl } from '../support/interactions';
import { mockApi, mockRoute } from '../support/mockApi';
import { renderScreen } from '../support/renderApp';

const clubId = SAMPLE_CLUB.id;
const groupId = SAMPLE_GROUP.id;

function mockClub(changes = {}) {
  mockRoute('get', `/clubs/${clubId}`, { ...SAMPLE_OWNED_CLUB, ...changes });
}

describe('club page', () => {
  it('updates the photo counter when the pager changes page', async () => {
    await renderScreen('Club', { clubId });

    fireEvent(await screen.findByTestId('pager'), 'pageSelected', { nativeEvent: { position: 1 } });

    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  });

  it('offers the waitlist for a full group', async () => {
    mockClub({ groups: [{ ...SAMPLE_GROUP, remainingCapacity: 0 }] });

    await renderScreen('Club', { clubId });

    expect(
      await screen.findByRole('button', { name: 'Join waitlist: Dolphins' }),
    ).toBeOnTheScreen();
  });

  it('applies to the individual offer from the Individual lessons button', async () => {
    await renderScreen('Club', { clubId });

    await pressButton('Individual lessons');

    await screen.findByRole('radio', { name: /Sofia Melnyk/ });
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Apply',
      params: { groupId: SAMPLE_INDIVIDUAL_OFFER.id },
    });
  });

  it('shares the deep link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderScreen('Club', { clubId });

    await pressButton('Share');

    expect(share).toHaveBeenCalledWith({
      message: `Dnipro Swim School on Gurtok: gurtok://clubs/${clubId}`,
    });
  });
});

describe('club editor', () => {
  it('creates a club with catalog and custom activities', async () => {
    const bodies = mockRoute('post', '/clubs', SAMPLE_OWNED_CLUB);
    await renderScreen('MyClubs');
    await pressButton('Create club');
    await pressControl('checkbox', 'Education');
    await pressControl('checkbox', 'Chess');
    await fillFields({ 'Club name': 'Gambit', 'Other activities': 'Go, Draughts,' });

    await pressButton('Continue');

    await waitFor(() =>
      expect(bodies).toMatchObject([
        { name: 'Gambit', activityAreas: ['chess', 'Go', 'Draughts'] },
      ]),
    );
  });

  it('disables Publish while a required step is incomplete', async () => {
    mockClub({
      published: false,
      completion: {
        completedStepCount: 6,
        totalStepCount: 7,
        requiredSteps: ['location'],
        recommendedSteps: [],
      },
    });

    await renderScreen('ClubEditor', { clubId });

    expect(await screen.findByRole('button', { name: 'Publish' })).toBeDisabled();
    expect(screen.getByText('To appear in Discover, add: an address')).toBeOnTheScreen();
  });

  it('hides the owner actions from another coach', async () => {
    mockClub({ coachRole: 'coach' });

    await renderScreen('ClubEditor', { clubId });

    await screen.findByText('Only the owner can change them');
    expect(
      screen.queryByRole('button', { name: /Unpublish|Delete club|Payment details/ }),
    ).toBeNull();
  });

  it('sends only the fields of the edited section', async () => {
    const bodies = mockRoute('patch', '/clubs/:id', SAMPLE_OWNED_CLUB);
    await renderScreen('ClubSectionEditor', { clubId, section: 'rules' });
    await fillFields({ 'Rules text': 'Bring a cap.' });

    await pressButton('Save');

    await waitFor(() => expect(bodies).toEqual([{ rulesText: 'Bring a cap.' }]));
  });
});

describe('groups', () => {
  it('sends an id for a kept slot and none for an added slot', async () => {
    const bodies = mockRoute('patch', '/groups/:id', SAMPLE_GROUP);
    await renderScreen('Groups', { clubId });
    await pressButton('Edit: Dolphins');
    await pressButton('Remove class 1');
    await pressButton('Add a class');

    await pressButton('Save');

    await waitFor(() =>
      expect(bodies[0]?.slots).toEqual([
        { id: 'slot-2', weekday: 3, startTime: '17:00', durationMin: 60 },
        { weekday: 5, startTime: '17:00', durationMin: 60 },
      ]),
    );
  });

  it('prefills a new group from initialValues', async () => {
    await renderScreen('GroupEditor', { clubId, initialValues: { name: 'Sharks' } });

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Sharks');
  });

  it('creates an individual offer without capacity and slots', async () => {
    const bodies = mockRoute('post', '/groups', SAMPLE_INDIVIDUAL_OFFER);
    await renderScreen('GroupEditor', { clubId, groupType: 'individual' });
    await fillFields({ 'Age from': '7', 'Age to': '17', 'Price per lesson': '450,50' });

    await pressButton('Save');

    await waitFor(() =>
      expect(bodies).toMatchObject([
        { groupType: 'individual', capacity: null, slots: [], priceMinor: 45_050 },
      ]),
    );
  });

  it('sends an empty visit count as unlimited', async () => {
    const bodies = mockRoute('post', '/pass-types');
    await renderScreen('PassTypeEditor', { clubId, groupId });
    await fillFields({ Name: 'Month', Price: '2000' });

    await pressButton('Save');

    await waitFor(() =>
      expect(bodies).toEqual([
        { groupId, name: 'Month', visits: null, validDays: 30, priceMinor: 200_000 },
      ]),
    );
  });
});

describe('photos', () => {
  it('crops and compresses a photo before the upload', async () => {
    const bodies = mockRoute('post', '/clubs/:id/photos');
    const createFormDataPart = jest.spyOn(nativeAdapters.files, 'createFormDataPart');
    await renderScreen('ClubEditor', { clubId });
    await pressButton('Add photo');

    await pressButton('Choose from library');

    await waitFor(() => expect(bodies).toHaveLength(1));
    expect(openCropper).toHaveBeenCalledWith(
      expect.objectContaining({ path: 'file:///library.jpg', width: 1600, height: 1200 }),
    );
    expect(ImageCompressor.compress).toHaveBeenCalledWith(
      'file:///cropped.jpg',
      expect.objectContaining({ maxWidth: 1600 }),
    );
    expect(createFormDataPart).toHaveBeenCalledWith(
      expect.objectContaining({ uri: 'file:///compressed.jpg' }),
    );
  });

  it('returns null from the adapter when the cropper is cancelled', async () => {
    jest
      .mocked(openCropper)
      .mockRejectedValueOnce(Object.assign(new Error('Cancelled'), { code: 'E_PICKER_CANCELLED' }));
    const options = {
      width: 1,
      height: 1,
      hasCircleOverlay: false,
      title: '',
      confirmLabel: '',
      cancelLabel: '',
    };

    expect(await nativeAdapters.photoEditor.cropImage('file:///library.jpg', options)).toBeNull();
  });

  it('retries a failed upload', async () => {
    mockApi.use(
      createErrorHandler('post', '/clubs/:id/photos', 429, {
        code: 'rate_limited',
        message: 'Too many attempts',
      }),
    );
    await renderScreen('ClubEditor', { clubId });
    await pressButton('Add photo');
    await pressButton('Take a photo');
    await screen.findByText('Photo not uploaded');
    const bodies = mockRoute('post', '/clubs/:id/photos');

    await pressButton('Retry');

    await waitFor(() => expect(bodies).toHaveLength(1));
    expect(screen.queryByText('Photo not uploaded')).toBeNull();
  });

  it('links to the settings when the camera permission is denied', async () => {
    (requestCameraPermissionsAsync as jest.Mock).mockResolvedValueOnce({ granted: false });
    const openSettings = jest.spyOn(nativeAdapters.system, 'openSettings').mockResolvedValue();
    await renderScreen('ClubEditor', { clubId });
    await pressButton('Add photo');
    await pressButton('Take a photo');

    await pressButton('Open settings');

    await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
  });

  it('moves the new cover to the first index', async () => {
    const bodies = mockRoute('put', '/clubs/:id/photos/order');
    await renderScreen('ClubEditor', { clubId });
    await pressButton('Photo 2 of 2');

    await pressButton('Make it the cover');

    await waitFor(() => expect(bodies).toEqual([{ photoIds: ['photo-2', 'photo-1'] }]));
  });

  it('uploads a profile photo with a circular crop', async () => {
    const bodies = mockRoute('put', '/me/photo');
    await renderScreen('Home', { screen: 'Profile' });
    await pressButton('Change profile photo');

    await pressButton('Take a photo');

    await waitFor(() => expect(bodies).toHaveLength(1));
    expect(openCropper).toHaveBeenCalledWith(
      expect.objectContaining({ cropperCircleOverlay: true }),
    );
  });
});
