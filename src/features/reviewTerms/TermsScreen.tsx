import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { addReviewTerm, removeReviewTerm, type TermRequest } from '@/api/generated';
import { showFormError, useDiscardConfirmation } from '@/components/common/forms';
import { QueryContent } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chips';
import { confirmAction } from '@/components/ui/dialogs';
import { StackHeader } from '@/components/ui/headers';
import { Card } from '@/components/ui/Layout';
import { SectionTitle } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toasts';
import { formatCount } from '@/lib/text';

import { termListQuery } from './queries';
import { cacheTermList } from './sync';

const termSchema = z.object({
  term: z.string().trim().min(1, 'Enter a word or phrase.').max(60, 'Use at most 60 characters.'),
});

export function TermsScreen() {
  const termsQuery = useQuery(termListQuery);
  return (
    <ScrollScreen header={<StackHeader title="Review terms" />}>
      <Text variant="secondary" color="textSecondary">
        A client message with one of these terms, sent or received, goes to the review queue.
        Changes apply to new messages.
      </Text>
      <QueryContent query={termsQuery}>
        {({ terms }) => (
          <>
            <TermForm />
            <TermChips terms={terms} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function TermForm() {
  const queryClient = useQueryClient();
  const form = useForm({ resolver: zodResolver(termSchema), defaultValues: { term: '' } });
  const addition = useMutation({
    mutationFn: (body: TermRequest) => addReviewTerm({ body }),
    onSuccess(termList, { term }) {
      cacheTermList(queryClient, termList);
      showToast(`“${term}” is on the list`);
      form.reset();
    },
    onError: (error) => showFormError(form, error),
  });
  useDiscardConfirmation(form.formState.isDirty);
  const submitTerm = form.handleSubmit((values) => addition.mutate(values));
  return (
    <Card>
      <FormTextField
        control={form.control}
        name="term"
        label="New term"
        hint="Capitals, hyphens and endings such as -s and -ed don’t matter."
        autoCapitalize="none"
        returnKeyType="done"
        onSubmitEditing={() => submitTerm()}
      />
      <Button label="Add term" icon={Plus} isBusy={addition.isPending} onPress={submitTerm} />
    </Card>
  );
}

function TermChips({ terms }: { terms: string[] }) {
  const queryClient = useQueryClient();
  const removal = useMutation({
    mutationFn: (term: string) => removeReviewTerm({ body: { term } }),
    onSuccess: (termList) => cacheTermList(queryClient, termList),
  });

  async function confirmRemoval(term: string) {
    const isConfirmed = await confirmAction({
      title: `Remove “${term}”?`,
      message: 'New messages with it won’t be flagged. Those already flagged stay in the queue.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(term);
  }

  return (
    <Card>
      <SectionTitle>
        {terms.length > 0 ? formatCount(terms.length, 'term') : 'No terms, so nothing is flagged'}
      </SectionTitle>
      <ChipRow>
        {terms.map((term) => (
          <Chip
            key={term}
            icon={X}
            label={term}
            aria-label={`Remove ${term}`}
            disabled={removal.isPending}
            onPress={() => confirmRemoval(term)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}
