import {useImperativeHandle, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import LabelSheet from '@components/sheets/LabelSheet';
import {selectCurrentJobId} from '@redux/selectors';
import {setCameraLabel} from '@redux/thunks/captureThunks';

/** The label applies as it is typed, so closing the sheet in any way keeps it. */
export default function CameraLabelSheet({ref, onOpenChange}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const sheetRef = useRef(null);
  const [text, setText] = useState('');
  const label = useSelector(state => state.camera.label);
  const jobId = useSelector(selectCurrentJobId);

  useImperativeHandle(ref, () => ({
    open() {
      setText(label);
      onOpenChange(true);
      sheetRef.current.open();
    },
  }));

  function applyText(nextText) {
    setText(nextText);
    dispatch(setCameraLabel(nextText));
  }

  // The shutter keys return at once, without waiting for the sheet to fade.
  function submitText(nextText) {
    applyText(nextText);
    onOpenChange(false);
  }

  return (
    <LabelSheet
      ref={sheetRef}
      title={t('camera.labelTitle')}
      jobId={jobId}
      value={text}
      onChangeText={applyText}
      onSubmit={submitText}
      onClosed={() => onOpenChange(false)}
    />
  );
}
