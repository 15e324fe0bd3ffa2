import BottomSheet, { BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../../theme';
import { FadeInView } from '../FadeInView';
import { Text } from '../Text';
import { SheetHandle } from './SheetHandle';
import { commonSheetProps } from './sheetProps';

interface ModalSheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

function CloseHandle() {
  const { t } = useTranslation();
  const { close } = useBottomSheet();
  return <SheetHandle accessibilityLabel={t('common.close')} onPress={() => close()} />;
}

/** A sheet as high as its content, above everything else. It is open while it is mounted. */
export function ModalSheet({ title, onClose, children }: ModalSheetProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      accessibilityLabel={title}
      onRequestClose={onClose}
    >
      {/* A modal is a separate window on Android, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <FadeInView aria-hidden style={StyleSheet.absoluteFill}>
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        </FadeInView>
        <BottomSheet
          {...commonSheetProps}
          enablePanDownToClose
          handleComponent={CloseHandle}
          topInset={top}
          onClose={onClose}
        >
          <BottomSheetScrollView
            contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
          >
            <Text role="heading" variant="sheetTitle">
              {title}
            </Text>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
}));
