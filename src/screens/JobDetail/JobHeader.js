import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import IconButton from '@components/buttons/IconButton';
import TextField from '@components/fields/TextField';
import ScreenHeader from '@components/layout/ScreenHeader';
import BottomSheet from '@components/sheets/BottomSheet';
import DeleteJobSheet from '@components/sheets/DeleteJobSheet';
import {TEXT_LIMITS} from '@constants/limits';
import {useAction} from '@hooks/useAction';
import {renameJob} from '@redux/thunks/jobThunks';

export default function JobHeader({job, photoCount}) {
  const {t} = useTranslation();
  const runAction = useAction();
  const titleSheetRef = useRef(null);
  const deleteSheetRef = useRef(null);
  // Kept after a failed save, so that reopening the sheet shows the typed text.
  const [draftTitle, setDraftTitle] = useState(null);

  const closeTitleSheet = () => titleSheetRef.current.close();

  async function saveTitle() {
    if (
      draftTitle !== null &&
      (await runAction(renameJob(job.id, draftTitle)))
    ) {
      setDraftTitle(null);
    }
  }

  const countText = t('common.photoCount', {count: photoCount});
  return (
    <>
      <ScreenHeader
        title={job.title}
        subtitle={`${countText} · ${t(`jobs.status.${job.status}`)}`}>
        <IconButton
          testID="rename-job-button"
          icon="pencil-outline"
          label={t('job.rename')}
          onPress={() => titleSheetRef.current.open()}
        />
        <IconButton
          testID="delete-job-button"
          icon="trash-can-outline"
          label={t('jobs.delete')}
          onPress={() => deleteSheetRef.current.open()}
        />
      </ScreenHeader>
      <BottomSheet
        ref={titleSheetRef}
        title={t('job.rename')}
        onClosed={saveTitle}>
        <TextField
          testID="job-title-input"
          autoFocus
          label={t('job.titleField')}
          limit={TEXT_LIMITS.title}
          value={draftTitle ?? job.title}
          onChangeText={setDraftTitle}
          onSubmitEditing={closeTitleSheet}
        />
        <Button
          testID="save-title-button"
          label={t('common.done')}
          onPress={closeTitleSheet}
        />
      </BottomSheet>
      <DeleteJobSheet ref={deleteSheetRef} job={job} />
    </>
  );
}
