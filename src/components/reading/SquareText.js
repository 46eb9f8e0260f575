import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useBoard from '../../hooks/useBoard';
import { colors, spacing } from '../../utils/theme';
import AppText from '../common/AppText';
import TextLink from '../common/TextLink';

const COLLAPSED_LINE_COUNT = 4;
// A shorter meaning can fit in COLLAPSED_LINE_COUNT lines at the maximum content width.
const MIN_COLLAPSIBLE_LENGTH = 300;

/**
 * A square's meaning and question. With `children` between them, a long meaning starts collapsed,
 * so that they begin inside the viewport.
 */
function SquareText({ boardId, squareNumber, children }) {
  const { t } = useTranslation();
  const { boardText } = useBoard(boardId);
  const [isExpanded, setIsExpanded] = useState(false);
  const { meaning, question } = boardText.squares[squareNumber];
  const isCollapsed = Boolean(children) && !isExpanded && meaning.length >= MIN_COLLAPSIBLE_LENGTH;
  return (
    <>
      <AppText variant="reading" numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {meaning}
      </AppText>
      {isCollapsed && (
        <TextLink
          icon="chevron-down"
          label={t('common.show_more')}
          color={colors.textSecondary}
          onPress={() => setIsExpanded(true)}
          style={styles.link}
        />
      )}
      {children}
      <AppText variant="quote" color={colors.gold}>
        {question}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  link: { marginTop: -spacing.lg, marginBottom: -spacing.sm },
});

export default SquareText;
