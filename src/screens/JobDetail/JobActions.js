import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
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
import {useOptionalIcon} from './useOptionalIcon';

export default function JobActions({job, upgradeSheetRef, onSelect}) {
  const {t} = useTranslation();
  const runAction = useAction();
  const getIcon = useOptionalIcon();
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
      <View style={styles.row}>
        <Chip
          testID="stamp-style-button"
          icon={getIcon('palette-outline')}
          text={t('job.stamp')}
          onPress={() => styleSheetRef.current.open()}
        />
        {onSelect && (
          <Chip
            testID="select-button"
            icon={getIcon('checkbox-multiple-marked-outline')}
            text={t('job.select')}
            onPress={onSelect}
          />
        )}
        {isActive ? (
          <Chip
            testID="close-job-button"
            icon={getIcon('check-circle-outline')}
            text={t('job.close')}
            onPress={() => runAction(closeJob(job.id))}
          />
        ) : (
          <Chip
            testID="reopen-job-button"
            icon={getIcon('restore')}
            text={t('job.reopen')}
            onPress={requestReopen}
          />
        )}
        {isActive && !isCurrent && (
          <Chip
            testID="make-current-button"
            icon="camera-outline"
            text={t('job.makeCurrent')}
            onPress={makeCurrent}
          />
        )}
      </View>
      <StampStyleSheet
        ref={styleSheetRef}
        job={job}
        onFreeLimit={request => upgradeSheetRef.current.open(request)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
});
