import type { RankedEntry } from './buildRankedEntries';

/** Bounds the list when many users tie, as a group that shares every trip does. */
const MAX_TOP_ENTRY_COUNT = 6;

export interface RankingExcerpt {
  topEntries: RankedEntry[];
  /** The users who tie with the last of `topEntries` but exceed `MAX_TOP_ENTRY_COUNT`. */
  omittedTie?: { rank: number; userCount: number };
  /** Set when the viewer is not among `topEntries`. */
  viewerEntry?: RankedEntry;
}

/** Selects the first `entryCount` of the sorted `entries`, and those that tie with the last one. */
export function selectTopEntries(
  entries: readonly RankedEntry[],
  entryCount: number,
): RankingExcerpt {
  const lastRank = entries[entryCount - 1]?.rank ?? null;
  const qualifiedEntries = entries.filter(
    ({ rank }, index) => index < entryCount || (rank !== null && rank === lastRank),
  );
  const topEntries = qualifiedEntries.slice(0, MAX_TOP_ENTRY_COUNT);
  const userCount = qualifiedEntries.length - topEntries.length;
  return {
    topEntries,
    omittedTie: lastRank !== null && userCount > 0 ? { rank: lastRank, userCount } : undefined,
    viewerEntry: entries.slice(topEntries.length).find(({ isViewer }) => isViewer),
  };
}
