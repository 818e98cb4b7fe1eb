ALTER TABLE "expenses" ADD COLUMN "search_text" text;--> statement-breakpoint
-- As getExpenseSearchText: the title without case and accents, then the names of the kind.
UPDATE "expenses" SET "search_text" =
  replace(replace(replace(
    translate(lower(regexp_replace(normalize("title", NFKD), '[\u0300-\u036f]', '', 'g')), 'ςøłđı‘’', $$σoldi''$$),
    'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe')
  || E'\n' || CASE "kind" WHEN 'fuel' THEN 'fuel fill-up' ELSE "kind"::text END;--> statement-breakpoint
ALTER TABLE "expenses" ALTER COLUMN "search_text" SET NOT NULL;--> statement-breakpoint
CREATE INDEX "expenses_search_index" ON "expenses" USING gin ((jsonb_path_query_array(shares, '$[*].userId') || ('"' || payer_id::text || '"')::jsonb),"search_text" gin_trgm_ops) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "settlements_user_a_history_index" ON "settlements" USING btree ("user_a",coalesce(group_id, '00000000-0000-0000-0000-000000000000'),"paid_at","id");--> statement-breakpoint
CREATE INDEX "settlements_user_b_history_index" ON "settlements" USING btree ("user_b",coalesce(group_id, '00000000-0000-0000-0000-000000000000'),"paid_at","id");--> statement-breakpoint
CREATE INDEX "settlements_pair_history_index" ON "settlements" USING btree ("user_a","user_b",coalesce(group_id, '00000000-0000-0000-0000-000000000000'),"paid_at","id");--> statement-breakpoint
CREATE INDEX "trip_participants_group_page_index" ON "trip_participants" USING btree ("group_id","user_id","is_driver","trip_instant","trip_id") WHERE group_id is not null;