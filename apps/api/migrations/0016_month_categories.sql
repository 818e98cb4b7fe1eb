CREATE TYPE "public"."category_type" AS ENUM('group', 'route', 'companions');--> statement-breakpoint
CREATE TABLE "month_categories" (
	"user_id" uuid NOT NULL,
	"month" text NOT NULL,
	"currency" text NOT NULL,
	"type" "category_type" NOT NULL,
	"subject_ids" uuid[] NOT NULL,
	"trip_count" integer NOT NULL,
	"expense_count" integer NOT NULL,
	"spend_cents" bigint NOT NULL,
	CONSTRAINT "month_categories_pk" PRIMARY KEY("user_id","month","currency","type","subject_ids")
);
--> statement-breakpoint
ALTER TABLE "user_totals" ADD COLUMN "saved_cents" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "month_categories" ADD CONSTRAINT "month_categories_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- What each active trip and expense adds to each account, as services/statistics/entry-figures.ts
-- computes it. A decliner's share passes to the creator.
WITH participations AS (
	SELECT t.id, t.creator_id, t.group_id, t.route_id, left(t.trip_at, 7) AS month,
		CASE WHEN t.converted_total_cents IS NULL THEN t.currency ELSE g.currency END AS currency,
		p.user_id, p.user_id <> ALL (t.declined_user_ids) AS is_counted,
		coalesce(p.converted_share_cents, p.share_cents) AS share_cents,
		round(coalesce(t.converted_total_cents, t.total_cost)
			* coalesce(p.ridden_km, CASE WHEN p.is_one_way THEN t.one_way_km ELSE d.total_km END)::numeric(40, 20)
			/ d.total_km) AS solo_cents,
		array_agg(p.user_id) FILTER (WHERE p.user_id <> ALL (t.declined_user_ids)) OVER (
			PARTITION BY t.id ORDER BY p.user_id ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING
		) AS counted_ids
	FROM trips t
	JOIN trip_participants p ON p.trip_id = t.id AND p.removed_version IS NULL
	LEFT JOIN groups g ON g.id = t.group_id
	CROSS JOIN LATERAL (SELECT t.one_way_km * CASE WHEN t.is_return THEN 2 ELSE 1 END AS total_km) d
	WHERE t.status = 'active'
), trip_shares AS (
	SELECT CASE WHEN is_counted THEN user_id ELSE creator_id END AS liable_id,
		creator_id, group_id, route_id, month, currency, counted_ids, sum(share_cents) AS share_cents,
		sum(solo_cents) FILTER (WHERE is_counted) AS solo_cents
	FROM participations
	GROUP BY liable_id, id, creator_id, group_id, route_id, month, currency, counted_ids
), expense_weights AS (
	SELECT e.id, e.creator_id, e.group_id, left(e.spent_at, 7) AS month, g.currency,
		s."userId" AS user_id, s."userId" <> ALL (e.declined_user_ids) AS is_counted,
		coalesce(s."convertedShareCents", s."shareCents") AS share_cents,
		CASE WHEN e.kind = 'fuel' AND s.weight > 0 THEN round(coalesce(e.converted_total_cents, e.amount_cents)
			* CASE WHEN e.split_mode = 'distance' THEN s.weight ELSE 1 END::numeric(40, 20)
			/ CASE WHEN e.split_mode = 'distance' THEN max(s.weight) OVER (PARTITION BY e.id) ELSE 1 END)
		END AS solo_cents
	FROM expenses e
	JOIN groups g ON g.id = e.group_id
	CROSS JOIN jsonb_to_recordset(e.shares)
		AS s("userId" uuid, weight bigint, "shareCents" bigint, "convertedShareCents" bigint)
	WHERE e.status = 'active'
), expense_shares AS (
	SELECT CASE WHEN is_counted THEN user_id ELSE creator_id END AS liable_id,
		group_id, month, currency, sum(share_cents) AS share_cents,
		sum(solo_cents) FILTER (WHERE is_counted) AS solo_cents
	FROM expense_weights
	GROUP BY liable_id, id, group_id, month, currency
), figures AS (
	SELECT liable_id AS user_id, month, currency,
		CASE WHEN group_id IS NOT NULL THEN 'group'
			WHEN route_id IS NOT NULL AND liable_id = creator_id THEN 'route'
			ELSE 'companions' END::category_type AS type,
		CASE WHEN group_id IS NOT NULL THEN ARRAY[group_id]
			WHEN route_id IS NOT NULL AND liable_id = creator_id THEN ARRAY[route_id]
			ELSE array_remove(counted_ids, liable_id) END AS subject_ids,
		(solo_cents IS NOT NULL)::integer AS trip_count, 0 AS expense_count, share_cents, solo_cents
	FROM trip_shares
	UNION ALL
	SELECT liable_id, month, currency, 'group', ARRAY[group_id], 0, (share_cents <> 0)::integer,
		share_cents, solo_cents
	FROM expense_shares
), categories AS (
	INSERT INTO month_categories
		(user_id, month, currency, type, subject_ids, trip_count, expense_count, spend_cents)
	SELECT f.user_id, f.month, f.currency, f.type, f.subject_ids,
		sum(f.trip_count), sum(f.expense_count), sum(f.share_cents)
	FROM figures f
	JOIN users u ON u.id = f.user_id AND u.kind = 'account'
	GROUP BY f.user_id, f.month, f.currency, f.type, f.subject_ids
)
UPDATE user_totals SET saved_cents = s.saved_cents
FROM (
	SELECT user_id, coalesce(month, 'all') AS period, currency, sum(solo_cents - share_cents) AS saved_cents
	FROM figures
	WHERE solo_cents IS NOT NULL
	GROUP BY user_id, currency, ROLLUP (month)
) s
WHERE (user_totals.user_id, user_totals.period, user_totals.currency) = (s.user_id, s.period, s.currency);
