import { useMemo, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { findNearestSquare, getBoardLayout } from '../../game/layouts';
import { createJumps } from '../../game/layouts/jumps';
import { getTokenPlacements } from '../../game/layouts/tokenPlacement';
import { PANEL_RADIUS } from './backdrops/scenery';
import BoardToken from './BoardToken';
import HighlightLayer from './HighlightLayer';
import JumpLayer from './JumpLayer';
import NumberLayer from './NumberLayer';
import { getSquareColors } from './squareColors';
import SquareLayer from './SquareLayer';

/**
 * Draws `board` at `width` points.
 * - `tokens`: `{ id, position, color, label?, move? }`; `position` and `move` change together.
 * - `activeJump`: source square number of the jump to highlight.
 * - `heatMap`: visit counts by square number; shades the squares and hides the jumps.
 * - `onSquarePress(squareNumber)`: called with the square nearest to a tap.
 */
function BoardView({
  board,
  width,
  tokens = [],
  activeJump,
  heatMap,
  onSquarePress,
  accessibilityLabel,
}) {
  const layout = getBoardLayout(board);
  const jumps = useMemo(() => createJumps(layout), [layout]);
  const squareColors = useMemo(() => getSquareColors(layout, heatMap), [layout, heatMap]);
  const touchedSquareRef = useRef(null);
  const [pressedSquare, setPressedSquare] = useState(null);

  const pointsPerUnit = width / layout.width;
  const positions = tokens.map((token) => token.position);
  const placements = getTokenPlacements(layout, positions);
  const highlightedJump = heatMap ? null : jumps.find((jump) => jump.source.number === activeJump);

  // A responder event always has a location; a press event may originate from a click without one.
  function recordTouchedSquare({ nativeEvent: { locationX, locationY } }) {
    const point = { x: locationX / pointsPerUnit, y: locationY / pointsPerUnit };
    touchedSquareRef.current = layout.squares[findNearestSquare(layout, point) - 1];
    return false;
  }

  function handlePress() {
    if (touchedSquareRef.current) {
      onSquarePress(touchedSquareRef.current.number);
    }
  }

  const Container = onSquarePress ? Pressable : View;
  const pressProps = onSquarePress && {
    tabIndex: -1,
    onStartShouldSetResponderCapture: recordTouchedSquare,
    onPressIn: () => setPressedSquare(touchedSquareRef.current),
    onPressOut: () => setPressedSquare(null),
    onPress: handlePress,
  };

  return (
    <Container
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={{ width, height: layout.height * pointsPerUnit }}
      {...pressProps}
    >
      <View style={styles.layers}>
        <View style={[styles.clip, { borderRadius: PANEL_RADIUS * pointsPerUnit }]}>
          <SquareLayer layout={layout} squareColors={squareColors} />
        </View>
        {!heatMap && (
          <View style={[StyleSheet.absoluteFill, highlightedJump ? styles.dimmed : styles.jumps]}>
            <JumpLayer layout={layout} jumps={jumps} />
          </View>
        )}
        <HighlightLayer layout={layout} jump={highlightedJump} pressedSquare={pressedSquare} />
        <NumberLayer layout={layout} squareColors={squareColors} />
        {tokens.map((token, index) => (
          <BoardToken
            key={`${board.id}:${token.id}`}
            layout={layout}
            jumps={jumps}
            token={token}
            placement={placements[index]}
            squareFill={squareColors[token.position - 1]?.fill}
            pointsPerUnit={pointsPerUnit}
          />
        ))}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  // The container must be the touch target, because locationX and locationY are relative to it.
  layers: { flex: 1, pointerEvents: 'none' },
  clip: { flex: 1, overflow: 'hidden' },
  jumps: { opacity: 0.8 },
  dimmed: { opacity: 0.4 },
});

export default BoardView;
