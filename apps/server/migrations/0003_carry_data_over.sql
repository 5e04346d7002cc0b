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
-- A receipt now keeps all that it says. 0.2.0 may go on issuing its own kind during an upgrade, so a
-- trigger completes each one, and the update below sets it off for those already issued.
CREATE FUNCTION "complete_receipt"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO "issued_receipts" (
    "position", "user_id", "order_id", "order_reference", "reason", "amount_cents", "gst",
    "operator_name", "customer_name", "billing", "paid_with", "trip", "issued_at"
  )
  SELECT NEW."position", o."user_id", o."id", o."reference", 'booking', (o."price"->>'totalCents')::int,
    NEW."gst", NEW."operator_name", u."name", '{}',
    (SELECT jsonb_build_object('id', "id", 'method', "method", 'card', "card")
      FROM "payments" WHERE "id" = o."payment_id"),
    jsonb_build_object('type', o."type", 'vehicle', o."vehicle", 'price', o."price", 'route', ARRAY(
      SELECT concat_ws(', ', "details"->>'line', "details"->>'unit')
      FROM "stops" WHERE "order_id" = o."id" ORDER BY "seq"
    )),
    NEW."issued_at"
  FROM "orders" o JOIN "users" u ON u."id" = o."user_id"
  WHERE o."id" = NEW."order_id"
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER "complete_receipt" AFTER INSERT OR UPDATE ON "receipts"
FOR EACH ROW EXECUTE FUNCTION "complete_receipt"();
--> statement-breakpoint
UPDATE "receipts" SET "issued_at" = "issued_at";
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
