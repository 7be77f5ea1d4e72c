export { ChooseFileScreen as default } from '@/features/contactImports/ChooseFileScreen';
