import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../utils/formatDate';
import { colors, spacing } from '../../utils/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import SectionLabel from '../common/SectionLabel';

const PAGE_SIZE = 10;

/** What the player wrote on one square, across journeys. */
function SquareReflections({ reflections }) {
  const { t, i18n } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (reflections.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('reflection.written_before')}</SectionLabel>
      {reflections.slice(0, visibleCount).map(({ id, text, intention, updatedAt }) => (
        <Card key={id} style={styles.card}>
          <AppText variant="quote">{text}</AppText>
          <AppText variant="caption" color={colors.textSecondary} numberOfLines={1}>
            {`${formatDate(updatedAt, 'shortDate', i18n.language)} · ${intention}`}
          </AppText>
        </Card>
      ))}
      {reflections.length > visibleCount && (
        <Button
          label={t('common.show_more')}
          variant="text"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 14, backgroundColor: colors.input },
});

export default SquareReflections;
