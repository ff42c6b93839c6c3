import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {DEFAULT_STAMP_STYLE} from '@domain/job';
import {buildStampModel} from '@domain/stampModel';
import {selectJob, selectStampSettings} from '@redux/selectors';

export function useStampModel(photo) {
  const {t: translate} = useTranslation();
  const settings = useSelector(selectStampSettings);
  const job = useSelector(
    state => selectJob(state, photo.jobId) ?? DEFAULT_STAMP_STYLE,
  );
  return useMemo(
    () => buildStampModel({photo, job, settings, translate}),
    [photo, job, settings, translate],
  );
}
