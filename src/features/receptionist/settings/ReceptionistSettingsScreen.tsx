import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import Unplug from 'lucide-react-native/icons/unplug';
import { useForm } from 'react-hook-form';

import {
  previewReceptionist,
  saveReceptionistSettings,
  type ReceptionistScript,
  type ReceptionistSettingsResponse,
} from '@/api/generated';
import { showFormError, useDiscardConfirmation } from '@/components/common/forms';
import { QueryPlaceholder } from '@/components/common/QueryContent';
import { ScrollScreen } from '@/components/common/Screen';
import { StatusLabel } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { showDialog } from '@/components/ui/dialogs';
import { StackHeader } from '@/components/ui/headers';
import { Card } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toasts';

import { receptionistSettingsQuery } from '../queries';
import { QuestionFields } from './QuestionFields';
import { ScriptPreview } from './ScriptPreview';
import { scriptSchema } from './scriptSchema';

const HEADER = <StackHeader title="Receptionist" />;

export function ReceptionistSettingsScreen() {
  const query = useQuery(receptionistSettingsQuery);
  if (query.data) return <ScriptForm settings={query.data} />;
  return (
    <ScrollScreen header={HEADER}>
      <QueryPlaceholder query={query} />
    </ScrollScreen>
  );
}

function ScriptForm({ settings }: { settings: ReceptionistSettingsResponse }) {
  const form = useForm({
    resolver: zodResolver(scriptSchema),
    defaultValues: buildFormValues(settings),
  });
  useDiscardConfirmation(form.formState.isDirty);
  const saving = useMutation({
    mutationFn: (body: ReceptionistScript) => saveReceptionistSettings({ body }),
    onSuccess(saved) {
      form.reset(buildFormValues(saved));
      showToast('Receptionist saved');
    },
    onError: (error) => showFormError(form, error),
  });
  const previewing = useMutation({
    mutationFn: (body: ReceptionistScript) => previewReceptionist({ body }),
    onSuccess(preview) {
      void showDialog('What your callers hear', () => <ScriptPreview preview={preview} />);
    },
  });

  const actions = (
    <ButtonRow>
      <Button
        icon={Play}
        label="Preview"
        variant="secondary"
        isBusy={previewing.isPending}
        onPress={form.handleSubmit((script) => previewing.mutate(script))}
      />
      <Button
        label="Save"
        isBusy={saving.isPending}
        onPress={form.handleSubmit((script) => saving.mutate(script))}
      />
    </ButtonRow>
  );
  return (
    <ScrollScreen header={HEADER} actions={actions}>
      <Text variant="secondary" color="textSecondary">
        It answers after 20 seconds, when an advisor is away, and outside their hours. Calls end
        after 3 minutes.
      </Text>
      {!settings.isSpeechConnected && (
        <Banner
          icon={Unplug}
          color="accentWarning"
          title="Voice not connected"
          description="Until your firm connects a speech service, callers hear a standard prompt and leave a voicemail."
        />
      )}
      {!settings.isTranscriptionConnected && (
        <Banner
          icon={Unplug}
          color="accentWarning"
          title="Transcripts not connected"
          description="Messages arrive as recordings, without a written reason."
        />
      )}
      <FormTextField
        control={form.control}
        name="greeting"
        label="Greeting"
        hint="{advisor_name} and {firm_name} are filled in for each call."
        multiline
      />
      <Card>
        <StatusLabel icon={Lock} label="Always said after the greeting" />
        <Text variant="secondary">{settings.disclosure}</Text>
      </Card>
      <QuestionFields control={form.control} />
    </ScrollScreen>
  );
}

function buildFormValues({ greeting, questions }: ReceptionistScript) {
  return { greeting, questions: questions.map((text) => ({ text })) };
}
