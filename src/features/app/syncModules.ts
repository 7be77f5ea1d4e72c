import { accountSync } from '@/features/account/sync';
import { contactSync } from '@/features/contacts/sync';
import { conversationSync } from '@/features/conversations/sync';
import { templateSync } from '@/features/templates/sync';
import type { SyncModule } from '@/sync/syncEngine';

export const syncModules: readonly SyncModule[] = [
  accountSync,
  contactSync,
  conversationSync,
  templateSync,
];
