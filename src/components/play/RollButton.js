import { useTranslation } from 'react-i18next';
import { colors } from '../../utils/theme';
import Button from '../common/Button';
import DieFace from '../common/DieFace';
import TumblingDie from './TumblingDie';

const DIE_SIZE = 36;
const INITIAL_FACE = 6;
const DIE_COLORS = {
  primary: { faceColor: colors.textOnAccent, pipColor: colors.gold },
  muted: { faceColor: colors.track, pipColor: colors.textSecondary },
};

/** `sequence` is the result of `useRollSequence`. */
function RollButton({ sequence, variant = 'primary', isDisabled = false, onPress }) {
  const { t } = useTranslation();
  const dieProps = { size: DIE_SIZE, ...DIE_COLORS[variant] };
  return (
    <Button
      label={t('play.roll')}
      variant={variant}
      size="large"
      isDisabled={isDisabled || !sequence.canRoll}
      onPress={onPress}
      leading={
        sequence.isDieTumbling ? (
          <TumblingDie {...dieProps} />
        ) : (
          <DieFace value={sequence.tokenMove?.roll ?? INITIAL_FACE} {...dieProps} />
        )
      }
      isDimmed={false}
    />
  );
}

export default RollButton;
