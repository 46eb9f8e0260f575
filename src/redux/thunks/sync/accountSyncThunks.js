import { isRejection } from '../../../services/api/ApiError';
import {
  deletionPendingChanged,
  profileReceived,
  profileUploaded,
  selectAccount,
} from '../../slices/accountSlice';
import { membershipReceived } from '../../slices/multiplayerSlice';
import { selectLanguage } from '../../slices/settingsSlice';
import { showErrorToast, toastShown } from '../../slices/toastsSlice';

async function sendRevocation(api, { token, reason }) {
  try {
    await (reason === 'deletion' ? api.deleteAccount(token) : api.revokeToken(token));
  } catch (error) {
    // A 401 follows an earlier attempt whose response was lost.
    if (error.status !== 401) {
      throw error;
    }
  }
}

/** Sends the sign-outs and account deletions that the server has not confirmed. */
export function sendPendingRevocations() {
  return async (dispatch, getState, { api, credentials }) => {
    const { pendingRevocations } = credentials.getCredentials();
    for (const [index, revocation] of pendingRevocations.entries()) {
      await sendRevocation(api, revocation);
      await credentials.updateCredentials({
        pendingRevocations: pendingRevocations.slice(index + 1),
      });
    }
    if (selectAccount(getState()).isDeletionPending) {
      dispatch(deletionPendingChanged(false));
      dispatch(toastShown({ messageKey: 'deletion.done', tone: 'success' }));
    }
  };
}

/** Creates the server account of a guest who does not have one yet. */
export function createGuestAccount() {
  return async (dispatch, getState, { api, credentials }) => {
    if (selectAccount(getState()).user) {
      return;
    }
    const { token, user } = await api.createGuest(selectLanguage(getState()));
    await credentials.updateCredentials({ token, userId: user.id });
    dispatch(profileReceived(user));
  };
}

export function uploadProfile() {
  return async (dispatch, getState, { api }) => {
    const { unsyncedProfile } = selectAccount(getState());
    if (Object.keys(unsyncedProfile).length === 0) {
      return;
    }
    try {
      dispatch(profileReceived(await api.updateProfile(unsyncedProfile)));
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      dispatch(showErrorToast(error));
    }
    dispatch(profileUploaded(unsyncedProfile));
  };
}

export function downloadProfile() {
  return async (dispatch, getState, { api }) => {
    dispatch(profileReceived(await api.getProfile()));
  };
}

export function downloadMembership() {
  return async (dispatch, getState, { api }) => {
    dispatch(membershipReceived((await api.getCurrentSession()).session));
  };
}
