export { ArchiverFormScreen as default } from '@/features/admin/archive/ArchiverFormScreen';
