import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Membership } from '@/api/generated/api.schemas';
import { useUpdateMembership } from '@/api/generated/memberships';
import { MembershipStatusBadge } from '@/components/members/MembershipStatusBadge';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { LinkButton } from '@/components/ui/LinkButton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useFormatters } from '@/hooks/useFormatters';
import { getDateInZone } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

export function FamilyMembershipCard({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayMonth } = useFormatters();
  const runConfirmedAction = useConfirmedAction();
  const updateMembership = useUpdateMembership();
  const { id, clubName, participantName, rulesSignedAt } = membership;
  const groupName = membership.groupName ?? t('common.individualLessons');

  function leaveClub(): Promise<void> {
    return runConfirmedAction({
      title: t('enrollment.leave.title'),
      message: t('enrollment.leave.message', {
        name: participantName,
        classes: joinDetails(clubName, groupName),
      }),
      confirmLabel: t('enrollment.leave.action'),
      runAction: () => updateMembership.mutateAsync({ id, data: { status: 'left' } }),
      successMessage: t('enrollment.leave.done'),
    });
  }

  return (
    <Card>
      <Stack gap="xxs">
        <Text variant="section">{clubName}</Text>
        <Text variant="bodyBold">{joinDetails(groupName, participantName)}</Text>
      </Stack>
      <Inline wrap gap="xs">
        <MembershipStatusBadge membership={membership} />
        {rulesSignedAt ? (
          <Badge
            icon="draw"
            label={t('enrollment.rules.signedOn', {
              date: formatDayMonth(getDateInZone(rulesSignedAt)),
            })}
          />
        ) : (
          <Badge tone="warning" icon="alert" label={t('enrollment.rules.notSigned')} />
        )}
      </Inline>
      <Inline wrap justify="space-between">
        <Button
          compact
          variant={rulesSignedAt ? 'secondary' : 'primary'}
          label={rulesSignedAt ? t('enrollment.rules.view') : t('enrollment.rules.sign')}
          onPress={() => navigation.navigate('SignedRules', { membershipId: id })}
        />
        {membership.status !== 'left' && (
          <LinkButton
            tone="secondary"
            label={t('enrollment.leave.action')}
            disabled={updateMembership.isPending}
            onPress={leaveClub}
          />
        )}
      </Inline>
    </Card>
  );
}
