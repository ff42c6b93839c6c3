import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import LoadingState from '@components/feedback/LoadingState';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import {useLoadStatus} from '@hooks/useLoadStatus';
import {selectJob} from '@redux/selectors';
import {openJob} from '@redux/thunks/jobThunks';
import JobContent from './JobContent';

export default function JobDetailScreen({navigation, route}) {
  const {jobId} = route.params;
  const job = useSelector(state => selectJob(state, jobId));
  const photos = useSelector(state => state.photos[jobId]);
  const {error, retryLoad} = useLoadStatus(openJob, jobId);

  useEffect(() => {
    if (!job) {
      navigation.goBack();
    }
  }, [navigation, job]);

  return (
    <Screen>
      {job && photos && <JobContent job={job} photos={photos} />}
      {job && !photos && (
        <>
          <ScreenHeader title={job.title} />
          <LoadingState error={error} retryLoad={retryLoad} />
        </>
      )}
    </Screen>
  );
}
