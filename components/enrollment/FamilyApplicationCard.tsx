import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Application } from '@/api/generated/api.schemas';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';

import { ApplicationBadges } from './ApplicationBadges';
import { WithdrawButton } from './WithdrawButton';

export function FamilyApplicationCard({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayMonth } = useFormatters();
  const { id, clubName, groupName, participantName, desiredStart, rejectReason } = application;

  return (
    <Card>
      <Stack gap="xxs">
        <Text variant="section">{clubName}</Text>
        <Text variant="bodyBold">{joinDetails(groupName, participantName)}</Text>
        <Text variant="caption" tone="secondary">
          {t('enrollment.startsOn', { date: formatDayMonth(desiredStart) })}
        </Text>
      </Stack>
      <Inline wrap gap="xs">
        <ApplicationBadges application={application} />
      </Inline>
      {rejectReason ? (
        <Banner title={t('enrollment.application.rejectReason')} message={rejectReason} />
      ) : null}
      <Inline wrap justify="space-between">
        <Button
          compact
          variant="secondary"
          label={t('enrollment.mine.details')}
          onPress={() => navigation.navigate('Application', { applicationId: id })}
        />
        {application.status === 'pending' && <WithdrawButton applicationId={id} />}
      </Inline>
    </Card>
  );
}
