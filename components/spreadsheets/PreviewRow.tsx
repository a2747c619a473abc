import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportRow } from '@/api/generated/api.schemas';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useFormatters } from '@/hooks/useFormatters';
import { formatMoney } from '@/utils/money';
import { formatPhone } from '@/utils/phone';
import { joinDetails } from '@/utils/text';

/** The debt, pass and status of an existing row are not imported, so they are not displayed. */
export function PreviewRow({ row, currency }: { row: ImportRow; currency: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDayMonth } = useFormatters();
  const { name, birthDate, guardianPhone, openingDebtMinor, pass, note } = row;
  const isNew = row.status === 'new';
  const contactLines = [
    row.guardianName,
    guardianPhone && formatPhone(guardianPhone),
    row.guardianEmail,
  ];
  const subtitleLines = [
    joinDetails(row.groupName, birthDate && formatDate(birthDate)),
    ...(isNew ? contactLines : []),
  ];

  return (
    <Row
      title={name}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      leading={<Avatar name={name} />}
    >
      {note && <Badge label={t(`spreadsheets.preview.notes.${note}`)} />}
      {isNew && row.isPaused && <Badge tone="warning" label={t('spreadsheets.preview.paused')} />}
      {isNew && openingDebtMinor > 0 && (
        <Badge
          tone="error"
          label={t('spreadsheets.preview.debt', {
            amount: formatMoney(openingDebtMinor, currency),
          })}
        />
      )}
      {isNew && pass && (
        <Badge
          tone="primary"
          label={t('spreadsheets.preview.pass', {
            visits:
              pass.visitsLeft === null
                ? t('spreadsheets.preview.unlimited')
                : t('common.visits', { count: pass.visitsLeft }),
            date: formatDayMonth(pass.validTo),
          })}
        />
      )}
    </Row>
  );
}
