import { countrySpecs, isValidIBAN } from 'ibantools';

import type { MembershipRow } from '../../models/memberships.js';
import type { PaymentInstructions } from '../../schemas/financeShared.js';

const IBAN_PREFIX_PATTERN = /[A-Z]{2}(?=\d{2})/g;

/** Returns the first valid IBAN in free text, in electronic format. */
function findIban(text: string): string | undefined {
  const compactText = text.toUpperCase().replace(/[\s-]/g, '');
  return [...compactText.matchAll(IBAN_PREFIX_PATTERN)]
    .map(({ 0: countryCode, index }) =>
      compactText.slice(index, index + (countrySpecs[countryCode]?.chars ?? 0)),
    )
    .find((candidate) => isValidIBAN(candidate));
}

export function createPaymentInstructions(
  {
    paymentDetails,
    membershipStatus,
  }: { paymentDetails: string; membershipStatus: MembershipRow['status'] },
  transfer: { amountMinor: number; purpose: string },
): PaymentInstructions {
  if (membershipStatus === 'left' && transfer.amountMinor === 0) {
    return { paymentDetails: null, bankTransfer: null };
  }
  const iban = findIban(paymentDetails);
  return { paymentDetails, bankTransfer: iban ? { iban, ...transfer } : null };
}
