export { ChannelsScreen as default } from '@/features/team/manage/ChannelsScreen';
