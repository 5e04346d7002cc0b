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
