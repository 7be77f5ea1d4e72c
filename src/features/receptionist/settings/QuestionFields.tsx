import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';

import { Button, IconButton } from '@/components/ui/Button';
import { showMenu } from '@/components/ui/dialogs';
import { FormTextField } from '@/components/ui/TextField';
import { spacing } from '@/theme/tokens';

import { MAX_QUESTION_COUNT, type scriptSchema } from './scriptSchema';

interface QuestionFieldsProps {
  control: Control<z.input<typeof scriptSchema>, unknown, z.output<typeof scriptSchema>>;
}

export function QuestionFields({ control }: QuestionFieldsProps) {
  const { fields, append, move, remove } = useFieldArray({ control, name: 'questions' });

  function showQuestionMenu(index: number) {
    return showMenu(`Question ${index + 1}`, [
      index > 0 && { label: 'Ask earlier', icon: ArrowUp, onPress: () => move(index, index - 1) },
      index < fields.length - 1 && {
        label: 'Ask later',
        icon: ArrowDown,
        onPress: () => move(index, index + 1),
      },
      { label: 'Remove', icon: Trash, isDestructive: true, onPress: () => remove(index) },
    ]);
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.question}>
          <View style={styles.field}>
            <FormTextField
              control={control}
              name={`questions.${index}.text`}
              label={`Question ${index + 1}`}
              multiline
              style={styles.input}
            />
          </View>
          {fields.length > 1 && (
            <IconButton
              icon={Ellipsis}
              label={`Options for question ${index + 1}`}
              color="textSecondary"
              onPress={() => showQuestionMenu(index)}
              style={styles.options}
            />
          )}
        </View>
      ))}
      {fields.length < MAX_QUESTION_COUNT && (
        <Button
          icon={Plus}
          label="Add a question"
          variant="secondary"
          onPress={() => append({ text: '' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { flexDirection: 'row', gap: spacing.xs },
  field: { flex: 1 },
  input: { minHeight: 48 },
  // Beside the input, below its label.
  options: { marginTop: 26 },
});
