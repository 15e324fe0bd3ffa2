import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

interface BackButtonProps {
  isFloating?: boolean;
  /** Defaults to "Back". */
  accessibilityLabel?: string;
  /** Defaults to going back in the stack. */
  onPress?: () => void;
}

export function BackButton({ isFloating, accessibilityLabel, onPress }: BackButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      iconSize={30}
      variant={isFloating ? 'floating' : 'plain'}
      accessibilityLabel={accessibilityLabel ?? t('common.back')}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
