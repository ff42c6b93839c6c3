import {useEffect, useImperativeHandle, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, ScrollView, StyleSheet, View} from 'react-native';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLORS, RADII, SPACING} from '@constants/theme';
import AppText from '../basics/AppText';
import IconButton from '../buttons/IconButton';

/**
 * `ref.open()` shows the sheet. `ref.close()` resolves, and `onClosed` runs, once
 * its modal is gone: before that, iOS cannot present another sheet or picker.
 */
export default function BottomSheet({ref, title, testID, onClosed, children}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  // Null while the sheet is closed.
  const closeResolversRef = useRef(null);
  // Dragging calls the handler of the library's first render.
  const onClosedRef = useRef(onClosed);
  useEffect(() => {
    onClosedRef.current = onClosed;
  });

  function handleClosed() {
    const resolvers = closeResolversRef.current;
    closeResolversRef.current = null;
    if (resolvers) {
      onClosedRef.current?.();
      resolvers.forEach(resolve => resolve());
    }
  }

  function openSheet() {
    if (!closeResolversRef.current) {
      closeResolversRef.current = [];
      sheetRef.current.open();
    }
  }

  async function closeSheet() {
    if (closeResolversRef.current) {
      await new Promise(resolve => {
        closeResolversRef.current.push(resolve);
        sheetRef.current.close();
      });
    }
  }

  useImperativeHandle(ref, () => ({open: openSheet, close: closeSheet}));

  const hasDismissEvent = Platform.OS !== 'android';
  const paddingBottom = insets.bottom + SPACING.xl;
  return (
    <RawBottomSheet
      ref={sheetRef}
      // The library animates a fixed height, so the modal's own fade replaces that.
      openDuration={0}
      closeDuration={0}
      draggable
      closeOnPressBack
      onClose={hasDismissEvent ? null : handleClosed}
      customModalProps={{
        'aria-label': title,
        animationType: 'fade',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onDismiss: hasDismissEvent ? handleClosed : undefined,
      }}
      customAvoidingViewProps={{behavior: 'padding'}}
      customStyles={{
        wrapper: [styles.backdrop, {paddingTop: insets.top}],
        container: styles.sheet,
        draggableIcon: styles.dragHandle,
      }}>
      <ScrollView
        testID={testID}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, {paddingBottom}]}>
        <View style={styles.header}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <IconButton
            testID="close-sheet-button"
            icon="close"
            label={t('common.close')}
            onPress={closeSheet}
          />
        </View>
        {children}
      </ScrollView>
    </RawBottomSheet>
  );
}

const styles = StyleSheet.create({
  backdrop: {backgroundColor: COLORS.backdrop},
  sheet: {
    height: 'auto',
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
  },
  dragHandle: {
    margin: SPACING.sm,
    backgroundColor: COLORS.border,
  },
  scrollView: {flexGrow: 0},
  content: {gap: SPACING.md, paddingHorizontal: SPACING.xl},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
});
