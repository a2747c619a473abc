import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PassDetails } from '@/api/generated/api.schemas';
import { useCancelPass } from '@/api/generated/passes';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useFormatters } from '@/hooks/useFormatters';

import { ChargeSection } from './ChargeSection';
import { PassCard } from './PassCard';
import { RecordOriginRows } from './RecordOriginRows';

export function PassDetailsContent({ pass }: { pass: PassDetails }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const runConfirmedAction = useConfirmedAction();
  const cancelPass = useCancelPass();

  function confirmCancellation(): void {
    void runConfirmedAction({
      title: t('finance.pass.cancelTitle'),
      message: t('finance.pass.cancelMessage'),
      confirmLabel: t('finance.pass.cancel'),
      cancelLabel: t('finance.keep'),
      successMessage: t('finance.pass.cancelDone'),
      runAction: () => cancelPass.mutateAsync({ id: pass.id }),
    });
  }

  return (
    <>
      <PassCard pass={pass} today={pass.today} />
      <Card>
        <DetailRow label={t('finance.sale.validFrom')} value={formatDate(pass.validFrom)} />
        <RecordOriginRows record={pass} />
      </Card>
      <Stack gap="sm">
        <SectionHeader title={t('finance.pass.usedVisits')} />
        {pass.usedVisits.map((visit) => (
          <Row
            key={visit.sessionId}
            icon="calendar-check-outline"
            title={formatDateTime(visit.startsAt, pass.timeZone)}
            subtitle={visit.groupName}
          />
        ))}
        {pass.usedVisits.length === 0 && (
          <Text tone="secondary">{t('finance.pass.noUsedVisits')}</Text>
        )}
      </Stack>
      {pass.charge && (
        <ChargeSection title={t('finance.charge.title')} charges={[pass.charge]} units={pass} />
      )}
      {pass.isCoach && pass.status !== 'cancelled' && (
        <Button
          variant="secondary"
          label={t('finance.pass.cancel')}
          busy={cancelPass.isPending}
          onPress={confirmCancellation}
        />
      )}
    </>
  );
}
