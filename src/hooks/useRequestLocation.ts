import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/ConfirmDialog';
import { useToast } from '../components/Toast';
import type { Coordinate } from '../lib/coordinate';
import { useDeviceLocation } from './useDeviceLocation';
import { useOpenLink } from './useOpenLink';

/**
 * Returns a function for buttons that need the device's position. When there is none, the function
 * tells the rider why and resolves to undefined.
 */
export function useRequestLocation(): () => Promise<Coordinate | undefined> {
  const { t } = useTranslation();
  const { locate } = useDeviceLocation();
  const confirm = useConfirm();
  const showToast = useToast();
  const openLink = useOpenLink();

  async function offerSettings() {
    const isConfirmed = await confirm({
      title: t('places.location.deniedTitle'),
      message: t('places.location.deniedMessage'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('places.location.notNow'),
    });
    if (isConfirmed) {
      openLink((links) => links.openSettings());
    }
  }

  return async function requestLocation() {
    const result = await locate();
    if (result.status === 'found') {
      return result.coordinate;
    }
    if (result.status === 'denied') {
      await offerSettings();
    } else {
      showToast({ message: t('places.location.failed'), tone: 'error' });
    }
    return undefined;
  };
}
