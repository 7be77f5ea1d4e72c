export { ReceptionistSettingsScreen as default } from '@/features/receptionist/settings/ReceptionistSettingsScreen';
