import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { findPlayer, MIN_PLAYER_COUNT } from '../../game/session';
import useAnnouncement from '../../hooks/useAnnouncement';
import useAsyncAction from '../../hooks/useAsyncAction';
import { selectIsSocketUsable } from '../../redux/slices/multiplayerSlice';
import { emitSessionEvent } from '../../redux/thunks/multiplayer/sessionThunks';
import { colors } from '../../utils/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ButtonBar from '../common/ButtonBar';

function LobbyFooter({ session, userId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isUsable = useSelector(selectIsSocketUsable);
  const isHost = session.hostId === userId;
  const unreadyNames = session.players.filter(({ ready }) => !ready).map(({ name }) => name);
  const hasEnoughPlayers = session.players.length >= MIN_PLAYER_COUNT;
  const openQuestion = () => navigation.navigate('LobbyQuestion', { boardId: session.boardId });
  const [startGame, isStarting] = useAsyncAction(() => dispatch(emitSessionEvent('session:start')));
  const [changeQuestion] = useAsyncAction(async () => {
    await dispatch(emitSessionEvent('session:ready', { ready: false }));
    openQuestion();
  });

  function describeWait() {
    if (!hasEnoughPlayers) {
      return t('lobby.waiting_for_players');
    }
    if (unreadyNames.length > 0) {
      return t('lobby.waiting_for', { names: unreadyNames.join(t('common.list_separator')) });
    }
    return t(isHost ? 'lobby.all_ready' : 'lobby.waiting_for_host');
  }

  const isReady = findPlayer(session, userId).ready;
  useAnnouncement(isReady && describeWait());

  if (!isReady) {
    return (
      <Button label={t('lobby.write_question')} isDisabled={!isUsable} onPress={openQuestion} />
    );
  }
  const questionProps = {
    label: t('lobby.my_question'),
    icon: 'create-outline',
    isDisabled: !isUsable,
    onPress: changeQuestion,
  };
  return (
    <>
      <AppText
        role="status"
        variant="caption"
        color={colors.textSecondary}
        isCentered
        numberOfLines={2}
      >
        {describeWait()}
      </AppText>
      {isHost ? (
        <ButtonBar secondary={questionProps}>
          <Button
            label={t('lobby.start')}
            isLoading={isStarting}
            isDisabled={!isUsable || !hasEnoughPlayers || unreadyNames.length > 0}
            onPress={startGame}
          />
        </ButtonBar>
      ) : (
        <Button variant="secondary" {...questionProps} />
      )}
    </>
  );
}

export default LobbyFooter;
