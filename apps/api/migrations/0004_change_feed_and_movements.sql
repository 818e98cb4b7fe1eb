CREATE TYPE "public"."ledger_event_reason" AS ENUM('trip_created', 'trip_edited', 'trip_deleted', 'settlement_recorded', 'settlement_voided');--> statement-breakpoint
CREATE TABLE "balance_movements" (
	"event_id" bigint NOT NULL,
	"user_a" uuid NOT NULL,
	"user_b" uuid NOT NULL,
	"currency" text NOT NULL,
	"net_cents" bigint NOT NULL,
	CONSTRAINT "balance_movements_user_a_user_b_currency_event_id_pk" PRIMARY KEY("user_a","user_b","currency","event_id"),
	CONSTRAINT "balance_movements_nonzero" CHECK (net_cents <> 0)
);
--> statement-breakpoint
CREATE TABLE "ledger_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"actor_id" uuid NOT NULL,
	"reason" "ledger_event_reason" NOT NULL,
	"trip_id" uuid,
	"settlement_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "ledger_events_one_record" CHECK (num_nonnulls(trip_id, settlement_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "pending_recovery_codes" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	CONSTRAINT "pending_recovery_codes_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "participant_sets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shared_trips" (
	"trip_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"participant_set_id" uuid NOT NULL,
	"is_driver" boolean NOT NULL,
	"trip_instant" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shared_trips_trip_id_user_id_participant_set_id_pk" PRIMARY KEY("trip_id","user_id","participant_set_id")
);
--> statement-breakpoint
DROP INDEX "settlements_user_a_user_b_created_at_id_index";--> statement-breakpoint
DROP INDEX "settlements_user_b_index";--> statement-breakpoint
ALTER TABLE "settlements" ADD COLUMN "overpaid_cents" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "settlements" ADD COLUMN "paid_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "settlements" ADD COLUMN "change_sequence" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_participants" ADD COLUMN "trip_instant" timestamp (3) with time zone;--> statement-breakpoint
-- Building the trigram index again takes less time than updating it for every row.
DROP INDEX "trip_participants_search_index";--> statement-breakpoint
UPDATE trip_participants p SET trip_instant = t.trip_instant FROM trips t WHERE t.id = p.trip_id;--> statement-breakpoint
-- A removed account's history has the time of the last version that it was on.
UPDATE trip_participants p SET trip_instant = h.trip_instant FROM trip_history h
WHERE h.user_id = h.other_user_id AND (h.trip_id, h.user_id) = (p.trip_id, p.user_id) AND p.removed_version IS NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_participants" ALTER COLUMN "trip_instant" SET NOT NULL;--> statement-breakpoint
CREATE INDEX "trip_participants_search_index" ON "trip_participants" USING gin ((array[user_id]),"search_text" gin_trgm_ops) WITH (gin_pending_list_limit=64);--> statement-breakpoint
UPDATE settlements SET paid_at = created_at;--> statement-breakpoint
ALTER TABLE "trip_participants" ADD COLUMN "change_sequence" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "balance_movements" ADD CONSTRAINT "balance_movements_event_id_ledger_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."ledger_events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "balance_movements" ADD CONSTRAINT "balance_movements_balance_fk" FOREIGN KEY ("user_a","user_b","currency") REFERENCES "public"."balances"("user_a","user_b","currency") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_events" ADD CONSTRAINT "ledger_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_events" ADD CONSTRAINT "ledger_events_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_events" ADD CONSTRAINT "ledger_events_settlement_id_settlements_id_fk" FOREIGN KEY ("settlement_id") REFERENCES "public"."settlements"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_recovery_codes" ADD CONSTRAINT "pending_recovery_codes_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_trips" ADD CONSTRAINT "shared_trips_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_trips" ADD CONSTRAINT "shared_trips_participant_set_id_participant_sets_id_fk" FOREIGN KEY ("participant_set_id") REFERENCES "public"."participant_sets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "balance_movements_event_id_index" ON "balance_movements" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "ledger_events_trip_id_index" ON "ledger_events" USING btree ("trip_id") WHERE trip_id is not null;--> statement-breakpoint
CREATE INDEX "ledger_events_settlement_id_index" ON "ledger_events" USING btree ("settlement_id") WHERE settlement_id is not null;--> statement-breakpoint
CREATE INDEX "participant_sets_user_ids_index" ON "participant_sets" USING gin ("user_ids") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "shared_trips_page_index" ON "shared_trips" USING btree ("participant_set_id","user_id","is_driver","trip_instant","trip_id");--> statement-breakpoint
CREATE INDEX "settlements_user_a_user_b_paid_at_id_index" ON "settlements" USING btree ("user_a","user_b","paid_at","id");--> statement-breakpoint
CREATE INDEX "settlements_user_a_created_at_index" ON "settlements" USING btree ("user_a","created_at");--> statement-breakpoint
CREATE INDEX "settlements_user_b_created_at_index" ON "settlements" USING btree ("user_b","created_at");--> statement-breakpoint
CREATE INDEX "settlements_user_a_change_sequence_index" ON "settlements" USING btree ("user_a","change_sequence");--> statement-breakpoint
CREATE INDEX "settlements_user_b_change_sequence_index" ON "settlements" USING btree ("user_b","change_sequence");--> statement-breakpoint
CREATE INDEX "trip_participants_page_index" ON "trip_participants" USING btree ("user_id","is_driver","trip_instant","trip_id");--> statement-breakpoint
CREATE INDEX "trip_participants_user_id_change_sequence_index" ON "trip_participants" USING btree ("user_id","change_sequence");--> statement-breakpoint

