import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../../api/fieldLimits.json';
import {
  AppText,
  buildRules,
  Button,
  Column,
  IconButton,
  Row,
  TextField,
  useConfirm,
} from '../../../components';
import { createStyles, radii, spacing } from '../../../theme';
import { GoalValueField } from './GoalValueField';

export const NEW_KEY_RESULT = { title: '', start: 0, target: null, unit: '' };

function KeyResultFieldset({ control, index, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation('goals');
  const heading = t('keyResult.numbered', { number: index + 1 });
  const buildFieldProps = (name) => ({
    control,
    name: `keyResults.${index}.${name}`,
    label: t(`keyResult.${name}`),
  });
  const differsFromStart = (target, values) =>
    target !== values.keyResults[index].start || t('errors:target_equals_start');

  return (
    <Column role="group" aria-label={heading} gap={12} style={styles.fieldset}>
      <Row justify="space-between" style={styles.header}>
        <AppText variant="overline">{heading}</AppText>
        <IconButton icon={Trash2} size={18} color="muted" label={t('keyResult.remove')} onPress={onRemove} />
      </Row>
      <TextField
        {...buildFieldProps('title')}
        rules={buildRules('KeyResultInput', 'title')}
        placeholder={t('keyResult.titlePlaceholder')}
      />
      <Row gap={10} style={styles.numbers}>
        <GoalValueField {...buildFieldProps('start')} style={styles.number} />
        <GoalValueField
          {...buildFieldProps('target')}
          validate={{ differsFromStart }}
          style={styles.number}
        />
      </Row>
      <TextField
        {...buildFieldProps('unit')}
        rules={buildRules('KeyResultInput', 'unit')}
        placeholder={t('unitPlaceholder')}
        autoCapitalize="none"
      />
    </Column>
  );
}

export function KeyResultFields({ form }) {
  const { t } = useTranslation('goals');
  const confirm = useConfirm();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'keyResults' });

  async function removeKeyResult(index) {
    const { id, title } = form.getValues(`keyResults.${index}`);
    const prompt = {
      title: t('recordMenu.deleteTitle', { name: title }),
      message: t('keyResult.removeMessage'),
      confirmLabel: t('delete'),
    };
    if (!id || (await confirm(prompt))) {
      remove(index);
    }
  }

  return (
    <>
      {fields.map((field, index) => (
        <KeyResultFieldset
          key={field.id}
          control={form.control}
          index={index}
          onRemove={() => removeKeyResult(index)}
        />
      ))}
      {fields.length < fieldLimits.ObjectiveCreate.keyResults.maxItems && (
        <Button
          variant="soft"
          icon={Plus}
          label={t('keyResult.add')}
          onPress={() => append(NEW_KEY_RESULT)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fieldset: {
    padding: spacing.cardPadding,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  header: { marginVertical: -10, marginRight: -10 },
  numbers: { alignItems: 'flex-start' },
  number: { flex: 1 },
}));
