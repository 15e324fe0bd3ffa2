const WEB_URL_PATTERN = /^https?:\/\/(?:[^\s/?#]*@)?(?:www\.)?([^\s/?#\\@]+)(?:[/?#]\S*)?$/i;

/** Returns undefined unless `text` is an http or https URL. */
export function findWebLink(text: string | null): { url: string; host: string } | undefined {
  const match = text?.trim().match(WEB_URL_PATTERN);
  return match ? { url: match[0], host: match[1] } : undefined;
}

/** A comma makes the dialer pause before the extension. */
export function createPhoneUrl(phoneNumber: string): string {
  const dialString = phoneNumber.replace(/(ext\.?|x)(?=\s*\d+$)/i, ',').replace(/[^\d+,]/g, '');
  return `tel:${dialString.replace(/,+/, ',')}`;
}

export function createEmailUrl(address: string): string {
  return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
}
