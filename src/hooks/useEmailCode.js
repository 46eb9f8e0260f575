import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { CODE_LENGTH, parseEmailCode } from '../game/codes';
import { toastShown } from '../redux/slices/toastsSlice';
import { requestEmailCode, signInWithEmailCode } from '../redux/thunks/signInThunks';
import { getErrorMessageKey } from '../utils/errorMessages';
import useAsyncAction from './useAsyncAction';
import useCountdown from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

/** The state of the email code form. A complete code is submitted without a further tap. */
export default function useEmailCode(email) {
  const dispatch = useDispatch();
  const [code, setCode] = useState('');
  const [errorKey, setErrorKey] = useState(null);
  const [resendSeconds, restartCountdown] = useCountdown(RESEND_DELAY_SECONDS);
  const showError = (error) => setErrorKey(getErrorMessageKey(error));

  const [verifyCode, isVerifying] = useAsyncAction(
    (completeCode) => dispatch(signInWithEmailCode({ email, code: completeCode })),
    showError,
  );

  function changeCode(text) {
    // After a refused code, typing or pasting starts a new one instead of being cut off.
    const isRestart = code.length === CODE_LENGTH && text.startsWith(code);
    const nextCode = parseEmailCode(isRestart ? text.slice(CODE_LENGTH) : text);
    setCode(nextCode);
    setErrorKey(null);
    if (nextCode.length === CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  const [resendCode, isResending] = useAsyncAction(async () => {
    await dispatch(requestEmailCode(email));
    changeCode('');
    restartCountdown();
    dispatch(toastShown({ messageKey: 'sign_in.code_resent', tone: 'success' }));
  }, showError);

  return {
    code,
    errorKey,
    changeCode,
    submitCode: () => verifyCode(code),
    isComplete: code.length === CODE_LENGTH,
    isVerifying,
    resendCode,
    resendSeconds,
    isResending,
  };
}
