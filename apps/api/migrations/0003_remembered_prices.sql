CREATE TYPE "public"."price_unit" AS ENUM('per_L', 'per_gal', 'per_kWh');--> statement-breakpoint
CREATE TABLE "vehicle_price_groups" (
	"vehicle_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"price_unit" "price_unit" NOT NULL,
	CONSTRAINT "vehicle_price_groups_vehicle_id_currency_price_unit_pk" PRIMARY KEY("vehicle_id","currency","price_unit")
);--> statement-breakpoint
CREATE TABLE "vehicle_prices" (
	"vehicle_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"price_unit" "price_unit" NOT NULL,
	"effective_at" timestamp (3) with time zone NOT NULL,
	"typed_at" timestamp (3) with time zone NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "vehicle_prices_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"price" numeric(9, 3),
	"trip_id" uuid,
	CONSTRAINT "vehicle_prices_pk" PRIMARY KEY("vehicle_id","currency","price_unit","effective_at","typed_at","sequence"),
	CONSTRAINT "vehicle_prices_positive_price" CHECK (price > 0),
	CONSTRAINT "vehicle_prices_trip_has_price" CHECK (trip_id is null or price is not null)
);--> statement-breakpoint
ALTER TABLE "vehicles" DROP CONSTRAINT "vehicles_positive_rates";--> statement-breakpoint
ALTER TABLE "vehicles" DROP CONSTRAINT "vehicles_price_has_currency";--> statement-breakpoint
ALTER TABLE "saved_routes" ADD COLUMN "usual_trip" jsonb;--> statement-breakpoint
ALTER TABLE "vehicle_price_groups" ADD CONSTRAINT "vehicle_price_groups_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicle_prices" ADD CONSTRAINT "vehicle_prices_group_fk" FOREIGN KEY ("vehicle_id","currency","price_unit") REFERENCES "public"."vehicle_price_groups"("vehicle_id","currency","price_unit") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "vehicle_prices_trip_id_index" ON "vehicle_prices" USING btree ("trip_id");--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_positive_efficiency" CHECK (efficiency > 0);--> statement-breakpoint
-- Each active trip's price becomes a record, typed when the trip was last written.
CREATE TEMPORARY TABLE "migrated_prices" ON COMMIT DROP AS
SELECT vehicle_id, currency, vehicle_snapshot->>'efficiencyUnit' AS efficiency_unit, price,
	updated_at AS typed_at, least(trip_instant, updated_at) AS effective_at, id AS trip_id
FROM trips
WHERE vehicle_id IS NOT NULL AND status = 'active';--> statement-breakpoint
CREATE INDEX ON "migrated_prices" (vehicle_id, effective_at, typed_at, trip_id);--> statement-breakpoint
-- A last price that is not that of the newest trip stays in effect as a Garage price,
-- unless a deleted or future-dated trip left it and an active trip has a price to replace it.
-- A vehicle without one has its prices cleared in every currency.
INSERT INTO "migrated_prices"
SELECT DISTINCT v.id, coalesce(v.last_price_currency, used.currency), v.efficiency_unit::text, v.last_price,
	garage.typed_at, garage.typed_at, NULL::uuid
FROM vehicles v
LEFT JOIN LATERAL (
	SELECT * FROM migrated_prices WHERE vehicle_id = v.id
	ORDER BY effective_at DESC, typed_at DESC, trip_id DESC LIMIT 1
) newest ON true
LEFT JOIN migrated_prices used ON used.vehicle_id = v.id AND v.last_price IS NULL
CROSS JOIN LATERAL (
	SELECT greatest(v.created_at, newest.effective_at + interval '1 millisecond') AS typed_at
) garage
WHERE coalesce(v.last_price_currency, used.currency) IS NOT NULL
	AND (v.last_price, v.last_price_currency, v.efficiency_unit::text)
		IS DISTINCT FROM (newest.price, newest.currency, newest.efficiency_unit)
	AND (newest.price IS NULL OR NOT EXISTS (
		SELECT FROM trips t
		WHERE t.vehicle_id = v.id AND (t.price, t.currency) = (v.last_price, v.last_price_currency)
			AND (t.status = 'deleted' OR t.trip_instant > t.updated_at + interval '1 minute')
	));--> statement-breakpoint
ALTER TABLE "migrated_prices" ALTER COLUMN efficiency_unit TYPE price_unit USING (
	CASE
		WHEN efficiency_unit = 'MPG' THEN 'per_gal'
		WHEN efficiency_unit IN ('kWh/100km', 'mi/kWh') THEN 'per_kWh'
		ELSE 'per_L'
	END
)::price_unit;--> statement-breakpoint
ALTER TABLE "migrated_prices" RENAME COLUMN efficiency_unit TO price_unit;--> statement-breakpoint
INSERT INTO "vehicle_price_groups" (vehicle_id, currency, price_unit)
SELECT DISTINCT vehicle_id, currency, price_unit FROM migrated_prices;--> statement-breakpoint
INSERT INTO "vehicle_prices" (vehicle_id, currency, price_unit, price, typed_at, effective_at, trip_id)
SELECT vehicle_id, currency, price_unit, price, typed_at, effective_at, trip_id
FROM migrated_prices ORDER BY trip_id;--> statement-breakpoint
UPDATE "saved_routes" SET usual_trip = last_trip - 'fuelCostOverrideCents' WHERE last_trip IS NOT NULL;--> statement-breakpoint
ALTER TABLE "saved_routes" DROP COLUMN "last_trip";--> statement-breakpoint
ALTER TABLE "vehicles" DROP COLUMN "last_price";--> statement-breakpoint
ALTER TABLE "vehicles" DROP COLUMN "last_price_currency";
