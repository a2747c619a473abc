import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChargeDetails } from '@/api/generated/api.schemas';
import { DetailRow } from '@/components/ui/DetailRow';
import { useFormatters } from '@/hooks/useFormatters';
import { getDateInZone } from '@/utils/dates';

interface RecordOriginRowsProps {
  record: Pick<ChargeDetails, 'createdAt' | 'createdByName' | 'timeZone'>;
}

/** When a charge or a pass was entered, and by whom unless the server generated it. */
export function RecordOriginRows({ record }: RecordOriginRowsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <>
      <DetailRow
        label={t('finance.enteredOn')}
        value={formatDate(getDateInZone(record.createdAt, record.timeZone))}
      />
      {record.createdByName ? (
        <DetailRow label={t('finance.enteredBy')} value={record.createdByName} />
      ) : null}
    </>
  );
}
