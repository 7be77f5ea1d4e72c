import { useQuery } from '@tanstack/react-query';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useRef, useState, type ComponentProps } from 'react';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';

import { Composer } from '@/components/common/messages/Composer';
import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { replaceSelection, type TextSelection } from '@/lib/textSelection';
import { spacing } from '@/theme/tokens';

import { listActiveColleagues, useDirectory } from '../directory';
import { createChatQuery } from '../queries';
import { completeMention, suggestMentions } from './mentions';

const MAX_MESSAGE_LENGTH = 4000;
const MAX_SUGGESTION_COUNT = 10;

interface MentionComposerProps extends Omit<ComponentProps<typeof Composer>, 'maxCharacterCount'> {
  chatId: string;
}

/** The Composer, with autocomplete of the chat's members after "@". */
export function MentionComposer({ chatId, header, tools, ...props }: MentionComposerProps) {
  const { text, onChangeText } = props;
  const inputRef = useRef<TextInput>(null);
  const memberIds = new Set(useQuery(createChatQuery(chatId)).data?.memberIds);
  const members = listActiveColleagues(useDirectory()).filter(({ id }) => memberIds.has(id));
  const [selection, setSelection] = useState<TextSelection>();
  const cursorIndex = Math.min(selection?.end ?? text.length, text.length);
  const suggestions = suggestMentions(text, cursorIndex, members).slice(0, MAX_SUGGESTION_COUNT);

  function applyEdit(edit: { text: string; selection: TextSelection }) {
    onChangeText(edit.text);
    setSelection(edit.selection);
    inputRef.current?.focus();
  }

  return (
    <Composer
      {...props}
      ref={inputRef}
      maxCharacterCount={MAX_MESSAGE_LENGTH}
      onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
      header={
        <>
          {header}
          {suggestions.length > 0 && (
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              keyboardShouldPersistTaps="always"
              contentContainerStyle={styles.suggestions}
            >
              {suggestions.map(({ id, name }) => (
                <Chip
                  key={id}
                  icon={AtSign}
                  label={name}
                  aria-label={`Mention ${name}`}
                  onPress={() => applyEdit(completeMention(text, cursorIndex, name))}
                />
              ))}
            </ScrollView>
          )}
        </>
      }
      tools={
        <>
          {tools}
          {members.length > 0 && (
            <IconButton
              icon={AtSign}
              label="Mention a teammate"
              color="textSecondary"
              onPress={() => applyEdit(replaceSelection(text, selection, '@'))}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: spacing.sm, paddingHorizontal: spacing.sm },
});
