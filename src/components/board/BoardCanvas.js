import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

/** One SVG surface in layout units. Each surface is rasterized independently of the others. */
function BoardCanvas({ layout, testID, children }) {
  return (
    <Svg
      testID={testID}
      width="100%"
      height="100%"
      viewBox={`0 0 ${layout.width} ${layout.height}`}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}

export default BoardCanvas;
