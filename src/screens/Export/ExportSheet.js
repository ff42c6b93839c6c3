import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Notice from '@components/feedback/Notice';
import SwitchRow from '@components/fields/SwitchRow';
import BottomSheet from '@components/sheets/BottomSheet';
import {isWatermarkRequired} from '@domain/entitlements';
import {useAction} from '@hooks/useAction';
import {useExclusiveTask} from '@hooks/useExclusiveTask';
import {useSheetAction} from '@hooks/useSheetAction';
import {useServices} from '@providers/ServicesProvider';
import {exportReport} from '@redux/thunks/reportThunks';
import {shareReport} from '@redux/thunks/shareThunks';
import ExportProgress from './ExportProgress';

export default function ExportSheet({ref, jobId, onFreeLimit}) {
  const {t} = useTranslation();
  const {keepAwake} = useServices();
  const runScreenAction = useAction();
  const {runAction, errorText, clearError} = useSheetAction(ref, onFreeLimit);
  const abortControllerRef = useRef(null);
  const [hideTimestamps, setHideTimestamps] = useState(false);
  const [includeMap, setIncludeMap] = useState(true);
  const [progress, setProgress] = useState(null);
  const hasWatermark = useSelector(state =>
    isWatermarkRequired(state.settings),
  );

  const cancelExport = () => abortControllerRef.current?.abort();

  const [generateReport, isGenerating] = useExclusiveTask(async () => {
    abortControllerRef.current = new AbortController();
    setProgress(null);
    const result = await runAction(
      exportReport({
        jobId,
        hideTimestamps,
        includeMap,
        onProgress: setProgress,
        signal: abortControllerRef.current.signal,
      }),
    );
    if (result?.value) {
      await ref.current?.close();
      await runScreenAction(shareReport(result.value.filePaths));
    }
  });

  // A locked screen would suspend a long export.
  useEffect(
    () => (isGenerating ? keepAwake.keepScreenOn() : undefined),
    [keepAwake, isGenerating],
  );

  function handleClosed() {
    cancelExport();
    clearError();
  }

  return (
    <BottomSheet
      ref={ref}
      testID="export-sheet"
      title={t('job.export')}
      onClosed={handleClosed}>
      {isGenerating ? (
        <ExportProgress progress={progress} onCancel={cancelExport} />
      ) : (
        <>
          <SwitchRow
            testID="hide-timestamps-switch"
            label={t('export.hideTimestamps')}
            value={hideTimestamps}
            onChange={setHideTimestamps}
          />
          <SwitchRow
            testID="include-map-switch"
            label={t('export.includeMap')}
            hint={t('export.includeMapText')}
            value={includeMap}
            onChange={setIncludeMap}
          />
          {hasWatermark && !errorText && (
            <Notice tone="info" text={t('export.freeNotice')} />
          )}
          {errorText && <Notice tone="error" text={errorText} />}
        </>
      )}
      {/* Stays in position, so that the second tap of a double tap cannot hit Cancel. */}
      <Button
        testID="generate-button"
        icon="file-pdf-box"
        label={t('export.generate')}
        isBusy={isGenerating}
        onPress={generateReport}
      />
    </BottomSheet>
  );
}
