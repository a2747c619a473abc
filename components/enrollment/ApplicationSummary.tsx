import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplicationDetails } from '@/api/generated/api.schemas';
import { StudentContactRow } from '@/components/students/StudentContactRow';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { getDateInZone } from '@/utils/dates';

import { ApplicationBadges } from './ApplicationBadges';
import { SignatureImage } from './SignatureImage';

interface ApplicationSummaryProps {
  application: ApplicationDetails;
  /** Content between the badges and the details. */
  children?: ReactNode;
}

export function ApplicationSummary({
  application,
  children,
}: ApplicationSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();
  const { note, rejectReason, signaturePng, signerName, signerPhone } = application;

  return (
    <Stack>
      <Inline wrap gap="xs">
        <ApplicationBadges application={application} />
      </Inline>
      {children}
      {rejectReason ? (
        <Banner
          tone="error"
          title={t('enrollment.application.rejectReason')}
          message={rejectReason}
        />
      ) : null}
      <Card>
        <DetailRow label={t('enrollment.application.club')} value={application.clubName} />
        <DetailRow label={t('enrollment.apply.group')} value={application.groupName} />
        <DetailRow
          label={t('enrollment.apply.startDate')}
          value={formatDayMonth(application.desiredStart)}
        />
        <DetailRow
          label={t('enrollment.application.sentOn')}
          value={formatDayMonth(getDateInZone(application.createdAt))}
        />
      </Card>
      {note ? (
        <Banner
          icon="message-text-outline"
          title={t('enrollment.application.note')}
          message={note}
        />
      ) : null}
      {application.isCoach && signerName !== null && (
        <StudentContactRow
          contact={{
            contactType: signerName === application.participantName ? 'self' : 'guardian',
            name: signerName,
            phone: signerPhone,
            email: null,
          }}
        />
      )}
      {signaturePng !== null && (
        <Card>
          <SignatureImage signaturePng={signaturePng} signerName={signerName} />
          <Text variant="caption" tone="secondary" align="center">
            {application.rulesVersion
              ? t('enrollment.application.signedVersion', { version: application.rulesVersion })
              : t('enrollment.application.signedWithoutRules')}
          </Text>
        </Card>
      )}
    </Stack>
  );
}
