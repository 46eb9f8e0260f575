import { StyleSheet, View } from 'react-native';
import { DEFAULT_BOARD_ID } from '../../game/boards';
import BoardEmblem from '../board/BoardEmblem';

/** The lotus emblem with `children` at its centre. */
function LotusFrame({ size, color, children }) {
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <BoardEmblem
          boardId={DEFAULT_BOARD_ID}
          size={size}
          color={color}
          opacity={0.6}
          hasOpenCenter
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});

export default LotusFrame;
