import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { emitSessionEvent, emitTurnEvent } from '../redux/thunks/multiplayer/sessionThunks';
import useAsyncAction from './useAsyncAction';
import useDialog from './useDialog';

/** The actions that change who plays. Those that cannot be undone confirm first. */
export default function useSessionActions() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { requestConfirmation } = useDialog();
  const [skipTurn] = useAsyncAction(() => dispatch(emitTurnEvent('turn:skip')));

  const [confirmAndEmit] = useAsyncAction(async (action, { name, userId } = {}) => {
    const isConfirmed = await requestConfirmation({
      title: t(`multiplayer.${action}_title`, { name }),
      message: t(`multiplayer.${action}_message`),
      confirmLabel: t(`multiplayer.${action}`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(emitSessionEvent(`session:${action}`, { userId }));
    }
  });

  return {
    skipTurn,
    leaveSession: () => confirmAndEmit('leave'),
    endSession: () => confirmAndEmit('end'),
    removePlayer: (player) => confirmAndEmit('remove', player),
  };
}
