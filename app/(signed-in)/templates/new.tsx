export { NewTemplateScreen as default } from '@/features/templates/TemplateScreen';
