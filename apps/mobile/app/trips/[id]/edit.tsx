export { EditTripScreen as default } from '@/components/logTrip/EditTripScreen';
