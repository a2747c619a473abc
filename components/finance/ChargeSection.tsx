import type { ReactElement } from 'react';

import type { Charge } from '@/api/generated/api.schemas';
import { Banner } from '@/components/ui/Banner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';
import type { LabeledAction } from '@/components/ui/types';

import { ChargeRow, type ClubUnits } from './ChargeRow';

interface ChargeSectionProps {
  title: string;
  charges: Charge[];
  units: ClubUnits;
  action?: LabeledAction;
  /** Without it, an empty section renders nothing. */
  emptyMessage?: string;
}

export function ChargeSection({
  title,
  charges,
  units,
  action,
  emptyMessage,
}: ChargeSectionProps): ReactElement | null {
  if (charges.length === 0 && !emptyMessage) return null;

  return (
    <Stack gap="sm" role="group" aria-label={title}>
      <SectionHeader title={title} action={action} />
      {charges.map((charge) => (
        <ChargeRow key={charge.id} charge={charge} units={units} />
      ))}
      {charges.length === 0 && emptyMessage && (
        <Banner icon="check-circle-outline" message={emptyMessage} />
      )}
    </Stack>
  );
}
