import { useEffect, useSyncExternalStore } from 'react';
import { z } from 'zod';

import { NotificationType } from '@/api/generated/api.schemas';
import { useMarkNotificationRead } from '@/api/generated/notifications';
import { useAdapters } from '@/context/adapters';
import { useUserId } from '@/context/auth';

import { openNotificationTarget } from './openNotificationTarget';
import { navigationRef } from '../navigation/navigationRef';

/** The platform may drop null fields when it stores a notification's data. */
const nullableTextSchema = z.string().nullable().default(null);

const pressDataSchema = z.object({
  userId: z.string(),
  id: z.string(),
  type: z.enum(NotificationType),
  target: z.object({
    subjectId: z.string(),
    clubId: nullableTextSchema,
    participantId: nullableTextSchema,
    membershipId: nullableTextSchema,
    sessionId: nullableTextSchema,
    date: nullableTextSchema,
  }),
});

function subscribeToNavigationState(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}

function areSignedInScreensMounted(): boolean {
  return (
    navigationRef.isReady() && Boolean(navigationRef.getRootState()?.routeNames.includes('Inbox'))
  );
}

/** Opens a pressed notification's screen. After a cold start it first waits for the navigator. */
export function useNotificationPresses(): void {
  const { notifications } = useAdapters();
  const userId = useUserId();
  const { mutate: markRead } = useMarkNotificationRead();
  const canNavigate = useSyncExternalStore(subscribeToNavigationState, areSignedInScreensMounted);

  useEffect(() => {
    if (!canNavigate) return undefined;
    return notifications.subscribeToPresses((data) => {
      const press = pressDataSchema.safeParse(data).data;
      if (!press || press.userId !== userId) return;
      markRead({ id: press.id });
      openNotificationTarget(press);
    });
  }, [canNavigate, markRead, notifications, userId]);
}
