import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import IconButton from '@components/buttons/IconButton';
import EmptyState from '@components/feedback/EmptyState';
import LoadingState from '@components/feedback/LoadingState';
import Screen from '@components/layout/Screen';
import ScreenFooter from '@components/layout/ScreenFooter';
import ScreenHeader from '@components/layout/ScreenHeader';
import DeleteJobSheet from '@components/sheets/DeleteJobSheet';
import UpgradeSheet from '@components/sheets/UpgradeSheet';
import {ROUTES} from '@constants/routes';
import {useAction} from '@hooks/useAction';
import {useJobActivation} from '@hooks/useJobActivation';
import {useLoadStatus} from '@hooks/useLoadStatus';
import {selectJobsNewestFirst} from '@redux/selectors';
import {createJob, loadJobs} from '@redux/thunks/jobThunks';
import SwipeableJobList from './SwipeableJobList';

const PAGE_SIZE = 50;

export default function JobListScreen({navigation}) {
  const {t} = useTranslation();
  const runAction = useAction();
  const upgradeSheetRef = useRef(null);
  const deleteSheetRef = useRef(null);
  const [jobToDelete, setJobToDelete] = useState(null);
  const {isLoaded, ...loadStatus} = useLoadStatus(loadJobs, PAGE_SIZE);
  const jobs = useSelector(selectJobsNewestFirst);

  const startJob = useJobActivation({
    createThunk: createJob,
    upgradeSheetRef,
    onActivated: () => navigation.popTo(ROUTES.camera),
  });

  function requestDelete(job) {
    setJobToDelete(job);
    deleteSheetRef.current.open();
  }

  return (
    <Screen>
      <ScreenHeader title={t('jobs.title')}>
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate(ROUTES.settings)}
        />
      </ScreenHeader>
      {!isLoaded && <LoadingState {...loadStatus} />}
      {isLoaded && jobs.length === 0 && (
        <EmptyState icon="briefcase-outline" text={t('jobs.empty')} />
      )}
      {isLoaded && jobs.length > 0 && (
        <SwipeableJobList
          jobs={jobs}
          onOpen={job => navigation.navigate(ROUTES.jobDetail, {jobId: job.id})}
          onDelete={requestDelete}
          onEndReached={() => runAction(loadJobs(jobs.length + PAGE_SIZE))}
        />
      )}
      <ScreenFooter>
        <Button
          testID="new-job-button"
          icon="plus"
          label={t('jobs.new')}
          onPress={startJob}
        />
      </ScreenFooter>
      <DeleteJobSheet ref={deleteSheetRef} job={jobToDelete} />
      <UpgradeSheet ref={upgradeSheetRef} />
    </Screen>
  );
}
