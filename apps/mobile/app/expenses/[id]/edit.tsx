export { EditExpenseScreen as default } from '@/components/expenses/form/EditExpenseScreen';
