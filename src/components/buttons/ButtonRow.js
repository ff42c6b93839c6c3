import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@constants/theme';

/** Buttons side by side, stacked when their labels do not fit. */
export default function ButtonRow({children}) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.item}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  item: {flexGrow: 1, minWidth: '38%', maxWidth: '100%'},
});
