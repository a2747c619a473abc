import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/context/adapters';
import { locateDevice } from '@/context/deviceLocation';
import { useLocationStore } from '@/context/location';
import { showErrorToast } from '@/utils/toast';

import { useConfirm } from './useConfirm';

interface LocateAction {
  requestLocation: () => Promise<void>;
  isLocating: boolean;
}

/** Makes the device's position the search origin, or tells the user what prevents it. */
export function useLocateAction(onLocated: () => void): LocateAction {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const confirm = useConfirm();
  const [isLocating, setIsLocating] = useState(false);

  async function offerSettings(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('discover.location.settingsTitle'),
      message: t('discover.location.settingsMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await system.openSettings();
  }

  async function requestLocation(): Promise<void> {
    setIsLocating(true);
    const status = await locateDevice({ mayPrompt: true });
    setIsLocating(false);
    if (status === 'denied') return offerSettings();
    if (status !== 'located') return showErrorToast(t(`discover.location.errors.${status}`));
    useLocationStore.setState({ prefersCity: false });
    onLocated();
  }

  return { requestLocation, isLocating };
}
