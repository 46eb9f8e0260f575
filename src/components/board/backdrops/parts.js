import { CENTER_X } from '../../../game/layouts/geometry';
import {
  copyPath,
  createCirclePath,
  createPolylinePath,
  createRectanglePath,
  mirrorPath,
  repeatPath,
  repeatPathRadially,
  transformPath,
} from '../../../game/layouts/paths';
import { hues, mixColors } from '../../../utils/boardThemes';
import { colors } from '../../../utils/theme';
import { createGlow, dotPath, fillGradient, fillPath, strokePath } from '../layers';
import { drawClouds, drawPanel, drawPanelBorder, drawSquareShadows, drawStars } from './scenery';

const WALLS_PATH = 'M19 110L180 20L341 110L341 401L19 401Z';
const ROOF_PATH = 'M6 113L180 13L354 113L350 120L180 24L10 120Z';
const GABLE_PATH = 'M42 107L180 30L318 107Z';
const RAFTERS_PATH = mirrorPath(
  'M72 107L72 91M102 107L102 74M132 107L132 57M102 74L132 107M72 91L102 107',
  CENTER_X,
);
const CHIMNEY_PATH = 'M268 70L268 38L265 38L265 32L293 32L293 38L290 38L290 82Z';
const SMOKE_CLOUDS = [
  { x: 288, y: 27, scale: 0.36 },
  { x: 320, y: 22, scale: 0.6 },
];
const MOON_PATH = 'M52 22C32 24 32 54 54 54Q62 53 66 47C48 50 42 32 52 22Z';
const DOOR_PATH = 'M-7 0L-7 -42C-7 -54 7 -54 7 -42L7 0Z';
const LAMP_PATH = 'M-0.3 0L0.3 0L0.3 6Q5 7 6 12L-6 12Q-5 7 -0.3 6Z';
const STAIRS_PATH = `M-7 0L-7 -52M7 0L7 -52${repeatPath(6, (index) => `M-7 ${-14 - index * 5}L7 ${-14 - index * 5}`)}`;

function drawRoom(room, color) {
  const [left, top] = [room.x - room.width / 2 + 2.5, room.y - room.height / 2 + 2.5];
  const [width, height] = [room.width - 5, room.height - 5];
  const lamp = { x: room.x + room.direction * 24.5, y: top };
  const stripes = repeatPath(16, (index) =>
    createRectanglePath(left + 4 + index * 9.4, top, 3.6, height),
  );
  const [topColor, bottomColor] = [0.24, 0.1].map((ratio) =>
    mixColors(color, colors.background, ratio),
  );
  return [
    fillGradient(createRectanglePath(left, top, width, height, 2), [topColor, 1], [bottomColor, 1]),
    fillPath(stripes, color, 0.05),
    fillPath(createRectanglePath(left, top + height - 4, width, 4), color, 0.2),
    fillGradient(
      transformPath('M-6 12L6 12L34 86L-34 86Z', lamp),
      [hues.sand, 0.24],
      [hues.sand, 0],
    ),
    fillPath(transformPath(LAMP_PATH, lamp), hues.sand, 0.9),
  ];
}

/** A house at night with a lamp in each room, joined by doors and stairs. */
export default function drawPartsBackdrop(layout, { accent, backdrop, cardTint, stageColors }) {
  const { rooms, squares, goal } = layout;
  const timberColor = mixColors(accent, cardTint, 0.22);
  const innerDoors = [0, 2, 4].map((index) => ({ x: CENTER_X, y: rooms[index].y + 45.5 }));
  const doors = copyPath(DOOR_PATH, [{ x: 22, y: 395.5 }, ...innerDoors]);
  return [
    drawPanel(layout, mixColors(hues.indigo, colors.background, 0.18), cardTint, backdrop),
    drawStars(layout, 40, 110),
    fillPath(MOON_PATH, colors.text, 0.85),
    ...drawClouds(SMOKE_CLOUDS, cardTint, accent),
    fillPath(createRectanglePath(0, 399, layout.width, 15), colors.background),
    fillPath(CHIMNEY_PATH + WALLS_PATH, timberColor),
    fillPath(GABLE_PATH, backdrop),
    strokePath(RAFTERS_PATH, timberColor, 1, 2),
    createGlow(goal, 62, colors.gold, 0.55),
    strokePath(
      createCirclePath(goal, 27) + repeatPathRadially('M0 -19L0 -27', 12, goal),
      colors.gold,
      0.8,
      1.2,
    ),
    fillPath(ROOF_PATH, mixColors(hues.coral, cardTint, 0.6)),
    ...rooms.flatMap((room, index) => drawRoom(room, stageColors[index])),
    fillPath(doors, mixColors(colors.gold, backdrop, 0.22)),
    strokePath(doors + copyPath(STAIRS_PATH, [squares[11], squares[23]]), accent, 0.65),
    dotPath(createPolylinePath(squares), colors.text, 0.6, 1.5, 4),
    drawSquareShadows(layout),
    drawPanelBorder(layout, accent),
  ];
}
