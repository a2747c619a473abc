import type { ReactElement } from 'react';

import { SheetEditor } from '@/components/attendance/SheetEditor';

import type { ScreenProps } from '../navigation/types';

export function AttendanceSheetScreen({ route }: ScreenProps<'AttendanceSheet'>): ReactElement {
  const { sessionId } = route.params;
  // The key keeps one session's unsaved marks from carrying over when the route's params change.
  return <SheetEditor key={sessionId} sessionId={sessionId} />;
}
