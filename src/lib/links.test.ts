import { createEmailUrl, createPhoneUrl, findWebLink } from './links';

test.each([
  ['https://www.example.org/a?b=c', 'example.org'],
  ['HTTP://example.org', 'example.org'],
  ['https://bank.example@example.org/', 'example.org'],
])('the host of %s is %s', (url, expectedHost) => {
  expect(findWebLink(url)?.host).toBe(expectedHost);
});

test.each(['example.org', 'file:///etc/hosts', 'https://', ' '])('%p is no web link', (text) => {
  expect(findWebLink(text)).toBeUndefined();
});

test.each([
  ['(540) 555-0142', 'tel:5405550142'],
  ['+1 540.555.0142', 'tel:+15405550142'],
  ['540-555-0142, ext. 12', 'tel:5405550142,12'],
])('%s dials %s', (phoneNumber, expectedUrl) => {
  expect(createPhoneUrl(phoneNumber)).toBe(expectedUrl);
});

test('an address cannot add fields to the message', () => {
  expect(createEmailUrl('a?body=b@example.org')).toBe('mailto:a%3Fbody%3Db@example.org');
});
