import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../utils/theme';
import AppTextInput from '../common/AppTextInput';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';

const MAX_QUERY_LENGTH = 200;

function SearchField({ query, onChange, isSearching }) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      {isSearching ? (
        <ActivityIndicator color={colors.textMuted} />
      ) : (
        <Icon name="search" color={colors.textMuted} />
      )}
      <AppTextInput
        role="searchbox"
        label={t('journal.search')}
        placeholder={t('journal.search')}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          color={colors.textMuted}
          label={t('journal.clear_search')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 14,
    borderRadius: radii.button,
    backgroundColor: colors.input,
  },
  input: { flex: 1, minWidth: 0, minHeight: 46, paddingEnd: spacing.sm },
  clear: { backgroundColor: 'transparent' },
});

export default SearchField;
