import { router, useNavigation } from 'expo-router';

import { getConversationHref } from './navigation';

/** Returns a function that opens a conversation, or goes back to it if it is in the stack. */
export function useOpenConversation(
  navigationMethod: 'push' | 'replace' = 'push',
): (conversationId: string) => void {
  const navigation = useNavigation();
  return (conversationId) => {
    const routes = navigation.getState()?.routes ?? [];
    const index = routes.findIndex((route) => isConversationRoute(route, conversationId));
    const dismissCount = routes.length - 1 - index;
    if (index === -1) router[navigationMethod](getConversationHref(conversationId));
    else if (dismissCount > 0) router.dismiss(dismissCount);
  };
}

function isConversationRoute(
  { name, params }: { name: string; params?: { conversationId?: string } },
  conversationId: string,
): boolean {
  return name === 'conversations/[conversationId]' && params?.conversationId === conversationId;
}
