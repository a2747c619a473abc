import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import { cacheUploadedMarks } from '@/api/attendanceCache';
import { ApiError } from '@/api/errors';
import type { MarkResult } from '@/api/generated/api.schemas';
import { recordAttendance } from '@/api/generated/attendance';
import { tokenStore } from '@/api/tokens';
import { i18n } from '@/locales/i18n';
import { showErrorToast } from '@/utils/toast';

import { attendanceQueueStore, dequeueMarks, loadQueue, type PendingMark } from './attendanceQueue';

const BATCH_MARK_COUNT = 200;
const RETRY_INTERVAL_MS = 20_000;

/** A retry cannot change these responses. One without `code` comes from a proxy, not the API. */
function isBatchRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    Boolean(error.code) &&
    (error.status === 403 || error.status === 422)
  );
}

async function sendBatch(batch: PendingMark[]): Promise<Pick<MarkResult, 'status' | 'message'>[]> {
  const marks = batch.map(({ sessionId, membershipId, mark, markedAt }) => ({
    sessionId,
    membershipId,
    mark,
    markedAt,
  }));
  try {
    return (await recordAttendance({ marks })).results;
  } catch (error) {
    if (!isBatchRefusal(error)) throw error;
    return batch.map(() => ({ status: 'rejected', message: error.message }));
  }
}

async function uploadBatch(
  userId: string,
  queryClient: QueryClient,
  batch: PendingMark[],
): Promise<void> {
  const results = await sendBatch(batch);
  const savedMarks = batch.filter((_mark, index) => !results[index]?.message);
  const rejectedMarks = batch.flatMap((mark, index) => {
    const message = results[index]?.message;
    return message ? [{ ...mark, message }] : [];
  });

  cacheUploadedMarks(queryClient, savedMarks);
  void queryClient.invalidateQueries();
  await dequeueMarks(userId, batch, rejectedMarks);
  if (rejectedMarks.length > 0) {
    showErrorToast(i18n.t('attendance.queue.rejectedToast', { count: rejectedMarks.length }));
  }
}

/** Returns no marks unless `userId` is signed in, so that none is sent with another user's token. */
function getNextBatch(userId: string): PendingMark[] {
  if (tokenStore.getState().claims?.sub !== userId) return [];
  return attendanceQueueStore.getState()[userId]?.pendingMarks.slice(0, BATCH_MARK_COUNT) ?? [];
}

/**
 * Sends the queue of `userId` at start-up, after each save, on reconnect and on foreground, and
 * retries periodically. Returns a function that stops the uploads.
 */
export function startAttendanceUploads(userId: string, queryClient: QueryClient): () => void {
  let isUploading = false;

  async function uploadQueue(): Promise<void> {
    if (isUploading) return;
    isUploading = true;
    try {
      for (let batch = getNextBatch(userId); batch.length > 0; batch = getNextBatch(userId)) {
        await uploadBatch(userId, queryClient, batch);
      }
    } catch (error) {
      // After a failed request the marks stay queued for the next attempt.
      if (!(error instanceof ApiError)) throw error;
    } finally {
      isUploading = false;
    }
  }

  const unsubscribeFunctions = [attendanceQueueStore, onlineManager, focusManager].map((source) =>
    source.subscribe(uploadQueue),
  );
  const retryTimer = setInterval(uploadQueue, RETRY_INTERVAL_MS);
  void loadQueue(userId);

  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    clearInterval(retryTimer);
  };
}
