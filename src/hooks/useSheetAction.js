import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {FreeLimitError, getErrorMessageKey} from '@domain/errors';

/**
 * useAction() for a sheet, which covers the toasts: a failure becomes `errorText`,
 * and a Free limit closes the sheet before `onFreeLimit` opens the next one.
 */
export function useSheetAction(sheetRef, onFreeLimit) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [error, setError] = useState(null);

  async function runAction(action) {
    setError(null);
    try {
      return {value: await dispatch(action)};
    } catch (cause) {
      if (cause instanceof FreeLimitError) {
        await sheetRef.current?.close();
        onFreeLimit({limit: cause.limit});
      } else {
        setError(cause);
      }
      return null;
    }
  }

  return {
    runAction,
    errorText: error && t(getErrorMessageKey(error)),
    clearError: () => setError(null),
  };
}
