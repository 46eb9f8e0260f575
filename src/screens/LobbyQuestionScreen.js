import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import QuestionPage from '../components/intention/QuestionPage';
import { EMPTY_INTENTION } from '../game/journey';
import useDraftForm from '../hooks/useDraftForm';
import { selectSession } from '../redux/slices/multiplayerSlice';
import { emitSessionEvent, LOBBY_DRAFT_KEY } from '../redux/thunks/multiplayer/sessionThunks';

function LobbyQuestionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { form } = useDraftForm(LOBBY_DRAFT_KEY, EMPTY_INTENTION);
  const isInLobby = useSelector((state) => selectSession(state)?.status === 'lobby');

  useEffect(() => {
    if (!isInLobby && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isInLobby, navigation]);

  return (
    <QuestionPage
      boardId={route.params.boardId}
      form={form}
      title={t('intention.title')}
      subtitle={t('lobby.privacy')}
      submitLabel={t('lobby.confirm_ready')}
      onSubmit={(values) => dispatch(emitSessionEvent('session:ready', { ...values, ready: true }))}
    />
  );
}

export default LobbyQuestionScreen;
