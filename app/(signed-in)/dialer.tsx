export { DialerScreen as default } from '@/features/calls/dialer/DialerScreen';
