export { LogTripScreen as default } from '@/components/logTrip/LogTripScreen';
