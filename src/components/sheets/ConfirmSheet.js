import {useTranslation} from 'react-i18next';
import AppText from '../basics/AppText';
import Button from '../buttons/Button';
import ButtonRow from '../buttons/ButtonRow';
import BottomSheet from './BottomSheet';
import {useExclusiveTask} from '@hooks/useExclusiveTask';

/** Asks before a delete. `onConfirm` runs once the sheet is gone. */
export default function ConfirmSheet({ref, title, text, onConfirm}) {
  const {t} = useTranslation();
  const [confirmDelete] = useExclusiveTask(async () => {
    await ref.current.close();
    onConfirm();
  });
  return (
    <BottomSheet ref={ref} title={title} testID="confirm-sheet">
      <AppText>{text}</AppText>
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('common.cancel')}
          onPress={() => ref.current.close()}
        />
        <Button
          testID="confirm-delete-button"
          variant="destructive"
          label={t('common.delete')}
          onPress={confirmDelete}
        />
      </ButtonRow>
    </BottomSheet>
  );
}
