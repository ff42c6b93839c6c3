import {ImpactFeedbackStyle, impactAsync} from 'expo-haptics';
import {ignoreError} from '@domain/errors';

export function createHaptics() {
  return {
    playTick() {
      impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreError);
    },
  };
}
