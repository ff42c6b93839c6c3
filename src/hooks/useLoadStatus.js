import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

/** Dispatches `createThunk(argument)` on mount, and returns `{isLoaded, error, retryLoad}`. */
export function useLoadStatus(createThunk, argument) {
  const dispatch = useDispatch();
  const [status, setStatus] = useState({isLoaded: false, error: null});
  const isPending = !status.isLoaded && !status.error;

  useEffect(() => {
    if (isPending) {
      dispatch(createThunk(argument)).then(
        () => setStatus({isLoaded: true, error: null}),
        error => setStatus({isLoaded: false, error}),
      );
    }
  }, [dispatch, createThunk, argument, isPending]);

  return {
    ...status,
    retryLoad: () => setStatus({isLoaded: false, error: null}),
  };
}
