import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { LANGUAGES } from '../../i18n/languages';
import { changeLanguage } from '../../redux/thunks/settingsThunks';
import { applyOpacity, colors, radii, spacing } from '../../utils/theme';
import { getTextStyle } from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

function LanguageGrid() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  return (
    <View role="radiogroup" aria-label={t('settings.language')} style={styles.grid}>
      {LANGUAGES.map((language) => {
        const isSelected = language.code === i18n.language;
        return (
          <Card
            key={language.code}
            role="radio"
            label={language.nativeName}
            accessibilityLanguage={language.speechTag}
            aria-checked={isSelected}
            onPress={() => dispatch(changeLanguage(language.code))}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Text
              maxFontSizeMultiplier={1.3}
              style={[getTextStyle('label', language), styles.name]}
            >
              {language.nativeName}
            </Text>
            {isSelected && <Icon name="checkmark-circle" color={colors.gold} />}
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 0,
    paddingHorizontal: 14,
    borderRadius: radii.button,
  },
  selected: { borderColor: colors.gold, backgroundColor: applyOpacity(colors.gold, 0.1) },
  name: { flexShrink: 1, color: colors.text },
});

export default LanguageGrid;
