import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import EmptyState from '@components/feedback/EmptyState';
import Screen from '@components/layout/Screen';
import {ROUTES} from '@constants/routes';
import {useAction} from '@hooks/useAction';
import {openSystemSettings} from '@redux/thunks/permissionThunks';

export default function CameraPermissionExplainer() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  return (
    <Screen>
      <EmptyState
        icon="camera-off-outline"
        title={t('camera.permissionTitle')}
        text={t('camera.permissionText')}>
        <Button
          icon="cog-outline"
          label={t('common.openSettings')}
          onPress={() => runAction(openSystemSettings())}
        />
        <Button
          testID="jobs-button"
          variant="plain"
          icon="briefcase-outline"
          label={t('jobs.title')}
          onPress={() => navigation.navigate(ROUTES.jobList)}
        />
      </EmptyState>
    </Screen>
  );
}
