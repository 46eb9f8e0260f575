import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOPICS } from '../../game/journey';
import { TEXT_LIMITS } from '../../game/text';
import { spacing } from '../../utils/theme';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import TextField from '../common/TextField';

/** The `intention` and optional `topic` fields of a form. */
function IntentionFields({ control, onLayout }) {
  const { t } = useTranslation();
  const { field: topicField } = useController({ control, name: 'topic' });
  return (
    <View onLayout={onLayout} style={styles.fields}>
      <TextField
        control={control}
        name="intention"
        label={t('intention.field_label')}
        placeholder={t(`intention.examples.${topicField.value ?? 'none'}`)}
        limit={TEXT_LIMITS.intention}
        variant="quoteInput"
        multiline
      />
      <ChipRow role="radiogroup" aria-label={t('intention.topic_label')}>
        {TOPICS.map((topic) => (
          <Chip
            key={topic}
            label={t(`intention.topics.${topic}`)}
            isSelected={topicField.value === topic}
            onPress={() => topicField.onChange(topicField.value === topic ? null : topic)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});

export default IntentionFields;
