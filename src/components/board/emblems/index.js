import { ORIGIN } from '../../../game/layouts/geometry';
import { createCirclePath } from '../../../game/layouts/paths';
import { createLotusMandalaPath, createOpenLotusMandalaPath } from './lotusMandala';

/** Returns the line emblem of `boardId`, within a radius of 50 units around the origin. */
export function createEmblemPath(boardId, hasOpenCenter) {
  const isOpenLotus = boardId === 'classic' && hasOpenCenter;
  const createPath = isOpenLotus ? createOpenLotusMandalaPath : createLotusMandalaPath;
  return createCirclePath(ORIGIN, 48.8) + createCirclePath(ORIGIN, 47) + createPath();
}
