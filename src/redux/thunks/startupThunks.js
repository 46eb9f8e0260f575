import { activateLanguage } from '../../i18n';
import { selectSupportedLanguage } from '../../i18n/languages';
import { tokenRejected } from '../slices/accountSlice';
import { selectLanguage, settingsChanged } from '../slices/settingsSlice';
import { connectionChanged } from '../slices/syncSlice';
import { showErrorToast } from '../slices/toastsSlice';
import { reconcileAccount } from './journalThunks';
import { applyLayoutDirection } from './settingsThunks';
import { completePendingErasures } from './signOutThunks';
import { requestFullSync } from './sync/syncThunks';

function restoreLanguage() {
  return async (dispatch, getState, { localization }) => {
    const language =
      selectLanguage(getState()) ?? selectSupportedLanguage(localization.listDeviceLanguages());
    dispatch(settingsChanged({ language }));
    await activateLanguage(language);
    await dispatch(applyLayoutDirection());
  };
}

function restoreAccount() {
  return async (dispatch, getState, { credentials }) => {
    await credentials.loadCredentials();
    // A failed erasure must not prevent startup. The next launch retries it.
    await dispatch(completePendingErasures()).catch((error) => dispatch(showErrorToast(error)));
    await dispatch(reconcileAccount());
  };
}

/** Loads everything that the first frame needs. It makes no network call. */
export function loadStoredState() {
  return async (dispatch) => {
    await dispatch(restoreLanguage());
    await dispatch(restoreAccount());
  };
}

/** Syncs now, on reconnect and on foregrounding. Returns the function that stops it. */
export function startBackgroundSync() {
  return (dispatch, getState, { api, lifecycle, network, syncScheduler }) => {
    function handleConnection(isOnline) {
      dispatch(connectionChanged(isOnline));
      dispatch(requestFullSync());
    }

    async function handleAppState(isActive) {
      if (isActive) {
        handleConnection(await network.checkConnection());
      }
    }

    api.setTokenRejectedListener(() => dispatch(tokenRejected()));
    const unsubscribeFromConnection = network.subscribeToConnection(handleConnection);
    const unsubscribeFromAppState = lifecycle.subscribeToAppState(handleAppState);
    handleAppState(true);

    return () => {
      unsubscribeFromConnection();
      unsubscribeFromAppState();
      syncScheduler.stopScheduling();
    };
  };
}
