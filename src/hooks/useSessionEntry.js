import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { CODE_LENGTH, parseSessionCode } from '../game/codes';
import { selectDisplayName } from '../redux/slices/accountSlice';
import { enterSession } from '../redux/thunks/multiplayer/sessionThunks';
import { getErrorMessageKey } from '../utils/errorMessages';
import useAsyncAction from './useAsyncAction';

/** The state of the create-or-join form. */
export default function useSessionEntry(initialCode = '') {
  const dispatch = useDispatch();
  const { control, handleSubmit } = useForm({
    defaultValues: { name: useSelector(selectDisplayName) },
  });
  const [code, setCode] = useState(initialCode);
  const [joinErrorKey, setJoinErrorKey] = useState(null);

  const [createSession, isCreating] = useAsyncAction(
    handleSubmit(({ name }) => dispatch(enterSession({ name }))),
  );
  const [joinSession, isJoining] = useAsyncAction(
    handleSubmit(({ name }) => dispatch(enterSession({ name, code }))),
    (error) => setJoinErrorKey(getErrorMessageKey(error)),
  );

  function changeCode(text) {
    setCode(parseSessionCode(text));
    setJoinErrorKey(null);
  }

  return {
    control,
    code,
    changeCode,
    isCodeComplete: code.length === CODE_LENGTH,
    joinErrorKey,
    createSession,
    isCreating,
    joinSession,
    isJoining,
  };
}
