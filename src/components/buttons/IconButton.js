import {StyleSheet} from 'react-native';
import {COLORS, RADII} from '@constants/theme';
import Icon from '../basics/Icon';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  size,
  color,
  isFilled = false,
  style,
  ...props
}) {
  return (
    <Touchable
      style={[styles.button, isFilled && styles.filled, style]}
      {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
  filled: {
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
});
