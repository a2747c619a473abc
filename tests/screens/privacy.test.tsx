import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureException } from '@sentry/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { nativeFiles } from '@/adapters/nativeFiles';
import { tokenStore } from '@/api/tokens';
import { navigationRef } from '@/app/navigation/navigationRef';
import { dequeueMarks } from '@/context/attendanceQueue';
import { chooseCity } from '@/context/location';
import { SAMPLE_USER } from '@/dev/mockApi/accounts';
import { SAMPLE_CLUB } from '@/dev/mockApi/clubs';
import { createErrorHandler } from '@/dev/mockApi/handlers';

import { pressText } from '../support/interactions';
import { mockApi, mockRoute, USER_ID } from '../support/mockApi';
import { renderScreen } from '../support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const clubId = SAMPLE_CLUB.id;

function mockPreview(preview) {
  mockRoute('get', '/me/deletion-preview', preview);
}

function storeRejectedMark(userId, participantName) {
  return dequeueMarks(
    userId,
    [],
    [{ sessionId: 'session', membershipId: 'member', participantName }],
  );
}

async function readDeviceStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('Privacy', () => {
  it('shares the downloaded data as a JSON file', async () => {
    const shareFile = jest.spyOn(nativeFiles, 'shareFile').mockResolvedValue();
    await renderScreen('Privacy');

    await pressText('Download my data');

    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    const [{ name, content }] = shareFile.mock.calls[0];
    expect(name).toBe('gurtok-data.json');
    expect(JSON.parse(Buffer.from(content).toString())).toEqual({ account: SAMPLE_USER });
  });

  it("displays the server's reason for a refused download", async () => {
    const error = { code: 'rate_limited', message: 'Too many requests' };
    mockApi.use(createErrorHandler('get', '/me/export', 429, error));
    await renderScreen('Privacy');

    await pressText('Download my data');

    expect(await screen.findByText('Too many requests')).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  it("signs out and clears the account's device data, but not another account's", async () => {
    await renderScreen('DeleteAccount');
    await act(async () => {
      await storeRejectedMark(USER_ID, 'Own Student');
      await storeRejectedMark('other-user', 'Other Student');
      chooseCity({ name: 'Львів', nameEn: 'Lviv', lat: 49.84, lng: 24.03 });
    });

    await pressText('Delete my account');
    await pressText('Delete permanently');

    expect(await screen.findByText('Create account')).toBeOnTheScreen();
    expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
    await waitFor(async () => expect(await readDeviceStorage()).not.toContain(USER_ID));
    expect(await readDeviceStorage()).not.toMatch(/Own Student|Lviv/);
    expect(await readDeviceStorage()).toContain('Other Student');
  });

  it('deletes downloaded files, picked files and cached images, but no font', async () => {
    const file = new File(Paths.cache, 'gurtok-data.json');
    const pickerDirectory = { name: 'DocumentPicker', delete: jest.fn() };
    const fontFile = Object.assign(new File(Paths.cache, 'ExponentAsset-1.ttf'), {
      delete: jest.fn(),
    });
    jest.mocked(Paths.cache.list).mockReturnValueOnce([file, pickerDirectory, fontFile]);
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
    await renderScreen('DeleteAccount');

    await pressText('Delete my account');
    await pressText('Delete permanently');

    await screen.findByText('Account deleted');
    expect(file.delete).toHaveBeenCalled();
    expect(pickerDirectory.delete).toHaveBeenCalled();
    expect(fontFile.delete).not.toHaveBeenCalled();
    expect(clearDiskCache).toHaveBeenCalled();
  });

  it('stays signed in and displays the reason after a refusal', async () => {
    const error = { code: 'account_owns_club', message: 'Transfer your clubs first' };
    mockApi.use(createErrorHandler('delete', '/me', 422, error));
    await renderScreen('DeleteAccount');

    await pressText('Delete my account');
    await pressText('Delete permanently');

    expect(await screen.findByText('Transfer your clubs first')).toBeOnTheScreen();
    expect(tokenStore.getState().claims.sub).toBe(USER_ID);
  });

  it('offers an owner the transfer instead of the deletion', async () => {
    mockPreview({
      ownedClubs: [{ id: clubId, name: 'Judo', otherCoachCount: 1 }],
      participants: [],
    });
    await renderScreen('DeleteAccount');
    await screen.findByText('You own 1 club');
    expect(screen.queryByText('Delete my account')).toBeNull();

    await pressText('Transfer club');

    await screen.findByText('Owner');
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Coaches', params: { clubId } });
  });
});

describe('Delete club', () => {
  it("closes the club's screens after the deletion", async () => {
    await renderScreen('Club', { clubId });
    await act(async () => navigationRef.navigate('DeleteClub', { clubId }));

    await pressText('Delete this club');
    await pressText('Delete permanently');

    await screen.findByText('Club deleted');
    expect(navigationRef.getRootState().routes).toMatchObject([{ name: 'Home' }]);
  });
});

describe('the error boundary', () => {
  it('reports a render error and offers a restart', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    mockPreview({});
    await renderScreen('DeleteAccount');

    await pressText('Restart the app');

    expect(captureException).toHaveBeenCalledWith(expect.any(TypeError));
    expect(reloadAppAsync).toHaveBeenCalled();
    consoleError.mockRestore();
  });
});
