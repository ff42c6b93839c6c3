import {usePreventRemove} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useStore} from 'react-redux';
import {selectJobPhotos} from '@redux/selectors';

function toggleId(ids, id) {
  const nextIds = new Set(ids);
  return nextIds.delete(id) ? nextIds : nextIds.add(id);
}

/** Adds every id from the most recently selected one to `id`. */
function addRange(ids, id, orderedIds) {
  const selected = [...(ids ?? [])];
  const bounds = [selected.at(-1) ?? id, id].map(bound =>
    orderedIds.indexOf(bound),
  );
  const range = orderedIds.slice(Math.min(...bounds), Math.max(...bounds) + 1);
  return new Set([...selected, ...range]);
}

/** `selectedIds` is null outside selection mode. The functions keep their identity. */
export function usePhotoSelection(jobId) {
  const store = useStore();
  const [selectedIds, setSelectedIds] = useState(null);

  const actions = useMemo(() => {
    const getPhotoIds = () =>
      selectJobPhotos(store.getState(), jobId).map(photo => photo.id);
    return {
      startSelection: () => setSelectedIds(new Set()),
      endSelection: () => setSelectedIds(null),
      selectAll: () => setSelectedIds(new Set(getPhotoIds())),
      togglePhoto: id => setSelectedIds(ids => toggleId(ids, id)),
      extendSelection: id =>
        setSelectedIds(ids => addRange(ids, id, getPhotoIds())),
    };
  }, [store, jobId]);

  // The system's back action ends the selection before it leaves the screen.
  usePreventRemove(selectedIds !== null, actions.endSelection);

  return {selectedIds, ...actions};
}
