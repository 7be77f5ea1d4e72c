export { CalendarSettingsScreen as default } from '@/features/calendar/settings/CalendarSettingsScreen';
