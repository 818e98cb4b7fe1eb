export { ExpenseDetailScreen as default } from '@/components/expenses/detail/ExpenseDetailScreen';
