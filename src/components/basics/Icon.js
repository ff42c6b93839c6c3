import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import {COLORS, ICON_SIZES} from '@constants/theme';

/** Decorative: the control around it carries the accessible name. */
function Icon({name, size = 'medium', color = COLORS.text}) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={ICON_SIZES[size]}
      color={color}
    />
  );
}

export default memo(Icon);
