import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { showErrorToast } from '../redux/slices/toastsSlice';

/**
 * Returns `[runAction, isPending]`. A call made while `action` is pending is ignored. A failure
 * goes to `onError`, or else to a toast.
 */
export default function useAsyncAction(action, onError) {
  const dispatch = useDispatch();
  const [isPending, setIsPending] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isPendingRef = useRef(false);

  async function runAction(...args) {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      if (onError) {
        onError(error);
      } else {
        dispatch(showErrorToast(error));
      }
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
