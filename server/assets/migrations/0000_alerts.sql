CREATE TABLE "alerts" (
	"device_id" text NOT NULL,
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"symbol_id" text NOT NULL,
	"timeframe" text NOT NULL,
	"window" jsonb,
	"workspace_id" text,
	"direction" text NOT NULL,
	"min_strength" smallint NOT NULL,
	"active" boolean NOT NULL,
	"state" text NOT NULL,
	"last_fired_at" bigint,
	"created_at" bigint NOT NULL,
	"judged_t" bigint NOT NULL,
	CONSTRAINT "alerts_device_id_id_pk" PRIMARY KEY("device_id","id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" text PRIMARY KEY NOT NULL,
	"push_token" text,
	"disclaimer_accepted_at" bigint
);
--> statement-breakpoint
CREATE TABLE "events" (
	"device_id" text NOT NULL,
	"id" uuid NOT NULL,
	"alert_id" uuid NOT NULL,
	"fired_at" bigint NOT NULL,
	"body" jsonb NOT NULL,
	CONSTRAINT "events_device_id_id_pk" PRIMARY KEY("device_id","id")
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_device_id_alert_id_alerts_device_id_id_fk" FOREIGN KEY ("device_id","alert_id") REFERENCES "public"."alerts"("device_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_by_series" ON "alerts" USING btree ("symbol_id","timeframe","device_id","id") WHERE "alerts"."active";