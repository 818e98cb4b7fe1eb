export { TripDetailScreen as default } from '@/components/tripDetail/TripDetailScreen';
