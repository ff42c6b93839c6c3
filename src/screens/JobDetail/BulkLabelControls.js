import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import Notice from '@components/feedback/Notice';
import LabelSheet from '@components/sheets/LabelSheet';
import {getPhotoText, setPhotoLabels} from '@redux/thunks/photoThunks';

/** Sets or clears the label of the selected photos, and offers to undo that. */
export default function BulkLabelControls({jobId, photos, selection}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const sheetRef = useRef(null);
  const [text, setText] = useState('');
  const [lastChange, setLastChange] = useState(null);
  const hasSaveFailed = useSelector(
    state => state.feedback.saveStatus === 'failed',
  );
  const {selectedIds} = selection;

  // Leaving the screen ends the offer, which would otherwise overwrite later edits.
  useFocusEffect(useCallback(() => () => setLastChange(null), []));

  function applyLabel(label) {
    const selectedPhotos = photos.filter(photo => selectedIds.has(photo.id));
    const mapById = getLabel =>
      Object.fromEntries(
        selectedPhotos.map(photo => [photo.id, getLabel(photo)]),
      );
    setLastChange({
      messageKey: label.trim() ? 'job.labelSet' : 'job.labelCleared',
      count: selectedPhotos.length,
      previousLabelsById: mapById(photo => dispatch(getPhotoText(photo)).label),
    });
    dispatch(setPhotoLabels(mapById(() => label)));
    selection.endSelection();
    setText('');
  }

  function undoChange() {
    dispatch(setPhotoLabels(lastChange.previousLabelsById));
    setLastChange(null);
  }

  return (
    <>
      {selectedIds && (
        <ButtonRow>
          <Button
            testID="clear-label-button"
            variant="outlined"
            label={t('label.clear')}
            disabled={selectedIds.size === 0}
            onPress={() => applyLabel('')}
          />
          <Button
            testID="set-label-button"
            label={t('label.set')}
            disabled={selectedIds.size === 0}
            onPress={() => sheetRef.current.open()}
          />
        </ButtonRow>
      )}
      {!selectedIds && lastChange && (
        <Notice
          tone={hasSaveFailed ? 'error' : 'success'}
          text={t(
            hasSaveFailed ? 'photo.status.failed' : lastChange.messageKey,
            {
              count: lastChange.count,
            },
          )}
          action={
            <Button
              variant="plain"
              label={t('common.undo')}
              onPress={undoChange}
            />
          }
        />
      )}
      <LabelSheet
        ref={sheetRef}
        title={t('job.labelTitle', {
          count: selectedIds?.size ?? lastChange?.count ?? 0,
        })}
        jobId={jobId}
        value={text}
        onChangeText={setText}
        // Done with an empty field must not erase labels; Clear label does that.
        onSubmit={label => label.trim() && applyLabel(label)}
      />
    </>
  );
}
