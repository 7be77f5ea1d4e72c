import { useQuery } from '@tanstack/react-query';
import { Tabs } from 'expo-router/js-tabs';
import Calendar from 'lucide-react-native/icons/calendar';
import Inbox from 'lucide-react-native/icons/inbox';
import Menu from 'lucide-react-native/icons/menu';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';

import { missedCallCountQuery } from '@/features/calls/queries';
import { unreadConversationCountQuery } from '@/features/conversations/queries';
import { unreadChatMessageCountQuery } from '@/features/team/queries';

import { TabBar, type TabDefinition } from './TabBar';

export function TabsLayout() {
  const unreadConversationCount = useQuery(unreadConversationCountQuery).data?.unreadCount;
  const unreadChatMessageCount = useQuery(unreadChatMessageCountQuery).data;
  const missedCallCount = useQuery(missedCallCountQuery).data?.missedCount;
  const tabs: TabDefinition[] = [
    { routeName: 'index', label: 'Inbox', icon: Inbox, badgeCount: unreadConversationCount },
    { routeName: 'team', label: 'Team', icon: Users, badgeCount: unreadChatMessageCount },
    { routeName: 'calendar', label: 'Calendar', icon: Calendar },
    { routeName: 'calls', label: 'Calls', icon: Phone, badgeCount: missedCallCount },
    { routeName: 'more', label: 'More', icon: Menu },
  ];
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    />
  );
}
