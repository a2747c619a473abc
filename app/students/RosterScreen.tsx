import type { ReactElement } from 'react';

import { useGetClubRoster, useGetGroupRoster } from '@/api/generated/students';
import { RosterList } from '@/components/students/RosterList';

import type { ScreenProps } from '../navigation/types';

export function RosterScreen({ route }: ScreenProps<'Roster'>): ReactElement {
  const { clubId, groupId } = route.params;
  const clubQuery = useGetClubRoster(clubId, { query: { enabled: !groupId } });
  const groupQuery = useGetGroupRoster(groupId ?? '', { query: { enabled: Boolean(groupId) } });

  return <RosterList query={groupId ? groupQuery : clubQuery} clubId={clubId} groupId={groupId} />;
}
