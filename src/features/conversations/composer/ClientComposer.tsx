import Ban from 'lucide-react-native/icons/ban';
import { StyleSheet } from 'react-native';

import type { ContactResponse, ConversationResponse } from '@/api/generated';
import { Composer } from '@/components/common/messages/Composer';
import { Banner } from '@/components/ui/Banner';
import { showToast } from '@/components/ui/toasts';
import { saveDraft, useDraft } from '@/sync/drafts';
import { addToOutbox } from '@/sync/outbox';
import { spacing } from '@/theme/tokens';

import { clientMessageKind } from '../outbox';

const MAX_MESSAGE_LENGTH = 1600;

export function ClientComposer({ conversation }: { conversation: ConversationResponse }) {
  const draft = useDraft(conversation.id);
  const unreachableContact = conversation.contacts.find(
    (contact) => contact.optedOut || contact.blocked,
  );

  async function sendDraft() {
    saveDraft(conversation.id, '');
    await addToOutbox(clientMessageKind, conversation.id, { body: draft.trim() }).catch(() => {
      saveDraft(conversation.id, draft);
      showToast('Couldn’t save this message. Free up storage and try again.', 'error');
    });
  }

  return (
    <>
      {unreachableContact && <ConsentBanner contact={unreachableContact} />}
      <Composer
        text={draft}
        placeholder={unreachableContact ? 'Texting is off' : 'Text message'}
        maxCharacterCount={MAX_MESSAGE_LENGTH}
        isDisabled={unreachableContact !== undefined}
        onChangeText={(text) => saveDraft(conversation.id, text)}
        onSend={sendDraft}
      />
    </>
  );
}

function ConsentBanner({ contact }: { contact: ContactResponse }) {
  return (
    <Banner
      icon={Ban}
      color="accentDanger"
      title={contact.optedOut ? 'Contact opted out.' : 'Contact is blocked.'}
      description={contact.optedOut ? 'They can text START to hear from you again.' : undefined}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.md } });
