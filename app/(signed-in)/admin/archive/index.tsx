export { ArchiveScreen as default } from '@/features/admin/archive/ArchiveScreen';
