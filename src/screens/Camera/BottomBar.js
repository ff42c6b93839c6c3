import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '@components/basics/AppText';
import Icon from '@components/basics/Icon';
import Touchable from '@components/buttons/Touchable';
import {ROUTES} from '@constants/routes';
import {COLORS, RADII, SPACING} from '@constants/theme';
import LastPhotoButton from './LastPhotoButton';

const SHUTTER_SIZE = 88;

export default function BottomBar({onShutter, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  return (
    <View style={[styles.bar, {paddingBottom}]}>
      {children}
      <View style={styles.row}>
        <View style={styles.side}>
          <LastPhotoButton />
        </View>
        <Touchable
          testID="shutter-button"
          label={t('camera.shutter')}
          hitSlop={SPACING.sm}
          style={styles.shutter}
          onPress={onShutter}>
          <View style={styles.shutterCore} />
        </Touchable>
        <View style={styles.side}>
          <Touchable
            testID="jobs-button"
            label={t('jobs.title')}
            style={styles.jobsButton}
            onPress={() => navigation.navigate(ROUTES.jobList)}>
            <Icon name="briefcase-outline" size="large" />
            <AppText variant="label">{t('jobs.title')}</AppText>
          </Touchable>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    backgroundColor: COLORS.cameraBar,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  side: {flex: 1, alignItems: 'center'},
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: COLORS.shutter,
  },
  shutterCore: {
    flex: 1,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.shutter,
  },
  jobsButton: {minWidth: 72, alignItems: 'center', paddingVertical: SPACING.sm},
});
