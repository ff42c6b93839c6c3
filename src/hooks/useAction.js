import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {FreeLimitError} from '@domain/errors';
import {showError} from '@redux/thunks/appThunks';

/**
 * Returns runAction(action, onFreeLimit), which dispatches `action` and shows its
 * failure. It resolves to `{value}` on success and to null on failure.
 */
export function useAction() {
  const dispatch = useDispatch();
  return useCallback(
    async (action, onFreeLimit) => {
      try {
        return {value: await dispatch(action)};
      } catch (error) {
        if (error instanceof FreeLimitError && onFreeLimit) {
          onFreeLimit({limit: error.limit});
        } else {
          dispatch(showError(error));
        }
        return null;
      }
    },
    [dispatch],
  );
}
