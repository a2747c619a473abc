import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { FlatList, ScrollView } from 'react-native';

import type { MarkInput, MarkResults, RecordAttendanceInput } from '@/api/generated/api.schemas';
import { QUERY_CACHE_STORAGE_KEY } from '@/api/queryPersistence';
import { saveTokens } from '@/api/tokens';
import { navigationRef } from '@/app/navigation/navigationRef';
import {
  ATTENDANCE_SHEET,
  createRoster,
  createStudentSummary,
  SHEET_SESSION,
} from '@/dev/mockApi/attendance';
import {
  createErrorHandler,
  createHandler,
  createNetworkErrorHandler,
} from '@/dev/mockApi/handlers';
import { getToday } from '@/utils/dates';

import {
  fillField,
  pressButton,
  pressControl,
  pressElement,
  pressLabel,
  pressText,
} from '../support/interactions';
import { mockApi, mockRoute } from '../support/mockApi';
import { renderApp, renderScreen } from '../support/renderApp';

const COACH = { roles: ['coach'] };
const SERVER_ERROR = { code: 'internal_error', message: 'The server failed' };
const SHEET_PARAMS = { sessionId: SHEET_SESSION.id };
const STUDENT_PARAMS = { membershipId: 'membership-anna', participantName: 'Anna Bondar' };

const mockOnRowRender = jest.fn();

// Every row renders one Avatar, so a Profiler around it reports the renders of each row.
jest.mock('@/components/ui/Avatar', () => {
  const { Profiler } = require('react');
  const { Avatar } = jest.requireActual('@/components/ui/Avatar');
  return {
    Avatar: (props) => (
      <Profiler id={props.name} onRender={(name) => mockOnRowRender(name)}>
        <Avatar {...props} />
      </Profiler>
    ),
  };
});
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

async function switchClub(clubName) {
  await pressButton(/Dnipro Swim School/);
  await pressControl('radio', clubName);
}

function openSheet() {
  return act(async () => navigationRef.navigate('AttendanceSheet', SHEET_PARAMS));
}

function waitUntilPersisted(queryPath) {
  return waitFor(async () =>
    expect(await AsyncStorage.getItem(QUERY_CACHE_STORAGE_KEY)).toContain(queryPath),
  );
}

async function renderUntilSheetsPersisted() {
  await renderApp(COACH);
  await waitUntilPersisted('/attendance/sheets');
}

