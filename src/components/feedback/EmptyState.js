import {ScrollView, StyleSheet} from 'react-native';
import {COLORS, SPACING} from '@constants/theme';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';

/** A centred explanation. `children` are the buttons that lead on. */
export default function EmptyState({icon, title, text, children}) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon name={icon} size="hero" color={COLORS.accent} />
      {title && (
        <AppText role="heading" variant="title" style={styles.text}>
          {title}
        </AppText>
      )}
      <AppText color={COLORS.secondaryText} style={styles.text}>
        {text}
      </AppText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  text: {flexShrink: 0, textAlign: 'center'},
});
