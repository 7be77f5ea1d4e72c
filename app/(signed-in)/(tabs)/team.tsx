export { TeamScreen as default } from '@/features/team/list/TeamScreen';
