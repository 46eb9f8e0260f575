import { useEffect, useState } from 'react';
import { activateLanguage } from '../i18n';
import { selectSupportedLanguage } from '../i18n/languages';
import { createAppStore } from '../redux/store';
import { loadStoredState, startBackgroundSync } from '../redux/thunks/startupThunks';

async function loadStore(services) {
  const store = await createAppStore(services);
  await store.dispatch(loadStoredState());
  return store;
}

async function loadApp(services) {
  try {
    const [store] = await Promise.all([loadStore(services), services.loadFonts()]);
    return { store };
  } catch (error) {
    await activateLanguage(selectSupportedLanguage(services.localization.listDeviceLanguages()));
    return { error };
  }
}

/** Returns `{ store }` or `{ error }`, and `{}` while the native splash is still visible. */
export default function useStartup(services) {
  const [result, setResult] = useState({});
  const { store, error } = result;

  useEffect(() => {
    loadApp(services).then(setResult);
  }, [services]);

  useEffect(() => {
    if (store || error) {
      services.lifecycle.hideSplash();
    }
    return store?.dispatch(startBackgroundSync());
  }, [error, services, store]);

  return result;
}
