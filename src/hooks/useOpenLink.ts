import { useTranslation } from 'react-i18next';

import { useToast } from '../components/Toast';
import type { LinkService } from '../services/links';
import { useServices } from '../services/ServicesContext';

/** Returns a function that runs a `LinkService` call and shows a toast if no app handles it. */
export function useOpenLink() {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();

  return function openLink(open: (links: LinkService) => Promise<void>) {
    open(links).catch(() => showToast({ message: t('common.linkFailed'), tone: 'error' }));
  };
}
