import { type FeedbackDraft, validateDraft } from './draft';

function validateFields(fields: Partial<FeedbackDraft>) {
  return validateDraft({ category: 'Bug', message: '', replyEmail: '', ...fields });
}

test.each([
  [9, { isMessageTooShort: true, isMessageTooLong: false }],
  [10, { isMessageTooShort: false, isMessageTooLong: false }],
  [2000, { isMessageTooShort: false, isMessageTooLong: false }],
  [2001, { isMessageTooShort: false, isMessageTooLong: true }],
])('a message of %i characters gives %j', (length, expected) => {
  expect(validateFields({ message: 'a'.repeat(length) })).toMatchObject(expected);
});

test('white space around the message does not count', () => {
  expect(validateFields({ message: '   short \n\n  ' }).messageLength).toBe(5);
});

test.each(['', '  ', ' rider@example.org '])('accepts the reply email %p', (replyEmail) => {
  expect(validateFields({ replyEmail }).isEmailInvalid).toBe(false);
});

test.each(['rider', 'rider@example', 'a b@example.org'])('rejects the email %p', (replyEmail) => {
  expect(validateFields({ replyEmail }).isEmailInvalid).toBe(true);
});
