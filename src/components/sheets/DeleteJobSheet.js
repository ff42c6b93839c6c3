import {useTranslation} from 'react-i18next';
import {useAction} from '@hooks/useAction';
import {deleteJob} from '@redux/thunks/jobThunks';
import ConfirmSheet from './ConfirmSheet';

export default function DeleteJobSheet({ref, job}) {
  const {t} = useTranslation();
  const runAction = useAction();
  return (
    <ConfirmSheet
      ref={ref}
      title={t('jobs.deleteTitle')}
      text={t('jobs.deleteText', {title: job?.title})}
      onConfirm={() => runAction(deleteJob(job.id))}
    />
  );
}
