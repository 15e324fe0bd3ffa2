import { splitContactNote } from './contacts';

function listUrls(note: string) {
  return splitContactNote(note).flatMap((part) => (typeof part === 'string' ? [] : [part.url]));
}

test.each([
  ['Call (540) 555-0142.', ['tel:5405550142']],
  ['Call 1-800-555-0142 x12 today', ['tel:18005550142,12']],
  ['Text +15405550142', ['tel:+15405550142']],
  ['Email van.14@example.org.', ['mailto:van.14@example.org']],
  ['See https://example.org/vans?id=5405550142.', ['https://example.org/vans?id=5405550142']],
  ['540.555.0142 or van@example.org', ['tel:5405550142', 'mailto:van@example.org']],
  ['Van 14 leaves at 6:45 from 2026-11-02, permit 123456789012345', []],
])('finds the contacts in %p', (note, expectedUrls) => {
  expect(listUrls(note)).toEqual(expectedUrls);
});

test('keeps the text around a contact', () => {
  expect(splitContactNote('Call 540-555-0142 after 9.')).toMatchObject([
    'Call ',
    { text: '540-555-0142' },
    ' after 9.',
  ]);
});
