export { OwnHoursScreen as default } from '@/features/businessHours/OwnHoursScreen';
