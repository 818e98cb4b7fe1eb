ALTER TABLE "users" DROP CONSTRAINT "users_guest_has_owner";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "payment_details" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "notifications_read_id" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "guest_group_id" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "source_guest_id" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "claimant_id" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "claim_code_hash" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "claim_code_creator_id" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_source_guest_id_users_id_fk" FOREIGN KEY ("source_guest_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_claimant_id_users_id_fk" FOREIGN KEY ("claimant_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_claim_code_creator_id_users_id_fk" FOREIGN KEY ("claim_code_creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_guest_group_id_index" ON "users" USING btree ("guest_group_id") WHERE guest_group_id is not null;--> statement-breakpoint
CREATE INDEX "users_source_guest_id_index" ON "users" USING btree ("source_guest_id") WHERE source_guest_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "users_claim_code_hash_index" ON "users" USING btree ("claim_code_hash") WHERE claim_code_hash is not null;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_source_of_group_guest" CHECK (source_guest_id is null or guest_group_id is not null);--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_account_is_not_claimed" CHECK (claimant_id is null or kind <> 'account');--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_only_guests_have_claim_codes" CHECK (claim_code_hash is null or kind = 'guest');--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_claim_code_has_creator" CHECK ((claim_code_hash is null) = (claim_code_creator_id is null));--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_only_accounts_have_payment_details" CHECK (payment_details is null or kind = 'account');--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_guest_has_owner" CHECK (num_nonnulls(guest_owner_id, guest_group_id) = (kind = 'guest')::integer);