import {useCallback, useState} from 'react';

/** Returns `[size, onLayout]`. The size is null before the first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback(({nativeEvent: {layout}}) => {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0) {
      setSize({width: layout.width, height: layout.height});
    }
  }, []);
  return [size, handleLayout];
}
