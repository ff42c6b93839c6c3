import {createSelector} from '@reduxjs/toolkit';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import Notice from '@components/feedback/Notice';
import {buildVisitHistory, detectNewVisit} from '@domain/newVisit';
import {useAction} from '@hooks/useAction';
import {
  selectCurrentJob,
  selectCurrentJobId,
  selectCurrentPhotos,
} from '@redux/selectors';
import {dismissNewVisit, startNewVisit} from '@redux/thunks/jobThunks';

const selectVisitHistory = createSelector(
  selectCurrentPhotos,
  buildVisitHistory,
);

function selectNewVisit(state) {
  const {liveCapture} = state.camera;
  return liveCapture && !selectCurrentJob(state)?.isNewVisitDismissed
    ? detectNewVisit(selectVisitHistory(state), liveCapture)
    : null;
}

export default function NewVisitBanner() {
  const {t} = useTranslation();
  const runAction = useAction();
  const jobId = useSelector(selectCurrentJobId);
  const visit = useSelector(selectNewVisit, shallowEqual);
  if (!visit) {
    return null;
  }
  const sentences = [
    t(`newVisit.${visit.reason}`),
    visit.captureCount > 0 && t('newVisit.moved', {count: visit.captureCount}),
  ];
  return (
    <Notice
      testID="new-visit-banner"
      tone="info"
      text={sentences.filter(Boolean).join(' ')}>
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('newVisit.dismiss')}
          onPress={() => runAction(dismissNewVisit(jobId))}
        />
        <Button
          label={t('newVisit.accept')}
          onPress={() => runAction(startNewVisit(jobId, visit.firstSortIndex))}
        />
      </ButtonRow>
    </Notice>
  );
}
