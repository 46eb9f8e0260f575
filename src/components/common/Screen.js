import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { backdropColors, colors, sizes, spacing } from '../../utils/theme';
import ScrollFade from './ScrollFade';

const BACKDROP_LOCATIONS = [0, 0.46];

/**
 * The frame of every screen: backdrop, safe areas and keyboard avoidance, with `children` scrolling
 * between a fixed `header` and `footer`. A screen that holds its own list sets `hasOwnScroll`.
 */
function Screen({
  backdropColor = backdropColors.neutral,
  header,
  footer,
  hasOwnScroll = false,
  scrollRef,
  onViewportLayout,
  children,
}) {
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: Math.max(insets.top, spacing.sm),
    paddingBottom: Math.max(insets.bottom, footer ? spacing.md : 0),
  };
  // The keyboard covers the bottom inset, which would otherwise remain as a gap above it.
  const keyboardOffset = Math.min(spacing.md - insets.bottom, 0);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.fill}
    >
      <LinearGradient
        colors={[backdropColor, colors.background]}
        locations={BACKDROP_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.column, safeAreaStyle]}>
        {header}
        <View style={styles.fill}>
          {hasOwnScroll ? (
            children
          ) : (
            <ScrollView
              ref={scrollRef}
              onLayout={onViewportLayout}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={scrollContentStyle}
            >
              {children}
            </ScrollView>
          )}
          <ScrollFade color={colors.background} />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});

export const scrollContentStyle = styles.content;
export default Screen;
