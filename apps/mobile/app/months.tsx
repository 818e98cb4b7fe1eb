export { MonthsScreen as default } from '@/components/months/MonthsScreen';
