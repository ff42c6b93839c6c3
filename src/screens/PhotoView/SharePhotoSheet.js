import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import Notice from '@components/feedback/Notice';
import ScreenFooter from '@components/layout/ScreenFooter';
import BottomSheet from '@components/sheets/BottomSheet';
import {useAction} from '@hooks/useAction';
import {useExclusiveTask} from '@hooks/useExclusiveTask';
import {loadFinalPhoto, shareOriginal} from '@redux/thunks/shareThunks';
import StampedImageExporter from './StampedImageExporter';

export default function SharePhotoSheet({ref, photo}) {
  const {t} = useTranslation();
  const runAction = useAction();
  const [exportRequest, setExportRequest] = useState(null);

  async function shareStampedImage() {
    const result = await runAction(loadFinalPhoto(photo));
    if (result?.value) {
      await new Promise(onDone =>
        setExportRequest({photo: result.value, onDone}),
      );
      setExportRequest(null);
    }
  }

  const [startShare, isSharing] = useExclusiveTask(async shareFile => {
    await ref.current.close();
    await shareFile();
  });

  return (
    <>
      {isSharing && (
        <ScreenFooter>
          <Notice tone="info" text={t('photo.preparing')} />
        </ScreenFooter>
      )}
      {exportRequest && <StampedImageExporter {...exportRequest} />}
      <BottomSheet ref={ref} testID="share-sheet" title={t('photo.share')}>
        <Button
          testID="share-stamped-button"
          icon="stamper"
          label={t('photo.shareStamped')}
          onPress={() => startShare(shareStampedImage)}
        />
        <Button
          testID="share-original-button"
          variant="outlined"
          icon="image-outline"
          label={t('photo.shareOriginal')}
          onPress={() => startShare(() => runAction(shareOriginal(photo)))}
        />
      </BottomSheet>
    </>
  );
}