-- Pair histories. Each trip has the set of its current participants. A pair that includes a removed
-- participant gets a set of its own, because the revisions that held their set may be erased.
CREATE TEMPORARY TABLE history_sets ON COMMIT DROP AS
WITH current_sets AS (
	SELECT trip_id, array_agg(user_id ORDER BY user_id) AS user_ids
	FROM trip_participants WHERE removed_version IS NULL GROUP BY trip_id
), memberships AS (
	SELECT h.trip_id, h.user_id, h.is_driver, h.trip_instant,
		CASE WHEN h.user_id = h.other_user_id THEN c.user_ids
		ELSE ARRAY[least(h.user_id, h.other_user_id), greatest(h.user_id, h.other_user_id)] END AS user_ids
	FROM trip_history h JOIN current_sets c USING (trip_id)
	WHERE (h.user_id = h.other_user_id) = (c.user_ids @> ARRAY[h.user_id, h.other_user_id])
)
SELECT *, left(encode(sha256(convert_to(array_to_string(user_ids, ','), 'UTF8')), 'hex'), 32)::uuid AS set_id
FROM memberships;--> statement-breakpoint
INSERT INTO participant_sets (id, user_ids) SELECT DISTINCT set_id, user_ids FROM history_sets;--> statement-breakpoint
INSERT INTO shared_trips (trip_id, user_id, participant_set_id, is_driver, trip_instant)
SELECT trip_id, user_id, set_id, is_driver, trip_instant FROM history_sets;--> statement-breakpoint

-- Movements. This function is calculateDebts of packages/shared, as version 1.0 had it.
CREATE FUNCTION pg_temp.calculate_debts(participants jsonb)
RETURNS TABLE (debtor_id uuid, creditor_id uuid, amount_cents bigint) LANGUAGE plpgsql STRICT ROWS 5 AS $$
DECLARE
	user_ids uuid[];
	credits numeric[];
	total_credit numeric;
	creditor_index integer;
BEGIN
	SELECT array_agg("userId" ORDER BY "userId"), array_agg("paidCents" - "shareCents" ORDER BY "userId"),
		sum(greatest("paidCents" - "shareCents", 0))
	INTO user_ids, credits, total_credit
	FROM jsonb_to_recordset(participants) AS p ("userId" uuid, "shareCents" numeric, "paidCents" numeric);

	FOR debtor_index IN 1..cardinality(user_ids) LOOP
		CONTINUE WHEN credits[debtor_index] >= 0;
		debtor_id := user_ids[debtor_index];
		-- Largest remainder, with ties to the lower user id.
		FOR creditor_index, amount_cents IN
			SELECT index, quota + (row_number() OVER (ORDER BY remainder DESC, index) <= debt - sum(quota) OVER ())::integer
			FROM unnest(credits) WITH ORDINALITY AS c (credit, index),
				LATERAL (SELECT -credits[debtor_index] AS debt) d,
				LATERAL (SELECT div(debt * credit, total_credit) AS quota, mod(debt * credit, total_credit) AS remainder) q
			WHERE credit > 0
		LOOP
			creditor_id := user_ids[creditor_index];
			credits[creditor_index] := credits[creditor_index] - amount_cents;
			RETURN NEXT;
		END LOOP;
		total_credit := total_credit + credits[debtor_index];
	END LOOP;
