import { setDraft } from '../../services/storage/drafts';
import { showErrorToast } from '../slices/toastsSlice';

export function getDrafts() {
  return (dispatch, getState, { journals }) => journals.getActive().drafts.getValue();
}

/** Stores `draft` under `draftKey`, or removes the entry when `draft` is null. */
export function writeDraft(draftKey, draft) {
  return async (dispatch, getState, { journals }) => {
    try {
      await journals.getActive().drafts.updateValue((drafts) => setDraft(drafts, draftKey, draft));
    } catch (error) {
      dispatch(showErrorToast(error));
    }
  };
}
