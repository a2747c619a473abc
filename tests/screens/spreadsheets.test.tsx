import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { SAMPLE_CLUB } from '@/dev/mockApi/clubs';
import { createErrorHandler, createHandler } from '@/dev/mockApi/handlers';
import {
  SAMPLE_EXPORT_BYTES,
  SAMPLE_IMPORT_PREVIEW,
  SAMPLE_IMPORT_TARGET,
} from '@/dev/mockApi/spreadsheets';

import { mockApi } from '../support/mockApi';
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

function stubPreview(changes) {
  mockApi.use(
    createHandler('post', PREVIEW_PATH, () => ({ ...SAMPLE_IMPORT_PREVIEW, ...changes })),
  );
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false, busy: false });
  await act(async () => fireEvent.press(button));
}

async function pickFile() {
  await renderScreen('ImportStudents', CLUB_PARAMS);
  await pressButton('Choose a file');
}

async function openPreview(changes = {}) {
  stubPreview(changes);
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

    fireEvent.press(await screen.findByRole('radio', { name: 'Debt' }));

    await waitFor(() =>
      expect(listSentOptions()).toContainEqual({
        columnFields: ['name', 'ignored', 'openingDebt'],
      }),
    );
  });

  it('assigns an unknown group to the chosen target', async () => {
    await openPreview({ groups: [UNKNOWN_GROUP] });
    await pressButton(/Whales/);

    fireEvent.press(await screen.findByRole('radio', { name: /Dolphins/ }));

    await waitFor(() =>
      expect(listSentOptions()).toContainEqual({
        groupAssignments: [{ sourceName: 'Whales', groupId: SAMPLE_IMPORT_TARGET.groupId }],
      }),
    );
  });

  it('opens the group editor with the name of an unknown group', async () => {
    await openPreview({ groups: [UNKNOWN_GROUP] });
    await pressButton(/Whales/);

    await pressButton('Create a new group');

    expect(await screen.findByDisplayValue('Whales')).toBeOnTheScreen();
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
