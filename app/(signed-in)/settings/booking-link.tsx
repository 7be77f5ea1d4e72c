export { BookingLinkScreen as default } from '@/features/bookingLink/BookingLinkScreen';
