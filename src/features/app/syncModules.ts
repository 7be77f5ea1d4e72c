import { accountSync } from '@/features/account/sync';
import { adminSync } from '@/features/admin/sync';
import { automationSync } from '@/features/automations/sync';
import { calendarSync } from '@/features/calendar/sync';
import { callbackCheckSync } from '@/features/callbackChecks/sync';
import { callSync } from '@/features/calls/sync';
import { contactImportSync } from '@/features/contactImports/sync';
import { contactSync } from '@/features/contacts/sync';
import { conversationSync } from '@/features/conversations/sync';
import { receptionistSync } from '@/features/receptionist/sync';
import { reviewTermSync } from '@/features/reviewTerms/sync';
import { summarySync } from '@/features/summaries/sync';
import { teamSync } from '@/features/team/sync';
import { templateSync } from '@/features/templates/sync';
import { transcriptSync } from '@/features/transcripts/sync';
import type { SyncModule } from '@/sync/syncEngine';

export const syncModules: readonly SyncModule[] = [
  accountSync,
  adminSync,
  automationSync,
  calendarSync,
  callbackCheckSync,
  callSync,
  contactImportSync,
  contactSync,
  conversationSync,
  receptionistSync,
  reviewTermSync,
  summarySync,
  teamSync,
  templateSync,
  transcriptSync,
];
