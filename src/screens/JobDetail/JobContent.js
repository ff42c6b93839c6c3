import {useNavigation} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '@components/feedback/EmptyState';
import ScreenFooter from '@components/layout/ScreenFooter';
import UpgradeSheet from '@components/sheets/UpgradeSheet';
import {ROUTES} from '@constants/routes';
import BulkLabelControls from './BulkLabelControls';
import JobActions from './JobActions';
import JobHeader from './JobHeader';
import PhotoGrid from './PhotoGrid';
import SelectionHeader from './SelectionHeader';
import TransferButtons from './TransferButtons';
import {usePhotoSelection} from './usePhotoSelection';

export default function JobContent({job, photos, photoCount}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const upgradeSheetRef = useRef(null);
  const gridRef = useRef(null);
  const selection = usePhotoSelection(job.id);
  const {selectedIds} = selection;

  const openPhoto = useCallback(
    photoId => navigation.navigate(ROUTES.photoView, {jobId: job.id, photoId}),
    [navigation, job.id],
  );

  return (
    <>
      {selectedIds ? (
        <SelectionHeader selection={selection} />
      ) : (
        <>
          <JobHeader job={job} photoCount={photoCount} />
          <JobActions
            job={job}
            upgradeSheetRef={upgradeSheetRef}
            onSelect={photos.length > 0 ? selection.startSelection : null}
          />
        </>
      )}
      {photos.length === 0 ? (
        <EmptyState icon="image-multiple-outline" text={t('job.empty')} />
      ) : (
        <PhotoGrid
          ref={gridRef}
          photos={photos}
          selectedIds={selectedIds}
          onPress={selectedIds ? selection.togglePhoto : openPhoto}
          onLongPress={selection.extendSelection}
        />
      )}
      <ScreenFooter>
        <BulkLabelControls
          jobId={job.id}
          photos={photos}
          selection={selection}
        />
        {!selectedIds && (
          <TransferButtons
            jobId={job.id}
            upgradeSheetRef={upgradeSheetRef}
            onImported={() => gridRef.current?.scrollToEnd()}
          />
        )}
      </ScreenFooter>
      <UpgradeSheet ref={upgradeSheetRef} />
    </>
  );
}
