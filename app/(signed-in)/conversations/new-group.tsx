export { NewGroupScreen as default } from '@/features/conversations/NewGroupScreen';
