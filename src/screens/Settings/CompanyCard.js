import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import AppText from '@components/basics/AppText';
import StoredImage from '@components/basics/StoredImage';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import TextField from '@components/fields/TextField';
import Card from '@components/layout/Card';
import {TEXT_LIMITS} from '@constants/limits';
import {COLORS} from '@constants/theme';
import {canUseBranding} from '@domain/entitlements';
import {fitSize} from '@domain/photo';
import {useAction} from '@hooks/useAction';
import {useImagePicker} from '@hooks/useImagePicker';
import {selectStampSettings} from '@redux/selectors';
import {
  removeLogo,
  setCompanyName,
  setLogo,
} from '@redux/thunks/settingsThunks';

const LOGO_BOUNDS = {width: 200, height: 72};

export default function CompanyCard({onFreeLimit}) {
  const {t} = useTranslation();
  const runAction = useAction();
  const settings = useSelector(selectStampSettings);
  const [name, setName] = useState(settings.companyName);
  const isEntitled = canUseBranding(settings);
  const [pickLogo, isStoringLogo] = useImagePicker(filePath =>
    runAction(setLogo(filePath), onFreeLimit),
  );

  function saveName(text) {
    setName(text);
    runAction(setCompanyName(text));
  }

  return (
    <Card icon="domain" title={t('settings.company')}>
      <TextField
        testID="company-name-input"
        label={t('settings.companyName')}
        limit={TEXT_LIMITS.companyName}
        autoCapitalize="words"
        value={name}
        onChangeText={saveName}
        onBlur={() => saveName(name)}
      />
      {settings.logoPath && (
        <StoredImage
          path={settings.logoPath}
          label={t('settings.logo')}
          contentFit="contain"
          {...fitSize(settings.logoAspectRatio, LOGO_BOUNDS)}
        />
      )}
      <ButtonRow>
        <Button
          testID="pick-logo-button"
          variant="outlined"
          icon={isEntitled ? 'image-plus-outline' : 'lock'}
          label={t('settings.pickLogo')}
          isBusy={isStoringLogo}
          onPress={
            isEntitled ? pickLogo : () => onFreeLimit({limit: 'branding'})
          }
        />
        {settings.logoPath && (
          <Button
            variant="outlined"
            label={t('settings.removeLogo')}
            onPress={() => runAction(removeLogo())}
          />
        )}
      </ButtonRow>
      {!isEntitled && (
        <AppText variant="caption" color={COLORS.secondaryText}>
          {t('settings.brandingHint')}
        </AppText>
      )}
    </Card>
  );
}
