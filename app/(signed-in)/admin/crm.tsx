export { CrmSettingsScreen as default } from '@/features/crm/CrmSettingsScreen';
