import {ImpactFeedbackStyle, impactAsync} from 'expo-haptics';
import {ignoreError} from './ignoreError';

export function createHaptics() {
  return {
    playTick() {
      impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreError);
    },
  };
}
