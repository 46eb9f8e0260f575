import { useTranslation } from 'react-i18next';
import { getBoardText } from '../../i18n';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';

/** A choice among `boardIds`, in which null stands for all boards. */
function BoardChips({ boardIds, selectedId, onSelect }) {
  const { t } = useTranslation();
  return (
    <ChipRow role="radiogroup" aria-label={t('boards.title')}>
      {boardIds.map((boardId) => (
        <Chip
          key={boardId}
          label={boardId ? getBoardText(boardId).title : t('journal.all_boards')}
          isSelected={boardId === selectedId}
          onPress={() => onSelect(boardId)}
        />
      ))}
    </ChipRow>
  );
}

export default BoardChips;
