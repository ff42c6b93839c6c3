import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import StoredImage from '@components/basics/StoredImage';
import Touchable from '@components/buttons/Touchable';
import {ROUTES} from '@constants/routes';
import {COLORS, RADII} from '@constants/theme';
import {selectCurrentPhotos} from '@redux/selectors';

const IMAGE_SIZE = 60;

export default function LastPhotoButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const photo = useSelector(state => selectCurrentPhotos(state).at(-1));
  if (!photo) {
    return null;
  }
  const params = {jobId: photo.jobId, photoId: photo.id};
  return (
    <Touchable
      testID="last-photo-thumbnail"
      label={t('camera.lastPhoto')}
      style={styles.button}
      onPress={() => navigation.navigate(ROUTES.photoView, params)}>
      <StoredImage
        path={photo.filePath}
        width={IMAGE_SIZE}
        height={IMAGE_SIZE}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    overflow: 'hidden',
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: COLORS.shutter,
  },
});
