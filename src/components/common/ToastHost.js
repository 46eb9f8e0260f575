import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import useAnnouncement from '../../hooks/useAnnouncement';
import { selectToasts, toastDismissed } from '../../redux/slices/toastsSlice';
import { colors, shadows, sizes, spacing } from '../../utils/theme';
import Banner from './Banner';
import FadeIn from './FadeIn';
import TextLink from './TextLink';

const HEADER_HEIGHT = 68;
const TONES = {
  info: { icon: 'information-circle-outline', color: colors.blue, durationMs: 4000 },
  success: { icon: 'checkmark-circle-outline', color: colors.success, durationMs: 3000 },
  danger: { icon: 'alert-circle-outline', color: colors.danger, durationMs: 9000 },
};

function Toast({ toast }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { icon, color, durationMs } = TONES[toast.tone];
  const message = t(toast.messageKey);
  useAnnouncement(message);

  useEffect(() => {
    if (toast.isPersistent) {
      return undefined;
    }
    const timer = setTimeout(() => dispatch(toastDismissed(toast.messageKey)), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, durationMs, toast]);

  return (
    <View style={!toast.isPersistent && styles.touchTransparent}>
      <FadeIn>
        <Banner icon={icon} color={color} message={message} style={styles.toast}>
          {toast.isPersistent && (
            <TextLink
              label={t('common.dismiss')}
              onPress={() => dispatch(toastDismissed(toast.messageKey))}
            />
          )}
        </Banner>
      </FadeIn>
    </View>
  );
}

function ToastHost() {
  const toasts = useSelector(selectToasts);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.host, { top: insets.top + HEADER_HEIGHT }]}>
      {toasts.map((toast) => (
        <Toast key={toast.messageKey} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  touchTransparent: { pointerEvents: 'none' },
  toast: { paddingVertical: 14, backgroundColor: colors.track, boxShadow: shadows.floating },
});

export default ToastHost;
