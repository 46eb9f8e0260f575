import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, sizes, spacing } from '../../utils/theme';
import AppText from './AppText';

function PageHeading({ overline, title, subtitle }) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.heading}>
      {overline && (
        <AppText variant="overline" color={colors.gold}>
          {overline}
        </AppText>
      )}
      <AppText role="heading" variant={height < sizes.shortScreenHeight ? 'title' : 'display'}>
        {title}
      </AppText>
      {subtitle && <AppText color={colors.textSecondary}>{subtitle}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6, paddingHorizontal: spacing.xs },
});

export default PageHeading;
