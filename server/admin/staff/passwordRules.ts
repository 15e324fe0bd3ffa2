import { minLength, required } from 'react-admin';

const MIN_LENGTH = 12;

export const NEW_PASSWORD_PROPS = {
  autoComplete: 'new-password',
  helperText: `At least ${MIN_LENGTH} characters`,
  validate: [required(), minLength(MIN_LENGTH, `Use at least ${MIN_LENGTH} characters`)],
};
