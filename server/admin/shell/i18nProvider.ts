import { defaultI18nProvider, type I18nProvider } from 'react-admin';

/** Replaces react-admin's wording where it is technical. */
const MESSAGES: Record<string, string> = {
  'ra.notification.created': 'Saved',
  'ra.notification.updated': 'Saved',
  'ra.message.unsaved_changes': 'Your changes are not saved. Leave this page and lose them?',
  'ra.message.invalid_form': 'Correct the marked fields, then save again.',
};

export const i18nProvider: I18nProvider = {
  ...defaultI18nProvider,
  translate: (key, options) => MESSAGES[key] ?? defaultI18nProvider.translate(key, options),
};
