import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {getFileUri} from '@redux/thunks/photoThunks';

/** Returns the URI of a stored file: undefined while it resolves, null if the file is missing. */
export function useFileUri(relativePath) {
  const dispatch = useDispatch();
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    dispatch(getFileUri(relativePath)).then(
      uri => isCurrent && setResult({relativePath, uri}),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, relativePath]);

  // Never the previous path's URI, which would show one photo under another's stamp.
  return result?.relativePath === relativePath ? result.uri : undefined;
}
