import {StyleSheet, View} from 'react-native';
import {COLORS, RADII, SPACING} from '@constants/theme';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';

export default function Card({icon, title, children, ...props}) {
  return (
    <View style={styles.card} {...props}>
      <View style={styles.title}>
        <Icon name={icon} size="small" color={COLORS.accent} />
        <AppText role="heading" aria-level={2} variant="heading">
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
  },
  title: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
});
