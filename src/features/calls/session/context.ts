import { createContext, use } from 'react';

import type { CallController } from './CallController';

export const CallControllerContext = createContext<CallController | null>(null);

export function useCallController(): CallController {
  const controller = use(CallControllerContext);
  if (!controller) throw new Error('useCallController was called outside CallControllerContext');
  return controller;
}
