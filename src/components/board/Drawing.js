import { useId } from 'react';
import { Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

function Gradient({ id, isRadial, stops }) {
  const children = stops.map(([color, opacity], index) => (
    <Stop key={index} offset={index / (stops.length - 1)} stopColor={color} stopOpacity={opacity} />
  ));
  return isRadial ? (
    <RadialGradient id={id}>{children}</RadialGradient>
  ) : (
    <LinearGradient id={id} x1="0%" y1="0%" x2="0%" y2="100%">
      {children}
    </LinearGradient>
  );
}

/** Renders `layers` (see layers.js) in order, one Path each. */
function Drawing({ layers }) {
  const idPrefix = useId().replace(/\W/g, '');
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Defs>
        {layers.map(
          ({ gradient }, index) =>
            gradient && <Gradient key={index} id={`${idPrefix}-${index}`} {...gradient} />,
        )}
      </Defs>
      {layers.map(({ gradient, ...pathProps }, index) => (
        <Path key={index} fill={gradient ? `url(#${idPrefix}-${index})` : 'none'} {...pathProps} />
      ))}
    </G>
  );
}

export default Drawing;
