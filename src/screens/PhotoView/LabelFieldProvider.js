import {createContext, useContext} from 'react';
import {usePhotoField} from './usePhotoField';

const LabelFieldContext = createContext(null);

/** Shares the typed label between its input and the stamp, and renders nothing between them again. */
export default function LabelFieldProvider({photo, undoStacks, children}) {
  const field = usePhotoField(photo, 'label', undoStacks);
  return <LabelFieldContext value={field}>{children}</LabelFieldContext>;
}

export const useLabelField = () => useContext(LabelFieldContext);
