export { TermsScreen as default } from '@/features/reviewTerms/TermsScreen';
