import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {useAction} from '@hooks/useAction';
import {selectJobPhotos} from '@redux/selectors';
import {deletePhoto} from '@redux/thunks/photoThunks';
import PhotoEditor from './PhotoEditor';
import PhotoHeader from './PhotoHeader';
import SharePhotoSheet from './SharePhotoSheet';

/** Searches forward from `index` and wraps around, leaving out the photo at `index`. */
function findNextUnlabelledPhoto(photos, index) {
  return [...photos.slice(index + 1), ...photos.slice(0, index)].find(
    photo => photo.label === '',
  );
}

/** Follows a photo by id. After its delete, the photo that took its index is shown. */
function useShownPhoto(photos, initialPhotoId) {
  const [position, setPosition] = useState({id: initialPhotoId, index: 0});
  const foundIndex = photos.findIndex(photo => photo.id === position.id);
  const index =
    foundIndex === -1
      ? Math.min(position.index, photos.length - 1)
      : foundIndex;
  const photo = photos[index];
  if (photo && (photo.id !== position.id || index !== position.index)) {
    setPosition({id: photo.id, index});
  }
  return {photo, index, showPhoto: ({id}) => setPosition({id, index})};
}

export default function PhotoViewScreen({navigation, route}) {
  const {t} = useTranslation();
  const runAction = useAction();
  const shareSheetRef = useRef(null);
  const deleteSheetRef = useRef(null);
  // Held here, so that Undo still works after a swipe away and back.
  const [undoStacks] = useState(() => new Map());
  const photos = useSelector(state =>
    selectJobPhotos(state, route.params.jobId),
  );
  const {photo, index, showPhoto} = useShownPhoto(photos, route.params.photoId);
  // False while the job is still loading, when there is no photo either.
  const isJobEmpty = useSelector(
    state => state.photos[route.params.jobId]?.length === 0,
  );

  useEffect(() => {
    if (isJobEmpty) {
      navigation.goBack();
    }
  }, [navigation, isJobEmpty]);

  if (!photo) {
    return (
      <Screen>
        <ScreenHeader title={t('photo.image')} />
      </Screen>
    );
  }
  const createHandler = target => target && (() => showPhoto(target));
  return (
    <Screen>
      <PhotoHeader
        number={index + 1}
        total={photos.length}
        onShare={() => shareSheetRef.current.open()}
        onDelete={() => deleteSheetRef.current.open()}
      />
      {/* The key gives each photo its own inputs, so a late keyboard event cannot reach another. */}
      <PhotoEditor
        key={photo.id}
        photo={photo}
        undoStacks={undoStacks}
        onPrevious={createHandler(photos[index - 1])}
        onNext={createHandler(photos[index + 1])}
        onNextUnlabelled={createHandler(findNextUnlabelledPhoto(photos, index))}
      />
      <SharePhotoSheet ref={shareSheetRef} photo={photo} />
      <ConfirmSheet
        ref={deleteSheetRef}
        title={t('photo.deleteTitle')}
        text={t('photo.deleteText')}
        onConfirm={() => runAction(deletePhoto(photo))}
      />
    </Screen>
  );
}
