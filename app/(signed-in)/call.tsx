export { ActiveCallScreen as default } from '@/features/calls/active/ActiveCallScreen';
