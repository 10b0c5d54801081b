DROP INDEX "alerts_by_series";--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "filters" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "match_id" text;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "pause_at" bigint;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "address_bucket" smallint;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "written_at" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "address_bucket" smallint;--> statement-breakpoint
CREATE INDEX "alerts_by_address" ON "alerts" USING btree ("address_bucket");--> statement-breakpoint
CREATE INDEX "devices_by_address" ON "devices" USING btree ("address_bucket");--> statement-breakpoint
CREATE INDEX "alerts_by_series" ON "alerts" USING btree ("symbol_id","timeframe","device_id","id");--> statement-breakpoint
ALTER TABLE "alerts" RENAME COLUMN "judged_t" TO "checked_t";--> statement-breakpoint
UPDATE "devices" SET "written_at" = extract(epoch from now()) * 1000;--> statement-breakpoint
-- Format 1 switched every expired alert off for good. They now watch again once their series is there.
UPDATE "alerts" SET "active" = true, "checked_t" = CASE "type" WHEN 'outcome' THEN -9007199254740991 ELSE "checked_t" END WHERE "state" = 'expired';--> statement-breakpoint
UPDATE "events" SET "body" = jsonb_set("body", '{alert}', ("body" -> 'alert') || '{"filters": {}, "matchId": null, "pauseAt": null}');
