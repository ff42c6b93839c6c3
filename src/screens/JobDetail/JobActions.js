import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Chip from '@components/buttons/Chip';
import {SPACING} from '@constants/theme';
import {isJobActive} from '@domain/job';
import {useAction} from '@hooks/useAction';
import {useJobActivation} from '@hooks/useJobActivation';
import {selectCurrentJobId} from '@redux/selectors';
import {toastShown} from '@redux/slices/feedbackSlice';
import {closeJob, reopenJob, setCurrentJob} from '@redux/thunks/jobThunks';
import StampStyleSheet from './StampStyleSheet';

export default function JobActions({job, upgradeSheetRef, onSelect}) {
  const {t} = useTranslation();
  const runAction = useAction();
  const styleSheetRef = useRef(null);
  const isCurrent = useSelector(state => selectCurrentJobId(state) === job.id);
  const isActive = isJobActive(job);

  const requestReopen = useJobActivation({
    createThunk: options => reopenJob(job.id, options),
    upgradeSheetRef,
  });

  async function makeCurrent() {
    if (await runAction(setCurrentJob(job.id))) {
      runAction(toastShown({tone: 'success', messageKey: 'jobs.current'}));
    }
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}>
        {isActive && !isCurrent && (
          <Chip
            testID="make-current-button"
            icon="camera-outline"
            text={t('job.makeCurrent')}
            onPress={makeCurrent}
          />
        )}
        <Chip
          testID="stamp-style-button"
          icon="palette-outline"
          text={t('job.stamp')}
          onPress={() => styleSheetRef.current.open()}
        />
        {onSelect && (
          <Chip
            testID="select-button"
            icon="checkbox-multiple-marked-outline"
            text={t('job.select')}
            onPress={onSelect}
          />
        )}
        {isActive ? (
          <Chip
            testID="close-job-button"
            icon="check-circle-outline"
            text={t('job.close')}
            onPress={() => runAction(closeJob(job.id))}
          />
        ) : (
          <Chip
            testID="reopen-job-button"
            icon="restore"
            text={t('job.reopen')}
            onPress={requestReopen}
          />
        )}
      </ScrollView>
      <StampStyleSheet
        ref={styleSheetRef}
        job={job}
        onFreeLimit={request => upgradeSheetRef.current.open(request)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0, flexShrink: 0},
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
});
