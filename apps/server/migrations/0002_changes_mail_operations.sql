CREATE TABLE "proof_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "spent_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"outcome" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "issued_receipts" (
	"position" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "issued_receipts_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"order_reference" text NOT NULL,
	"refund_id" uuid,
	"reason" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"gst" jsonb,
	"operator_name" text NOT NULL,
	"customer_name" text NOT NULL,
	"billing" jsonb NOT NULL,
	"paid_with" jsonb,
	"trip" jsonb,
	"issued_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_changes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "order_changes_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"status" text NOT NULL,
	"type" text NOT NULL,
	"vehicle" text NOT NULL,
	"scheduled_at" timestamp (3) with time zone,
	"voucher_id" uuid,
	"parcels" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"optimised" boolean NOT NULL,
	"duration_seconds" integer NOT NULL,
	"price" jsonb NOT NULL,
	"route" jsonb,
	"difference_cents" integer NOT NULL,
	"payment_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "link_shares" (
	"stop_id" uuid NOT NULL,
	"contact_phone" text NOT NULL,
	CONSTRAINT "link_shares_stop_id_contact_phone_pk" PRIMARY KEY("stop_id","contact_phone")
);
--> statement-breakpoint
CREATE TABLE "withdrawn_links" (
	"token" text PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "is_email_proved" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "pending_email" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "wants_reward_mail" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "addresses" ADD COLUMN "key" text;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "series" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "parcels" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "billing" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "driver_phone" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "is_paused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "pin" text;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "wrong_pins" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "received_by" text;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "moved_in" integer;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "change_id" uuid;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "given_up_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "quotes" ADD COLUMN "parcels" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "quotes" ADD COLUMN "order_id" uuid;--> statement-breakpoint
ALTER TABLE "quotes" ADD COLUMN "order_revision" integer;--> statement-breakpoint
ALTER TABLE "quotes" ADD COLUMN "difference_cents" integer;--> statement-breakpoint
ALTER TABLE "quotes" ADD COLUMN "driver_pickup_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "vouchers" ADD COLUMN "was_reminded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "proofs" ADD COLUMN "is_clean" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "proof_links" ADD CONSTRAINT "proof_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issued_receipts" ADD CONSTRAINT "issued_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_changes" ADD CONSTRAINT "order_changes_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_changes" ADD CONSTRAINT "order_changes_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_shares" ADD CONSTRAINT "link_shares_stop_id_stops_id_fk" FOREIGN KEY ("stop_id") REFERENCES "public"."stops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "proof_links_user_id_index" ON "proof_links" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "proof_links_expires_at_index" ON "proof_links" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "spent_tokens_expires_at_index" ON "spent_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "issued_receipts_order_id_index" ON "issued_receipts" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "issued_receipts_user_id_issued_at_index" ON "issued_receipts" USING btree ("user_id","issued_at");--> statement-breakpoint
CREATE INDEX "order_changes_order_id_index" ON "order_changes" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "messages_sent_at_index" ON "messages" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "notifications_created_at_index" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notifications_series_index" ON "notifications" USING btree ("series") WHERE "notifications"."series" is not null;--> statement-breakpoint
CREATE INDEX "orders_reference_index" ON "orders" USING btree ("reference");--> statement-breakpoint
CREATE INDEX "scratch_cards_user_id_index" ON "scratch_cards" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "vouchers_unreminded_index" ON "vouchers" USING btree ("expires_at") WHERE "vouchers"."order_id" is null and not "vouchers"."was_reminded";