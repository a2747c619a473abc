import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvitableStudent } from '@/api/generated/api.schemas';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useConfirm } from '@/hooks/useConfirm';
import { formatPhone } from '@/utils/phone';
import { joinDetails } from '@/utils/text';

import { useShareInvitation } from './useShareInvitation';

interface InvitableStudentRowProps {
  student: InvitableStudent;
  clubName: string | undefined;
}

export function InvitableStudentRow({ student, clubName }: InvitableStudentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { membershipId, participantName, guardianName, guardianPhone, isInvited } = student;
  const { isCreating, shareNewInvitation } = useShareInvitation(
    { kind: 'student', targetId: membershipId },
    joinDetails(clubName, participantName),
  );

  async function inviteFamily(): Promise<void> {
    const isConfirmed =
      !isInvited ||
      (await confirm({
        title: t('invitations.families.replaceTitle'),
        message: t('invitations.families.replaceMessage'),
        confirmLabel: t('invitations.student.createAnother'),
      }));
    if (isConfirmed) shareNewInvitation();
  }

  return (
    <Row
      title={participantName}
      subtitle={[guardianName, guardianPhone && formatPhone(guardianPhone)]
        .filter(Boolean)
        .join('\n')}
      onPress={() => navigation.navigate('Student', { membershipId })}
      actions={
        <IconButton
          icon="send-outline"
          variant={isInvited ? 'plain' : 'inverse'}
          label={t('invitations.families.invite', { name: participantName })}
          disabled={isCreating}
          onPress={() => void inviteFamily()}
        />
      }
    >
      {isInvited && <Badge tone="success" icon="check" label={t('invitations.families.invited')} />}
    </Row>
  );
}
