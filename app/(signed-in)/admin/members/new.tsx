export { NewMemberScreen as default } from '@/features/admin/members/MemberScreens';
