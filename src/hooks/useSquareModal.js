import { useState } from 'react';
import SquareModal from '../components/modals/SquareModal';

/** Returns `[squareModal, openSquare]`: the element to render, and the function that opens it. */
export default function useSquareModal(boardId, renderExtra) {
  const [squareNumber, setSquareNumber] = useState(null);
  const squareModal = squareNumber && (
    <SquareModal
      boardId={boardId}
      initialSquareNumber={squareNumber}
      onHidden={() => setSquareNumber(null)}
      renderExtra={renderExtra}
    />
  );
  return [squareModal, setSquareNumber];
}
