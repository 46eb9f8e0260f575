import { colors } from './theme';

export const JUMP_STYLES = {
  arrow: { icon: 'arrow-up', color: colors.gold },
  snake: { icon: 'arrow-down', color: colors.snake },
};
