import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

function announceMessage(message) {
  if (Platform.OS === 'ios') {
    // Without `queue`, VoiceOver interrupts one announcement with the next.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/**
 * Has the screen reader speak `message` whenever it or `eventId` changes, unless the component is
 * on a screen that another one covers.
 */
export default function useAnnouncement(message, eventId) {
  // Undefined outside a screen.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (message && (!navigation || navigation.isFocused())) {
      announceMessage(message);
    }
  }, [message, eventId, navigation]);
}
