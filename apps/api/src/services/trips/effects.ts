import type { TripPriceChange } from '@pitsplit/shared';
import type { TripVersion } from '../../db/schema';
import { publishToFriends } from '../events/publish';
import { awardBadges } from '../statistics/badges';
import type { Write } from '../writes';
import { updateAggregates } from './aggregates';
import { rememberTripChoices } from './remembered-choices';

/** Updates everything that derives from a trip, once its new version is stored. */
export async function applyTripEffects(
  write: Write,
  change: TripPriceChange<TripVersion>,
): Promise<void> {
  await updateAggregates(write, change.before, change.after);
  await rememberTripChoices(write, change);
  await awardBadges(write, change.after);
  await publishToFriends(write.tx, 'leaderboard.changed', [...write.lockedUsers.keys()]);
}
