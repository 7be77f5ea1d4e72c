export { ExportsScreen as default } from '@/features/compliance/exports/ExportsScreen';
