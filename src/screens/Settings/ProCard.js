import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import AppText from '@components/basics/AppText';
import Button from '@components/buttons/Button';
import Card from '@components/layout/Card';
import {useAction} from '@hooks/useAction';
import {useExclusiveTask} from '@hooks/useExclusiveTask';
import {toastShown} from '@redux/slices/feedbackSlice';
import {restorePro} from '@redux/thunks/billingThunks';

export default function ProCard({onUpgrade}) {
  const {t} = useTranslation();
  const runAction = useAction();
  const isPro = useSelector(state => state.settings.isPro);

  const [restorePurchase, isRestoring] = useExclusiveTask(async () => {
    const result = await runAction(restorePro());
    if (result) {
      const messageKey = `upgrade.results.${result.value}`;
      runAction(toastShown({tone: 'info', messageKey}));
    }
  });

  return (
    <Card icon="star-outline" title={t('upgrade.title')}>
      <AppText>{t(isPro ? 'settings.proPlan' : 'settings.freePlan')}</AppText>
      {!isPro && (
        <Button
          testID="upgrade-button"
          label={t('settings.upgrade')}
          onPress={onUpgrade}
        />
      )}
      <Button
        testID="restore-purchase-button"
        variant="outlined"
        label={t('upgrade.restore')}
        isBusy={isRestoring}
        onPress={restorePurchase}
      />
    </Card>
  );
}
