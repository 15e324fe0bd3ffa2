import type { BottomSheetProps } from '@gorhom/bottom-sheet';

import { SheetBackground } from './SheetBackground';

/** By default a sheet is one "adjustable" element, which hides its content from VoiceOver. */
export const commonSheetProps = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  backgroundComponent: SheetBackground,
  animationConfigs: { damping: 80, stiffness: 700, mass: 2, overshootClamping: true },
} satisfies Partial<BottomSheetProps>;
