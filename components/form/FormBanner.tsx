import { type ReactElement, use } from 'react';

import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryBanner } from '@/components/ui/QueryBanner';
import { ScreenQueryContext } from '@/components/ui/screenQueryContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { QueryResult } from '@/hooks/useQueryState';

/** Warns that the device is offline, or that the form's loaded values are outdated. */
export function FormBanner({ query }: { query?: QueryResult<unknown> }): ReactElement | null {
  const screenQuery = use(ScreenQueryContext);
  const isOnline = useIsOnline();
  const sourceQuery = query ?? screenQuery;

  if (sourceQuery) return <QueryBanner query={sourceQuery} />;
  return isOnline ? null : <OfflineBanner />;
}
