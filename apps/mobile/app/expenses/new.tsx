export { NewExpenseScreen as default } from '@/components/expenses/form/NewExpenseScreen';
