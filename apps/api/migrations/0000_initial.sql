CREATE TYPE "public"."efficiency_unit" AS ENUM('L/100km', 'MPG', 'MPG_UK', 'km/L', 'kWh/100km', 'mi/kWh');--> statement-breakpoint
CREATE TYPE "public"."fuel_type" AS ENUM('gasoline', 'diesel', 'electric', 'hybrid');--> statement-breakpoint
CREATE TYPE "public"."badge_key" AS ENUM('driving_hero', 'road_warrior', 'iron_butt', 'electron_jockey', 'ghost_rider', 'true_north', 'free_rider', 'full_cabin', 'co_pilot', 'regular');--> statement-breakpoint
CREATE TYPE "public"."trip_status" AS ENUM('active', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."distance_unit" AS ENUM('km', 'mi');--> statement-breakpoint
CREATE TYPE "public"."user_kind" AS ENUM('account', 'guest', 'deleted');--> statement-breakpoint
CREATE TABLE "saved_routes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"create_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"name" text NOT NULL,
	"origin_label" text NOT NULL,
	"dest_label" text NOT NULL,
	"origin_lat" double precision,
	"origin_lng" double precision,
	"dest_lat" double precision,
	"dest_lng" double precision,
	"polyline" text,
	"distance_km" numeric(20, 6) NOT NULL,
	"trip_count" integer DEFAULT 0 NOT NULL,
	"last_trip" jsonb,
	CONSTRAINT "saved_routes_positive_distance" CHECK (distance_km > 0),
	CONSTRAINT "saved_routes_trip_count" CHECK (trip_count >= 0)
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"create_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"nickname" text NOT NULL,
	"fuel_type" "fuel_type" NOT NULL,
	"efficiency" numeric(9, 3) NOT NULL,
	"efficiency_unit" "efficiency_unit" NOT NULL,
	"last_price" numeric(9, 3),
	"last_price_currency" text,
	CONSTRAINT "vehicles_positive_rates" CHECK (efficiency > 0 and last_price > 0),
	CONSTRAINT "vehicles_price_has_currency" CHECK ((last_price is null) = (last_price_currency is null))
);
--> statement-breakpoint
CREATE TABLE "balances" (
	"user_a" uuid NOT NULL,
	"user_b" uuid NOT NULL,
	"currency" text NOT NULL,
	"net_cents" bigint NOT NULL,
	CONSTRAINT "balances_user_a_user_b_currency_pk" PRIMARY KEY("user_a","user_b","currency"),
	CONSTRAINT "balances_pair_order" CHECK (user_a < user_b)
);
--> statement-breakpoint
CREATE TABLE "pair_trip_counts" (
	"user_a" uuid NOT NULL,
	"user_b" uuid NOT NULL,
	"trip_count" integer NOT NULL,
	CONSTRAINT "pair_trip_counts_user_a_user_b_pk" PRIMARY KEY("user_a","user_b"),
	CONSTRAINT "pair_trip_counts_pair_order" CHECK (user_a < user_b)
);
--> statement-breakpoint
CREATE TABLE "settlements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "settlements_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"from_user" uuid NOT NULL,
	"to_user" uuid NOT NULL,
	"user_a" uuid GENERATED ALWAYS AS (least(from_user, to_user)) STORED NOT NULL,
	"user_b" uuid GENERATED ALWAYS AS (greatest(from_user, to_user)) STORED NOT NULL,
	"amount_cents" bigint NOT NULL,
	"currency" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"voided_by" uuid,
	"voided_at" timestamp (3) with time zone,
	CONSTRAINT "settlements_positive_amount" CHECK (amount_cents > 0),
	CONSTRAINT "settlements_two_users" CHECK (from_user <> to_user),
	CONSTRAINT "settlements_created_by_party" CHECK (created_by in (from_user, to_user)),
	CONSTRAINT "settlements_voided_by_party" CHECK (voided_by in (from_user, to_user)),
	CONSTRAINT "settlements_void_complete" CHECK ((voided_at is null) = (voided_by is null))
);
--> statement-breakpoint
CREATE TABLE "badges" (
	"user_id" uuid NOT NULL,
	"badge_key" "badge_key" NOT NULL,
	"earned_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"is_celebrated" boolean DEFAULT false NOT NULL,
	CONSTRAINT "badges_user_id_badge_key_pk" PRIMARY KEY("user_id","badge_key")
);
--> statement-breakpoint
CREATE TABLE "user_totals" (
	"user_id" uuid NOT NULL,
	"period" text NOT NULL,
	"currency" text NOT NULL,
	"trip_count" integer NOT NULL,
	"driver_trip_count" integer NOT NULL,
	"multi_driver_trip_count" integer NOT NULL,
	"ghost_rider_trip_count" integer NOT NULL,
	"total_km" numeric(20, 6) NOT NULL,
	"driver_km" numeric(20, 6) NOT NULL,
	"electric_driver_km" numeric(20, 6) NOT NULL,
	"spend_cents" bigint NOT NULL,
	CONSTRAINT "user_totals_user_id_period_currency_pk" PRIMARY KEY("user_id","period","currency")
);
--> statement-breakpoint
CREATE TABLE "trip_history" (
	"trip_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"other_user_id" uuid NOT NULL,
	"is_driver" boolean NOT NULL,
	"trip_instant" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "trip_history_trip_id_user_id_other_user_id_pk" PRIMARY KEY("trip_id","user_id","other_user_id")
);
--> statement-breakpoint
CREATE TABLE "trip_participants" (
	"trip_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"is_driver" boolean NOT NULL,
	"is_one_way" boolean NOT NULL,
	"share_cents" bigint NOT NULL,
	"paid_cents" bigint NOT NULL,
	"removed_version" jsonb,
	"search_text" text NOT NULL,
	"changed_at" timestamp (3) with time zone,
	"counted_total_km" numeric(20, 6),
	"counted_participant_count" integer,
	CONSTRAINT "trip_participants_trip_id_user_id_pk" PRIMARY KEY("trip_id","user_id"),
	CONSTRAINT "trip_participants_amounts" CHECK (share_cents >= 0 and paid_cents >= 0),
	CONSTRAINT "trip_participants_driver_both_ways" CHECK (not (is_driver and is_one_way))
);
--> statement-breakpoint
CREATE TABLE "trip_revisions" (
	"trip_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "trip_revisions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"before" jsonb NOT NULL,
	"after" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "trip_revisions_trip_id_sequence_pk" PRIMARY KEY("trip_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"creator_id" uuid NOT NULL,
	"origin_label" text NOT NULL,
	"dest_label" text NOT NULL,
	"origin_lat" double precision,
	"origin_lng" double precision,
	"dest_lat" double precision,
	"dest_lng" double precision,
	"polyline" text,
	"one_way_km" numeric(20, 6) NOT NULL,
	"is_return" boolean NOT NULL,
	"vehicle_snapshot" jsonb NOT NULL,
	"price" numeric(9, 3) NOT NULL,
	"currency" text NOT NULL,
	"trip_at" text NOT NULL,
	"trip_instant" timestamp (3) with time zone NOT NULL,
	"vehicle_id" uuid,
	"route_id" uuid,
	"payer_ids" uuid[],
	"extra_costs" jsonb NOT NULL,
	"fuel_cost_override_cents" bigint,
	"fuel_cost_cents" bigint NOT NULL,
	"total_cost" bigint NOT NULL,
	"status" "trip_status" DEFAULT 'active' NOT NULL,
	"create_hash" text,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"changed_at" timestamp (3) with time zone,
	CONSTRAINT "trips_positive_rates" CHECK (one_way_km > 0 and price > 0),
	CONSTRAINT "trips_costs" CHECK (fuel_cost_cents between 0 and total_cost)
);
--> statement-breakpoint
CREATE TABLE "code_attempts" (
	"subject_hash" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"user_a" uuid NOT NULL,
	"user_b" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "friendships_user_a_user_b_pk" PRIMARY KEY("user_a","user_b"),
	CONSTRAINT "friendships_pair_order" CHECK (user_a < user_b)
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "user_kind" DEFAULT 'account' NOT NULL,
	"display_name" text,
	"invite_code" text,
	"recovery_code_hash" text,
	"distance_unit" "distance_unit" DEFAULT 'km' NOT NULL,
	"currency" text DEFAULT 'USD' NOT NULL,
	"guest_owner_id" uuid,
	"guest_removed_at" timestamp (3) with time zone,
	"create_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_guest_has_owner" CHECK ((kind = 'guest') = (guest_owner_id is not null)),
	CONSTRAINT "users_invite_code_format" CHECK (invite_code ~ '^[A-HJ-NP-Z2-9]{6}$'),
	CONSTRAINT "users_only_accounts_have_codes" CHECK (kind = 'account' or (invite_code is null and recovery_code_hash is null))
);
--> statement-breakpoint
ALTER TABLE "saved_routes" ADD CONSTRAINT "saved_routes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "balances" ADD CONSTRAINT "balances_user_a_users_id_fk" FOREIGN KEY ("user_a") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "balances" ADD CONSTRAINT "balances_user_b_users_id_fk" FOREIGN KEY ("user_b") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pair_trip_counts" ADD CONSTRAINT "pair_trip_counts_user_a_users_id_fk" FOREIGN KEY ("user_a") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pair_trip_counts" ADD CONSTRAINT "pair_trip_counts_user_b_users_id_fk" FOREIGN KEY ("user_b") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_from_user_users_id_fk" FOREIGN KEY ("from_user") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_to_user_users_id_fk" FOREIGN KEY ("to_user") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "badges" ADD CONSTRAINT "badges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_totals" ADD CONSTRAINT "user_totals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_history" ADD CONSTRAINT "trip_history_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_participants" ADD CONSTRAINT "trip_participants_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_participants" ADD CONSTRAINT "trip_participants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_revisions" ADD CONSTRAINT "trip_revisions_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_route_id_saved_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."saved_routes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_user_a_users_id_fk" FOREIGN KEY ("user_a") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_user_b_users_id_fk" FOREIGN KEY ("user_b") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_guest_owner_id_users_id_fk" FOREIGN KEY ("guest_owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "saved_routes_owner_id_index" ON "saved_routes" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "vehicles_owner_id_index" ON "vehicles" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "balances_user_b_index" ON "balances" USING btree ("user_b");--> statement-breakpoint
CREATE INDEX "pair_trip_counts_user_b_index" ON "pair_trip_counts" USING btree ("user_b");--> statement-breakpoint
CREATE INDEX "settlements_user_a_user_b_currency_sequence_index" ON "settlements" USING btree ("user_a","user_b","currency","sequence");--> statement-breakpoint
CREATE INDEX "settlements_user_a_user_b_created_at_id_index" ON "settlements" USING btree ("user_a","user_b","created_at","id");--> statement-breakpoint
CREATE INDEX "settlements_user_b_index" ON "settlements" USING btree ("user_b");--> statement-breakpoint
CREATE INDEX "trip_history_page_index" ON "trip_history" USING btree ("user_id","other_user_id","is_driver","trip_instant","trip_id");--> statement-breakpoint
CREATE INDEX "trip_participants_user_id_changed_at_index" ON "trip_participants" USING btree ("user_id","changed_at") WHERE changed_at is not null;--> statement-breakpoint
CREATE INDEX "trip_participants_user_id_counted_total_km_index" ON "trip_participants" USING btree ("user_id","counted_total_km");--> statement-breakpoint
CREATE INDEX "trip_participants_user_id_counted_participant_count_index" ON "trip_participants" USING btree ("user_id","counted_participant_count");--> statement-breakpoint
CREATE INDEX "trips_vehicle_id_trip_instant_index" ON "trips" USING btree ("vehicle_id","trip_instant") WHERE vehicle_id is not null;--> statement-breakpoint
CREATE INDEX "trips_route_id_trip_instant_index" ON "trips" USING btree ("route_id","trip_instant") WHERE route_id is not null;--> statement-breakpoint
CREATE INDEX "code_attempts_expires_at_index" ON "code_attempts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "friendships_user_b_index" ON "friendships" USING btree ("user_b");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_invite_code_index" ON "users" USING btree ("invite_code") WHERE invite_code is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "users_recovery_code_hash_index" ON "users" USING btree ("recovery_code_hash") WHERE recovery_code_hash is not null;--> statement-breakpoint
CREATE INDEX "users_guest_owner_id_index" ON "users" USING btree ("guest_owner_id") WHERE guest_owner_id is not null;--> statement-breakpoint
CREATE VIEW "public"."user_balances" AS (select user_a as user_id, user_b as other_user_id, currency, net_cents from balances union all select user_b, user_a, currency, -net_cents from balances);--> statement-breakpoint
CREATE VIEW "public"."user_friends" AS (select user_a as user_id, user_b as friend_id from friendships union all select user_b, user_a from friendships);