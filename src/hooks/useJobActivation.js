import {useAction} from './useAction';
import {useExclusiveTask} from './useExclusiveTask';

/**
 * Returns a function that dispatches `createThunk(options)`. At the one-job limit it
 * opens the Upgrade sheet, which offers to close the active job and try again.
 */
export function useJobActivation({createThunk, upgradeSheetRef, onActivated}) {
  const runAction = useAction();

  async function activateJob(options) {
    const result = await runAction(createThunk(options), request =>
      upgradeSheetRef.current?.open({
        ...request,
        onCloseActiveJob: () => activateJob({shouldCloseActiveJobs: true}),
      }),
    );
    if (result) {
      onActivated?.();
    }
  }

  return useExclusiveTask(activateJob)[0];
}
