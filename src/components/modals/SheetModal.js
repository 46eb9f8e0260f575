import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../utils/theme';
import IconButton from '../common/IconButton';
import ScrollFade from '../common/ScrollFade';

/** A bottom sheet whose `children` scroll between a fixed `heading` and `footer`. */
function SheetModal({ isVisible, onClose, onHidden, heading, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const safeAreaStyle = {
    marginTop: insets.top + spacing.xl,
    paddingBottom: Math.max(insets.bottom, footer ? spacing.lg : 0),
  };
  return (
    <Modal
      isVisible={isVisible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={() => onHidden?.()}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationOutTiming={200}
      backdropColor={colors.scrim}
      backdropOpacity={0.75}
      backdropTransitionOutTiming={200}
      deviceHeight={height}
      deviceWidth={width}
      statusBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      style={styles.modal}
    >
      <View onAccessibilityEscape={onClose} style={[styles.sheet, safeAreaStyle]}>
        <View style={styles.header}>
          <View style={styles.heading}>{heading}</View>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <View style={styles.body}>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
          <ScrollFade color={colors.card} />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { maxHeight: '100%', margin: 0, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row', gap: spacing.md, padding: 20, paddingBottom: spacing.md },
  heading: { flex: 1, justifyContent: 'center' },
  body: { flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: 20, paddingBottom: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: 20, paddingTop: spacing.xs },
});

export default SheetModal;
