import {useEffect, useState} from 'react';
import {openStore} from '@redux/store';
import {startApp} from '@redux/thunks/appThunks';

/** Opens the store and starts the app on it. Returns `{store, error, retryLoad}`. */
export function useOpenedStore(services, translate) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isMounted = true;
    let stopApp = null;
    openStore(services, translate)
      .then(store => {
        if (isMounted) {
          stopApp = store.dispatch(startApp());
          setResult({store});
        }
      })
      .catch(error => setResult({error}));
    return () => {
      isMounted = false;
      stopApp?.();
    };
  }, [services, translate, attemptCount]);

  function retryLoad() {
    setResult(null);
    setAttemptCount(attemptCount + 1);
  }

  return {...result, retryLoad};
}