END $$;--> statement-breakpoint
-- Version 1.0 stored no time of creation, so a trip's first event has its earliest known updatedAt.
-- A trip whose revisions were erased with its creator's account starts from its last version.
CREATE TEMPORARY TABLE past_events ON COMMIT DROP AS
WITH first_versions AS (
	SELECT t.id, t.creator_id, t.status, t.changed_at, r.before IS NOT NULL AS has_revisions,
		coalesce(r.before, jsonb_build_object('currency', t.currency, 'updatedAt', t.updated_at, 'participants', (
			SELECT jsonb_agg(jsonb_build_object('userId', user_id, 'shareCents', share_cents, 'paidCents', paid_cents))
			FROM trip_participants WHERE trip_id = t.id AND removed_version IS NULL
		))) AS version
	FROM trips t
	LEFT JOIN LATERAL (SELECT before FROM trip_revisions WHERE trip_id = t.id ORDER BY sequence LIMIT 1) r ON true
), events (reason, actor_id, trip_id, settlement_id, created_at, step, before, after) AS (
	SELECT 'trip_created', creator_id, id, NULL::uuid, (version ->> 'updatedAt')::timestamptz, 0::bigint, NULL::jsonb, version
	FROM first_versions
	UNION ALL
	SELECT 'trip_deleted', creator_id, id, NULL, changed_at, 1, version, NULL
	FROM first_versions WHERE status = 'deleted' AND NOT has_revisions
	UNION ALL
	SELECT CASE after ->> 'status' WHEN 'active' THEN 'trip_edited' ELSE 'trip_deleted' END,
		(after ->> 'creatorId')::uuid, trip_id, NULL, created_at, sequence, before,
		CASE after ->> 'status' WHEN 'active' THEN after END
	FROM trip_revisions
	UNION ALL
	SELECT 'settlement_recorded', created_by, NULL, id, created_at, 0, NULL, NULL FROM settlements
	UNION ALL
	SELECT 'settlement_voided', voided_by, NULL, id, voided_at, 1, NULL, NULL FROM settlements WHERE voided_at IS NOT NULL
)
SELECT row_number() OVER (ORDER BY created_at, step) AS id, * FROM events;--> statement-breakpoint
INSERT INTO ledger_events (id, actor_id, reason, trip_id, settlement_id, created_at) OVERRIDING SYSTEM VALUE
SELECT id, actor_id, reason::ledger_event_reason, trip_id, settlement_id, created_at FROM past_events ORDER BY id;--> statement-breakpoint
SELECT setval('ledger_events_id_seq', max(id)) FROM ledger_events;--> statement-breakpoint
-- The join with balances omits the pairs without an account, whose ledgers were deleted.
INSERT INTO balance_movements (event_id, user_a, user_b, currency, net_cents)
SELECT event_id, user_a, user_b, currency, net_cents FROM (
	SELECT d.event_id, b.user_a, b.user_b, b.currency,
		sum(CASE d.creditor_id WHEN b.user_a THEN d.amount_cents ELSE -d.amount_cents END) AS net_cents
	FROM (
		SELECT e.id AS event_id, v.version ->> 'currency' AS currency, debtor_id, creditor_id, v.sign * amount_cents AS amount_cents
		FROM past_events e,
			LATERAL (VALUES (e.before, -1), (e.after, 1)) AS v (version, sign),
			LATERAL pg_temp.calculate_debts(v.version -> 'participants')
		UNION ALL
		SELECT e.id, s.currency, s.to_user, s.from_user,
			CASE e.reason WHEN 'settlement_recorded' THEN s.amount_cents ELSE -s.amount_cents END
		FROM past_events e JOIN settlements s ON s.id = e.settlement_id
	) d
	JOIN balances b ON (b.user_a, b.user_b, b.currency)
		= (least(d.debtor_id, d.creditor_id), greatest(d.debtor_id, d.creditor_id), d.currency)
	GROUP BY d.event_id, b.user_a, b.user_b, b.currency
) movements WHERE net_cents <> 0;--> statement-breakpoint
DROP FUNCTION pg_temp.calculate_debts;
