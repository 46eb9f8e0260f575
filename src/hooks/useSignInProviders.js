import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../redux/slices/syncSlice';
import { listSignInProviders } from '../redux/thunks/signInThunks';

/** Returns the sign-in providers to offer: none while the server cannot be asked. */
export default function useSignInProviders() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [providers, setProviders] = useState([]);

  useEffect(() => {
    if (isOnline) {
      dispatch(listSignInProviders()).then(setProviders, () => setProviders([]));
    }
  }, [dispatch, isOnline]);

  return providers;
}
