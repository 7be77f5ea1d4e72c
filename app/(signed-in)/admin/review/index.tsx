export { ReviewQueueScreen as default } from '@/features/compliance/review/ReviewQueueScreen';
