import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import {Platform} from 'react-native';
import type {HapticEffect, Haptics} from '../Haptics';

const IOS_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

/** These exist at every API level, follow the system's touch feedback setting and need no permission. */
const ANDROID_EFFECTS: Record<HapticEffect, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  impact: AndroidHaptics.Virtual_Key,
  success: AndroidHaptics.Long_Press,
};

export const haptics: Haptics = {
  playEffect(effect) {
    const playback =
      Platform.OS === 'ios'
        ? IOS_EFFECTS[effect]()
        : performAndroidHapticsAsync(ANDROID_EFFECTS[effect]);
    playback.catch(() => {
      // Every effect accompanies a visible change, so the user loses nothing.
    });
  },
};
