export { LedgerScreen as default } from '@/components/ledger/LedgerScreen';
