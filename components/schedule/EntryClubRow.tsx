import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { LessonDetails, SessionDetails } from '@/api/generated/api.schemas';
import { Row } from '@/components/ui/Row';

export function EntryClubRow({ entry }: { entry: SessionDetails | LessonDetails }): ReactElement {
  const navigation = useNavigation();
  return (
    <Row
      icon="map-marker-outline"
      title={entry.clubName}
      subtitle={entry.address}
      onPress={() => navigation.navigate('Club', { clubId: entry.clubId })}
    />
  );
}
