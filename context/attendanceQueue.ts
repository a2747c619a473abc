import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

import { getMarkKey } from '@/api/attendanceCache';
import type { MarkInput, SheetSession } from '@/api/generated/api.schemas';

/** A mark with the names that describe it once its sheet is no longer cached. */
export interface PendingMark
  extends MarkInput, Pick<SheetSession, 'groupName' | 'startsAt' | 'timeZone'> {
  participantName: string;
}

export interface RejectedMark extends PendingMark {
  /** The server's reason, for the user. */
  message: string;
}

export interface AttendanceQueue {
  pendingMarks: PendingMark[];
  rejectedMarks: RejectedMark[];
}

/** Part of the storage key, so that no release misreads or overwrites a queue of another format. */
const QUEUE_FORMAT_VERSION = 1;

export const EMPTY_QUEUE: AttendanceQueue = { pendingMarks: [], rejectedMarks: [] };

/** Mirrors the stored queues by user id. It changes only after a write has succeeded. */
export const attendanceQueueStore = createStore<Record<string, AttendanceQueue>>(() => ({}));

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs storage operations one at a time, so that a save during an upload overwrites nothing. */
function runSerially(operation: () => Promise<void>): Promise<void> {
  const result = lastOperation.then(operation);
  lastOperation = Promise.allSettled([result]);
  return result;
}

function getStorageKey(userId: string): string {
  return `attendance-queue:v${QUEUE_FORMAT_VERSION}:${userId}`;
}

async function readQueue(userId: string): Promise<AttendanceQueue> {
  const json = await AsyncStorage.getItem(getStorageKey(userId));
  return json ? (JSON.parse(json) as AttendanceQueue) : EMPTY_QUEUE;
}

function updateQueue(
  userId: string,
  getNextQueue: (queue: AttendanceQueue) => AttendanceQueue,
): Promise<void> {
  return runSerially(async () => {
    const queue = getNextQueue(await readQueue(userId));
    const isEmpty = queue.pendingMarks.length === 0 && queue.rejectedMarks.length === 0;
    if (isEmpty) await AsyncStorage.removeItem(getStorageKey(userId));
    else await AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(queue));
    attendanceQueueStore.setState({ [userId]: queue });
  });
}

function excludeMarks<Mark extends MarkInput>(
  marks: Mark[],
  excludedMarks: MarkInput[],
  getKey: (mark: MarkInput) => string = getMarkKey,
): Mark[] {
  const excludedKeys = new Set(excludedMarks.map(getKey));
  return marks.filter((mark) => !excludedKeys.has(getKey(mark)));
}

function getVersionKey(input: MarkInput): string {
  return `${getMarkKey(input)}:${input.mark}:${input.markedAt}`;
}

export function loadQueue(userId: string): Promise<void> {
  return runSerially(async () => {
    attendanceQueueStore.setState({ [userId]: await readQueue(userId) });
  });
}

/** Resolves once `marks` are stored. They replace earlier marks of the same students and sessions. */
export function enqueueMarks(userId: string, marks: PendingMark[]): Promise<void> {
  return updateQueue(userId, (queue) => ({
    pendingMarks: [...excludeMarks(queue.pendingMarks, marks), ...marks],
    rejectedMarks: excludeMarks(queue.rejectedMarks, marks),
  }));
}

/** Removes exactly the versions in `sentMarks`: a mark that was changed meanwhile stays pending. */
export function dequeueMarks(
  userId: string,
  sentMarks: PendingMark[],
  rejectedMarks: RejectedMark[],
): Promise<void> {
  return updateQueue(userId, (queue) => {
    const pendingMarks = excludeMarks(queue.pendingMarks, sentMarks, getVersionKey);
    return {
      pendingMarks,
      rejectedMarks: [
        ...excludeMarks(queue.rejectedMarks, sentMarks),
        ...excludeMarks(rejectedMarks, pendingMarks),
      ],
    };
  });
}

export function dismissRejectedMarks(userId: string, marks: RejectedMark[]): Promise<void> {
  return updateQueue(userId, (queue) => ({
    ...queue,
    rejectedMarks: excludeMarks(queue.rejectedMarks, marks),
  }));
}

export function clearQueue(userId: string): Promise<void> {
  return updateQueue(userId, () => EMPTY_QUEUE);
}
