import { normalizeText } from '../../game/text';
import { activateLanguage } from '../../i18n';
import { getLanguage } from '../../i18n/languages';
import { profileEdited } from '../slices/accountSlice';
import { selectSettings, settingsChanged } from '../slices/settingsSlice';
import { showErrorToast } from '../slices/toastsSlice';
import { requestUpload } from './sync/syncThunks';

function editProfile(changes) {
  return (dispatch) => {
    dispatch(profileEdited(changes));
    dispatch(requestUpload());
  };
}

/** Sets the native layout direction from the language, reloading the app at most once for it. */
export function applyLayoutDirection() {
  return async (dispatch, getState, { flushState, lifecycle, localization }) => {
    const { language, reloadedDirection } = selectSettings(getState());
    const { direction } = getLanguage(language);
    localization.setLayoutDirection(direction);
    if (localization.getLayoutDirection() === direction) {
      dispatch(settingsChanged({ reloadedDirection: null }));
    } else if (reloadedDirection !== direction) {
      dispatch(settingsChanged({ reloadedDirection: direction }));
      // Without the stored `reloadedDirection`, every launch would reload again.
      await flushState().then(
        () => lifecycle.reloadApp(),
        (error) => dispatch(showErrorToast(error)),
      );
    }
  };
}

export function changeLanguage(language) {
  return async (dispatch) => {
    await activateLanguage(language);
    dispatch(settingsChanged({ language }));
    dispatch(editProfile({ language }));
    await dispatch(applyLayoutDirection());
  };
}

export function changeBoard(boardId) {
  return (dispatch) => {
    dispatch(settingsChanged({ boardId }));
    dispatch(editProfile({ defaultBoardId: boardId }));
  };
}

export function changeDisplayName(displayName) {
  return editProfile({ displayName: normalizeText(displayName) });
}
