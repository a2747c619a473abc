import { createContext } from 'react';

import type { QueryResult } from '@/hooks/useQueryState';

/** The query of the nearest `ScreenLoader`, for the offline banner of a form. */
export const ScreenQueryContext = createContext<QueryResult<unknown> | null>(null);
