ALTER TABLE "vehicle_prices" ALTER COLUMN "price" SET DATA TYPE numeric(12, 4);--> statement-breakpoint
ALTER TABLE "vehicles" ALTER COLUMN "efficiency" SET DATA TYPE numeric(12, 4);--> statement-breakpoint
ALTER TABLE "trips" ALTER COLUMN "price" SET DATA TYPE numeric(12, 4);