import { Fragment, memo } from 'react';
import { Text } from 'react-native-svg';
import { fonts } from '../../utils/theme';
import BoardCanvas from './BoardCanvas';

/** Half the height of the font's digits, in em. */
const BASELINE_OFFSET = 0.36;

function NumberLayer({ layout, squareColors }) {
  return (
    <BoardCanvas layout={layout}>
      {layout.squares.map(({ number, label }, index) => {
        const textProps = {
          x: label.x,
          y: label.y + layout.fontSize * BASELINE_OFFSET,
          fontFamily: fonts.controlBold,
          fontSize: layout.fontSize,
          textAnchor: 'middle',
        };
        const { fill, number: numberColor } = squareColors[index];
        // react-native-svg has no paint-order, so the outline that masks jumps is a second Text.
        return (
          <Fragment key={number}>
            <Text {...textProps} fill={fill} stroke={fill} strokeWidth={3} strokeLinejoin="round">
              {number}
            </Text>
            <Text {...textProps} fill={numberColor}>
              {number}
            </Text>
          </Fragment>
        );
      })}
    </BoardCanvas>
  );
}

export default memo(NumberLayer);
