import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {View as AnimatedView} from 'react-native-animatable';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {SPACING} from '@constants/theme';
import {toastHidden} from '@redux/slices/feedbackSlice';
import Notice from './Notice';

const DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

export default function ToastHost() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const top = useSafeAreaInsets().top + SPACING.sm;
  const toast = useSelector(state => state.feedback.toast);
  const text = toast && t(toast.messageKey, {count: toast.count});

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(
      () => dispatch(toastHidden()),
      toast.tone === 'error' ? ERROR_DURATION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast, text]);

  return (
    toast && (
      <AnimatedView
        key={toast.messageKey}
        animation="slideInDown"
        duration={300}
        style={[styles.toast, {top}]}>
        <Notice testID="toast" tone={toast.tone} text={text} />
      </AnimatedView>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    pointerEvents: 'none',
  },
});
