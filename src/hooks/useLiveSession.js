import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectUserId } from '../redux/slices/accountSlice';
import { selectMembership, selectSession } from '../redux/slices/multiplayerSlice';
import { toastShown } from '../redux/slices/toastsSlice';
import { openSocket } from '../redux/thunks/multiplayer/connectionThunks';

/** Keeps the socket open while the screen is mounted. An `invitationCode` starts at the join form. */
export default function useLiveSession(invitationCode) {
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const session = useSelector(selectSession);
  const membership = useSelector(selectMembership);
  const hostId = session?.hostId;
  const previousHostIdRef = useRef(hostId);

  useEffect(
    () => (userId ? dispatch(openSocket({ resumesMembership: !invitationCode })) : undefined),
    [dispatch, invitationCode, userId],
  );

  useEffect(() => {
    if (previousHostIdRef.current && hostId === userId) {
      dispatch(toastShown({ messageKey: 'multiplayer.now_host', tone: 'info' }));
    }
    previousHostIdRef.current = hostId;
  }, [dispatch, hostId, userId]);

  return { session, userId, isRejoining: !session && !invitationCode && membership !== null };
}
