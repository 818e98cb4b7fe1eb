ALTER TABLE "saved_routes" ADD COLUMN "stops" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "saved_routes" ADD COLUMN "leg_distances_km" jsonb;