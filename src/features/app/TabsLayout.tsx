import { useQuery } from '@tanstack/react-query';
import { Tabs } from 'expo-router/js-tabs';
import Inbox from 'lucide-react-native/icons/inbox';
import Menu from 'lucide-react-native/icons/menu';

import { unreadConversationCountQuery } from '@/features/conversations/queries';

import { TabBar, type TabDefinition } from './TabBar';

export function TabsLayout() {
  const unreadConversationCount = useQuery(unreadConversationCountQuery).data?.unreadCount;
  const tabs: TabDefinition[] = [
    { routeName: 'index', label: 'Inbox', icon: Inbox, badgeCount: unreadConversationCount },

    { routeName: 'more', label: 'More', icon: Menu },
  ];
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    />
  );
}
