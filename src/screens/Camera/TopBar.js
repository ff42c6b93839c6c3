import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import AppText from '@components/basics/AppText';
import Icon from '@components/basics/Icon';
import IconButton from '@components/buttons/IconButton';
import Touchable from '@components/buttons/Touchable';
import {ROUTES} from '@constants/routes';
import {COLORS, SPACING} from '@constants/theme';
import {selectCurrentJob} from '@redux/selectors';
import {AccuracyChip, HeadingChip} from './SensorChips';

function TopBar() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top;
  const job = useSelector(selectCurrentJob);
  return (
    <View style={[styles.bar, {paddingTop}]}>
      <View style={styles.row}>
        <View role="heading" style={styles.title}>
          {job ? (
            <Touchable
              testID="current-job-button"
              label={job.title}
              style={styles.jobLink}
              onPress={() =>
                navigation.navigate(ROUTES.jobDetail, {jobId: job.id})
              }>
              <AppText variant="heading" numberOfLines={1}>
                {job.title}
              </AppText>
              <Icon name="chevron-right" size="small" />
            </Touchable>
          ) : (
            <AppText variant="label">{t('camera.noJob')}</AppText>
          )}
        </View>
        <IconButton
          testID="settings-button"
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate(ROUTES.settings)}
        />
      </View>
      <View style={[styles.row, styles.chips]}>
        <AccuracyChip />
        <HeadingChip />
      </View>
    </View>
  );
}

export default memo(TopBar);

const styles = StyleSheet.create({
  bar: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.sm,
    backgroundColor: COLORS.cameraBar,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  chips: {flexWrap: 'wrap', gap: SPACING.sm},
  title: {flex: 1},
  jobLink: {flexDirection: 'row', alignItems: 'center'},
});
