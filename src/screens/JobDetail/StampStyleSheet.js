import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '@components/basics/AppText';
import Chip from '@components/buttons/Chip';
import Notice from '@components/feedback/Notice';
import BottomSheet from '@components/sheets/BottomSheet';
import {STAMP_CORNERS, STAMP_THEMES} from '@constants/stampThemes';
import {COLORS, SPACING} from '@constants/theme';
import {canUseTheme, getEffectiveThemeId} from '@domain/entitlements';
import {useSheetAction} from '@hooks/useSheetAction';
import {selectStampSettings} from '@redux/selectors';
import {setJobTheme, setStampCorner} from '@redux/thunks/jobThunks';

const CORNER_ICONS = {
  tl: 'arrow-top-left',
  tr: 'arrow-top-right',
  bl: 'arrow-bottom-left',
  br: 'arrow-bottom-right',
};

function OptionGroup({label, children}) {
  return (
    <>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {children}
      </View>
    </>
  );
}

function Option({isChecked, ...props}) {
  return (
    <Chip
      role="radio"
      aria-checked={isChecked}
      fillColor={isChecked ? COLORS.accent : null}
      {...props}
    />
  );
}

export default function StampStyleSheet({ref, job, onFreeLimit}) {
  const {t} = useTranslation();
  const settings = useSelector(selectStampSettings);
  const {runAction, errorText, clearError} = useSheetAction(ref, onFreeLimit);
  return (
    <BottomSheet
      ref={ref}
      testID="stamp-style-sheet"
      title={t('job.stamp')}
      onClosed={clearError}>
      <OptionGroup label={t('style.theme')}>
        {Object.keys(STAMP_THEMES).map(themeId => {
          const name = t(`style.themes.${themeId}`);
          const isLocked = !canUseTheme(settings, themeId);
          return (
            <Option
              key={themeId}
              testID={`theme-${themeId}`}
              text={name}
              label={isLocked ? `${name}, ${t('common.pro')}` : name}
              icon={isLocked ? 'lock' : null}
              isChecked={themeId === getEffectiveThemeId(settings, job.themeId)}
              style={styles.theme}
              onPress={() => runAction(setJobTheme(job.id, themeId))}
            />
          );
        })}
      </OptionGroup>
      <OptionGroup label={t('style.position')}>
        {STAMP_CORNERS.map(corner => (
          <Option
            key={corner}
            testID={`corner-${corner}`}
            text={t(`style.corners.${corner}`)}
            icon={CORNER_ICONS[corner]}
            isChecked={corner === job.stampCorner}
            style={styles.corner}
            onPress={() => runAction(setStampCorner(job.id, corner))}
          />
        ))}
      </OptionGroup>
      {errorText && <Notice tone="error" text={errorText} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  theme: {flexGrow: 1, paddingHorizontal: SPACING.xs},
  corner: {flexGrow: 1, flexBasis: '40%', paddingHorizontal: SPACING.xs},
});
