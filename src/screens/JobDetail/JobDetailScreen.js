import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import LoadingState from '@components/feedback/LoadingState';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import {selectJob} from '@redux/selectors';
import JobContent from './JobContent';
import {useJobPhotos} from './useJobPhotos';

export default function JobDetailScreen({navigation, route}) {
  const {jobId} = route.params;
  const job = useSelector(state => selectJob(state, jobId));
  const {photos, photoCount, error, retryLoad} = useJobPhotos(jobId);

  useEffect(() => {
    if (!job) {
      navigation.goBack();
    }
  }, [navigation, job]);

  return (
    <Screen>
      {job && photos && (
        <JobContent job={job} photos={photos} photoCount={photoCount} />
      )}
      {job && !photos && (
        <>
          <ScreenHeader title={job.title} />
          <LoadingState error={error} retryLoad={retryLoad} />
        </>
      )}
    </Screen>
  );
}
