-- What Drizzle's tables cannot express.
CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_one_a_slot" EXCLUDE USING gist (
  "dealership_id" WITH =,
  "kind" WITH =,
  tstzrange("slot_start", "slot_end") WITH &&
) WHERE ("status" <> 'cancelled');
