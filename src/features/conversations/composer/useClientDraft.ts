import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { ConversationResponse, TemplateResponse } from '@/api/generated';
import { useDraftAttachments } from '@/components/common/media/useDraftAttachments';
import { currentUserQuery } from '@/features/account/queries';
import {
  fillVariables,
  getVariableValues,
  listMissingVariables,
} from '@/features/templates/variables';
import { replaceSelection, type TextSelection } from '@/lib/textSelection';
import { saveDraft, useDraft } from '@/sync/drafts';

import { queueClientMessage } from '../outbox';
import type { Schedule } from '../scheduling/sendTimes';

export type ClientDraft = ReturnType<typeof useClientDraft>;

export function useClientDraft(conversation: ConversationResponse) {
  const values = getVariableValues(useQuery(currentUserQuery).data, conversation.contacts);
  // Filled when shown, so that a variable disappears as soon as it has a value.
  const text = fillVariables(useDraft(conversation.id), values);
  const attachments = useDraftAttachments(conversation.id);
  const [selection, setSelection] = useState<TextSelection>();
  const [template, setTemplate] = useState<TemplateResponse>();

  function setText(nextText: string) {
    // The input reports its new selection next.
    setSelection(undefined);
    if (nextText === '') setTemplate(undefined);
    saveDraft(conversation.id, nextText);
  }

  function insertText(insertion: string, range = selection) {
    const result = replaceSelection(text, range, insertion);
    setSelection(result.selection);
    saveDraft(conversation.id, result.text);
  }

  function insertTemplate(chosenTemplate: TemplateResponse, range = selection) {
    setTemplate(chosenTemplate);
    insertText(fillVariables(chosenTemplate.body, values), range);
  }

  async function sendDraft(schedule?: Schedule) {
    setText('');
    const content = { body: text.trim(), templateId: template?.id, attachments };
    if (!(await queueClientMessage(conversation, content, schedule))) setText(text);
  }

  const isUneditedTemplate =
    template && text.trim() === fillVariables(template.body, values) && attachments.length === 0;
  return {
    text,
    values,
    hasAttachments: attachments.length > 0,
    missingVariables: listMissingVariables(text, values),
    isApprovedTemplate: Boolean(isUneditedTemplate && template.approvedName),
    setText,
    setSelection,
    insertText,
    insertTemplate,
    sendDraft,
  };
}
