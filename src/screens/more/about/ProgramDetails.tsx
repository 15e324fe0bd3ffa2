import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Program } from '../../../api/generated';
import {
  Card,
  FadeInView,
  type IconName,
  LastUpdatedNotice,
  ListRow,
  Notice,
  SectionLabel,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../../components';
import { useCachedResource } from '../../../hooks/useCachedResource';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { createEmailUrl, createPhoneUrl, findWebLink } from '../../../lib/links';
import { programResource } from '../../../store/cache/resources';
import { spacing } from '../../../theme';

interface ContactRow {
  type: 'phone' | 'email' | 'website';
  icon: IconName;
  text: string;
  url: string;
}

function listContactRows({ phone, email, website }: Program['contact']): ContactRow[] {
  const rows: ContactRow[] = [];
  const link = findWebLink(website);
  if (phone) {
    rows.push({ type: 'phone', icon: 'phone-outline', text: phone, url: createPhoneUrl(phone) });
  }
  if (email) {
    rows.push({ type: 'email', icon: 'email-outline', text: email, url: createEmailUrl(email) });
  }
  if (link) {
    rows.push({ type: 'website', icon: 'web', text: link.host, url: link.url });
  }
  return rows;
}

export function ProgramDetails() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const program = useCachedResource(programResource);

  if (!program.data) {
    return program.failure ? (
      <Notice
        icon="cloud-alert-outline"
        message={t(`about.failure.${program.failure}`)}
        action={{ label: t('common.retry'), onPress: program.refresh }}
      />
    ) : (
      <Skeleton accessibilityLabel={t('about.loading')}>
        <Card style={styles.skeleton}>
          <SkeletonBlock width="45%" height={18} />
          <SkeletonBlock />
          <SkeletonBlock />
          <SkeletonBlock width="60%" />
        </Card>
      </Skeleton>
    );
  }

  const { name, description, contact } = program.data;
  const contactRows = listContactRows(contact);
  return (
    <FadeInView>
      <LastUpdatedNotice resource={program} style={styles.notice} />
      <Card style={styles.card}>
        <Text role="heading" variant="rowTitle">
          {name}
        </Text>
        {description ? <Text color="textMuted">{description}</Text> : null}
      </Card>
      {contactRows.length > 0 && <SectionLabel>{t('about.contact.title')}</SectionLabel>}
      {contactRows.map(({ type, icon, text, url }, index) => (
        <ListRow
          key={type}
          role="link"
          icon={icon}
          title={t(`about.contact.${type}`)}
          subtitle={text}
          hasDivider={index < contactRows.length - 1}
          onPress={() => openLink((links) => links.openUrl(url))}
        />
      ))}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
  card: { gap: spacing.xs, marginBottom: spacing.xs },
  skeleton: { gap: spacing.md },
});
