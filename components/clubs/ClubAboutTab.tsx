import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@/api/generated/api.schemas';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Inline } from '@/components/ui/Inline';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useActivityName } from '@/hooks/useActivityName';
import { useFormatters } from '@/hooks/useFormatters';
import { copyText } from '@/utils/clipboard';
import { formatPhone } from '@/utils/phone';

import { ClubCoachLine } from './ClubCoachLine';

export function ClubAboutTab({ club }: { club: Club }): ReactElement {
  const { t } = useTranslation();
  const { formatAgeRange } = useFormatters();
  const getActivityName = useActivityName();
  const { paymentDetails } = club;
  const ages = club.groups.flatMap((group) => [group.ageMin, group.ageMax]);

  return (
    <>
      <Inline wrap gap="xs">
        {club.categories.map((category) => (
          <Badge key={category} tone="primary" label={t(`activities.categories.${category}`)} />
        ))}
        {club.activityAreas.map((activityArea) => (
          <Badge key={activityArea} label={getActivityName(activityArea)} />
        ))}
      </Inline>
      {club.description ? <Text selectable>{club.description}</Text> : null}
      <Card variant="filled">
        <DetailRow
          label={t('clubs.fields.format')}
          value={t(`activities.formats.${club.format}`)}
        />
        {ages.length > 0 && (
          <DetailRow
            label={t('clubs.page.age')}
            value={formatAgeRange(Math.min(...ages), Math.max(...ages))}
          />
        )}
        {club.contactPhone ? (
          <DetailRow label={t('clubs.page.phone')} value={formatPhone(club.contactPhone)} />
        ) : null}
      </Card>
      {paymentDetails ? (
        <>
          <SectionHeader
            title={t('clubs.sections.payment')}
            action={{ label: t('common.copy'), onPress: () => void copyText(paymentDetails) }}
          />
          <Card>
            <Text selectable>{paymentDetails}</Text>
          </Card>
        </>
      ) : null}
      <SectionHeader title={t('clubs.page.coaches')} />
      {club.coaches.map((coach) => (
        <ClubCoachLine
          key={coach.userId}
          coach={coach}
          contactPhone={coach.role === 'owner' ? club.contactPhone : null}
        />
      ))}
      {club.rulesText ? (
        <>
          <SectionHeader title={t('clubs.sections.rules')} />
          <Text selectable>{club.rulesText}</Text>
        </>
      ) : null}
    </>
  );
}
