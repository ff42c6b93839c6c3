import {useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {
  editPhotoText,
  flushPhotoText,
  getPhotoText,
} from '@redux/thunks/photoThunks';

/**
 * Edits the field `name` of one photo. The text is read once, at mount, so that a
 * save never rewrites what is being typed. One edit lasts from focus to focus.
 */
export function usePhotoField(photo, name, undoStacks) {
  const dispatch = useDispatch();
  const [text, setText] = useState(() => dispatch(getPhotoText(photo))[name]);
  const isEditOpenRef = useRef(false);
  const undoKey = `${photo.id}:${name}`;

  const getUndoStack = () => undoStacks.get(undoKey) ?? [];
  const undoIndex = getUndoStack().findLastIndex(previous => previous !== text);

  function applyText(nextText) {
    setText(nextText);
    dispatch(editPhotoText(photo.id, {[name]: nextText}));
  }

  function typeText(nextText) {
    if (!isEditOpenRef.current) {
      isEditOpenRef.current = true;
      undoStacks.set(undoKey, [...getUndoStack(), text]);
    }
    applyText(nextText);
  }

  function closeEdit() {
    isEditOpenRef.current = false;
  }

  const saveText = () => dispatch(flushPhotoText());

  function replaceText(nextText) {
    typeText(nextText);
    closeEdit();
    saveText();
  }

  function undoEdit() {
    applyText(getUndoStack()[undoIndex]);
    undoStacks.set(undoKey, getUndoStack().slice(0, undoIndex));
    closeEdit();
    saveText();
  }

  return {
    text,
    typeText,
    replaceText,
    closeEdit,
    saveText,
    undoEdit: undoIndex === -1 ? null : undoEdit,
  };
}
