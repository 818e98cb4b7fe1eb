import type { TripRevision, TripRevisionPage } from '@/lib/api/generated';

/** An edit that added the viewer. The version before it is not theirs to read. */
interface Addition {
  kind: 'added';
  createdAt: string;
}

export type TimelineEntry = TripRevision | Addition;

/** The revisions and additions of `pages` in one list, newest first. */
export function buildRevisionTimeline(pages: readonly TripRevisionPage[]): TimelineEntry[] {
  return pages.flatMap(({ revisions, additions }) =>
    [
      ...revisions,
      ...additions.map(({ createdAt }): Addition => ({ kind: 'added', createdAt })),
    ].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
  );
}
