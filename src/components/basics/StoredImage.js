import {Image} from 'expo-image';
import {memo, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, SPACING} from '@constants/theme';
import {useFileUri} from '@hooks/useFileUri';
import AppText from './AppText';
import Icon from './Icon';

const MIN_CAPTION_EDGE = 120;

/** An image from the data directory, or a placeholder that says why it cannot be shown. */
function StoredImage({
  path,
  width,
  height,
  contentFit = 'cover',
  label = '',
  onDisplay,
  onFailure,
  ...imageProps
}) {
  const {t} = useTranslation();
  const uri = useFileUri(path);
  const [failedPath, setFailedPath] = useState(null);
  const isMissing = uri === null;
  const hasFailed = isMissing || failedPath === path;

  useEffect(() => {
    if (hasFailed) {
      onFailure?.(isMissing ? 'fileMissing' : 'imageUnreadable');
    }
  }, [hasFailed, isMissing, onFailure]);

  if (uri && !hasFailed) {
    return (
      <Image
        source={{uri}}
        style={{width, height}}
        contentFit={contentFit}
        accessibilityLabel={label}
        recyclingKey={path}
        cachePolicy="memory"
        loading="eager"
        enforceEarlyResizing
        onDisplay={onDisplay}
        onError={() => setFailedPath(path)}
        {...imageProps}
      />
    );
  }
  return (
    <View style={[styles.placeholder, {width, height}]}>
      {hasFailed && (
        <Icon name="image-off-outline" color={COLORS.secondaryText} />
      )}
      {hasFailed && Math.min(width, height) >= MIN_CAPTION_EDGE && (
        <AppText variant="caption" style={styles.caption}>
          {t(isMissing ? 'photo.fileMissing' : 'photo.cannotShow')}
        </AppText>
      )}
    </View>
  );
}

export default memo(StoredImage);

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: COLORS.surface,
  },
  caption: {textAlign: 'center', paddingHorizontal: SPACING.sm},
});
