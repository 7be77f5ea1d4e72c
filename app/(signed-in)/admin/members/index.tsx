export { MembersScreen as default } from '@/features/admin/members/MembersScreen';
