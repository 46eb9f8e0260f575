import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getBoardText } from '../../i18n';
import { selectMembership } from '../../redux/slices/multiplayerSlice';
import { colors } from '../../utils/theme';
import IconTile from '../common/IconTile';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';

/** The way back into the player's live session, if there is one. */
function MembershipCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useSelector(selectMembership);
  if (!membership) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="people" color={colors.blue} />}
        title={t('multiplayer.return')}
        subtitle={`${getBoardText(membership.boardId).title} · ${membership.code}`}
        onPress={() => navigation.navigate('Multiplayer', {})}
      />
    </ListCard>
  );
}

export default MembershipCard;
