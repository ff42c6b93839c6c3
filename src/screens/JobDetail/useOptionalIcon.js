import {useWindowDimensions} from 'react-native';

const MIN_WINDOW_WIDTH = 375;

/** Returns getIcon(name), which drops the icon where it would push a row of controls onto two. */
export function useOptionalIcon() {
  const {width} = useWindowDimensions();
  return name => (width >= MIN_WINDOW_WIDTH ? name : null);
}
