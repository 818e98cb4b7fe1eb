export { NameEntryScreen as default } from '@/components/nameEntry/NameEntryScreen';
