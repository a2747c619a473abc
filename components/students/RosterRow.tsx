import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import type { RosterStudent } from '@/api/generated/api.schemas';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';

import { StudentIndicators } from './StudentIndicators';

interface RosterRowProps {
  student: RosterStudent;
  currency: string;
  groupName?: string;
}

/** Memoized, because each keystroke in the search gives the list new data and re-renders its cells. */
export const RosterRow = memo(function RosterRow({
  student,
  currency,
  groupName,
}: RosterRowProps): ReactElement {
  const navigation = useNavigation();
  const { membershipId, participantName } = student;

  return (
    <Row
      title={participantName}
      subtitle={groupName}
      leading={<Avatar name={participantName} />}
      onPress={() => navigation.navigate('Student', { membershipId })}
    >
      <Stack fill>
        <StudentIndicators student={student} currency={currency} />
      </Stack>
    </Row>
  );
});
