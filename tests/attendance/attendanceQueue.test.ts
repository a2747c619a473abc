import { focusManager, onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import type { MarkInput, RecordAttendanceInput } from '@/api/generated/api.schemas';
import { getGetAttendanceSheetQueryKey } from '@/api/generated/attendance';
import { createQueryClient } from '@/api/queryClient';
import { saveTokens, tokenStore } from '@/api/tokens';
import { attendanceQueueStore, enqueueMarks, loadQueue } from '@/context/attendanceQueue';
import { startAttendanceUploads } from '@/context/attendanceUpload';
import { ATTENDANCE_SHEET, SHEET_SESSION } from '@/dev/mockApi/attendance';
import { createErrorHandler, createHandler, MOCK_API_URL } from '@/dev/mockApi/handlers';

import { createTokens, mockApi, USER_ID } from '../support/mockApi';

const UNAUTHORIZED_ERROR = { code: 'unauthorized', message: 'Sign in to continue' };

let sentBatches: MarkInput[][];
let stopUploads: (() => void) | undefined;

function createPendingMark(mark, membershipId = 'membership-anna') {
  const { id: sessionId, groupName, startsAt, timeZone } = SHEET_SESSION;
  return {
    sessionId,
    membershipId,
    mark,
    markedAt: startsAt,
    participantName: 'Anna',
    groupName,
    startsAt,
    timeZone,
  };
}

/** Records each batch. The first one gets the response of `respondFirst`, if that returns one. */
function recordBatches(respondFirst: () => unknown = () => undefined) {
  mockApi.use(
    http.put<never, RecordAttendanceInput>(`${MOCK_API_URL}/attendance`, async ({ request }) => {
      const { marks } = await request.json();
      sentBatches.push(marks);
      const firstResponse = sentBatches.length === 1 && (await respondFirst());
      if (firstResponse instanceof Response) return firstResponse;
      return HttpResponse.json({ results: marks.map(() => ({ status: 'applied' })) });
    }),
  );
}

function startUploads(queryClient = createQueryClient()) {
  stopUploads = startAttendanceUploads(USER_ID, queryClient);
}

function getQueue() {
  return attendanceQueueStore.getState()[USER_ID];
}

function waitUntil(assertion) {
  return waitFor(assertion, { timeout: 15_000 });
}

function waitForEmptyQueue() {
  return waitUntil(() => expect(getQueue()?.pendingMarks).toEqual([]));
}

beforeEach(async () => {
  sentBatches = [];
  recordBatches();
  await saveTokens(createTokens());
  await enqueueMarks(USER_ID, [createPendingMark('absent')]);
});

afterEach(() => stopUploads?.());

it('sends the stored marks at start-up', async () => {
  attendanceQueueStore.setState({}, true);

  startUploads();

  await waitForEmptyQueue();
  expect(sentBatches).toEqual([
    [
      {
        sessionId: 'session-juniors',
        membershipId: 'membership-anna',
        mark: 'absent',
        markedAt: '2025-01-13T15:00:00.000Z',
      },
    ],
  ]);
});

it("sends only a student's latest mark on reconnect", async () => {
  onlineManager.setOnline(false);
  startUploads();
  await enqueueMarks(USER_ID, [createPendingMark('present')]);
  await new Promise(setImmediate);

  onlineManager.setOnline(true);

  await waitForEmptyQueue();
  expect(sentBatches).toMatchObject([[{ mark: 'present' }]]);
});

it('replays an identical batch after a lost response', async () => {
  recordBatches(() => HttpResponse.error());
  startUploads();
  await waitUntil(() => expect(onlineManager.isOnline()).toBe(false));

  onlineManager.setOnline(true);

  await waitForEmptyQueue();
  expect(sentBatches).toEqual([sentBatches[0], sentBatches[0]]);
});

it.each([500, 429, 403])(
  'retries on foreground after a %i without an error code',
  async (status) => {
    recordBatches(() => new HttpResponse(null, { status }));
    startUploads();

    await waitUntil(() => {
      focusManager.setFocused(!focusManager.isFocused());
      expect(getQueue()).toEqual({ pendingMarks: [], rejectedMarks: [] });
    });

    expect(sentBatches).toHaveLength(2);
  },
);

it('sends a mark that was changed during an upload', async () => {
  recordBatches(() => enqueueMarks(USER_ID, [createPendingMark('present')]));

  startUploads();

  await waitForEmptyQueue();
  expect(sentBatches).toMatchObject([[{ mark: 'absent' }], [{ mark: 'present' }]]);
});

it('splits a long queue into batches', async () => {
  const marks = Array.from({ length: 249 }, (_value, index) =>
    createPendingMark('present', `membership-${index}`),
  );
  await enqueueMarks(USER_ID, marks);

  startUploads();

  await waitForEmptyQueue();
  expect(sentBatches.map((batch) => batch.length)).toEqual([200, 50]);
});

it('sends the marks again after refreshing an expired token', async () => {
  recordBatches(() => HttpResponse.json(UNAUTHORIZED_ERROR, { status: 401 }));
  mockApi.use(createHandler('post', '/auth/refresh', () => createTokens({ version: 2 })));

  startUploads();

  await waitForEmptyQueue();
  expect(sentBatches).toHaveLength(2);
});

it('keeps the marks after a forced sign-out', async () => {
  recordBatches(() => HttpResponse.json(UNAUTHORIZED_ERROR, { status: 401 }));
  mockApi.use(createErrorHandler('post', '/auth/refresh', 401, UNAUTHORIZED_ERROR));

  startUploads();

  await waitUntil(() => expect(tokenStore.getState().tokens).toBeNull());
  await loadQueue(USER_ID);
  expect(getQueue()?.pendingMarks).toHaveLength(1);
});

it("sends only the signed-in account's marks", async () => {
  const userId = 'another-user';
  await saveTokens(createTokens({ userId }));
  await enqueueMarks(userId, [createPendingMark('excused')]);

  startUploads();
  const stopOtherUploads = startAttendanceUploads(userId, createQueryClient());

  await waitUntil(() => expect(attendanceQueueStore.getState()[userId]?.pendingMarks).toEqual([]));
  stopOtherUploads();
  expect(sentBatches).toMatchObject([[{ mark: 'excused' }]]);
});

it('rejects the marks of a batch that the API refuses with 403', async () => {
  const message = 'You are not a coach of this club';
  recordBatches(() => HttpResponse.json({ code: 'mark_not_coach', message }, { status: 403 }));

  startUploads();

  await waitForEmptyQueue();
  expect(getQueue()?.rejectedMarks).toMatchObject([{ participantName: 'Anna', message }]);
});

it('writes an uploaded mark to the cached sheet', async () => {
  const queryClient = createQueryClient();
  const queryKey = getGetAttendanceSheetQueryKey(SHEET_SESSION.id);
  queryClient.setQueryData(queryKey, ATTENDANCE_SHEET);

  startUploads(queryClient);

  await waitForEmptyQueue();
  expect(queryClient.getQueryData(queryKey)).toHaveProperty('items.0.mark', 'absent');
});
