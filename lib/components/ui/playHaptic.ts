import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const EFFECTS = {
  step: { android: Haptics.AndroidHaptics.Clock_Tick, ios: Haptics.ImpactFeedbackStyle.Light },
  longPress: {
    android: Haptics.AndroidHaptics.Long_Press,
    ios: Haptics.ImpactFeedbackStyle.Medium,
  },
};

/** A device without haptics rejects, which needs no handling. */
function ignoreRejection(): void {}

export function playHaptic(effect: keyof typeof EFFECTS): void {
  if (Platform.OS === 'ios') {
    Haptics.impactAsync(EFFECTS[effect].ios).catch(ignoreRejection);
  } else if (Platform.OS === 'android') {
    // Unlike impactAsync, this needs no VIBRATE permission.
    Haptics.performAndroidHapticsAsync(EFFECTS[effect].android).catch(ignoreRejection);
  }
}
