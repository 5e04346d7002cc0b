CREATE TABLE "link_shares" (
	"stop_id" uuid NOT NULL,
	"contact_phone" text NOT NULL,
	CONSTRAINT "link_shares_stop_id_contact_phone_pk" PRIMARY KEY("stop_id","contact_phone")
);
--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "series" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "parcels" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "quotes" ADD COLUMN "parcels" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "vouchers" ADD COLUMN "was_reminded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "link_shares" ADD CONSTRAINT "link_shares_stop_id_stops_id_fk" FOREIGN KEY ("stop_id") REFERENCES "public"."stops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notifications_series_index" ON "notifications" USING btree ("series") WHERE "notifications"."series" is not null;--> statement-breakpoint
CREATE INDEX "scratch_cards_user_id_index" ON "scratch_cards" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "vouchers_unreminded_index" ON "vouchers" USING btree ("expires_at") WHERE "vouchers"."order_id" is null and not "vouchers"."was_reminded";