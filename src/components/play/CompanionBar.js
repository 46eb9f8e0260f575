import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useContentWidth from '../../hooks/useContentWidth';
import { colors, spacing } from '../../utils/theme';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import DieFace from '../common/DieFace';
import TextLink from '../common/TextLink';

const DIE_VALUES = [1, 2, 3, 4, 5, 6];
const MAX_DIE_SIZE = 72;

/** The six faces of a physical die. */
function CompanionBar({ sequence, onReflect }) {
  const { t } = useTranslation();
  const dieSize = Math.min(useContentWidth() / 6.5, MAX_DIE_SIZE);
  return (
    <View>
      <View style={styles.row}>
        <AppText
          variant="note"
          color={colors.textSecondary}
          maxFontSizeMultiplier={1.3}
          style={styles.prompt}
        >
          {t('companion.prompt')}
        </AppText>
        <TextLink icon="create-outline" label={t('play.reflect')} onPress={onReflect} />
      </View>
      <View style={[styles.row, sequence.isRolling && styles.disabled]}>
        {DIE_VALUES.map((roll) => (
          <AppPressable
            key={roll}
            label={t('companion.die_label', { roll })}
            isDisabled={!sequence.canRoll}
            onPress={() => sequence.startRoll(roll)}
          >
            <DieFace value={roll} size={dieSize} />
          </AppPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  prompt: { flex: 1, paddingHorizontal: spacing.xs },
  disabled: { opacity: 0.5 },
});

export default CompanionBar;
