export { FriendLedgerScreen as default } from '@/components/friendLedger/FriendLedgerScreen';
