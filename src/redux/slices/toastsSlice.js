import { createSlice } from '@reduxjs/toolkit';
import { getErrorMessageKey } from '../../utils/errorMessages';

const omitToast = (toasts, messageKey) => toasts.filter((toast) => toast.messageKey !== messageKey);

const toastsSlice = createSlice({
  name: 'toasts',
  // Each toast is `{ messageKey, tone: 'info' | 'success' | 'danger', isPersistent? }`.
  initialState: [],
  reducers: {
    toastShown: (toasts, { payload }) => [...omitToast(toasts, payload.messageKey), payload],
    toastDismissed: (toasts, { payload }) => omitToast(toasts, payload),
  },
  selectors: { selectToasts: (toasts) => toasts },
});

export const { toastShown, toastDismissed } = toastsSlice.actions;
export const { selectToasts } = toastsSlice.selectors;

export function showErrorToast(error) {
  return toastShown({ messageKey: getErrorMessageKey(error), tone: 'danger' });
}

export default toastsSlice;
