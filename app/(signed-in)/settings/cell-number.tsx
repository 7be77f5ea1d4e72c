export { CellNumberScreen as default } from '@/features/cellNumber/CellNumberScreen';
