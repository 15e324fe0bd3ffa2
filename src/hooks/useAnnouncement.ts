import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers speak `message` when it changes, unless its screen is hidden. */
export function useAnnouncement(message: string | undefined) {
  // Undefined outside the navigator, as in a toast.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (message && navigation?.isFocused() !== false) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
