import { reassignJournalIds } from '../../services/sync/journalTransfer';
import { profileEdited, selectAccount, signedIn, signInReverted } from '../slices/accountSlice';
import { selectLanguage, selectSettings, settingsChanged } from '../slices/settingsSlice';
import { selectPendingReceipts } from '../slices/unlocksSlice';
import { openJournal, reconcileAccount } from './journalThunks';
import { sendPendingRevocations } from './sync/accountSyncThunks';
import { requestUpload, runWithSyncPaused } from './sync/syncThunks';

function isSameAccount(owner, user) {
  return user !== null && (owner.id === user.id || user.mergedUserIds.includes(owner.id));
}

/** Opens the journal that `user` (null for a new guest) may use, and resolves to its id. */
function openJournalForUser(user) {
  return async (dispatch, getState, { journals, random }) => {
    const { user: owner, journalId } = selectAccount(getState());
    const hasOtherOwner = owner !== null && !isSameAccount(owner, user);
    if (!journalId || (hasOtherOwner && !owner.isGuest)) {
      const newJournalId = random.createId();
      await dispatch(openJournal(newJournalId));
      return newJournalId;
    }
    // A guest cannot sign in again, so a guest's journal goes to whoever signs in next.
    if (hasOtherOwner) {
      await reassignJournalIds(journals.getActive(), random.createId);
    }
    await journals.getActive().cursor.updateValue(() => null);
    return journalId;
  };
}

/** Switches to `{ token, user }`. Both are null for a guest whose account sync will create. */
function activateAccount({ token, user }) {
  return async (dispatch, getState, { credentials, flushState }) => {
    const journalId = await dispatch(openJournalForUser(user));
    await credentials.updateCredentials({ token, userId: user?.id ?? null });

    const hasNewJournal = journalId !== selectAccount(getState()).journalId;
    const pendingReceipts = selectPendingReceipts(getState());
    dispatch(signedIn({ user, journalId, hasNewJournal, pendingReceipts }));
    const { language, boardId } = selectSettings(getState());
    dispatch(profileEdited({ language }));
    dispatch(settingsChanged({ boardId: boardId ?? user?.defaultBoardId ?? null }));
    await flushState();
  };
}

function signIn(requestSignIn) {
  return (dispatch, getState, { api }) =>
    dispatch(
      runWithSyncPaused(async () => {
        const response = await requestSignIn(api);
        const { account, unlocks } = getState();
        try {
          await dispatch(activateAccount(response));
        } catch (error) {
          // The next launch would not find a journal whose id is missing from the stored state.
          dispatch(signInReverted({ account, unlocks }));
          await dispatch(reconcileAccount());
          throw error;
        }
      }),
    );
}

function signInOnServer(requestSignIn) {
  return (dispatch) =>
    dispatch(
      signIn(async (api) => {
        // A deletion that is still to be sent would otherwise erase the account after sign-in.
        await dispatch(sendPendingRevocations());
        return requestSignIn(api);
      }),
    );
}

/** Signs in as a guest without a request, so it works offline. */
export function continueAsGuest() {
  return signIn(() => ({ token: null, user: null }));
}

export function requestEmailCode(email) {
  return async (dispatch, getState, { api }) => {
    // Deleting an account invalidates the codes of its address, so a pending deletion goes first.
    if (selectAccount(getState()).isDeletionPending) {
      await dispatch(requestUpload());
    }
    return api.requestEmailCode({ email, language: selectLanguage(getState()) });
  };
}

export function signInWithEmailCode({ email, code }) {
  return signInOnServer((api) => api.verifyEmailCode({ email, code }));
}

/** Resolves to false when the player cancels the provider's dialog. */
export function signInWithProvider(provider) {
  return async (dispatch, getState, { identity }) => {
    const credential = await identity.requestIdToken(provider);
    if (!credential) {
      return false;
    }
    await dispatch(signInOnServer((api) => api.verifyProviderToken({ provider, ...credential })));
    return true;
  };
}

/** Resolves to the providers that both this device and the server are configured for. */
export function listSignInProviders() {
  return async (dispatch, getState, { api, identity }) => {
    const [deviceProviders, { providers }] = await Promise.all([
      identity.listProviders(),
      api.listProviders(),
    ]);
    return deviceProviders.filter((provider) => providers.includes(provider));
  };
}
