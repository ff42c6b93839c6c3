import {StyleSheet, View} from 'react-native';
import {SPACING} from '@constants/theme';

export default function ScreenFooter({children}) {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
});
