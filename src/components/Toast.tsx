import { createContext, type PropsWithChildren, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles, radius, shadows, spacing } from '../theme';
import { FadeInView } from './FadeInView';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

const toneIcons = {
  success: 'check-circle',
  error: 'alert-circle',
  accent: 'information',
} as const;

interface ToastContent {
  message: string;
  tone: keyof typeof toneIcons;
}

type ShowToast = (content: ToastContent) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [content, setContent] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!content) {
      return;
    }
    const timer = setTimeout(() => setContent(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ToastContext value={setContent}>
      {children}
      {content && <Toast {...content} />}
    </ToastContext>
  );
}

function Toast({ message, tone }: ToastContent) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <View style={[styles.container, { top: top + spacing.md }]}>
      <FadeInView role="alert" accessible style={styles.toast}>
        <Icon name={toneIcons[tone]} color="onPrimary" />
        <Text variant="label" color="onPrimary" style={styles.message}>
          {message}
        </Text>
      </FadeInView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
}));
