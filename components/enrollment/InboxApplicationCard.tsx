import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Application } from '@/api/generated/api.schemas';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';

import { ApplicationBadges } from './ApplicationBadges';
import { SignatureImage } from './SignatureImage';

export function InboxApplicationCard({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();
  const navigation = useNavigation();
  const { participantName, participantAge, note, signaturePng } = application;

  return (
    <Card onPress={() => navigation.navigate('Application', { applicationId: application.id })}>
      <Inline gap="md">
        <Avatar name={participantName} />
        <Stack fill gap="xxs">
          <Text variant="bodyBold">{participantName}</Text>
          <Text variant="caption" tone="secondary">
            {joinDetails(
              participantAge !== null && t('common.years', { count: participantAge }),
              application.groupName,
              t('enrollment.startsOn', { date: formatDayMonth(application.desiredStart) }),
            )}
          </Text>
        </Stack>
        <Icon name="chevron-right" tone="secondary" />
      </Inline>
      {note ? (
        <Text variant="caption" numberOfLines={2}>
          {note}
        </Text>
      ) : null}
      <Inline>
        <Inline fill wrap gap="xs">
          <ApplicationBadges application={application} />
        </Inline>
        {signaturePng !== null && (
          <SignatureImage compact signaturePng={signaturePng} signerName={application.signerName} />
        )}
      </Inline>
    </Card>
  );
}
