import { createContext, type PropsWithChildren, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../theme';
import { Button } from './Button';
import { FadeInView } from './FadeInView';
import { Text } from './Text';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that opens the dialog and resolves to whether the rider confirmed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm requires a ConfirmDialogProvider ancestor');
  }
  return confirm;
}

export function ConfirmDialogProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => {
        setRequest({
          ...options,
          onAnswer: (isConfirmed) => {
            setRequest(null);
            resolve(isConfirmed);
          },
        });
      }),
    [],
  );

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog {...request} />}
    </ConfirmContext>
  );
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmRequest) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      accessibilityLabel={title}
      onRequestClose={() => onAnswer(false)}
    >
      <FadeInView style={styles.backdrop}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content} bounces={false}>
          <Text role="heading" variant="sheetTitle" isCentered>
            {title}
          </Text>
          {message ? (
            <Text color="textMuted" isCentered>
              {message}
            </Text>
          ) : null}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={() => onAnswer(false)}
            />
          </View>
        </ScrollView>
      </FadeInView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.backdrop,
  },
  dialog: { flexGrow: 0, borderRadius: radius.sheet, backgroundColor: colors.card },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
