import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { SAMPLE_CLUB } from '@/dev/mockApi/clubs';
import { createErrorHandler } from '@/dev/mockApi/handlers';
import {
  SAMPLE_EXPORT_BYTES,
  SAMPLE_IMPORT_PREVIEW,
  SAMPLE_IMPORT_TARGET,
} from '@/dev/mockApi/spreadsheets';

import { fillField, pressButton, pressControl } from '../support/interactions';
import { mockApi, mockRoute } from '../support/mockApi';
import { renderScreen } from '../support/renderApp';

const CLUB_PARAMS = { clubId: SAMPLE_CLUB.id };
const PREVIEW_PATH = '/clubs/:id/imports/preview';
const UNKNOWN_GROUP = { sourceName: 'Whales', rowCount: 14, target: null };

const appendSpy = jest.spyOn(FormData.prototype, 'append');
beforeEach(() => appendSpy.mockClear());

function listSentOptions() {
  return appendSpy.mock.calls
    .filter(([name]) => name === 'options')
    .map(([, json]) => JSON.parse(json));
}

function mockPreview(changes) {
  mockRoute('post', PREVIEW_PATH, { ...SAMPLE_IMPORT_PREVIEW, ...changes });
}

async function pickFile() {
  await renderScreen('ImportStudents', CLUB_PARAMS);
  await pressButton('Choose a file');
}

async function openPreview(changes = {}) {
  mockPreview(changes);
  await pickFile();
  await pressButton('Continue');
}

describe('import', () => {
  it('imports the picked file', async () => {
    await openPreview();

    await pressButton('Import 1 student');

    expect(await screen.findByText('1 student imported')).toBeOnTheScreen();
    expect(listSentOptions()).toContainEqual({ skipsFaultyRows: false });
  });

  it('refuses a file over 5 MB before the upload', async () => {
    getDocumentAsync.mockResolvedValueOnce({
      assets: [{ uri: 'file:///a.csv', name: 'a.csv', size: 6_000_000 }],
    });

    await pickFile();

    expect(await screen.findByText(/The file is larger than 5 MB/)).toBeOnTheScreen();
  });

  it('offers another file when the server refuses this one', async () => {
    mockApi.use(
      createErrorHandler('post', PREVIEW_PATH, 422, {
        code: 'import_file_empty',
        message: 'The file has no rows',
      }),
    );

    await pickFile();

    expect(await screen.findByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
    expect(screen.getByText('The file has no rows')).toBeOnTheScreen();
  });

  it('moves a field to the corrected column', async () => {
    await pickFile();
    await pressButton(/Сума/);

    await pressControl('radio', 'Debt');

    await waitFor(() =>
      expect(listSentOptions()).toContainEqual({
        columnFields: ['name', 'ignored', 'openingDebt'],
      }),
    );
  });

  it('assigns an unknown group to the chosen target', async () => {
    await openPreview({ groups: [UNKNOWN_GROUP] });
    await pressButton(/Whales/);

    await pressControl('radio', /Dolphins/);

    await waitFor(() =>
      expect(listSentOptions()).toContainEqual({
        groupAssignments: [{ sourceName: 'Whales', groupId: SAMPLE_IMPORT_TARGET.groupId }],
      }),
    );
  });

  it('refreshes the preview after an unknown group is created', async () => {
    await openPreview({ groups: [UNKNOWN_GROUP] });
    await pressButton(/Whales/);
    await pressButton('Create a new group');
    await screen.findByDisplayValue('Whales');
    await fillField('Age from', '6');
    await fillField('Age to', '9');
    await fillField('Price', '900');
    const target = { ...SAMPLE_IMPORT_TARGET, name: 'Whales', memberCount: 14, capacity: 14 };
    mockPreview({ groups: [{ ...UNKNOWN_GROUP, target }] });

    await pressButton('Save');

    expect(await screen.findByText('14 of 14 spots')).toBeOnTheScreen();
  });

  it('continues with the next sheet after an import', async () => {
    const sheetNames = ['Dolphins', 'Whales'];
    await openPreview({ layout: { ...SAMPLE_IMPORT_PREVIEW.layout, sheetNames } });
    await pressButton('Import 1 student');

    await pressButton(/Import the next sheet/);

    await screen.findByRole('button', { name: 'Continue', disabled: false, busy: false });
    expect(listSentOptions().at(-1)).toEqual({ sheetIndex: 1 });
  });

  it('disables the import while a group is over capacity', async () => {
    await openPreview({ targets: [{ ...SAMPLE_IMPORT_TARGET, isOverCapacity: true }] });

    expect(await screen.findByRole('button', { name: 'Import 1 student' })).toBeDisabled();
  });

  it('skips faulty rows after a confirmation', async () => {
    const rowCounts = { new: 1, existing: 0, faulty: 2 };
    await openPreview({ summary: { ...SAMPLE_IMPORT_PREVIEW.summary, rowCounts } });
    await pressButton('Import 1 student');
    await screen.findByText('Leave out 2 rows?');

    await pressButton('Import the rest');

    await screen.findByText('1 student imported');
    expect(listSentOptions()).toContainEqual({ skipsFaultyRows: true });
  });

  it('returns to the previous step on Back', async () => {
    await openPreview();

    await pressButton('Back');

    expect(await screen.findByText('Step 2 of 3 · Columns')).toBeOnTheScreen();
  });
});

describe('family invitations', () => {
  const shareSpy = jest.spyOn(Share, 'share');
  beforeEach(() => shareSpy.mockReset().mockResolvedValue({ action: 'sharedAction' }));

  it('shares a new code for the pressed student', async () => {
    await renderScreen('InviteFamilies', CLUB_PARAMS);

    await pressButton('Invite the family: Lina Boiko');

    await waitFor(() => expect(shareSpy).toHaveBeenCalled());
    expect(shareSpy.mock.lastCall[0].message).toContain('Lina Boiko');
  });

  it('asks before it replaces a sent code', async () => {
    await renderScreen('InviteFamilies', CLUB_PARAMS);

    await pressButton('Invite the family: Taras Hnatiuk');

    expect(await screen.findByText('Send a new code?')).toBeOnTheScreen();
    expect(shareSpy).not.toHaveBeenCalled();
  });
});

describe('export', () => {
  it('writes the downloaded bytes to a file and shares it', async () => {
    await renderScreen('ExportData', CLUB_PARAMS);

    await pressButton('Share: Payments');

    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    expect(shareAsync.mock.lastCall[0]).toMatch(/^file:\/\/\/cache\/Payments \d{4}-\d\d\.xlsx$/);
    expect([...File.prototype.write.mock.lastCall[0]]).toEqual(SAMPLE_EXPORT_BYTES);
  });

  it('shows the message of a refused download', async () => {
    mockApi.use(
      createErrorHandler('get', '/clubs/:id/exports/roster', 403, {
        code: 'forbidden',
        message: 'No access',
      }),
    );
    await renderScreen('ExportData', CLUB_PARAMS);

    await pressButton('Share: Students');

    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });
});
