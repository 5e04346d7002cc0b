-- Fills the tables and columns of migration 0002 from the rows that were there before it.
-- A card now records its order's full refund even if it had been scratched or had expired. An order
-- that cost nothing shows its refund only by having given its voucher back.
UPDATE "scratch_cards" SET "is_void" = true
FROM "orders"
WHERE "orders"."id" = "scratch_cards"."order_id" AND (
  (SELECT sum("amount_cents") FROM "refunds" WHERE "payment_id" = "orders"."payment_id")
    >= (SELECT "amount_cents" FROM "payments" WHERE "id" = "orders"."payment_id")
  OR EXISTS (
    SELECT FROM "vouchers"
    WHERE "vouchers"."id" = "orders"."voucher_id" AND "vouchers"."order_id" IS DISTINCT FROM "orders"."id"
  )
);
--> statement-breakpoint
-- A receipt now keeps all that it says. Its number stays, and later ones follow on.
INSERT INTO "issued_receipts" (
  "position", "user_id", "order_id", "order_reference", "reason", "amount_cents", "gst",
  "operator_name", "customer_name", "billing", "paid_with", "trip", "issued_at"
) OVERRIDING SYSTEM VALUE
SELECT r."position", o."user_id", o."id", o."reference", 'booking', (o."price"->>'totalCents')::int,
  r."gst", r."operator_name", u."name", '{}',
  (SELECT jsonb_build_object('id', "id", 'method', "method", 'card', "card")
    FROM "payments" WHERE "id" = o."payment_id"),
  jsonb_build_object('type', o."type", 'vehicle', o."vehicle", 'price', o."price", 'route', ARRAY(
    SELECT concat_ws(', ', "details"->>'line', "details"->>'unit')
    FROM "stops" WHERE "order_id" = o."id" ORDER BY "seq"
  )),
  r."issued_at"
FROM "receipts" r JOIN "orders" o ON o."id" = r."order_id" JOIN "users" u ON u."id" = o."user_id";
--> statement-breakpoint
SELECT setval('issued_receipts_position_seq', "last_value", "is_called") FROM "receipts_position_seq";
--> statement-breakpoint
DROP TABLE "receipts";
--> statement-breakpoint
-- A refund was a line on its payment's receipt, and now has a receipt of its own.
INSERT INTO "issued_receipts" (
  "user_id", "order_id", "order_reference", "refund_id", "reason", "amount_cents", "gst",
  "operator_name", "customer_name", "billing", "paid_with", "issued_at"
)
SELECT paid."user_id", paid."order_id", paid."order_reference", r."id", r."reason", -r."amount_cents",
  paid."gst" || jsonb_build_object('cents',
    -round(r."amount_cents" * (paid."gst"->>'percent')::numeric / (100 + (paid."gst"->>'percent')::numeric))),
  paid."operator_name", paid."customer_name", '{}', paid."paid_with", r."created_at"
FROM "refunds" r JOIN "issued_receipts" paid ON (paid."paid_with"->>'id')::uuid = r."payment_id"
ORDER BY r."position";
--> statement-breakpoint
-- A repeated notice changes nothing, so none is remembered.
DROP TABLE "gateway_notices";
--> statement-breakpoint
DELETE FROM "timers" WHERE "kind" = 'payment.sweep_notices';
--> statement-breakpoint
-- The stops that an order stopped by support never reached now have an outcome.
WITH stopped AS (
  UPDATE "orders" SET "version" = "version" + 1
  WHERE "timeline"->-1->>'move' = 'lose_driver' RETURNING "id"
)
UPDATE "stops" SET "status" = 'failed', "failure_reason" = 'The delivery was stopped'
WHERE "order_id" IN (SELECT "id" FROM stopped) AND "finished_at" IS NULL;
