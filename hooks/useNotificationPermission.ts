import { useQuery } from '@tanstack/react-query';

import type { NotificationPermission } from '@/adapters/types/notifications';
import { useAdapters } from '@/context/adapters';

interface NotificationPermissionState {
  /** Undefined until it has been read. */
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
}

/** Reads the permission again on each return to the foreground, e.g. from the system settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useAdapters();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
  });

  async function requestPermission(): Promise<void> {
    await notifications.requestPermission();
    await refetch();
  }

  return { permission, requestPermission };
}
