import { Linking, Platform, Share } from 'react-native';

import type { Coordinate } from '../../lib/coordinate';
import type { LinkService } from '../links';

/** URLs come from server content, so a scheme that launches an arbitrary app is refused. */
const ALLOWED_SCHEME_PATTERN = /^(https?|mailto|tel):/i;

function toQueryValue({ lat, lng }: Coordinate): string {
  return `${lat},${lng}`;
}

/** Parentheses delimit the label of a geo: URI, and `encodeURIComponent` leaves them as they are. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
}

export const linkService: LinkService = {
  async openUrl(url) {
    if (!ALLOWED_SCHEME_PATTERN.test(url)) {
      throw new Error(`url must use http, https, mailto or tel; received "${url}".`);
    }
    await Linking.openURL(url);
  },

  async openMapLocation(coordinate, label) {
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?ll=${toQueryValue(coordinate)}&q=${encodeLabel(label)}`
        : `geo:0,0?q=${toQueryValue(coordinate)}(${encodeLabel(label)})`,
    );
  },

  async openDrivingDirections(destination) {
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${toQueryValue(destination)}&dirflg=d`
        : `https://www.google.com/maps/dir/?api=1&destination=${toQueryValue(destination)}&travelmode=driving`,
    );
  },

  openSettings: () => Linking.openSettings(),

  async share({ title, message }) {
    await Share.share({ title, message }, { subject: title });
  },
};
