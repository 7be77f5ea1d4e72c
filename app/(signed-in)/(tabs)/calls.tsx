export { CallsScreen as default } from '@/features/calls/history/CallsScreen';
