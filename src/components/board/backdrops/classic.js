import { CENTER_X } from '../../../game/layouts/geometry';
import {
  createRectanglePath,
  mirrorPath,
  repeatPath,
  transformPath,
} from '../../../game/layouts/paths';
import { colors } from '../../../utils/theme';
import { fillGradient, fillPath, strokePath } from '../layers';

const PETAL_PATH = 'M-6 0C-6 -6 -1.5 -7 0 -11C1.5 -7 6 -6 6 0';

/** A gold frame with a lotus above the goal and a row of petals on each side of it. */
export default function drawClassicBackdrop(layout, { accent }) {
  const frame = createRectanglePath(1, 23, 358, 306, 16);
  const petals = mirrorPath(
    repeatPath(11, (index) =>
      transformPath(PETAL_PATH, { x: 146 - index * 12, y: 23, scale: 1 - index * 0.06, scaleX: 1 }),
    ),
    CENTER_X,
  );
  return [
    fillPath(petals, accent, 0.12),
    strokePath(petals, accent, 0.55, 0.7),
    fillPath(frame, colors.background, 0.8),
    strokePath(frame, accent, 0.6, 0.9),
    strokePath(createRectanglePath(3.8, 25.6, 352.4, 300.6, 13), accent, 0.22, 0.6),
    fillGradient(layout.silhouettePath, [accent, 1], [accent, 0.6]),
  ];
}
