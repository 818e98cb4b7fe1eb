ALTER TABLE "trips" ALTER COLUMN "price" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "participant_sets" ADD COLUMN "is_in_group" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_participants" ADD COLUMN "ridden_km" numeric(20, 6);--> statement-breakpoint
ALTER TABLE "trip_participants" ADD COLUMN "share_count" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_participants" ADD COLUMN "converted_share_cents" bigint;--> statement-breakpoint
ALTER TABLE "trip_participants" ADD COLUMN "converted_paid_cents" bigint;--> statement-breakpoint
ALTER TABLE "trip_participants" ADD COLUMN "group_id" uuid;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "group_id" uuid;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "stops" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "leg_distances_km" jsonb;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "vehicle_owner_id" uuid;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "converted_total_cents" bigint;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "declined_user_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "debts" jsonb;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "change_sequence" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "trip_participants_group_driver_index" ON "trip_participants" USING btree ("group_id","user_id","trip_instant") WHERE group_id is not null and is_driver and counted_total_km is not null;--> statement-breakpoint
CREATE INDEX "trips_group_id_trip_instant_id_index" ON "trips" USING btree ("group_id","trip_instant","id") WHERE group_id is not null;--> statement-breakpoint
CREATE INDEX "trips_group_id_change_sequence_index" ON "trips" USING btree ("group_id","change_sequence") WHERE group_id is not null;--> statement-breakpoint
CREATE INDEX "trips_group_id_currency_trip_instant_index" ON "trips" USING btree ("group_id","currency","trip_instant") WHERE converted_total_cents is not null and status = 'active';--> statement-breakpoint
CREATE INDEX "trips_creator_id_index" ON "trips" USING btree ("creator_id") WHERE group_id is not null;--> statement-breakpoint
CREATE INDEX "trips_vehicle_owner_id_index" ON "trips" USING btree ("vehicle_owner_id") WHERE vehicle_owner_id is not null;--> statement-breakpoint
ALTER TABLE "trip_participants" ADD CONSTRAINT "trip_participants_weight" CHECK (ridden_km > 0 and share_count >= 0);--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_fuel_priced" CHECK (price is not null or fuel_cost_override_cents is not null or group_id is not null);--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_conversion" CHECK (converted_total_cents is null or (converted_total_cents >= 0 and group_id is not null));--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_creator_not_declined" CHECK (creator_id <> all(declined_user_ids));