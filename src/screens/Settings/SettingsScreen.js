import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import AppText from '@components/basics/AppText';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import UpgradeSheet from '@components/sheets/UpgradeSheet';
import {COLORS, SPACING} from '@constants/theme';
import {useServices} from '@providers/ServicesProvider';
import CompanyCard from './CompanyCard';
import PrivacyCard from './PrivacyCard';
import ProCard from './ProCard';

export default function SettingsScreen() {
  const {t} = useTranslation();
  const {version} = useServices().appConfig;
  const upgradeSheetRef = useRef(null);
  const openUpgradeSheet = request => upgradeSheetRef.current?.open(request);
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <CompanyCard onFreeLimit={openUpgradeSheet} />
        <ProCard onUpgrade={openUpgradeSheet} />
        <PrivacyCard />
        <AppText
          variant="smallValue"
          color={COLORS.secondaryText}
          style={styles.version}>
          {t('settings.version', {version})}
        </AppText>
      </ScrollView>
      <UpgradeSheet ref={upgradeSheetRef} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  version: {textAlign: 'center'},
});
