import {StyleSheet, View} from 'react-native';
import {COLORS, RADII, SPACING} from '@constants/theme';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';

const TONES = {
  error: {icon: 'alert-circle', color: COLORS.red},
  warning: {icon: 'alert', color: COLORS.amber},
  success: {icon: 'check-circle', color: COLORS.green},
  info: {icon: 'information', color: COLORS.accent},
};

/** A message with an `action` beside it or `children` below it. */
export default function Notice({tone, text, action, children, ...props}) {
  const {icon, color} = TONES[tone];
  return (
    <View style={[styles.notice, {borderColor: color}]} {...props}>
      <View style={styles.row}>
        <Icon name={icon} color={color} />
        <AppText role="alert" variant="label" style={styles.text}>
          {text}
        </AppText>
        {action}
      </View>
      {children && <View style={styles.details}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: RADII.control,
    borderWidth: 1,
    backgroundColor: COLORS.surface,
  },
  row: {flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md},
  text: {flex: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md},
  details: {padding: SPACING.sm, paddingTop: 0},
});
