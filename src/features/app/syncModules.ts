import { accountSync } from '@/features/account/sync';
import { callSync } from '@/features/calls/sync';
import { contactSync } from '@/features/contacts/sync';
import { conversationSync } from '@/features/conversations/sync';
import { templateSync } from '@/features/templates/sync';
import type { SyncModule } from '@/sync/syncEngine';

export const syncModules: readonly SyncModule[] = [
  accountSync,
  callSync,
  contactSync,
  conversationSync,
  templateSync,
];
