export { NewConversationScreen as default } from '@/features/conversations/NewConversationScreen';
