import { useRef } from 'react';

const MIN_VISIBLE_FIELD_HEIGHT = 150;

/**
 * Scrolls a text field into view when the keyboard shrinks the viewport. Returns the `screenProps`
 * for Screen and the `onFieldLayout` for the field, which must be a direct child of Screen.
 */
export default function useFieldScroll() {
  const scrollRef = useRef(null);
  const fieldTopRef = useRef(0);

  function onFieldLayout({ nativeEvent }) {
    fieldTopRef.current = nativeEvent.layout.y;
  }

  function onViewportLayout({ nativeEvent }) {
    const heightAboveField = Math.max(nativeEvent.layout.height - MIN_VISIBLE_FIELD_HEIGHT, 0);
    if (fieldTopRef.current > heightAboveField) {
      scrollRef.current?.scrollTo({ y: fieldTopRef.current - heightAboveField, animated: false });
    }
  }

  return { screenProps: { scrollRef, onViewportLayout }, onFieldLayout };
}
