import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import StoredImage from '../basics/StoredImage';
import ScaledLayer from './ScaledLayer';
import Stamp from './Stamp';

/**
 * `size` must have the photo's aspect ratio, so that the stamp sits inside the image.
 * The image is decoded at its layout size, which `oversampling` raises for zooming.
 */
export default function StampedPhoto({
  photo,
  size,
  oversampling = 1,
  stampTestID,
  onLogoSettled,
  ...imageProps
}) {
  const {t} = useTranslation();
  return (
    <View style={[styles.photo, size]}>
      <ScaledLayer scale={1 / oversampling} {...size}>
        <StoredImage
          path={photo.filePath}
          width={size.width * oversampling}
          height={size.height * oversampling}
          contentFit="contain"
          label={t('photo.image')}
          {...imageProps}
        />
      </ScaledLayer>
      <Stamp
        photo={photo}
        testID={stampTestID}
        onLogoSettled={onLogoSettled}
        {...size}
      />
    </View>
  );
}

const styles = StyleSheet.create({photo: {overflow: 'hidden'}});
