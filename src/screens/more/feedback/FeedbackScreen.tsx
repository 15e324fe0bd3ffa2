import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import {
  DetailHeader,
  DetailScrollView,
  EmptyState,
  Screen,
  SectionLabel,
} from '../../../components';
import type { RootScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { queueDraft } from '../../../store/feedback/sending';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { FeedbackCard } from './FeedbackCard';
import { FeedbackForm } from './FeedbackForm';

export function FeedbackScreen({ navigation }: RootScreenProps<'Feedback'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const items = useAppSelector((state) => state.feedback.items);
  const [submittedId, setSubmittedId] = useState<string>();
  const submittedItem = items.find(({ submission }) => submission.id === submittedId);

  function submitDraft() {
    setSubmittedId(dispatch(queueDraft()));
    haptics.playSuccess();
  }

  return (
    <Screen>
      <DetailHeader title={t('feedback.title')} />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {/* The key starts the form and the confirmation each at the top. */}
        <DetailScrollView key={submittedId} keyboardShouldPersistTaps="handled">
          {submittedItem ? (
            <EmptyState
              illustration="message"
              title={t('feedback.confirmation.title')}
              message={t(`feedback.confirmation.${submittedItem.status}`)}
              action={{
                label: t('feedback.confirmation.done'),
                onPress: () => navigation.goBack(),
              }}
              secondaryAction={{
                label: t('feedback.confirmation.writeAnother'),
                onPress: () => setSubmittedId(undefined),
              }}
              style={styles.confirmation}
            />
          ) : (
            <FeedbackForm onSubmit={submitDraft} />
          )}
          {items.length > 0 && (
            <View style={styles.history}>
              <SectionLabel>{t('feedback.history')}</SectionLabel>
              <View style={styles.cards}>
                {items.map((item) => (
                  <FeedbackCard key={item.submission.id} item={item} />
                ))}
              </View>
            </View>
          )}
        </DetailScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  confirmation: { paddingHorizontal: 0, paddingBottom: 0 },
  history: { gap: spacing.xs, marginTop: spacing.md },
  cards: { gap: spacing.md },
});
