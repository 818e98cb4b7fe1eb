import { buildStoredTrip } from '@/test/fixtures';
import { findDuplicateTrip } from './duplicateTrip';

it('does not take the next leg for a duplicate', () => {
  const earlier = buildStoredTrip({ originLabel: 'Home', destLabel: 'Lake' });
  const trip = buildStoredTrip({ originLabel: 'Lake', destLabel: 'Peak' });

  expect(findDuplicateTrip(trip, [earlier])).toBeUndefined();
});

it('notices a second trip that ends where it starts', () => {
  const earlier = buildStoredTrip({ originLabel: 'Home', destLabel: 'Home' });

  expect(findDuplicateTrip({ ...earlier, id: 'other' }, [earlier])).toBe(earlier);
});
