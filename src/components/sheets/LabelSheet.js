import {useTranslation} from 'react-i18next';
import {useExclusiveTask} from '@hooks/useExclusiveTask';
import Button from '../buttons/Button';
import LabelField from '../fields/LabelField';
import BottomSheet from './BottomSheet';

/** Edits one label for several photos. A suggestion submits in one tap. */
export default function LabelSheet({
  ref,
  jobId,
  value,
  onChangeText,
  onSubmit,
  ...sheetProps
}) {
  const {t} = useTranslation();
  const [submitLabel] = useExclusiveTask(label => {
    onSubmit(label);
    return ref.current.close();
  });
  return (
    <BottomSheet ref={ref} testID="label-sheet" {...sheetProps}>
      <LabelField
        autoFocus
        selectTextOnFocus
        jobId={jobId}
        value={value}
        onChangeText={onChangeText}
        onSuggestion={submitLabel}
        onSubmitEditing={() => submitLabel(value)}
      />
      <Button
        testID="apply-label-button"
        label={t('common.done')}
        onPress={() => submitLabel(value)}
      />
    </BottomSheet>
  );
}
