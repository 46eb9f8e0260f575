import { ORIGIN } from '../../../game/layouts/geometry';
import { createConcentricCirclesPath } from '../../../game/layouts/paths';
import { createLotusMandalaPath, createOpenLotusMandalaPath } from './lotusMandala';
import {
  createEriksonEmblemPath,
  createJungianEmblemPath,
  createMaslowEmblemPath,
  createPartsEmblemPath,
  createQuantumEmblemPath,
} from './modernEmblems';
import {
  createChristianEmblemPath,
  createJainEmblemPath,
  createMokshaEmblemPath,
  createSufiEmblemPath,
  createTaoistEmblemPath,
  createTibetanEmblemPath,
  createTreeOfLifeEmblemPath,
} from './traditionEmblems';

const EMBLEM_FACTORIES = {
  classic: createLotusMandalaPath,
  jain: createJainEmblemPath,
  tibetan: createTibetanEmblemPath,
  taoist: createTaoistEmblemPath,
  sufi: createSufiEmblemPath,
  christian: createChristianEmblemPath,
  tree_of_life: createTreeOfLifeEmblemPath,
  moksha: createMokshaEmblemPath,
  jungian: createJungianEmblemPath,
  maslow: createMaslowEmblemPath,
  erikson: createEriksonEmblemPath,
  parts: createPartsEmblemPath,
  quantum: createQuantumEmblemPath,
};

/** Returns the line emblem of `boardId`, within a radius of 50 units around the origin. */
export function createEmblemPath(boardId, hasOpenCenter) {
  const isOpenLotus = boardId === 'classic' && hasOpenCenter;
  const createPath = isOpenLotus ? createOpenLotusMandalaPath : EMBLEM_FACTORIES[boardId];
  return createConcentricCirclesPath(ORIGIN, [47, 48.8]) + createPath();
}
