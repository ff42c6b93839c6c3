import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '@components/basics/AppText';
import Button from '@components/buttons/Button';
import {COLORS, RADII, SPACING} from '@constants/theme';

function getMessageKey(fraction) {
  if (fraction === 0) {
    return 'export.preparing';
  }
  return fraction < 1 ? 'export.progress' : 'export.finishing';
}

export default function ExportProgress({progress, onCancel}) {
  const {t} = useTranslation();
  const fraction = progress ? progress.completedCount / progress.totalCount : 0;
  const percent = Math.round(fraction * 100);
  const text = t(getMessageKey(fraction), {...progress});
  return (
    <>
      <AppText>{text}</AppText>
      <View
        accessible
        role="progressbar"
        aria-label={text}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}>
        <View style={[styles.fill, {width: `${percent}%`}]} />
      </View>
      <Button
        testID="cancel-export-button"
        variant="outlined"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.border,
  },
  fill: {height: SPACING.sm, backgroundColor: COLORS.accent},
});
