// Inside the group, because leaving a root-level screen would mount a second SignedInLayout.
export { NotFoundScreen as default } from '@/features/app/FallbackScreens';
