import { CENTER_X, mapRange } from '../geometry';
import { createCircleShape, createRectangleShape } from '../squareShapes';

const ROOM_COUNT = 6;
const STOREY_HEIGHT = 96;
const ROOM_WIDTH = 158;

// Column (-1 to 1, in the direction of travel) and row (-1 is the upper one) of each square.
const ROOM_CELLS = { columns: [-1, -1, 0, 0, 1, 1], rows: [1, -1, -1, 1, 1, -1] };
// The last room turns back toward the gable, where its sixth square is the window.
const LAST_ROOM_CELLS = { columns: [-1, 0, 1, 1, 0], rows: [1, 1, 1, -1, -1] };

function createRoom(roomIndex) {
  const storeyIndex = Math.floor(roomIndex / 2);
  const direction = storeyIndex % 2 === 0 ? 1 : -1;
  return {
    x: CENTER_X + direction * ((roomIndex % 2) - 0.5) * ROOM_WIDTH,
    y: 350 - storeyIndex * STOREY_HEIGHT,
    width: ROOM_WIDTH,
    height: STOREY_HEIGHT,
    direction,
  };
}

function createRoomShapes(room, roomIndex) {
  const { columns, rows } = roomIndex === ROOM_COUNT - 1 ? LAST_ROOM_CELLS : ROOM_CELLS;
  return columns.map((column, index) => {
    const center = { x: room.x + room.direction * column * 49, y: room.y + rows[index] * 22 };
    return createRectangleShape(center, 31, 27, 5);
  });
}

/** A house in cross-section: three storeys of two rooms, and a round window in the gable. */
export default function createPartsLayout() {
  const rooms = mapRange(ROOM_COUNT, createRoom);
  return {
    height: 414,
    shapes: [...rooms.flatMap(createRoomShapes), createCircleShape({ x: CENTER_X, y: 70 }, 19)],
    rooms,
    silhouettePath:
      'M4 118L180 18L356 118M22 110L22 398L338 398L338 110M22 302L338 302M22 206L338 206M180 110L180 398',
  };
}
