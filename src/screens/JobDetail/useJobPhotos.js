import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';
import {useLoadStatus} from '@hooks/useLoadStatus';
import {openJob, readJobSummary} from '@redux/thunks/jobThunks';

const FIRST_SCREEN_PHOTO_COUNT = 12;

const waitForPaint = () =>
  new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));

/** Opens a job. Until all of it is read, `photos` holds only the first screenful. */
export function useJobPhotos(jobId) {
  const isFocused = useIsFocused();
  const [summary, setSummary] = useState(null);
  // A covered grid ignores changes, so that saves in Photo view do not render it.
  const photos = useSelector(
    state => state.photos[jobId],
    (previous, next) => previous === next || !isFocused,
  );

  const openInStages = useCallback(
    id => async (dispatch, getState) => {
      if (!getState().photos[id]) {
        setSummary(
          await dispatch(readJobSummary(id, FIRST_SCREEN_PHOTO_COUNT)),
        );
        await waitForPaint();
      }
      await dispatch(openJob(id));
    },
    [],
  );
  const {error, retryLoad} = useLoadStatus(openInStages, jobId);

  return {
    photos: photos ?? (error ? null : summary?.firstPhotos),
    photoCount: photos?.length ?? summary?.photoCount,
    error,
    retryLoad,
  };
}
