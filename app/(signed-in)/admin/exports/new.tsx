export { NewExportScreen as default } from '@/features/compliance/exports/NewExportScreen';
