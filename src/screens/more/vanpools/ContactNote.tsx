import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type IconName, Text } from '../../../components';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { spacing } from '../../../theme';
import { type Contact, splitContactNote } from './contacts';

const contactIcons: Record<Contact['type'], IconName> = {
  phone: 'phone',
  email: 'email',
  website: 'open-in-new',
};

/** Links the contacts in `note`. The buttons repeat them as targets large enough for a thumb. */
export function ContactNote({ note }: { note: string }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const parts = splitContactNote(note);
  const contacts = parts.filter((part) => typeof part !== 'string');
  const openContact = ({ url }: Contact) => openLink((links) => links.openUrl(url));

  return (
    <>
      <Text variant="label" weight="medium" style={styles.note}>
        {parts.map((part, index) =>
          typeof part === 'string' ? (
            part
          ) : (
            <Text
              key={index}
              variant="label"
              weight="bold"
              color="accent"
              style={styles.note}
              onPress={() => openContact(part)}
            >
              {part.text}
            </Text>
          ),
        )}
      </Text>
      {contacts.length > 0 && (
        <View style={styles.actions}>
          {contacts.map((contact, index) => {
            const label = t(`vanpools.actions.${contact.type}`);
            return (
              <Button
                key={index}
                isCompact
                variant="secondary"
                icon={contactIcons[contact.type]}
                label={label}
                accessibilityLabel={`${label} ${contact.text}`}
                onPress={() => openContact(contact)}
              />
            );
          })}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { lineHeight: 20 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
