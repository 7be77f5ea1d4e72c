export { TeamSearchScreen as default } from '@/features/team/list/TeamSearchScreen';
