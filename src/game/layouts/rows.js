import { mapRange } from './geometry';

/**
 * Calls `createShape({ rowIndex, direction, columnOffset })` for each square in play order.
 * `direction` alternates from 1 (rightward); `columnOffset` counts from the center of the row.
 */
export function mapAlternatingRows(rowLengths, createShape) {
  return rowLengths.flatMap((rowLength, rowIndex) => {
    const direction = rowIndex % 2 === 0 ? 1 : -1;
    return mapRange(rowLength, (index) =>
      createShape({ rowIndex, direction, columnOffset: direction * (index - (rowLength - 1) / 2) }),
    );
  });
}
