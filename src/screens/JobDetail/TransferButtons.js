import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import {canExportReport} from '@domain/entitlements';
import {useAction} from '@hooks/useAction';
import {useExclusiveTask} from '@hooks/useExclusiveTask';
import {useImagePicker} from '@hooks/useImagePicker';
import {toastShown} from '@redux/slices/feedbackSlice';
import {importPickedImage} from '@redux/thunks/photoThunks';
import {shareReport} from '@redux/thunks/shareThunks';
import ExportSheet from '../Export/ExportSheet';
import {useOptionalIcon} from './useOptionalIcon';

/** Import, Export PDF and Share last report. */
export default function TransferButtons({jobId, upgradeSheetRef, onImported}) {
  const {t} = useTranslation();
  const runAction = useAction();
  const exportSheetRef = useRef(null);
  const getIcon = useOptionalIcon();
  const canExport = useSelector(state => canExportReport(state.settings));
  const reportPaths = useSelector(
    state => state.jobs.lastReportPathsById[jobId],
  );

  const openUpgradeSheet = () =>
    upgradeSheetRef.current.open({limit: 'exports'});

  const [startImport, isImporting] = useImagePicker(async filePath => {
    if (await runAction(importPickedImage(jobId, filePath))) {
      runAction(toastShown({tone: 'success', messageKey: 'job.imported'}));
      requestAnimationFrame(onImported);
    }
  });
  const [shareLastReport, isSharing] = useExclusiveTask(() =>
    runAction(shareReport(reportPaths)),
  );

  return (
    <>
      {reportPaths?.length > 0 && (
        <Button
          testID="share-last-report-button"
          variant="outlined"
          icon="share-variant-outline"
          label={t('export.shareLast')}
          isBusy={isSharing}
          onPress={shareLastReport}
        />
      )}
      <ButtonRow>
        <Button
          testID="import-button"
          variant="outlined"
          icon={getIcon('image-plus-outline')}
          label={t('job.import')}
          isBusy={isImporting}
          onPress={startImport}
        />
        <Button
          testID="export-button"
          icon={getIcon('file-pdf-box')}
          label={t('job.export')}
          onPress={
            canExport ? () => exportSheetRef.current.open() : openUpgradeSheet
          }
        />
      </ButtonRow>
      <ExportSheet
        ref={exportSheetRef}
        jobId={jobId}
        onFreeLimit={openUpgradeSheet}
      />
    </>
  );
}
