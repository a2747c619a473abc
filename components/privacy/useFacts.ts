import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/icons';

import type { Fact } from './FactList';

const FACT_ICONS = {
  storedAccount: 'account-outline',
  storedStudents: 'account-child-outline',
  storedPayments: 'wallet-outline',
  storedDevice: 'cellphone',
  storedLocation: 'map-marker-outline',
  storedReports: 'bug-outline',
  visibleToFamily: 'home-heart',
  visibleToCoaches: 'whistle-outline',
  visibleToEveryone: 'earth',
  erasedAccount: 'account-remove-outline',
  erasedMessages: 'draw-pen',
  keptAmounts: 'wallet-outline',
  keptCoachRecords: 'whistle-outline',
  erasedClubPage: 'map-marker-remove-outline',
  erasedClubRecords: 'clipboard-remove-outline',
  erasedClubStudents: 'account-multiple-remove-outline',
} as const satisfies Record<string, IconName>;

type FactKey = keyof typeof FACT_ICONS;

/** Returns a function that looks up translated facts by key. */
export function useFacts(): (...keys: FactKey[]) => Fact[] {
  const { t } = useTranslation();

  return (...keys) =>
    keys.map((key) => ({
      icon: FACT_ICONS[key],
      title: t(`account.facts.${key}.title`),
      text: t(`account.facts.${key}.text`),
    }));
}
