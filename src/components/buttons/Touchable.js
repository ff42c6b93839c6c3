import {Pressable, StyleSheet} from 'react-native';
import {TOUCH_TARGET_SIZE} from '@constants/theme';

/** The base of every control: a role, an accessible name, a 48 dp target and press feedback. */
export default function Touchable({
  label,
  role = 'button',
  disabled = false,
  onPress,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.target,
        style,
        (pressed || disabled) && styles.dimmed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE},
  dimmed: {opacity: 0.5},
});
