import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Icon from '@components/basics/Icon';
import IconButton from '@components/buttons/IconButton';
import ScreenHeader from '@components/layout/ScreenHeader';
import {COLORS} from '@constants/theme';

const STATUS_ICONS = {
  saved: {name: 'check', color: COLORS.green},
  saving: {name: 'dots-horizontal', color: COLORS.secondaryText},
  failed: {name: 'alert-circle', color: COLORS.red},
};

export default function PhotoHeader({number, total, onShare, onDelete}) {
  const {t} = useTranslation();
  const saveStatus = useSelector(state => state.feedback.saveStatus);
  return (
    <ScreenHeader
      title={t('photo.title', {number, total})}
      subtitle={t(`photo.status.${saveStatus}`)}
      subtitleColor={saveStatus === 'failed' ? COLORS.red : undefined}
      subtitleIcon={<Icon size="small" {...STATUS_ICONS[saveStatus]} />}>
      <IconButton
        testID="share-button"
        icon="share-variant-outline"
        label={t('photo.share')}
        onPress={onShare}
      />
      <IconButton
        testID="delete-photo-button"
        icon="trash-can-outline"
        label={t('photo.delete')}
        onPress={onDelete}
      />
    </ScreenHeader>
  );
}
