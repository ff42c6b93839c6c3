import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '@components/basics/AppText';
import Chip from '@components/buttons/Chip';
import IconButton from '@components/buttons/IconButton';
import ScreenHeader from '@components/layout/ScreenHeader';
import {COLORS, SPACING} from '@constants/theme';

export default function SelectionHeader({selection}) {
  const {t} = useTranslation();
  return (
    <>
      <ScreenHeader
        title={t('job.selected', {count: selection.selectedIds.size})}
        leading={
          <IconButton
            icon="close"
            label={t('common.cancel')}
            onPress={selection.endSelection}
          />
        }
      />
      <View style={styles.row}>
        <Chip
          testID="select-all-button"
          icon="check-all"
          text={t('job.selectAll')}
          onPress={selection.selectAll}
        />
        <AppText variant="caption" color={COLORS.secondaryText}>
          {t('job.selectHint')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
});
