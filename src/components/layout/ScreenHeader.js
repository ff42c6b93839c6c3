import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLORS, SPACING} from '@constants/theme';
import AppText from '../basics/AppText';
import IconButton from '../buttons/IconButton';

/** `children` are the actions on the right. `leading` replaces the back button. */
export default function ScreenHeader({
  title,
  subtitle,
  subtitleColor = COLORS.secondaryText,
  subtitleIcon,
  leading,
  children,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + SPACING.xs;
  return (
    <View style={[styles.header, {paddingTop}]}>
      {leading ?? (
        <IconButton
          testID="back-button"
          icon="chevron-left"
          size="large"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={subtitle ? 'heading' : 'title'}
          numberOfLines={2}>
          {title}
        </AppText>
        {subtitle && (
          <View style={styles.subtitle}>
            {subtitleIcon}
            <AppText variant="smallValue" color={subtitleColor}>
              {subtitle}
            </AppText>
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 2,
    borderColor: COLORS.background,
    backgroundColor: COLORS.surface,
  },
  titles: {flex: 1, paddingLeft: SPACING.xs},
  subtitle: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
