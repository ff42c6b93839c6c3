import pTimeout from 'p-timeout';
import {useState} from 'react';
import {pickImage} from '@redux/thunks/photoThunks';
import {useAction} from './useAction';
import {useExclusiveTask} from './useExclusiveTask';

// Long enough to absorb a double tap while the picker opens. The pick itself has
// no timeout, so a picker that never answers must not keep the button blocked.
const REOPEN_DELAY_MS = 1500;

/** Returns `[openPicker, isProcessing]`. `processFile` takes over the picked temporary file. */
export function useImagePicker(processFile) {
  const runAction = useAction();
  const [isProcessing, setIsProcessing] = useState(false);

  async function handlePick(result) {
    if (result?.value) {
      setIsProcessing(true);
      await processFile(result.value);
      setIsProcessing(false);
    }
  }

  const [openPicker] = useExclusiveTask(() => {
    const pick = runAction(pickImage());
    pick.then(handlePick);
    return pTimeout(pick, {milliseconds: REOPEN_DELAY_MS, message: false});
  });

  return [openPicker, isProcessing];
}
