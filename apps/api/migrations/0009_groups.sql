CREATE TYPE "public"."fuel_source" AS ENUM('distance', 'receipts');--> statement-breakpoint
ALTER TYPE "public"."ledger_event_reason" ADD VALUE 'trip_declined';--> statement-breakpoint
ALTER TYPE "public"."ledger_event_reason" ADD VALUE 'trip_undeclined';--> statement-breakpoint
ALTER TYPE "public"."ledger_event_reason" ADD VALUE 'expense_created';--> statement-breakpoint
ALTER TYPE "public"."ledger_event_reason" ADD VALUE 'expense_edited';--> statement-breakpoint
ALTER TYPE "public"."ledger_event_reason" ADD VALUE 'expense_deleted';--> statement-breakpoint
ALTER TYPE "public"."ledger_event_reason" ADD VALUE 'expense_declined';--> statement-breakpoint
ALTER TYPE "public"."ledger_event_reason" ADD VALUE 'expense_undeclined';--> statement-breakpoint
ALTER TYPE "public"."ledger_event_reason" ADD VALUE 'guest_claimed';--> statement-breakpoint
CREATE TABLE "group_members" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"join_sequence" bigint DEFAULT 0 NOT NULL,
	"is_former" boolean DEFAULT false NOT NULL,
	"is_archived" boolean DEFAULT false NOT NULL,
	"paid_cents" bigint DEFAULT 0 NOT NULL,
	"share_cents" bigint DEFAULT 0 NOT NULL,
	"sent_cents" bigint DEFAULT 0 NOT NULL,
	"received_cents" bigint DEFAULT 0 NOT NULL,
	"net_cents" bigint GENERATED ALWAYS AS (paid_cents - share_cents + sent_cents - received_cents) STORED NOT NULL,
	"driver_trip_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "group_members_group_id_user_id_pk" PRIMARY KEY("group_id","user_id"),
	CONSTRAINT "group_members_archived_at_zero" CHECK (not is_archived or net_cents = 0),
	CONSTRAINT "group_members_counters" CHECK (sent_cents >= 0 and received_cents >= 0 and driver_trip_count >= 0)
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"fuel_source" "fuel_source" NOT NULL,
	"join_code" text,
	"owner_id" uuid,
	"create_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"change_sequence" bigint DEFAULT 0 NOT NULL,
	"total_cents" bigint DEFAULT 0 NOT NULL,
	"trip_count" integer DEFAULT 0 NOT NULL,
	"total_km" numeric(20, 6) DEFAULT 0 NOT NULL,
	CONSTRAINT "groups_join_code_format" CHECK (join_code ~ '^[A-HJ-NP-Z2-9]{8}$'),
	CONSTRAINT "groups_join_code_has_owner" CHECK ((join_code is null) = (owner_id is null)),
	CONSTRAINT "groups_trip_totals" CHECK (trip_count >= 0 and total_km >= 0)
);
--> statement-breakpoint
CREATE TABLE "group_movements" (
	"event_id" bigint NOT NULL,
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"net_cents" bigint NOT NULL,
	CONSTRAINT "group_movements_group_id_user_id_event_id_pk" PRIMARY KEY("group_id","user_id","event_id"),
	CONSTRAINT "group_movements_nonzero" CHECK (net_cents <> 0)
);
--> statement-breakpoint
ALTER TABLE "settlements" DROP CONSTRAINT "settlements_created_by_party";--> statement-breakpoint
ALTER TABLE "settlements" DROP CONSTRAINT "settlements_voided_by_party";--> statement-breakpoint
ALTER TABLE "ledger_events" DROP CONSTRAINT "ledger_events_one_record";--> statement-breakpoint
DROP INDEX "settlements_user_a_user_b_currency_sequence_index";--> statement-breakpoint
DROP INDEX "settlements_user_a_user_b_paid_at_id_index";--> statement-breakpoint
DROP INDEX "settlements_user_a_created_at_index";--> statement-breakpoint
DROP INDEX "settlements_user_b_created_at_index";--> statement-breakpoint
DROP INDEX "settlements_user_a_change_sequence_index";--> statement-breakpoint
DROP INDEX "settlements_user_b_change_sequence_index";--> statement-breakpoint
ALTER TABLE "settlements" ADD COLUMN "group_id" uuid;--> statement-breakpoint
ALTER TABLE "ledger_events" ADD COLUMN "expense_id" uuid;--> statement-breakpoint
ALTER TABLE "ledger_events" ADD COLUMN "guest_id" uuid;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_movements" ADD CONSTRAINT "group_movements_event_id_ledger_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."ledger_events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_movements" ADD CONSTRAINT "group_movements_member_fk" FOREIGN KEY ("group_id","user_id") REFERENCES "public"."group_members"("group_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "group_members_user_id_is_former_index" ON "group_members" USING btree ("user_id","is_former");--> statement-breakpoint
CREATE UNIQUE INDEX "groups_join_code_index" ON "groups" USING btree ("join_code") WHERE join_code is not null;--> statement-breakpoint
CREATE INDEX "group_movements_event_id_index" ON "group_movements" USING btree ("event_id");--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_events" ADD CONSTRAINT "ledger_events_guest_id_users_id_fk" FOREIGN KEY ("guest_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "settlements_group_id_user_a_user_b_sequence_index" ON "settlements" USING btree ("group_id","user_a","user_b","sequence") WHERE group_id is not null;--> statement-breakpoint
CREATE INDEX "settlements_group_id_paid_at_id_index" ON "settlements" USING btree ("group_id","paid_at","id") WHERE group_id is not null;--> statement-breakpoint
CREATE INDEX "settlements_group_id_created_at_index" ON "settlements" USING btree ("group_id","created_at") WHERE group_id is not null;--> statement-breakpoint
CREATE INDEX "settlements_group_id_change_sequence_index" ON "settlements" USING btree ("group_id","change_sequence") WHERE group_id is not null;--> statement-breakpoint
CREATE INDEX "ledger_events_expense_id_index" ON "ledger_events" USING btree ("expense_id") WHERE expense_id is not null;--> statement-breakpoint
CREATE INDEX "settlements_user_a_user_b_currency_sequence_index" ON "settlements" USING btree ("user_a","user_b","currency","sequence") WHERE group_id is null;--> statement-breakpoint
CREATE INDEX "settlements_user_a_user_b_paid_at_id_index" ON "settlements" USING btree ("user_a","user_b","paid_at","id") WHERE group_id is null;--> statement-breakpoint
CREATE INDEX "settlements_user_a_created_at_index" ON "settlements" USING btree ("user_a","created_at") WHERE group_id is null;--> statement-breakpoint
CREATE INDEX "settlements_user_b_created_at_index" ON "settlements" USING btree ("user_b","created_at") WHERE group_id is null;--> statement-breakpoint
CREATE INDEX "settlements_user_a_change_sequence_index" ON "settlements" USING btree ("user_a","change_sequence") WHERE group_id is null;--> statement-breakpoint
CREATE INDEX "settlements_user_b_change_sequence_index" ON "settlements" USING btree ("user_b","change_sequence") WHERE group_id is null;--> statement-breakpoint
ALTER TABLE "ledger_events" ADD CONSTRAINT "ledger_events_one_record" CHECK (num_nonnulls(trip_id, settlement_id, expense_id, guest_id) = 1);