import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import type { HapticService } from '../device';

export const hapticService: HapticService = {
  playSelection: () => trigger(Platform.OS === 'ios' ? 'selection' : 'effectTick'),
  playSuccess: () => trigger('notificationSuccess'),
};
