export { NewDirectMessageScreen as default } from '@/features/team/manage/NewDirectMessageScreen';
