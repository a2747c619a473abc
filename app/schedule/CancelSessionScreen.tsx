import type { ReactElement } from 'react';

import { useGetSession, useUpdateSession } from '@/api/generated/sessions';
import { EntryCancellationForm } from '@/components/schedule/EntryCancellationForm';

import type { ScreenProps } from '../navigation/types';

export function CancelSessionScreen({ route }: ScreenProps<'CancelSession'>): ReactElement {
  const { sessionId } = route.params;
  const query = useGetSession(sessionId);
  const updateSession = useUpdateSession();

  return (
    <EntryCancellationForm
      keyPrefix="schedule.session"
      query={query}
      updateEntry={(data) => updateSession.mutateAsync({ id: sessionId, data })}
    />
  );
}
