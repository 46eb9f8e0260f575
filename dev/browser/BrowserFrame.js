import { useEffect } from 'react';
import { View } from 'react-native';
import useLanguage from '../../src/hooks/useLanguage';

/** Applies the language's layout direction, which I18nManager does not do in a browser. */
function BrowserFrame({ children }) {
  const { code = 'en', direction = 'ltr' } = useLanguage() ?? {};

  useEffect(() => {
    Object.assign(document.documentElement, { dir: direction, lang: code });
  }, [code, direction]);

  return (
    <View dir={direction} style={{ flex: 1, overflow: 'clip' }}>
      {children}
    </View>
  );
}

export default BrowserFrame;
