import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FeedbackCategory } from '../../../api/generated';
import { Button, type IconName, SegmentedControl, Text, TextField } from '../../../components';
import {
  FEEDBACK_CATEGORIES,
  MAX_MESSAGE_LENGTH,
  MIN_MESSAGE_LENGTH,
  validateDraft,
} from '../../../store/feedback/draft';
import { draftChanged } from '../../../store/feedback/slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';

const categoryIcons: Record<FeedbackCategory, IconName> = {
  Bug: 'bug-outline',
  Suggestion: 'lightbulb-outline',
  Other: 'message-outline',
};

/** The draft lives in the store, so it outlasts the screen and the app. */
export function FeedbackForm({ onSubmit }: { onSubmit: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.feedback.draft);
  // Every address is invalid while it is half typed.
  const [isTypingEmail, setIsTypingEmail] = useState(false);
  const { messageLength, isMessageTooShort, isMessageTooLong, isEmailInvalid } =
    validateDraft(draft);
  const limits = { min: MIN_MESSAGE_LENGTH, max: MAX_MESSAGE_LENGTH };

  return (
    <View style={styles.form}>
      <Text color="textMuted">{t('feedback.introduction')}</Text>
      <View style={styles.category}>
        <Text aria-hidden variant="label">
          {t('feedback.category')}
        </Text>
        <SegmentedControl
          accessibilityLabel={t('feedback.category')}
          segments={FEEDBACK_CATEGORIES.map((value) => ({
            value,
            label: t(`feedback.categories.${value}`),
            icon: categoryIcons[value],
          }))}
          value={draft.category}
          onChange={(category) => dispatch(draftChanged({ category }))}
        />
      </View>
      <TextField
        multiline
        label={t('feedback.message.label')}
        placeholder={t(`feedback.message.placeholders.${draft.category}`)}
        value={draft.message}
        onChangeText={(message) => dispatch(draftChanged({ message }))}
        hint={isMessageTooShort ? t('feedback.message.tooShort', limits) : undefined}
        error={isMessageTooLong ? t('feedback.message.tooLong', limits) : undefined}
        counter={t('feedback.message.counter', { length: messageLength, ...limits })}
      />
      <TextField
        label={t('feedback.replyEmail.label')}
        placeholder={t('feedback.replyEmail.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        value={draft.replyEmail}
        onChangeText={(replyEmail) => {
          setIsTypingEmail(true);
          dispatch(draftChanged({ replyEmail }));
        }}
        onBlur={() => setIsTypingEmail(false)}
        hint={t(isEmailInvalid ? 'feedback.replyEmail.invalid' : 'feedback.replyEmail.hint')}
        error={isEmailInvalid && !isTypingEmail ? t('feedback.replyEmail.invalid') : undefined}
      />
      <Button
        icon="send"
        label={t('feedback.send')}
        isDisabled={isMessageTooShort || isMessageTooLong || isEmailInvalid}
        onPress={onSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, marginTop: spacing.xs },
  category: { gap: 6 },
});
