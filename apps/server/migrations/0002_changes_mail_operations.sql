ALTER TABLE "notifications" ADD COLUMN "series" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "parcels" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "quotes" ADD COLUMN "parcels" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
CREATE INDEX "notifications_series_index" ON "notifications" USING btree ("series") WHERE "notifications"."series" is not null;--> statement-breakpoint
CREATE INDEX "scratch_cards_user_id_index" ON "scratch_cards" USING btree ("user_id");