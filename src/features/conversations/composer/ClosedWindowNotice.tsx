import FileText from 'lucide-react-native/icons/file-text';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet } from 'react-native';

import type { ConversationResponse } from '@/api/generated';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { showDialog } from '@/components/ui/dialogs';
import { Card, Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { TermHint } from '@/features/reviewTerms/TermHint';
import { pickTemplate } from '@/features/templates/pickTemplate';
import {
  fillVariables,
  listMissingVariables,
  type VariableValues,
} from '@/features/templates/variables';
import { spacing } from '@/theme/tokens';

import { queueClientMessage } from '../outbox';
import { promptSchedule } from '../scheduling/promptSchedule';
import { explainMissingVariable } from './missingVariables';

interface ClosedWindowNoticeProps {
  conversation: ConversationResponse;
  values: VariableValues;
}

/** Replaces the composer while the chat network accepts only approved templates. */
export function ClosedWindowNotice({ conversation, values }: ClosedWindowNoticeProps) {
  async function sendApprovedTemplate() {
    const template = await pickTemplate({ values, requiresApproval: true });
    if (!template) return;
    const content = { body: fillVariables(template.body, values), templateId: template.id };
    const [missingVariable] = listMissingVariables(template.body, values);
    const help = missingVariable && explainMissingVariable(missingVariable, conversation.contacts);
    const sendNow = () => queueClientMessage(conversation, content);
    async function sendLater() {
      const schedule = await promptSchedule(null);
      if (schedule) await queueClientMessage(conversation, content, schedule);
    }
    const action = help?.action;
    const runChoice = await showDialog<() => unknown>(template.name, (close) => (
      <>
        <Card>
          <Text>{content.body}</Text>
        </Card>
        <TermHint text={content.body} />
        <FieldError message={help?.message} />
        {action && <Button label={action.label} onPress={() => close(action.onPress)} />}
        {!help && <Button label="Send now" onPress={() => close(sendNow)} />}
        {!help && (
          <Button label="Send later" variant="secondary" onPress={() => close(sendLater)} />
        )}
      </>
    ));
    await runChoice?.();
  }

  return (
    <Column gap="sm" style={styles.notice}>
      <Banner
        icon={Timer}
        color="accentWarning"
        title="The 24-hour window is closed"
        description="The chat network allows only approved templates until the client writes to you."
      />
      <Button label="Choose an approved template" icon={FileText} onPress={sendApprovedTemplate} />
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: spacing.md } });
