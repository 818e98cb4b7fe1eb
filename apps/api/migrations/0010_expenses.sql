CREATE TYPE "public"."expense_kind" AS ENUM('fuel', 'toll', 'parking', 'ferry', 'rental', 'other');--> statement-breakpoint
CREATE TYPE "public"."expense_status" AS ENUM('active', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."split_mode" AS ENUM('equal', 'distance', 'shares', 'exact');--> statement-breakpoint
CREATE TABLE "expense_revisions" (
	"expense_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "expense_revisions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"before" jsonb NOT NULL,
	"after" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "expense_revisions_expense_id_sequence_pk" PRIMARY KEY("expense_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"group_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"kind" "expense_kind" NOT NULL,
	"title" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"currency" text NOT NULL,
	"converted_total_cents" bigint,
	"payer_id" uuid NOT NULL,
	"shares" jsonb NOT NULL,
	"split_mode" "split_mode" NOT NULL,
	"trip_ids" uuid[] NOT NULL,
	"spent_at" text NOT NULL,
	"spent_instant" timestamp (3) with time zone NOT NULL,
	"declined_user_ids" uuid[] NOT NULL,
	"status" "expense_status" NOT NULL,
	"create_hash" text,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"changed_at" timestamp (3) with time zone,
	"change_sequence" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "expenses_nonzero_amount" CHECK (amount_cents <> 0),
	CONSTRAINT "expenses_converted_sign" CHECK (sign(converted_total_cents) = sign(amount_cents)),
	CONSTRAINT "expenses_have_shares" CHECK (jsonb_array_length(shares) > 0)
);
--> statement-breakpoint
ALTER TABLE "expense_revisions" ADD CONSTRAINT "expense_revisions_expense_id_expenses_id_fk" FOREIGN KEY ("expense_id") REFERENCES "public"."expenses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_payer_id_users_id_fk" FOREIGN KEY ("payer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "expenses_group_id_spent_instant_id_index" ON "expenses" USING btree ("group_id","spent_instant","id");--> statement-breakpoint
CREATE INDEX "expenses_group_id_change_sequence_index" ON "expenses" USING btree ("group_id","change_sequence");--> statement-breakpoint
CREATE INDEX "expenses_creator_id_index" ON "expenses" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "expenses_rate_index" ON "expenses" USING btree ("group_id","currency","spent_instant") WHERE converted_total_cents is not null and status = 'active';