import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {getErrorMessageKey} from '@domain/errors';
import {useExclusiveTask} from '@hooks/useExclusiveTask';
import {buyPro, loadProduct, restorePro} from '@redux/thunks/billingThunks';
import Button from '../buttons/Button';
import Notice from '../feedback/Notice';

const toErrorNotice = error => ({
  tone: 'error',
  key: getErrorMessageKey(error),
});

/** Buy and Restore, with each outcome shown in place: a sheet covers the toasts. */
export default function PurchaseControls() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [price, setPrice] = useState(null);
  const [notice, setNotice] = useState(null);

  useEffect(() => {
    dispatch(loadProduct()).then(
      product => setPrice(product.price),
      error => setNotice(current => current ?? toErrorNotice(error)),
    );
  }, [dispatch]);

  async function requestOwnership(thunk) {
    setNotice(null);
    try {
      setNotice({
        tone: 'info',
        key: `upgrade.results.${await dispatch(thunk)}`,
      });
    } catch (error) {
      setNotice(toErrorNotice(error));
    }
  }

  const [startPurchase, isBuying] = useExclusiveTask(() =>
    requestOwnership(buyPro()),
  );
  const [startRestore, isRestoring] = useExclusiveTask(() =>
    requestOwnership(restorePro()),
  );

  return (
    <>
      {notice && <Notice tone={notice.tone} text={t(notice.key)} />}
      <Button
        testID="buy-button"
        label={price ? t('upgrade.buyFor', {price}) : t('upgrade.buy')}
        isBusy={isBuying}
        disabled={isRestoring}
        onPress={startPurchase}
      />
      <Button
        testID="restore-button"
        variant="plain"
        label={t('upgrade.restore')}
        isBusy={isRestoring}
        disabled={isBuying}
        onPress={startRestore}
      />
    </>
  );
}
