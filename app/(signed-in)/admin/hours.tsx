export { TeamHoursScreen as default } from '@/features/businessHours/TeamHoursScreen';
