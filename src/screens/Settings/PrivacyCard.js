import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import AppText from '@components/basics/AppText';
import Button from '@components/buttons/Button';
import SwitchRow from '@components/fields/SwitchRow';
import Card from '@components/layout/Card';
import {useAction} from '@hooks/useAction';
import {setCrashReports, shareCrashLog} from '@redux/thunks/crashThunks';

export default function PrivacyCard() {
  const {t} = useTranslation();
  const runAction = useAction();
  const isEnabled = useSelector(state => state.settings.crashReports);
  return (
    <Card icon="shield-lock-outline" title={t('settings.privacy')}>
      <AppText variant="caption">{t('settings.storageText')}</AppText>
      <AppText variant="caption">{t('settings.networkText')}</AppText>
      <AppText variant="caption">{t('settings.certificationText')}</AppText>
      <SwitchRow
        testID="crash-reports-switch"
        label={t('settings.crashReports')}
        hint={t('settings.crashReportsText')}
        value={isEnabled}
        onChange={value => runAction(setCrashReports(value))}
      />
      {isEnabled && (
        <Button
          testID="send-crash-log-button"
          variant="outlined"
          icon="share-variant-outline"
          label={t('settings.sendCrashLog')}
          onPress={() => runAction(shareCrashLog())}
        />
      )}
    </Card>
  );
}
