import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
function RollButton({ sequence, label, variant = 'primary', isDisabled = false, onPress }) {
  const { t } = useTranslation();
  const dieProps = { size: DIE_SIZE, ...DIE_COLORS[variant] };
  return (
    <Button
      label={label ?? t('play.roll')}
      variant={variant}
      size="large"
      isDisabled={isDisabled || sequence.isRolling}
      onPress={onPress}
      leading={
        <View>
          {sequence.isDieTumbling ? (
            <TumblingDie {...dieProps} />
          ) : (
            <DieFace value={sequence.tokenMove?.roll ?? INITIAL_FACE} {...dieProps} />
          )}
        </View>
      }
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // The die must stay at full opacity while it rolls, although the button is disabled.
  button: { opacity: 1 },
});

export default RollButton;
