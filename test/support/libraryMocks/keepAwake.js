import {createMockState, registerExpoModule} from './registry';

const keepAwakeState = createMockState(() => ({tags: new Set()}));

export const isScreenKeptOn = () => keepAwakeState.tags.size > 0;

/** Mirrors ExpoKeepAwakeManager.kt. */
export const nativeKeepAwake = registerExpoModule('ExpoKeepAwake', {
  async activate(tag) {
    keepAwakeState.tags.add(tag);
  },
  async deactivate(tag) {
    keepAwakeState.tags.delete(tag);
  },
});
