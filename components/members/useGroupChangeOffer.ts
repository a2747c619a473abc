import { useEffect, useEffectEvent } from 'react';

import type { FirstChargeOffer, MembershipDetails } from '@/api/generated/api.schemas';
import { usePreviewFirstCharge } from '@/api/generated/memberships';
import { formatOfferAmount } from '@/components/enrollment/FirstChargeField';
import { clampDate, getToday } from '@/utils/dates';

/**
 * Returns the prorated charge for making `membership` active in `groupId`. Passes its amount, or
 * blank text without one, to `onAmountChange` whenever it changes.
 */
export function useGroupChangeOffer(
  membership: MembershipDetails,
  groupId: string | null,
  onAmountChange: (amountText: string) => void,
): FirstChargeOffer | null {
  const isOwnGroup = groupId === membership.groupId;
  const startDate = clampDate(getToday(membership.timeZone), membership.periodStartDate);
  const previewQuery = usePreviewFirstCharge(
    groupId ?? '',
    { startDate, membershipId: membership.id },
    { query: { enabled: Boolean(groupId) && !isOwnGroup } },
  );
  const offer = (isOwnGroup ? membership : previewQuery.data)?.firstChargeOffer ?? null;

  const amountText = formatOfferAmount(offer);
  const reportAmount = useEffectEvent(onAmountChange);
  useEffect(() => reportAmount(amountText), [amountText]);
  return offer;
}