describe('attendance sheet', () => {
  it('shows saved marks, debts, warnings and absence notices', async () => {
    await renderScreen('AttendanceSheet', SHEET_PARAMS, COACH);

    expect(await screen.findByLabelText('Anna Bondar: Present')).toBeChecked();
    expect(screen.getByLabelText('Maksym Lysenko: Excused')).toBeChecked();
    for (const text of [
      '5 visits left',
      'Debt 700 ₴',
      'Rules not signed',
      'Absent twice',
      '1 visit left',
      'Reported: Flu',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('re-renders one row for a toggle', async () => {
    await renderScreen('AttendanceSheet', SHEET_PARAMS, COACH);
    await waitUntilPersisted('/sessions/session-juniors/attendance');
    const toggle = await screen.findByLabelText('Ivanna Kravets: Present');
    mockOnRowRender.mockClear();

    await pressElement(toggle);

    expect(mockOnRowRender.mock.calls).toEqual([['Ivanna Kravets']]);
    expect(screen.getByText('2 of 4 present')).toBeOnTheScreen();
  });

  it('sends only the changed marks', async () => {
    const sentMarks: MarkInput[] = [];
    mockApi.use(
      createHandler<MarkResults, RecordAttendanceInput>('put', '/attendance', ({ body }) => {
        sentMarks.push(...body.marks);
        return { results: body.marks.map((mark) => ({ ...mark, status: 'applied' })) };
      }),
    );
    await renderScreen('AttendanceSheet', SHEET_PARAMS, COACH);

    await pressLabel('Ivanna Kravets: Absent');
    await pressText('Mark all present');
    await pressText('Save attendance');

    await waitFor(() =>
      expect(sentMarks).toMatchObject([
        { membershipId: 'membership-danylo', mark: 'present' },
        { membershipId: 'membership-ivanna', mark: 'absent' },
        { membershipId: 'membership-maksym', mark: 'excused' },
      ]),
    );
  });

  it('allows only excused before the day of the class', async () => {
    const session = { ...SHEET_SESSION, id: 'session-future', date: '2099-01-01' };
    mockRoute('get', '/sessions/:id/attendance', { ...ATTENDANCE_SHEET, session });

    await renderScreen('AttendanceSheet', { sessionId: session.id }, COACH);

    expect(await screen.findByLabelText('Ivanna Kravets: Present')).toBeDisabled();
    expect(screen.getByLabelText('Ivanna Kravets: Excused')).toBeEnabled();
  });

  it('asks before discarding unsaved marks', async () => {
    await renderScreen('AttendanceSheet', SHEET_PARAMS, COACH);
    await pressLabel('Ivanna Kravets: Absent');

    await pressLabel('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps the marks on screen when the device cannot store them', async () => {
    await renderUntilSheetsPersisted();
    await openSheet();
    await pressLabel('Ivanna Kravets: Absent');
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Storage is unavailable'));

    await pressText('Save attendance');

    expect(await screen.findByText(/could not be stored on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Ivanna Kravets: Absent')).toBeChecked();
  });

  it('shows a rejected mark with its reason', async () => {
    const results = [{ status: 'rejected', message: 'This class was cancelled' }];
    mockRoute('put', '/attendance', { results });
    await renderScreen('AttendanceSheet', SHEET_PARAMS, COACH);

    await pressText('Save attendance');
    await screen.findByText(/1 mark was not saved/);
    await openSheet();

    expect(
      await screen.findByText('Maksym Lysenko (excused). This class was cancelled.'),
    ).toBeOnTheScreen();
  });
});

describe('offline use', () => {
  it('opens a never opened sheet after a cold start without a network', async () => {
    await renderUntilSheetsPersisted();
    screen.unmount();
    mockApi.use(createNetworkErrorHandler());

    await renderScreen('AttendanceSheet', SHEET_PARAMS, COACH);

    expect(await screen.findByText(/^Offline, last updated \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Anna Bondar: Present')).toBeChecked();
  });

  it('shows waiting marks on the Manage tab without a dashboard', async () => {
    mockApi.use(
      createErrorHandler('get', '/me/dashboard', 500, SERVER_ERROR),
      createErrorHandler('put', '/attendance', 500, SERVER_ERROR),
    );
    await renderScreen('AttendanceSheet', SHEET_PARAMS, COACH);

    await pressText('Save attendance');

    await screen.findByText(SERVER_ERROR.message);
    expect(screen.getByText('1 mark waiting to be sent')).toBeOnTheScreen();
  });

  it('opens the prefetched sheet of a session whose details fail to load', async () => {
    mockApi.use(createErrorHandler('get', '/sessions/:id', 500, SERVER_ERROR));
    await renderScreen('Session', SHEET_PARAMS, COACH);
    await screen.findByText(SERVER_ERROR.message);

    await pressText('Mark attendance');

    expect(await screen.findByLabelText('Anna Bondar: Present')).toBeChecked();
  });

  it('returns to the cached club after a switch to an uncached one', async () => {
    await renderApp(COACH);
    await screen.findByText('Mark attendance');
    mockApi.use(createNetworkErrorHandler());
    await switchClub(/Gambit Chess Club/);
    await screen.findByText(/^No connection/);

    await switchClub(/Dnipro Swim School/);

    expect(await screen.findByText('Mark attendance')).toBeOnTheScreen();
  });

  it('deletes the stored cache on sign-out', async () => {
    await renderUntilSheetsPersisted();

    await act(() => saveTokens(null));

    await waitFor(async () =>
      expect(await AsyncStorage.getItem(QUERY_CACHE_STORAGE_KEY)).toBeNull(),
    );
  });

  it("lists today's prefetched sheets", async () => {
    const session = { ...SHEET_SESSION, date: getToday(SHEET_SESSION.timeZone) };
    const items = [
      { session, entries: [{ studentIndex: 0, mark: 'present' }, { studentIndex: 1 }] },
    ];
    mockRoute('get', '/attendance/sheets', {
      items,
      students: ATTENDANCE_SHEET.items,
    });

    await renderScreen('AttendanceSheets', undefined, COACH);

    expect(await screen.findByText('1 of 2 marked')).toBeOnTheScreen();
  });
});

describe('roster', () => {
  async function renderLargeRoster() {
    const students = Array.from({ length: 1_200 }, (_value, index) =>
      createStudentSummary(
        `membership-${index}`,
        `${index % 600 === 0 ? 'Zlata' : 'Anna'} ${index}`,
      ),
    );
    mockRoute('get', '/clubs/:id/roster', createRoster(students));
    await renderScreen('Roster', { clubId: 'club-rytm' }, COACH);
  }

  it('renders only the rows that enter the window while scrolling 1,200 students', async () => {
    const viewport = { width: 390, height: 200 };
    const rowHeight = 100;
    await renderLargeRoster();
    const rows = await screen.findAllByText(/^(Anna|Zlata) \d+$/);
    const list = screen.UNSAFE_getByType(FlatList).findByType(ScrollView);
    mockOnRowRender.mockClear();

    rows.forEach((row, index) => {
      const layout = { x: 0, y: index * rowHeight, width: viewport.width, height: rowHeight };
      fireEvent(row, 'layout', { nativeEvent: { layout } });
    });
    fireEvent(list, 'contentSizeChange', viewport.width, 1_200 * rowHeight);
    fireEvent.scroll(list, {
      nativeEvent: {
        contentOffset: { x: 0, y: 1_000 },
        contentSize: { width: viewport.width, height: 1_200 * rowHeight },
        layoutMeasurement: viewport,
      },
    });
    await screen.findByText('Anna 30');

    expect(mockOnRowRender.mock.calls.flat()).toEqual(
      Array.from({ length: 17 }, (_value, index) => `Anna ${15 + index}`),
    );
  });

  it('re-renders only newly matching rows while searching 1,200 students', async () => {
    await renderLargeRoster();
    const searchInput = await screen.findByLabelText('Search by name');
    mockOnRowRender.mockClear();

    for (const text of ['a', 'at', 'ata']) fireEvent.changeText(searchInput, text);

    expect(mockOnRowRender.mock.calls).toEqual([['Zlata 600']]);
    expect(screen.queryByText('Anna 1')).toBeNull();
  });

  it('matches the words of a name in any order and with any apostrophe', async () => {
    const students = ['Дар’я Коваль', 'Дарина Коваль'].map((name) =>
      createStudentSummary(name, name),
    );
    mockRoute('get', '/groups/:id/roster', createRoster(students));
    await renderScreen('Roster', { clubId: 'club-rytm', groupId: 'group-juniors' }, COACH);

    await fillField('Search by name', "ков дар'я");

    expect(screen.getByText('Дар’я Коваль')).toBeOnTheScreen();
    expect(screen.queryByText('Дарина Коваль')).toBeNull();
  });
});

describe('student page', () => {
  it('calls a guardian', async () => {
    await renderScreen('Student', STUDENT_PARAMS, COACH);

    await pressLabel('Call Oksana Bondar');

    expect(openURL).toHaveBeenCalledWith('tel:+380671234567');
  });

  it("shows the month's rate and calendar in the history", async () => {
    await renderScreen('Student', STUDENT_PARAMS, COACH);

    await pressText('History');

    expect(await screen.findByLabelText(/^3 \w+: Absent$/)).toBeOnTheScreen();
    expect(screen.getByText('75%')).toBeOnTheScreen();
  });

  it("keeps a note's text when saving fails offline", async () => {
    await renderScreen('ProgressNoteEditor', STUDENT_PARAMS, COACH);
    mockApi.use(createNetworkErrorHandler());
    await fillField('Note', 'Keeps the rhythm.');

    await pressText('Save note');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Keeps the rhythm.')).toBeOnTheScreen();
  });
});
