import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import useBoard from '../../hooks/useBoard';
import { meaningsExpanded, selectAreMeaningsExpanded } from '../../redux/slices/readingsSlice';
import { colors, spacing } from '../../utils/theme';
import AppText from '../common/AppText';
import TextLink from '../common/TextLink';

const COLLAPSED_LINE_COUNT = 4;
// A shorter meaning can fit in COLLAPSED_LINE_COUNT lines at the maximum content width.
const MIN_COLLAPSIBLE_LENGTH = 300;

/**
 * A square's meaning and question, with `children` between them. `isCollapsible` shortens a long
 * meaning so that `children` begin inside the viewport. Expanding one expands all until a relaunch.
 */
function SquareText({ boardId, squareNumber, isCollapsible = false, children }) {
  const { t } = useTranslation();
  const { boardText } = useBoard(boardId);
  const dispatch = useDispatch();
  const isExpanded = useSelector(selectAreMeaningsExpanded);
  const { meaning, question } = boardText.squares[squareNumber];
  const isCollapsed = isCollapsible && !isExpanded && meaning.length >= MIN_COLLAPSIBLE_LENGTH;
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
          onPress={() => dispatch(meaningsExpanded())}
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
