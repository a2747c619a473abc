import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberBalance } from '@/api/generated/api.schemas';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import { joinDetails } from '@/utils/text';

interface MemberAmountRowProps {
  member: Omit<MemberBalance, 'balanceMinor'>;
  amount: string;
  tone: Tone;
  /** Badges. */
  children?: ReactNode;
}

/** A student with an amount. Opens the student's finance. */
export function MemberAmountRow({
  member,
  amount,
  tone,
  children,
}: MemberAmountRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { membershipId, membershipStatus, participantName } = member;

  return (
    <Row
      title={participantName}
      subtitle={joinDetails(
        member.groupName ?? t('common.individualLessons'),
        membershipStatus !== 'active' && t(`finance.membershipStatuses.${membershipStatus}`),
      )}
      leading={<Avatar name={participantName} />}
      trailing={
        <Text variant="section" tone={tone}>
          {amount}
        </Text>
      }
      onPress={() => navigation.navigate('MembershipFinance', { membershipId })}
    >
      {children}
    </Row>
  );
}
