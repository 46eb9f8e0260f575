import { useNavigation } from '@react-navigation/native';

/**
 * Returns the function that closes this screen. `navigation.goBack` closes whichever screen is on
 * top, which is another one after a double tap, or when the player left during a pending action.
 */
export default function useGoBack() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
