ALTER TABLE "users" ADD CONSTRAINT "users_guest_group_id_groups_id_fk" FOREIGN KEY ("guest_group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- A guest now has a ledger with other guests and with deleted accounts, so those pairs need their
-- trip counts. Their balances start at 0. Guests could not pay, so two guests owe each other nothing,
-- and a debt to a deleted account was erased together with the payments that may have cleared it.
INSERT INTO pair_trip_counts (user_a, user_b, trip_count)
SELECT a.user_id, b.user_id,
	count(*) FILTER (WHERE t.status = 'active' AND a.removed_version IS NULL AND b.removed_version IS NULL)
FROM trip_participants a
JOIN trip_participants b ON b.trip_id = a.trip_id AND a.user_id < b.user_id
JOIN trips t ON t.id = a.trip_id
JOIN users ua ON ua.id = a.user_id AND ua.kind <> 'account'
JOIN users ub ON ub.id = b.user_id AND ub.kind <> 'account'
WHERE 'guest' IN (ua.kind, ub.kind) AND t.group_id IS NULL
GROUP BY a.user_id, b.user_id
ON CONFLICT (user_a, user_b) DO UPDATE SET trip_count = excluded.trip_count;
