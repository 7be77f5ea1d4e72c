import { useState } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chips';
import { Column } from '@/components/ui/Layout';
import { TextField } from '@/components/ui/TextField';
import type { TextInputProps } from '@/components/ui/TextInput';
import { TermHint } from '@/features/reviewTerms/TermHint';
import { countCharacters, findLengthError, formatCount } from '@/lib/text';
import { replaceSelection, type TextSelection } from '@/lib/textSelection';

import { MAX_BODY_LENGTH, VARIABLE_LABELS, VARIABLES } from './variables';

interface TemplateBodyFieldProps extends Pick<TextInputProps, 'ref'> {
  value: string;
  error?: string;
  onChange(value: string): void;
}

export function TemplateBodyField({ ref, value, error, onChange }: TemplateBodyFieldProps) {
  const [selection, setSelection] = useState<TextSelection>();
  const characterCount = countCharacters(value);

  function insertVariable(variable: string) {
    const result = replaceSelection(value, selection, variable);
    setSelection(result.selection);
    onChange(result.text);
  }

  return (
    <Column gap="xs">
      <TextField
        ref={ref}
        label="Message"
        multiline
        value={value}
        hint={`${characterCount.toLocaleString('en-US')} of ${formatCount(MAX_BODY_LENGTH, 'character')}. Tap to insert:`}
        error={findLengthError(value, MAX_BODY_LENGTH) ?? error}
        onChangeText={(text) => {
          // The input reports its new selection next.
          setSelection(undefined);
          onChange(text);
        }}
        onSelectionChange={(event) => setSelection(event.nativeEvent.selection)}
      />
      <TermHint text={value} />
      <ChipRow>
        {VARIABLES.map((variable) => (
          <Chip
            key={variable}
            label={VARIABLE_LABELS[variable]}
            aria-label={`Insert ${VARIABLE_LABELS[variable].toLowerCase()}`}
            onPress={() => insertVariable(variable)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
