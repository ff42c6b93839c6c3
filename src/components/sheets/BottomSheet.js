import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLORS, RADII, SPACING} from '@constants/theme';
import AppText from '../basics/AppText';
import IconButton from '../buttons/IconButton';

const DRAG_HANDLE_HEIGHT = 20;

/**
 * `ref.open()` shows the sheet. `ref.close()` resolves, and `onClosed` runs, once
 * its modal is gone: before that, iOS cannot present another sheet or picker.
 */
export default function BottomSheet({ref, title, testID, onClosed, children}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const fullHeight = useWindowDimensions().height - insets.top;
  const [contentHeight, setContentHeight] = useState(fullHeight);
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

  const isIos = Platform.OS === 'ios';
  const maxHeight = contentHeight + DRAG_HANDLE_HEIGHT;
  const paddingBottom = insets.bottom + SPACING.xl;
  return (
    <RawBottomSheet
      ref={sheetRef}
      height={fullHeight}
      closeDuration={150}
      draggable
      closeOnPressBack
      onClose={isIos ? null : handleClosed}
      customModalProps={{
        'aria-label': title,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onDismiss: isIos ? handleClosed : undefined,
      }}
      customAvoidingViewProps={{behavior: 'padding'}}
      customStyles={{
        wrapper: [styles.backdrop, {paddingTop: insets.top}],
        container: [styles.sheet, {maxHeight}],
        draggableIcon: styles.dragHandle,
      }}>
      <ScrollView
        testID={testID}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, {paddingBottom}]}
        onContentSizeChange={(_width, height) => setContentHeight(height)}>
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
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
  },
  dragHandle: {
    height: DRAG_HANDLE_HEIGHT - 2 * SPACING.sm,
    margin: SPACING.sm,
    backgroundColor: COLORS.border,
  },
  content: {gap: SPACING.md, paddingHorizontal: SPACING.xl},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
});
