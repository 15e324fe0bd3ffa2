import type { Coordinate } from '../../src/lib/coordinate';
import type { LinkService } from '../../src/services/links';
import { createObservable, type Observable } from './observable';

export type OpenedLink =
  | { type: 'url'; url: string }
  | { type: 'mapLocation'; coordinate: Coordinate; label: string }
  | { type: 'drivingDirections'; destination: Coordinate }
  | { type: 'settings' }
  | { type: 'share'; title: string; message: string };

export interface FakeLinkService extends LinkService {
  /** Every request so far, oldest first. */
  history: Observable<{ links: OpenedLink[] }>;
}

export function createFakeLinks(): FakeLinkService {
  const history = createObservable({ links: [] as OpenedLink[] });

  async function recordLink(link: OpenedLink) {
    history.update({ links: [...history.get().links, link] });
  }

  return {
    history,
    openUrl: (url) => recordLink({ type: 'url', url }),
    openMapLocation: (coordinate, label) => recordLink({ type: 'mapLocation', coordinate, label }),
    openDrivingDirections: (destination) => recordLink({ type: 'drivingDirections', destination }),
    openSettings: () => recordLink({ type: 'settings' }),
    share: (content) => recordLink({ type: 'share', ...content }),
  };
}
