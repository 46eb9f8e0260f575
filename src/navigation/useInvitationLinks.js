import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { parseInvitationCode } from '../game/codes';
import useServices from '../hooks/useServices';
import { selectIsSignedIn } from '../redux/slices/accountSlice';
import { selectMembership } from '../redux/slices/multiplayerSlice';
import { selectSettings, settingsChanged } from '../redux/slices/settingsSlice';

/** Opens an `aroha://join/CODE` link. The code is stored until onboarding is complete. */
export default function useInvitationLinks(navigationRef) {
  const dispatch = useDispatch();
  const { links } = useServices();
  const isSignedIn = useSelector(selectIsSignedIn);
  const code = useSelector((state) => selectSettings(state).invitationCode);
  const membershipCode = useSelector((state) => selectMembership(state)?.code);

  useEffect(() => {
    function storeCode(url) {
      const invitationCode = url && parseInvitationCode(url);
      if (invitationCode) {
        dispatch(settingsChanged({ invitationCode }));
      }
    }
    links.getInitialUrl().then(storeCode);
    return links.subscribeToUrls(storeCode);
  }, [dispatch, links]);

  useEffect(() => {
    if (code && isSignedIn) {
      // Without `code` the screen rejoins the player's own session instead of showing the form.
      navigationRef.navigate('Multiplayer', code === membershipCode ? {} : { code }, { pop: true });
      dispatch(settingsChanged({ invitationCode: null }));
    }
  }, [code, dispatch, isSignedIn, membershipCode, navigationRef]);
}
