-- A pg_dump of release 0.2.0, which opened 0.1.0's data and gained addresses, chats and a deletion.
CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.addresses (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    label text NOT NULL,
    line text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    postal_code text,
    unit text,
    contact_name text,
    contact_phone text,
    is_favourite boolean DEFAULT false NOT NULL
);
CREATE TABLE public.celebrations (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "position" bigint NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    points integer NOT NULL,
    friend_id uuid,
    due_on date NOT NULL,
    claim uuid
);
ALTER TABLE public.celebrations ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.celebrations_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.drivers (
    id text NOT NULL,
    name text NOT NULL,
    plate text NOT NULL,
    vehicle text NOT NULL
);
CREATE TABLE public.familiar_addresses (
    key text NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.gateway_notices (
    gateway text NOT NULL,
    id text NOT NULL,
    received_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.identity_hashes (
    user_id uuid NOT NULL,
    hash text NOT NULL,
    kept_until timestamp(3) with time zone
);
CREATE TABLE public.limit_counts (
    key text NOT NULL,
    count integer NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.markers (
    name text NOT NULL,
    value text NOT NULL
);
CREATE TABLE public.messages (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "position" bigint NOT NULL,
    user_id uuid NOT NULL,
    thread_id text NOT NULL,
    client_id uuid NOT NULL,
    sender_role text NOT NULL,
    recipient_role text NOT NULL,
    order_id uuid,
    driver_id text,
    body text NOT NULL,
    read boolean DEFAULT false NOT NULL,
    sent_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE public.messages ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.messages_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.next_birthday_bonuses (
    user_id uuid NOT NULL,
    due_on date NOT NULL
);
CREATE TABLE public.notifications (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "position" bigint NOT NULL,
    user_id uuid NOT NULL,
    order_id uuid,
    link text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    read boolean DEFAULT false NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE public.notifications ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.notifications_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.orders (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "position" bigint NOT NULL,
    user_id uuid NOT NULL,
    quote_id uuid NOT NULL,
    reference text NOT NULL,
    type text NOT NULL,
    vehicle text NOT NULL,
    scheduled_at timestamp(3) with time zone,
    voucher_id uuid,
    optimised boolean NOT NULL,
    duration_seconds integer NOT NULL,
    price jsonb NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    status text NOT NULL,
    timeline jsonb DEFAULT '[]'::jsonb NOT NULL,
    payment_id uuid,
    driver_id text,
    points_earned integer DEFAULT 0 NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    matching_starts_at timestamp(3) with time zone,
    ended_at timestamp(3) with time zone
);
ALTER TABLE public.orders ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.orders_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.payments (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "position" bigint NOT NULL,
    user_id uuid NOT NULL,
    order_id uuid NOT NULL,
    order_reference text NOT NULL,
    method text NOT NULL,
    status text NOT NULL,
    amount_cents integer NOT NULL,
    charge_id text,
    qr_reference text,
    card jsonb,
    decline text,
    created_at timestamp(3) with time zone NOT NULL,
    closed_at timestamp(3) with time zone
);
ALTER TABLE public.payments ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.payments_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.phone_codes (
    phone_hash text NOT NULL,
    code_hash text NOT NULL,
    tries_left integer NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.points_entries (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "position" bigint NOT NULL,
    user_id uuid NOT NULL,
    delta integer NOT NULL,
    reason text NOT NULL,
    ref_id text NOT NULL,
    cause_key text NOT NULL,
    cause jsonb NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE public.points_entries ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.points_entries_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.proofs (
    stop_id uuid NOT NULL,
    media_type text NOT NULL,
    image bytea NOT NULL
);
CREATE TABLE public.quotes (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    type text NOT NULL,
    vehicle text NOT NULL,
    scheduled_at timestamp(3) with time zone,
    voucher_id uuid,
    optimised boolean NOT NULL,
    duration_seconds integer NOT NULL,
    price jsonb NOT NULL,
    stops jsonb NOT NULL,
    legs jsonb NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.receipts (
    order_id uuid NOT NULL,
    "position" bigint NOT NULL,
    operator_name text NOT NULL,
    gst jsonb,
    issued_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE public.receipts ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.receipts_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.recipient_links (
    stop_id uuid NOT NULL,
    token text NOT NULL
);
CREATE TABLE public.referrals (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "position" bigint NOT NULL,
    referee_id uuid NOT NULL,
    referrer_id uuid NOT NULL,
    status text NOT NULL,
    order_id uuid,
    mentions jsonb DEFAULT '[]'::jsonb NOT NULL,
    joined_at timestamp(3) with time zone NOT NULL,
    rewarded_at timestamp(3) with time zone
);
ALTER TABLE public.referrals ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.referrals_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.refunds (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "position" bigint NOT NULL,
    payment_id uuid NOT NULL,
    status text NOT NULL,
    reason text NOT NULL,
    amount_cents integer NOT NULL,
    request_key text,
    failures integer DEFAULT 0 NOT NULL,
    payout_id text,
    created_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE public.refunds ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.refunds_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.reset_links (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.scratch_cards (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "position" bigint NOT NULL,
    user_id uuid NOT NULL,
    order_id uuid NOT NULL,
    reward_type text NOT NULL,
    reward_value integer NOT NULL,
    revealed_at timestamp(3) with time zone,
    is_void boolean DEFAULT false NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE public.scratch_cards ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.scratch_cards_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    token_hash text NOT NULL,
    used_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.shipments (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "position" bigint NOT NULL,
    user_id uuid NOT NULL,
    reward_id text NOT NULL,
    title text NOT NULL,
    cost_points integer NOT NULL,
    status text DEFAULT 'pending'::text NOT NULL,
    address jsonb,
    created_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE public.shipments ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.shipments_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.stock_levels (
    reward_id text NOT NULL,
    remaining integer NOT NULL
);
CREATE TABLE public.stops (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    order_id uuid NOT NULL,
    seq integer NOT NULL,
    details jsonb NOT NULL,
    leg jsonb,
    status text DEFAULT 'pending'::text NOT NULL,
    finished_at timestamp(3) with time zone,
    failure_reason text,
    proof_photo_url text
);
CREATE TABLE public.timers (
    kind text NOT NULL,
    key text NOT NULL,
    due_at timestamp(3) with time zone,
    claim uuid,
    attempts integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    email text,
    phone text,
    password_hash text,
    birthday date,
    points_balance integer DEFAULT 0 NOT NULL,
    lifetime_points integer DEFAULT 0 NOT NULL,
    referral_code text NOT NULL,
    referred_by uuid,
    created_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone
);
CREATE TABLE public.vouchers (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "position" bigint NOT NULL,
    user_id uuid NOT NULL,
    reward_id text,
    value_cents integer NOT NULL,
    order_id uuid,
    expires_at timestamp(3) with time zone NOT NULL,
    was_extended boolean DEFAULT false NOT NULL
);
ALTER TABLE public.vouchers ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.vouchers_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES
	(1, '953628f12afc3c65ae752ae5fe813a996149d19c550f40b25c34f1f913a9a2f0', 1799220226508),
	(2, '2790f8747e0e6e06741f677392db9528f085037df4a31ed0d7aab736a9e4cad8', 1799229556372);
INSERT INTO public.addresses VALUES
	('2f16b156-9202-43f3-af3b-3c9b082a8074', '7468e0cd-2354-43de-b117-ea3fae93d94f', 'Home', 'Toa Payoh Central', 1.3327, 103.8474, NULL, '#05-67', 'Contact 1', '+6581234501', true),
	('3231ce37-d47d-45dc-8967-7b246289c0f2', '7468e0cd-2354-43de-b117-ea3fae93d94f', 'Home', 'Toa Payoh Central', 1.3327, 103.8474, NULL, '#05-67', 'Contact 1', '+6581234501', false),
	('e20fa29e-3922-4a6f-8db0-4da6dcd4da79', '7468e0cd-2354-43de-b117-ea3fae93d94f', 'Shop', 'Tampines Mall', 1.3526, 103.9449, NULL, NULL, 'Contact 4', '+6581234504', false);
INSERT INTO public.celebrations OVERRIDING SYSTEM VALUE VALUES
	('0ffca9eb-07c7-4855-a633-8b471d63dc2a', 1, '869e09ba-fcee-4c4b-bd9d-fa6abef48050', 'welcome', 300, '7468e0cd-2354-43de-b117-ea3fae93d94f', '2027-01-06', NULL),
	('dd682090-d3c2-459e-b28f-d1026d9598f0', 2, '7468e0cd-2354-43de-b117-ea3fae93d94f', 'friend', 300, '869e09ba-fcee-4c4b-bd9d-fa6abef48050', '2027-01-06', '6187b460-d9e5-4642-a62a-9077af88a15f');
INSERT INTO public.drivers VALUES
	('demo-25', 'Demo driver 25', 'GBJ 6525 T', 'van'),
	('demo-26', 'Demo driver 26', 'GBJ 1346 T', 'van'),
	('demo-3', 'Demo driver 3', 'FBR 3463 T', 'motorcycle');
INSERT INTO public.gateway_notices VALUES
	('processor', 'evt_ab74f0d1-e415-439d-883d-f49c13bd6188', '2027-01-06 02:00:00+00'),
	('bank', 'evt_83a90031-777f-4e4b-aad2-906f355fc419', '2027-01-06 02:00:00+00'),
	('processor', 'evt_aaec7522-e36f-4056-a4f9-9c123f1a4b6d', '2027-01-06 02:00:00+00'),
	('processor', 'evt_a1c478e7-d59b-46ce-96bc-f3ac5f508c68', '2027-01-06 02:00:00+00'),
	('processor', 'evt_ecec5597-3451-4c7e-8a01-4757d1e27a53', '2027-01-06 02:05:00+00'),
	('processor', 'evt_edcbd14a-8827-4e2f-b318-0208cb7eccac', '2027-01-06 02:05:00+00'),
	('processor', 'evt_e9a8f57b-fde6-4bdb-a62b-6a8edb256ec5', '2027-01-06 02:05:00+00');
INSERT INTO public.identity_hashes VALUES
	('7468e0cd-2354-43de-b117-ea3fae93d94f', 'GJuo0o_6GulwYGdg3l5jmjDyru15iu7PX3yddOjeU2g', NULL),
	('869e09ba-fcee-4c4b-bd9d-fa6abef48050', 'CyFBRpi-3twZOR53P22-DSk1wrOlRou7RvNNuZt0kx0', NULL),
	('3056a3ae-b294-409d-a6cf-ef5b63646750', 'CIejWAb0ZCZ1elwqGXlvtr1ky2vm8z8QDkxEuavRbLU', NULL),
	('39bf96a0-8dbd-47d6-95bc-9fb5686c5e98', 'vtuTvIqQNoxVJu4PQNQAreferFRvcU7pBVobz7pnaWI', '2029-01-06 02:05:00+00');
INSERT INTO public.limit_counts VALUES
	('D6z8hZb8eLG313iw7tfIDdQClomiaaT-7VAab9-_ERQ', 0, '2027-01-06 03:05:00+00');
INSERT INTO public.markers VALUES
	('mode', 'demo'),
	('demo_secret', '_JtJPg6RNjLQ_YDukl3QDKk6cNMpavOqRtaXyMrx0rA'),
	('demo_clock_offset', '300000'),
	('bank_statement_cursor', '1');
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES
	('2633a044-cf8b-4660-8b66-e2f5ab286c24', 3, '7468e0cd-2354-43de-b117-ea3fae93d94f', 'support', 'afa109da-36fa-4162-b868-0d5d0a5515fe', 'support', 'customer', NULL, NULL, 'Your receipt is on the order.', false, '2027-01-06 02:05:00+00'),
	('d4b02738-78e2-48e8-8572-3a6600f999b2', 4, '7468e0cd-2354-43de-b117-ea3fae93d94f', '6aa29ef0-b72c-4754-a60a-1ac9be57439f', '0fbe0889-a39f-4fd4-a327-b42ba250b308', 'driver', 'customer', '6aa29ef0-b72c-4754-a60a-1ac9be57439f', 'demo-3', 'Got it. I am on my way to drop-off 1. (I am the demo’s stand-in driver.)', false, '2027-01-06 02:05:00+00'),
	('0fbe0889-a39f-4fd4-a327-b42ba250b308', 1, '7468e0cd-2354-43de-b117-ea3fae93d94f', '6aa29ef0-b72c-4754-a60a-1ac9be57439f', 'c89d1030-6ca3-4ac9-80f0-d3c01b6988dc', 'customer', 'driver', '6aa29ef0-b72c-4754-a60a-1ac9be57439f', 'demo-3', 'The side gate is open.', true, '2027-01-06 02:05:00+00'),
	('75129662-24a0-49a9-b7d3-4bff4bec39ce', 5, '7468e0cd-2354-43de-b117-ea3fae93d94f', 'support', 'ef8afd2c-29e3-4ce9-97a3-ede9ba750413', 'support', 'customer', NULL, NULL, 'Thank you, we have your message. (I am the demo’s stand-in for support, so no person will follow up.)', false, '2027-01-06 02:05:00+00'),
	('ef8afd2c-29e3-4ce9-97a3-ede9ba750413', 2, '7468e0cd-2354-43de-b117-ea3fae93d94f', 'support', 'd03e1b28-1c7c-438c-9559-87d21d27d949', 'customer', 'support', NULL, NULL, 'Can I get an invoice?', true, '2027-01-06 02:05:00+00');
INSERT INTO public.next_birthday_bonuses VALUES
	('7468e0cd-2354-43de-b117-ea3fae93d94f', '2027-01-08');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES
	('bab25eda-4d2a-43b4-a99a-a4fafe77aa60', 1, '7468e0cd-2354-43de-b117-ea3fae93d94f', NULL, '/rewards/invite', 'Ben joined with your code', 'You each get 300 points after their first delivery.', false, '2027-01-06 02:00:00+00'),
	('4937ecd4-8ac6-4437-bbb6-b00128ff16e2', 2, '7468e0cd-2354-43de-b117-ea3fae93d94f', NULL, '/rewards/invite', 'Mei joined with your code', 'You each get 300 points after their first delivery.', false, '2027-01-06 02:00:00+00'),
	('b6de72ca-c952-43f7-b7e0-a6c80e862fa2', 3, '7468e0cd-2354-43de-b117-ea3fae93d94f', 'a05ab47b-9c4e-4f66-a188-d90c258a7dee', '/track/a05ab47b-9c4e-4f66-a188-d90c258a7dee', 'Booking confirmed', 'Order NGA3 E6WG is paid, and we are finding a driver.', false, '2027-01-06 02:00:00+00'),
	('ccf6c558-b458-4746-8ae5-39771aec5f8d', 4, '7468e0cd-2354-43de-b117-ea3fae93d94f', 'a05ab47b-9c4e-4f66-a188-d90c258a7dee', '/track/a05ab47b-9c4e-4f66-a188-d90c258a7dee', 'Driver on the way', 'Order NGA3 E6WG has a driver, who is heading to the pickup.', false, '2027-01-06 02:00:00+00'),
	('aeece708-2b23-4ab4-9bcd-b0992616519f', 5, '7468e0cd-2354-43de-b117-ea3fae93d94f', 'a05ab47b-9c4e-4f66-a188-d90c258a7dee', '/track/a05ab47b-9c4e-4f66-a188-d90c258a7dee', 'Driver has arrived', 'Order NGA3 E6WG is ready to hand over.', false, '2027-01-06 02:00:00+00'),
	('5d14574b-793e-454f-98ee-84e2d7b9fce5', 6, '7468e0cd-2354-43de-b117-ea3fae93d94f', 'a05ab47b-9c4e-4f66-a188-d90c258a7dee', '/track/a05ab47b-9c4e-4f66-a188-d90c258a7dee', 'Picked up', 'Order NGA3 E6WG is with the driver.', false, '2027-01-06 02:00:00+00'),
	('d4d300e7-49eb-40f1-91dd-17a1f569dc27', 7, '7468e0cd-2354-43de-b117-ea3fae93d94f', 'a05ab47b-9c4e-4f66-a188-d90c258a7dee', '/track/a05ab47b-9c4e-4f66-a188-d90c258a7dee', 'On the way', 'Order NGA3 E6WG has left the pickup.', false, '2027-01-06 02:00:00+00'),
	('4db02209-9d2b-4d80-af8f-6e221879ec99', 8, '7468e0cd-2354-43de-b117-ea3fae93d94f', 'a05ab47b-9c4e-4f66-a188-d90c258a7dee', '/track/a05ab47b-9c4e-4f66-a188-d90c258a7dee', 'Delivery complete', 'Order NGA3 E6WG is finished. Open it to see each drop-off.', false, '2027-01-06 02:00:00+00'),
	('e8deef0e-ebbc-420a-bf36-c2efb2b0025d', 9, '869e09ba-fcee-4c4b-bd9d-fa6abef48050', '99f29898-bdc6-4d77-8e53-4a76ab6e720b', '/track/99f29898-bdc6-4d77-8e53-4a76ab6e720b', 'Booking confirmed', 'Order TD4K W7E6 is paid, and we are finding a driver.', false, '2027-01-06 02:00:00+00'),
	('23710c69-20be-4700-a3b2-bd6cfd2eaee4', 10, '869e09ba-fcee-4c4b-bd9d-fa6abef48050', '99f29898-bdc6-4d77-8e53-4a76ab6e720b', '/track/99f29898-bdc6-4d77-8e53-4a76ab6e720b', 'Driver on the way', 'Order TD4K W7E6 has a driver, who is heading to the pickup.', false, '2027-01-06 02:00:00+00'),
	('c1954a75-9ae8-459c-be90-e2835a16a3da', 11, '869e09ba-fcee-4c4b-bd9d-fa6abef48050', '99f29898-bdc6-4d77-8e53-4a76ab6e720b', '/track/99f29898-bdc6-4d77-8e53-4a76ab6e720b', 'Driver has arrived', 'Order TD4K W7E6 is ready to hand over.', false, '2027-01-06 02:00:00+00'),
	('2cb95846-f7e7-47fa-b64c-eccc5aba6dfc', 12, '869e09ba-fcee-4c4b-bd9d-fa6abef48050', '99f29898-bdc6-4d77-8e53-4a76ab6e720b', '/track/99f29898-bdc6-4d77-8e53-4a76ab6e720b', 'Picked up', 'Order TD4K W7E6 is with the driver.', false, '2027-01-06 02:00:00+00'),
	('46c45342-7753-4620-8ea8-15791cbe0856', 13, '869e09ba-fcee-4c4b-bd9d-fa6abef48050', '99f29898-bdc6-4d77-8e53-4a76ab6e720b', '/track/99f29898-bdc6-4d77-8e53-4a76ab6e720b', 'On the way', 'Order TD4K W7E6 has left the pickup.', false, '2027-01-06 02:00:00+00'),
	('7c23670e-fad2-406a-9cd3-bb460f3e439f', 14, '869e09ba-fcee-4c4b-bd9d-fa6abef48050', '99f29898-bdc6-4d77-8e53-4a76ab6e720b', '/track/99f29898-bdc6-4d77-8e53-4a76ab6e720b', 'Delivery complete', 'Order TD4K W7E6 is finished. Open it to see each drop-off.', false, '2027-01-06 02:00:00+00'),
	('7abdf642-3de1-49d7-94a9-78eaebc26786', 15, '869e09ba-fcee-4c4b-bd9d-fa6abef48050', NULL, '/rewards/history', 'You earned 300 points', 'That is your referral reward for completing your first delivery.', false, '2027-01-06 02:00:00+00'),
	('29eea81b-22aa-49ff-8f94-c41ab25564d5', 16, '7468e0cd-2354-43de-b117-ea3fae93d94f', NULL, '/rewards/invite', 'You earned 300 points', 'Ben completed their first delivery. Thanks for spreading the word.', false, '2027-01-06 02:00:00+00'),
	('64b6aa24-f97f-4ab9-ab54-cddc5a841ece', 17, '7468e0cd-2354-43de-b117-ea3fae93d94f', 'a8fe48fc-f61d-499a-828e-b98e2b134dea', '/track/a8fe48fc-f61d-499a-828e-b98e2b134dea', 'Booking confirmed', 'Order KV9F 46ME is paid, and we are finding a driver.', false, '2027-01-06 02:00:00+00'),
	('fa3c9a80-ce4e-4068-aca9-55a846afabe0', 18, '7468e0cd-2354-43de-b117-ea3fae93d94f', 'a8fe48fc-f61d-499a-828e-b98e2b134dea', '/track/a8fe48fc-f61d-499a-828e-b98e2b134dea', 'Order cancelled', 'Order KV9F 46ME is cancelled. Anything you paid is refunded in full.', false, '2027-01-06 02:00:00+00'),
	('4fd12e07-1178-4dee-bbd0-247414d0c177', 19, '7468e0cd-2354-43de-b117-ea3fae93d94f', 'a8fe48fc-f61d-499a-828e-b98e2b134dea', '/orders/a8fe48fc-f61d-499a-828e-b98e2b134dea', 'Refund sent', 'S$8.06 for order KV9F 46ME is on its way back. Your bank may take a few days to show it.', false, '2027-01-06 02:00:00+00'),
	('d74436a7-a44f-4880-a44f-b8b81a9cd974', 20, '7468e0cd-2354-43de-b117-ea3fae93d94f', '3e2e6260-a0c4-41ef-bd50-22ffe683c9c2', '/track/3e2e6260-a0c4-41ef-bd50-22ffe683c9c2', 'Booking confirmed', 'Order UHNU 3NYT is paid, for pickup on Thu 7 Jan, 10:00 am.', false, '2027-01-06 02:05:00+00'),
	('384252d3-c7cd-4b8f-a184-80815602c3ce', 21, '7468e0cd-2354-43de-b117-ea3fae93d94f', '6aa29ef0-b72c-4754-a60a-1ac9be57439f', '/track/6aa29ef0-b72c-4754-a60a-1ac9be57439f', 'Booking confirmed', 'Order 7JNQ 64QP is paid, and we are finding a driver.', false, '2027-01-06 02:05:00+00'),
	('3920b109-fedf-41ba-9c29-9042069edf12', 22, '7468e0cd-2354-43de-b117-ea3fae93d94f', '6aa29ef0-b72c-4754-a60a-1ac9be57439f', '/track/6aa29ef0-b72c-4754-a60a-1ac9be57439f', 'Driver on the way', 'Order 7JNQ 64QP has a driver, who is heading to the pickup.', false, '2027-01-06 02:05:00+00'),
	('af57a7c1-ced7-4a34-85dd-4220bb0f725d', 23, '7468e0cd-2354-43de-b117-ea3fae93d94f', '6aa29ef0-b72c-4754-a60a-1ac9be57439f', '/track/6aa29ef0-b72c-4754-a60a-1ac9be57439f', 'Driver has arrived', 'Order 7JNQ 64QP is ready to hand over.', false, '2027-01-06 02:05:00+00'),
	('4a9aba64-80c6-489f-ae6c-ca2569d24c2b', 24, '7468e0cd-2354-43de-b117-ea3fae93d94f', '6aa29ef0-b72c-4754-a60a-1ac9be57439f', '/track/6aa29ef0-b72c-4754-a60a-1ac9be57439f', 'Picked up', 'Order 7JNQ 64QP is with the driver.', false, '2027-01-06 02:05:00+00'),
	('4fe2d20e-00b7-486c-ad7e-f5d44308f001', 25, '7468e0cd-2354-43de-b117-ea3fae93d94f', '787b342b-fa49-4607-b814-a6bb344eb6e6', '/track/787b342b-fa49-4607-b814-a6bb344eb6e6', 'Booking confirmed', 'Order AG6K AY39 is paid, and we are finding a driver.', false, '2027-01-06 02:05:00+00'),
	('92478012-3e64-4b35-a408-2a7c79e22b65', 28, '7468e0cd-2354-43de-b117-ea3fae93d94f', '6aa29ef0-b72c-4754-a60a-1ac9be57439f', '/chat/6aa29ef0-b72c-4754-a60a-1ac9be57439f', 'Message from your driver', 'Got it. I am on my way to drop-off 1. (I am the demo’s stand-in driver.)', false, '2027-01-06 02:05:00+00'),
	('091a40d3-51a0-4ba9-bda2-b14160961a4b', 29, '7468e0cd-2354-43de-b117-ea3fae93d94f', NULL, '/chat/support', 'Message from support', 'Thank you, we have your message. (I am the demo’s stand-in for support, so no person will follow up.)', false, '2027-01-06 02:05:00+00');
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES
	('6aa29ef0-b72c-4754-a60a-1ac9be57439f', 5, '7468e0cd-2354-43de-b117-ea3fae93d94f', '3b9a3a4a-fb1f-4a13-bf0d-557a766ce249', '7JNQ64QP', 'now', 'motorcycle', NULL, NULL, false, 392, '{"baseCents": 500, "slotCents": 0, "distanceKm": 5.1, "extraStops": 0, "perKmCents": 60, "priceCents": 806, "stopsCents": 0, "totalCents": 806, "waivedCents": 0, "voucherCents": 0, "discountCents": 0, "distanceCents": 306, "emergencyCents": 0, "extraStopCents": 300, "rateCardVersion": "2027-01", "emergencyPercent": 0, "voucherLostCents": 0}', 6, 'picked_up', '[{"at": "2027-01-06T02:05:00.000Z", "move": "pay"}, {"at": "2027-01-06T02:05:00.000Z", "move": "assign"}, {"at": "2027-01-06T02:05:00.000Z", "move": "pick_up"}]', 'da9706b5-f0df-4bfc-84c7-f6481cb99ad7', 'demo-3', 0, '2027-01-06 02:05:00+00', '2027-01-06 02:05:00+00', NULL),
	('787b342b-fa49-4607-b814-a6bb344eb6e6', 6, '7468e0cd-2354-43de-b117-ea3fae93d94f', 'da65f51b-02fd-442b-bc98-6684ecc598a0', 'AG6KAY39', 'now', 'car', NULL, NULL, false, 392, '{"baseCents": 800, "slotCents": 0, "distanceKm": 5.1, "extraStops": 0, "perKmCents": 80, "priceCents": 1208, "stopsCents": 0, "totalCents": 1208, "waivedCents": 0, "voucherCents": 0, "discountCents": 0, "distanceCents": 408, "emergencyCents": 0, "extraStopCents": 300, "rateCardVersion": "2027-01", "emergencyPercent": 0, "voucherLostCents": 0}', 2, 'searching', '[{"at": "2027-01-06T02:05:00.000Z", "move": "pay"}]', '20598145-e4b6-4c18-a1a0-b0a826bbdd30', NULL, 0, '2027-01-06 02:05:00+00', '2027-01-06 02:05:00+00', NULL),
	('a05ab47b-9c4e-4f66-a188-d90c258a7dee', 1, '7468e0cd-2354-43de-b117-ea3fae93d94f', 'fe066ec4-a96a-4867-b10e-64563bbc8b5a', 'NGA3E6WG', 'now', 'van', NULL, NULL, false, 943, '{"baseCents": 2500, "slotCents": 0, "distanceKm": 10.2, "extraStops": 1, "perKmCents": 150, "priceCents": 4330, "stopsCents": 300, "totalCents": 4330, "waivedCents": 0, "voucherCents": 0, "discountCents": 0, "distanceCents": 1530, "emergencyCents": 0, "extraStopCents": 300, "rateCardVersion": "2027-01", "emergencyPercent": 0, "voucherLostCents": 0}', 13, 'completed', '[{"at": "2027-01-06T02:00:00.000Z", "move": "pay"}, {"at": "2027-01-06T02:00:00.000Z", "move": "assign"}, {"at": "2027-01-06T02:00:00.000Z", "move": "pick_up"}, {"at": "2027-01-06T02:00:00.000Z", "move": "depart"}, {"at": "2027-01-06T02:00:00.000Z", "move": "complete"}]', '0da076db-ddc9-4086-8691-eb3600ee7c85', 'demo-25', 43, '2027-01-06 02:00:00+00', '2027-01-06 02:00:00+00', '2027-01-06 02:00:00+00'),
	('99f29898-bdc6-4d77-8e53-4a76ab6e720b', 2, '869e09ba-fcee-4c4b-bd9d-fa6abef48050', 'f23f107d-c3f1-4412-abf9-a8914b2c9034', 'TD4KW7E6', 'now', 'van', NULL, NULL, false, 939, '{"baseCents": 2500, "slotCents": 0, "distanceKm": 16.7, "extraStops": 0, "perKmCents": 150, "priceCents": 5005, "stopsCents": 0, "totalCents": 5005, "waivedCents": 0, "voucherCents": 0, "discountCents": 0, "distanceCents": 2505, "emergencyCents": 0, "extraStopCents": 300, "rateCardVersion": "2027-01", "emergencyPercent": 0, "voucherLostCents": 0}', 11, 'completed', '[{"at": "2027-01-06T02:00:00.000Z", "move": "pay"}, {"at": "2027-01-06T02:00:00.000Z", "move": "assign"}, {"at": "2027-01-06T02:00:00.000Z", "move": "pick_up"}, {"at": "2027-01-06T02:00:00.000Z", "move": "depart"}, {"at": "2027-01-06T02:00:00.000Z", "move": "complete"}]', '6ffb8e01-c18f-4c0b-9839-4f6d9d2b1b48', 'demo-26', 50, '2027-01-06 02:00:00+00', '2027-01-06 02:00:00+00', '2027-01-06 02:00:00+00'),
	('a8fe48fc-f61d-499a-828e-b98e2b134dea', 3, '7468e0cd-2354-43de-b117-ea3fae93d94f', '19bd3760-6b86-460c-8d7a-40b7053ae64f', 'KV9F46ME', 'now', 'motorcycle', NULL, NULL, false, 392, '{"baseCents": 500, "slotCents": 0, "distanceKm": 5.1, "extraStops": 0, "perKmCents": 60, "priceCents": 806, "stopsCents": 0, "totalCents": 806, "waivedCents": 0, "voucherCents": 0, "discountCents": 0, "distanceCents": 306, "emergencyCents": 0, "extraStopCents": 300, "rateCardVersion": "2027-01", "emergencyPercent": 0, "voucherLostCents": 0}', 5, 'cancelled', '[{"at": "2027-01-06T02:00:00.000Z", "move": "pay"}, {"at": "2027-01-06T02:00:00.000Z", "move": "cancel"}]', '46e4a932-69bb-46d9-aa10-ccde9920cd93', NULL, 0, '2027-01-06 02:00:00+00', '2027-01-06 02:00:00+00', '2027-01-06 02:00:00+00'),
	('3e2e6260-a0c4-41ef-bd50-22ffe683c9c2', 4, '7468e0cd-2354-43de-b117-ea3fae93d94f', '9218103c-24c2-4050-8768-52988c864ff0', 'UHNU3NYT', 'scheduled', 'motorcycle', '2027-01-07 02:00:00+00', NULL, false, 392, '{"baseCents": 500, "slotCents": 0, "distanceKm": 5.1, "extraStops": 0, "perKmCents": 60, "priceCents": 806, "stopsCents": 0, "totalCents": 806, "waivedCents": 0, "voucherCents": 0, "discountCents": 0, "distanceCents": 306, "emergencyCents": 0, "extraStopCents": 300, "rateCardVersion": "2027-01", "emergencyPercent": 0, "voucherLostCents": 0}', 2, 'searching', '[{"at": "2027-01-06T02:05:00.000Z", "move": "pay"}]', 'c1e19aae-8760-41cf-816b-779e69d188dd', NULL, 0, '2027-01-06 02:05:00+00', '2027-01-07 01:30:00+00', NULL),
	('4ee61735-8be3-45ce-954a-b172ad3eaad2', 7, '7468e0cd-2354-43de-b117-ea3fae93d94f', '18990e72-9046-49bd-adcc-cc741392347a', 'U3YTCAYW', 'now', 'motorcycle', NULL, NULL, false, 392, '{"baseCents": 500, "slotCents": 0, "distanceKm": 5.1, "extraStops": 0, "perKmCents": 60, "priceCents": 806, "stopsCents": 0, "totalCents": 806, "waivedCents": 0, "voucherCents": 0, "discountCents": 0, "distanceCents": 306, "emergencyCents": 0, "extraStopCents": 300, "rateCardVersion": "2027-01", "emergencyPercent": 0, "voucherLostCents": 0}', 1, 'pending_payment', '[]', NULL, NULL, 0, '2027-01-06 02:05:00+00', NULL, NULL);
INSERT INTO public.payments OVERRIDING SYSTEM VALUE VALUES
	('0da076db-ddc9-4086-8691-eb3600ee7c85', 1, '7468e0cd-2354-43de-b117-ea3fae93d94f', 'a05ab47b-9c4e-4f66-a188-d90c258a7dee', 'NGA3E6WG', 'card', 'succeeded', 4330, 'pi_61f6ad6f12e5e1099af994ed92a06a37', NULL, '{"brand": "Visa", "last4": "4242"}', NULL, '2027-01-06 02:00:00+00', '2027-01-06 02:00:00+00'),
	('6ffb8e01-c18f-4c0b-9839-4f6d9d2b1b48', 2, '869e09ba-fcee-4c4b-bd9d-fa6abef48050', '99f29898-bdc6-4d77-8e53-4a76ab6e720b', 'TD4KW7E6', 'paynow', 'succeeded', 5005, 'cr_b48a3d1e4b6d9dc6183d82a40b3b4a98', 'TD4KW7E633VPC4JX', NULL, NULL, '2027-01-06 02:00:00+00', '2027-01-06 02:00:00+00'),
	('46e4a932-69bb-46d9-aa10-ccde9920cd93', 3, '7468e0cd-2354-43de-b117-ea3fae93d94f', 'a8fe48fc-f61d-499a-828e-b98e2b134dea', 'KV9F46ME', 'card', 'refunded', 806, 'pi_4f1422782f3a87b07a012fdb023ba705', NULL, '{"brand": "Visa", "last4": "4242"}', NULL, '2027-01-06 02:00:00+00', '2027-01-06 02:00:00+00'),
	('c1e19aae-8760-41cf-816b-779e69d188dd', 4, '7468e0cd-2354-43de-b117-ea3fae93d94f', '3e2e6260-a0c4-41ef-bd50-22ffe683c9c2', 'UHNU3NYT', 'card', 'succeeded', 806, 'pi_b3dd8161535376ee906a0160b60e6add', NULL, '{"brand": "Visa", "last4": "4242"}', NULL, '2027-01-06 02:05:00+00', '2027-01-06 02:05:00+00'),
	('da9706b5-f0df-4bfc-84c7-f6481cb99ad7', 5, '7468e0cd-2354-43de-b117-ea3fae93d94f', '6aa29ef0-b72c-4754-a60a-1ac9be57439f', '7JNQ64QP', 'card', 'succeeded', 806, 'pi_4dcb935be5ee48ab13190404e69345b2', NULL, '{"brand": "Visa", "last4": "4242"}', NULL, '2027-01-06 02:05:00+00', '2027-01-06 02:05:00+00'),
	('20598145-e4b6-4c18-a1a0-b0a826bbdd30', 6, '7468e0cd-2354-43de-b117-ea3fae93d94f', '787b342b-fa49-4607-b814-a6bb344eb6e6', 'AG6KAY39', 'card', 'succeeded', 1208, 'pi_c67b34f8bc15402946e8c8fc66569498', NULL, '{"brand": "Visa", "last4": "4242"}', NULL, '2027-01-06 02:05:00+00', '2027-01-06 02:05:00+00'),
	('4f6ac468-7297-43b6-a18c-2c2b965a7c08', 7, '7468e0cd-2354-43de-b117-ea3fae93d94f', '4ee61735-8be3-45ce-954a-b172ad3eaad2', 'U3YTCAYW', 'card', 'pending', 806, 'pi_0215444858c66350ef2a07e7829f8248', NULL, NULL, NULL, '2027-01-06 02:05:00+00', NULL);
INSERT INTO public.points_entries OVERRIDING SYSTEM VALUE VALUES
	('0dc1493f-07e6-43b2-b578-aba0b026c2b9', 1, '7468e0cd-2354-43de-b117-ea3fae93d94f', 43, 'delivery', 'a05ab47b-9c4e-4f66-a188-d90c258a7dee', 'delivery:a05ab47b-9c4e-4f66-a188-d90c258a7dee', '{"kind": "delivery", "tier": "Bronze", "orderId": "a05ab47b-9c4e-4f66-a188-d90c258a7dee", "paidCents": 4330, "reference": "NGA3E6WG"}', '2027-01-06 02:00:00+00'),
	('6c4dfaa2-4955-4486-97bb-5fc65f80c07c', 2, '869e09ba-fcee-4c4b-bd9d-fa6abef48050', 50, 'delivery', '99f29898-bdc6-4d77-8e53-4a76ab6e720b', 'delivery:99f29898-bdc6-4d77-8e53-4a76ab6e720b', '{"kind": "delivery", "tier": "Bronze", "orderId": "99f29898-bdc6-4d77-8e53-4a76ab6e720b", "paidCents": 5005, "reference": "TD4KW7E6"}', '2027-01-06 02:00:00+00'),
	('cf994953-b635-46f5-9f2f-503607f5c5aa', 3, '869e09ba-fcee-4c4b-bd9d-fa6abef48050', 300, 'referral', 'bfc03774-a175-48b7-8fd3-ba49407bd880', 'referral:99f29898-bdc6-4d77-8e53-4a76ab6e720b', '{"kind": "referral", "orderId": "99f29898-bdc6-4d77-8e53-4a76ab6e720b", "referralId": "bfc03774-a175-48b7-8fd3-ba49407bd880"}', '2027-01-06 02:00:00+00'),
	('73d24252-3dc3-4c2b-8045-05a85aad6546', 4, '7468e0cd-2354-43de-b117-ea3fae93d94f', 300, 'referral', 'bfc03774-a175-48b7-8fd3-ba49407bd880', 'referral:99f29898-bdc6-4d77-8e53-4a76ab6e720b', '{"kind": "referral", "orderId": "99f29898-bdc6-4d77-8e53-4a76ab6e720b", "friendId": "869e09ba-fcee-4c4b-bd9d-fa6abef48050", "referralId": "bfc03774-a175-48b7-8fd3-ba49407bd880"}', '2027-01-06 02:00:00+00'),
	('7f1357b3-bb4b-46ad-ac1c-e23d41f5b156', 5, '7468e0cd-2354-43de-b117-ea3fae93d94f', 600, 'scratch', '7aa6e3fe-7555-4b75-b1bb-3e08f4e87b63', 'scratch:7aa6e3fe-7555-4b75-b1bb-3e08f4e87b63', '{"kind": "scratch", "cardId": "7aa6e3fe-7555-4b75-b1bb-3e08f4e87b63"}', '2027-01-06 02:05:00+00'),
	('2d304231-88ce-48ba-a569-5427ab478791', 6, '7468e0cd-2354-43de-b117-ea3fae93d94f', -300, 'redeem', '1799b575-b320-4413-8892-4227dc76e599', 'redeem:180fb29e-e157-4096-90eb-a383a5d35058', '{"key": "180fb29e-e157-4096-90eb-a383a5d35058", "kind": "redeem", "title": "S$3 off", "redemptionId": "1799b575-b320-4413-8892-4227dc76e599"}', '2027-01-06 02:05:00+00'),
	('3e92514b-dfc9-4559-906a-a57f31d5306d', 7, '39bf96a0-8dbd-47d6-95bc-9fb5686c5e98', 200, 'birthday', '2027-01-06', 'birthday:2027', '{"kind": "birthday", "dueOn": "2027-01-06"}', '2027-01-06 02:05:00+00');
INSERT INTO public.proofs VALUES
	('b99a40d5-352f-4e0c-94db-44291292ae6c', 'image/png', '\x89504e470d0a1a0a0000000d49484452000000010000000108060000001f15c4890000000a494441547801630001000005000136d088dd0000000049454e44ae426082'),
	('33797eed-1af1-442c-8b59-e0532366de06', 'image/png', '\x89504e470d0a1a0a0000000d49484452000000010000000108060000001f15c4890000000a494441547801630001000005000136d088dd0000000049454e44ae426082'),
	('e0b525f4-3d58-4961-af31-ab13d2ef33e2', 'image/png', '\x89504e470d0a1a0a0000000d49484452000000010000000108060000001f15c4890000000a494441547801630001000005000136d088dd0000000049454e44ae426082');
INSERT INTO public.quotes VALUES
	('fe066ec4-a96a-4867-b10e-64563bbc8b5a', '7468e0cd-2354-43de-b117-ea3fae93d94f', 'now', 'van', NULL, NULL, false, 943, '{"baseCents": 2500, "slotCents": 0, "distanceKm": 10.2, "extraStops": 1, "perKmCents": 150, "priceCents": 4330, "stopsCents": 300, "totalCents": 4330, "waivedCents": 0, "voucherCents": 0, "discountCents": 0, "distanceCents": 1530, "emergencyCents": 0, "extraStopCents": 300, "rateCardVersion": "2027-01", "emergencyPercent": 0, "voucherLostCents": 0}', '[{"lat": 1.304, "lng": 103.8318, "line": "ION Orchard", "contactName": "Contact 0", "contactPhone": "+6581234500"}, {"lat": 1.3327, "lng": 103.8474, "line": "Toa Payoh Central", "contactName": "Contact 1", "contactPhone": "+6581234501"}, {"lat": 1.3507, "lng": 103.8722, "line": "NEX", "contactName": "Contact 2", "contactPhone": "+6581234502"}]', '[{"line": "_u}FwsvxRa@lB{Co@IAiGiFkGgFiGiFiGgEkGgEiGgEoFgEoFgEoFgEoFgEoFgE_Iz@_Iz@_Iz@_Iz@_Iz@wGjCgCbA?GQkHOkHOkHQkHOkHgEgEgEgEgEgE?jH?jH?vBg@?", "metres": 5108, "seconds": 392}, {"line": "khcGguyxRf@??wB?kH?kHsGcBqGcBsGcBqGcByFtCyFtCyFtCyFtCm@BCu@YeIWcIYeIWcIYeIWcIH}DDoCPkINmINmIPkINmIcG_DcG_DeDeB}Ay@cG_DcG_DsDvGWd@~@h@", "metres": 5105, "seconds": 371}]', '2027-01-06 02:10:00+00'),
	('f23f107d-c3f1-4412-abf9-a8914b2c9034', '869e09ba-fcee-4c4b-bd9d-fa6abef48050', 'now', 'van', NULL, NULL, false, 939, '{"baseCents": 2500, "slotCents": 0, "distanceKm": 16.7, "extraStops": 0, "perKmCents": 150, "priceCents": 5005, "stopsCents": 0, "totalCents": 5005, "waivedCents": 0, "voucherCents": 0, "discountCents": 0, "distanceCents": 2505, "emergencyCents": 0, "extraStopCents": 300, "rateCardVersion": "2027-01", "emergencyPercent": 0, "voucherLostCents": 0}', '[{"lat": 1.3692, "lng": 103.8484, "line": "AMK Hub", "contactName": "Contact 3", "contactPhone": "+6591234560"}, {"lat": 1.3526, "lng": 103.9449, "line": "Tampines Mall", "contactName": "Contact 4", "contactPhone": "+6591234561"}]', '[{"line": "oljGo{yxRf@??qCbBMjHg@jHg@jHg@jHg@jC_IjC_IjC_IjC_IjC_I\\{@lGz@jH`AjHbAjH`AjHcBjHcBjHcBjHcBjHcBjHcBvGoAvGoAvGoAvGoAvGoA~Hf@~Hf@~Hf@~Hf@~Hf@nA_InA_InA_IdAsGHk@nA_I~C_I~C_Iz@wBJWvAoD~C_I~C_ILuILwIDwBF}ENwILuILwILuIsBmI[kAyA_GsBmIsBmIuBkIsBmIaAkHcAkHaAkHS{Am@oEcAkHaAkHqByHqByHqByHsB{HqByHqByHqByHgAyHeAyHgAyHgA{HAKeAmHeAyHgAyHsBmIEKoB_IsBmIsBmIuBkIsBmIkD}GiD}GkD}GuAmC_If@_If@_If@WBgHb@_If@sGbBqGbB[HmCeK", "metres": 16669, "seconds": 939}]', '2027-01-06 02:10:00+00'),
	('19bd3760-6b86-460c-8d7a-40b7053ae64f', '7468e0cd-2354-43de-b117-ea3fae93d94f', 'now', 'motorcycle', NULL, NULL, false, 392, '{"baseCents": 500, "slotCents": 0, "distanceKm": 5.1, "extraStops": 0, "perKmCents": 60, "priceCents": 806, "stopsCents": 0, "totalCents": 806, "waivedCents": 0, "voucherCents": 0, "discountCents": 0, "distanceCents": 306, "emergencyCents": 0, "extraStopCents": 300, "rateCardVersion": "2027-01", "emergencyPercent": 0, "voucherLostCents": 0}', '[{"lat": 1.304, "lng": 103.8318, "line": "ION Orchard", "contactName": "Contact 0", "contactPhone": "+6581234500"}, {"lat": 1.3327, "lng": 103.8474, "line": "Toa Payoh Central", "contactName": "Contact 1", "contactPhone": "+6581234501"}]', '[{"line": "_u}FwsvxRa@lB{Co@IAiGiFkGgFiGiFiGgEkGgEiGgEoFgEoFgEoFgEoFgEoFgE_Iz@_Iz@_Iz@_Iz@_Iz@wGjCgCbA?GQkHOkHOkHQkHOkHgEgEgEgEgEgE?jH?jH?vBg@?", "metres": 5108, "seconds": 392}]', '2027-01-06 02:10:00+00'),
	('9218103c-24c2-4050-8768-52988c864ff0', '7468e0cd-2354-43de-b117-ea3fae93d94f', 'scheduled', 'motorcycle', '2027-01-07 02:00:00+00', NULL, false, 392, '{"baseCents": 500, "slotCents": 0, "distanceKm": 5.1, "extraStops": 0, "perKmCents": 60, "priceCents": 806, "stopsCents": 0, "totalCents": 806, "waivedCents": 0, "voucherCents": 0, "discountCents": 0, "distanceCents": 306, "emergencyCents": 0, "extraStopCents": 300, "rateCardVersion": "2027-01", "emergencyPercent": 0, "voucherLostCents": 0}', '[{"lat": 1.304, "lng": 103.8318, "line": "ION Orchard", "contactName": "Contact 0", "contactPhone": "+6581234500"}, {"lat": 1.3327, "lng": 103.8474, "line": "Toa Payoh Central", "contactName": "Contact 1", "contactPhone": "+6581234501"}]', '[{"line": "_u}FwsvxRa@lB{Co@IAiGiFkGgFiGiFiGgEkGgEiGgEoFgEoFgEoFgEoFgEoFgE_Iz@_Iz@_Iz@_Iz@_Iz@wGjCgCbA?GQkHOkHOkHQkHOkHgEgEgEgEgEgE?jH?jH?vBg@?", "metres": 5108, "seconds": 392}]', '2027-01-06 02:15:00+00'),
	('3b9a3a4a-fb1f-4a13-bf0d-557a766ce249', '7468e0cd-2354-43de-b117-ea3fae93d94f', 'now', 'motorcycle', NULL, NULL, false, 392, '{"baseCents": 500, "slotCents": 0, "distanceKm": 5.1, "extraStops": 0, "perKmCents": 60, "priceCents": 806, "stopsCents": 0, "totalCents": 806, "waivedCents": 0, "voucherCents": 0, "discountCents": 0, "distanceCents": 306, "emergencyCents": 0, "extraStopCents": 300, "rateCardVersion": "2027-01", "emergencyPercent": 0, "voucherLostCents": 0}', '[{"lat": 1.304, "lng": 103.8318, "line": "ION Orchard", "contactName": "Contact 0", "contactPhone": "+6581234500"}, {"lat": 1.3327, "lng": 103.8474, "line": "Toa Payoh Central", "contactName": "Contact 1", "contactPhone": "+6581234501"}]', '[{"line": "_u}FwsvxRa@lB{Co@IAiGiFkGgFiGiFiGgEkGgEiGgEoFgEoFgEoFgEoFgEoFgE_Iz@_Iz@_Iz@_Iz@_Iz@wGjCgCbA?GQkHOkHOkHQkHOkHgEgEgEgEgEgE?jH?jH?vBg@?", "metres": 5108, "seconds": 392}]', '2027-01-06 02:15:00+00'),
	('da65f51b-02fd-442b-bc98-6684ecc598a0', '7468e0cd-2354-43de-b117-ea3fae93d94f', 'now', 'car', NULL, NULL, false, 392, '{"baseCents": 800, "slotCents": 0, "distanceKm": 5.1, "extraStops": 0, "perKmCents": 80, "priceCents": 1208, "stopsCents": 0, "totalCents": 1208, "waivedCents": 0, "voucherCents": 0, "discountCents": 0, "distanceCents": 408, "emergencyCents": 0, "extraStopCents": 300, "rateCardVersion": "2027-01", "emergencyPercent": 0, "voucherLostCents": 0}', '[{"lat": 1.304, "lng": 103.8318, "line": "ION Orchard", "contactName": "Contact 0", "contactPhone": "+6581234500"}, {"lat": 1.3327, "lng": 103.8474, "line": "Toa Payoh Central", "contactName": "Contact 1", "contactPhone": "+6581234501"}]', '[{"line": "_u}FwsvxRa@lB{Co@IAiGiFkGgFiGiFiGgEkGgEiGgEoFgEoFgEoFgEoFgEoFgE_Iz@_Iz@_Iz@_Iz@_Iz@wGjCgCbA?GQkHOkHOkHQkHOkHgEgEgEgEgEgE?jH?jH?vBg@?", "metres": 5108, "seconds": 392}]', '2027-01-06 02:15:00+00'),
	('18990e72-9046-49bd-adcc-cc741392347a', '7468e0cd-2354-43de-b117-ea3fae93d94f', 'now', 'motorcycle', NULL, NULL, false, 392, '{"baseCents": 500, "slotCents": 0, "distanceKm": 5.1, "extraStops": 0, "perKmCents": 60, "priceCents": 806, "stopsCents": 0, "totalCents": 806, "waivedCents": 0, "voucherCents": 0, "discountCents": 0, "distanceCents": 306, "emergencyCents": 0, "extraStopCents": 300, "rateCardVersion": "2027-01", "emergencyPercent": 0, "voucherLostCents": 0}', '[{"lat": 1.304, "lng": 103.8318, "line": "ION Orchard", "contactName": "Contact 0", "contactPhone": "+6581234500"}, {"lat": 1.3327, "lng": 103.8474, "line": "Toa Payoh Central", "contactName": "Contact 1", "contactPhone": "+6581234501"}]', '[{"line": "_u}FwsvxRa@lB{Co@IAiGiFkGgFiGiFiGgEkGgEiGgEoFgEoFgEoFgEoFgEoFgE_Iz@_Iz@_Iz@_Iz@_Iz@wGjCgCbA?GQkHOkHOkHQkHOkHgEgEgEgEgEgE?jH?jH?vBg@?", "metres": 5108, "seconds": 392}]', '2027-01-06 02:15:00+00'),
	('a48ba05e-c9fa-4bf0-8edf-d44015af1c2d', '7468e0cd-2354-43de-b117-ea3fae93d94f', 'now', 'van', NULL, NULL, false, 568, '{"baseCents": 2500, "slotCents": 0, "distanceKm": 10, "extraStops": 0, "perKmCents": 150, "priceCents": 4000, "stopsCents": 0, "totalCents": 4000, "waivedCents": 0, "voucherCents": 0, "discountCents": 0, "distanceCents": 1500, "emergencyCents": 0, "extraStopCents": 300, "rateCardVersion": "2027-01", "emergencyPercent": 0, "voucherLostCents": 0}', '[{"lat": 1.3693, "lng": 103.8484, "line": "AMK Hub", "unit": "#01-05", "postalCode": "569933", "contactName": "Shop counter", "contactPhone": "+6581234500"}, {"lat": 1.3917, "lng": 103.8955, "line": "Sengkang MRT", "note": "Meet at Exit A", "contactName": "Sample recipient", "contactPhone": "+6581234501"}]', '[{"line": "cmjGo{yxRz@??qC?mDa@}I_@}Ia@}Ia@}I_@}Ia@}I_InA_InA_InA_InA{Et@cBX_IR_IR_IR_IR_IRaBHiEVkH^kH`@kH`@kH^kH`@gEiGgEkGgEiGgA_B_CiDgEkGgEiG?uI?wI?yH?[?wI?uI?uA?aG?uIMuIMwIMuIOwIMuIMwIMuIrAmIpAkIrAmIrAmIJm@hFbBvGvBvGvBvGvBvGvBfB\\\\aC`AkHf@kBRF", "metres": 9990, "seconds": 568}]', '2027-01-06 02:15:00+00');
INSERT INTO public.receipts OVERRIDING SYSTEM VALUE VALUES
	('a05ab47b-9c4e-4f66-a188-d90c258a7dee', 1, 'Hantar Demo', NULL, '2027-01-06 02:00:00+00'),
	('99f29898-bdc6-4d77-8e53-4a76ab6e720b', 2, 'Hantar Demo', NULL, '2027-01-06 02:00:00+00'),
	('a8fe48fc-f61d-499a-828e-b98e2b134dea', 3, 'Hantar Demo', NULL, '2027-01-06 02:00:00+00'),
	('3e2e6260-a0c4-41ef-bd50-22ffe683c9c2', 4, 'Hantar Demo', NULL, '2027-01-06 02:05:00+00'),
	('6aa29ef0-b72c-4754-a60a-1ac9be57439f', 5, 'Hantar Demo', NULL, '2027-01-06 02:05:00+00'),
	('787b342b-fa49-4607-b814-a6bb344eb6e6', 6, 'Hantar Demo', NULL, '2027-01-06 02:05:00+00');
INSERT INTO public.recipient_links VALUES
	('871d5e7d-bf35-494b-a552-30d826c1cc1b', 'gekngYMOJLFmxN5aoxDa6K_a7UpR5oPLOcEMagL3Kfk');
INSERT INTO public.referrals OVERRIDING SYSTEM VALUE VALUES
	('18d81a12-9a5a-4f71-94ac-882d08e9cf8e', 2, '3056a3ae-b294-409d-a6cf-ef5b63646750', '7468e0cd-2354-43de-b117-ea3fae93d94f', 'waiting', NULL, '[{"event": "joined", "notificationId": "4937ecd4-8ac6-4437-bbb6-b00128ff16e2"}]', '2027-01-06 02:00:00+00', NULL),
	('bfc03774-a175-48b7-8fd3-ba49407bd880', 1, '869e09ba-fcee-4c4b-bd9d-fa6abef48050', '7468e0cd-2354-43de-b117-ea3fae93d94f', 'rewarded', '99f29898-bdc6-4d77-8e53-4a76ab6e720b', '[{"event": "joined", "notificationId": "bab25eda-4d2a-43b4-a99a-a4fafe77aa60"}, {"event": "rewarded", "notificationId": "29eea81b-22aa-49ff-8f94-c41ab25564d5"}]', '2027-01-06 02:00:00+00', '2027-01-06 02:00:00+00');
INSERT INTO public.refunds OVERRIDING SYSTEM VALUE VALUES
	('d735b673-e700-4781-ae25-c0e6b6902f35', 1, '46e4a932-69bb-46d9-aa10-ccde9920cd93', 'done', 'cancelled', 806, NULL, 0, 'po_ad26830e2aa47ffd6cbbe7be3ea8e555', '2027-01-06 02:00:00+00');
INSERT INTO public.scratch_cards OVERRIDING SYSTEM VALUE VALUES
	('ead2a0d5-f4cc-4a10-8679-2d700457523f', 1, '7468e0cd-2354-43de-b117-ea3fae93d94f', 'a05ab47b-9c4e-4f66-a188-d90c258a7dee', 'points', 10, NULL, false, '2027-02-05 02:00:00+00'),
	('5db97f7c-5c5e-4f56-ac05-574c36525cec', 2, '869e09ba-fcee-4c4b-bd9d-fa6abef48050', '99f29898-bdc6-4d77-8e53-4a76ab6e720b', 'points', 10, NULL, false, '2027-02-05 02:00:00+00');
INSERT INTO public.sessions VALUES
	('bf4c7dd5-99a3-44af-b3f0-ee56caa3caa4', '7468e0cd-2354-43de-b117-ea3fae93d94f', 'pKPbr7-aN41-1Qc0QZs2WT0jpKGVO7eLCHIncH7qj_M', '2027-01-06 02:00:00+00'),
	('48528b0e-977f-4d3e-874a-2e6ee42ac90e', '869e09ba-fcee-4c4b-bd9d-fa6abef48050', 'cPlpV2y6zQPU6FJAoxcTMVBAmalzt2_fA9plz-NaT5g', '2027-01-06 02:00:00+00'),
	('67dfe013-29a7-4d06-8b98-521913116a7b', '3056a3ae-b294-409d-a6cf-ef5b63646750', '49t70R1JxV3ixCSppe__Www6mmxlWku1sOucWTgXdEo', '2027-01-06 02:00:00+00');
INSERT INTO public.stops VALUES
	('f9f68e70-65d1-47ad-aae8-c2970ce526ce', '3e2e6260-a0c4-41ef-bd50-22ffe683c9c2', 0, '{"lat": 1.304, "lng": 103.8318, "line": "ION Orchard", "contactName": "Contact 0", "contactPhone": "+6581234500"}', NULL, 'pending', NULL, NULL, NULL),
	('e160b1ab-a535-4640-8355-2021fd8150a4', '3e2e6260-a0c4-41ef-bd50-22ffe683c9c2', 1, '{"lat": 1.3327, "lng": 103.8474, "line": "Toa Payoh Central", "contactName": "Contact 1", "contactPhone": "+6581234501"}', '{"line": "_u}FwsvxRa@lB{Co@IAiGiFkGgFiGiFiGgEkGgEiGgEoFgEoFgEoFgEoFgEoFgE_Iz@_Iz@_Iz@_Iz@_Iz@wGjCgCbA?GQkHOkHOkHQkHOkHgEgEgEgEgEgE?jH?jH?vBg@?", "metres": 5108, "seconds": 392}', 'pending', NULL, NULL, NULL),
	('f6b0900b-6140-4668-8087-c82f059e08fa', 'a05ab47b-9c4e-4f66-a188-d90c258a7dee', 0, '{"lat": 1.304, "lng": 103.8318, "line": "ION Orchard", "contactName": "Contact 0", "contactPhone": "+6581234500"}', '{"line": "a_`G_|wxRpE{FvBbBnFfEhGfEjGfEhGfEhGhFjGfFhGhFH@zCn@`@mB", "metres": 1849, "seconds": 177}', 'done', '2027-01-06 02:00:00+00', NULL, NULL),
	('b99a40d5-352f-4e0c-94db-44291292ae6c', 'a05ab47b-9c4e-4f66-a188-d90c258a7dee', 1, '{"lat": 1.3327, "lng": 103.8474, "line": "Toa Payoh Central", "contactName": "Contact 1", "contactPhone": "+6581234501"}', '{"line": "_u}FwsvxRa@lB{Co@IAiGiFkGgFiGiFiGgEkGgEiGgEoFgEoFgEoFgEoFgEoFgE_Iz@_Iz@_Iz@_Iz@_Iz@wGjCgCbA?GQkHOkHOkHQkHOkHgEgEgEgEgEgE?jH?jH?vBg@?", "metres": 5108, "seconds": 392}', 'done', '2027-01-06 02:00:00+00', NULL, '/orders/a05ab47b-9c4e-4f66-a188-d90c258a7dee/stops/1/proof'),
	('871d5e7d-bf35-494b-a552-30d826c1cc1b', '6aa29ef0-b72c-4754-a60a-1ac9be57439f', 1, '{"lat": 1.3327, "lng": 103.8474, "line": "Toa Payoh Central", "contactName": "Contact 1", "contactPhone": "+6581234501"}', '{"line": "_u}FwsvxRa@lB{Co@IAiGiFkGgFiGiFiGgEkGgEiGgEoFgEoFgEoFgEoFgEoFgE_Iz@_Iz@_Iz@_Iz@_Iz@wGjCgCbA?GQkHOkHOkHQkHOkHgEgEgEgEgEgE?jH?jH?vBg@?", "metres": 5108, "seconds": 392}', 'pending', NULL, NULL, NULL),
	('33797eed-1af1-442c-8b59-e0532366de06', 'a05ab47b-9c4e-4f66-a188-d90c258a7dee', 2, '{"lat": 1.3507, "lng": 103.8722, "line": "NEX", "contactName": "Contact 2", "contactPhone": "+6581234502"}', '{"line": "khcGguyxRf@??wB?kH?kHsGcBqGcBsGcBqGcByFtCyFtCyFtCyFtCm@BCu@YeIWcIYeIWcIYeIWcIH}DDoCPkINmINmIPkINmIcG_DcG_DeDeB}Ay@cG_DcG_DsDvGWd@~@h@", "metres": 5105, "seconds": 371}', 'done', '2027-01-06 02:00:00+00', NULL, '/orders/a05ab47b-9c4e-4f66-a188-d90c258a7dee/stops/2/proof'),
	('cf9ec531-b7af-41df-beda-3ed4890cece6', '99f29898-bdc6-4d77-8e53-4a76ab6e720b', 0, '{"lat": 1.3692, "lng": 103.8484, "line": "AMK Hub", "contactName": "Contact 3", "contactPhone": "+6591234560"}', '{"line": "gxgGeyyxR?aEO?_I?_I?iFaAgFcAiFaAkHf@kHf@kHf@kHf@cBL?pCg@?", "metres": 1763, "seconds": 156}', 'done', '2027-01-06 02:00:00+00', NULL, NULL),
	('3ecd08ac-1134-4e33-b868-6e5c1f80de5f', '6aa29ef0-b72c-4754-a60a-1ac9be57439f', 0, '{"lat": 1.304, "lng": 103.8318, "line": "ION Orchard", "contactName": "Contact 0", "contactPhone": "+6581234500"}', '{"line": "a_`G_|wxRpE{FvBbBnFfEhGfEjGfEhGfEhGhFjGfFhGhFH@zCn@`@mB", "metres": 1849, "seconds": 177}', 'done', '2027-01-06 02:05:00+00', NULL, NULL),
	('e0b525f4-3d58-4961-af31-ab13d2ef33e2', '99f29898-bdc6-4d77-8e53-4a76ab6e720b', 1, '{"lat": 1.3526, "lng": 103.9449, "line": "Tampines Mall", "contactName": "Contact 4", "contactPhone": "+6591234561"}', '{"line": "oljGo{yxRf@??qCbBMjHg@jHg@jHg@jHg@jC_IjC_IjC_IjC_IjC_I\\{@lGz@jH`AjHbAjH`AjHcBjHcBjHcBjHcBjHcBjHcBvGoAvGoAvGoAvGoAvGoA~Hf@~Hf@~Hf@~Hf@~Hf@nA_InA_InA_IdAsGHk@nA_I~C_I~C_Iz@wBJWvAoD~C_I~C_ILuILwIDwBF}ENwILuILwILuIsBmI[kAyA_GsBmIsBmIuBkIsBmIaAkHcAkHaAkHS{Am@oEcAkHaAkHqByHqByHqByHsB{HqByHqByHqByHgAyHeAyHgAyHgA{HAKeAmHeAyHgAyHsBmIEKoB_IsBmIsBmIuBkIsBmIkD}GiD}GkD}GuAmC_If@_If@_If@WBgHb@_If@sGbBqGbB[HmCeK", "metres": 16669, "seconds": 939}', 'done', '2027-01-06 02:00:00+00', NULL, '/orders/99f29898-bdc6-4d77-8e53-4a76ab6e720b/stops/1/proof'),
	('256e6fcf-15ae-4eff-9eb6-2297db214db5', 'a8fe48fc-f61d-499a-828e-b98e2b134dea', 0, '{"lat": 1.304, "lng": 103.8318, "line": "ION Orchard", "contactName": "Contact 0", "contactPhone": "+6581234500"}', NULL, 'pending', NULL, NULL, NULL),
	('9ef01c98-1d6a-4316-b716-88fc3b8676cf', 'a8fe48fc-f61d-499a-828e-b98e2b134dea', 1, '{"lat": 1.3327, "lng": 103.8474, "line": "Toa Payoh Central", "contactName": "Contact 1", "contactPhone": "+6581234501"}', '{"line": "_u}FwsvxRa@lB{Co@IAiGiFkGgFiGiFiGgEkGgEiGgEoFgEoFgEoFgEoFgEoFgE_Iz@_Iz@_Iz@_Iz@_Iz@wGjCgCbA?GQkHOkHOkHQkHOkHgEgEgEgEgEgE?jH?jH?vBg@?", "metres": 5108, "seconds": 392}', 'pending', NULL, NULL, NULL),
	('0a604672-e632-43cc-a7ff-f4f69287d6d5', '787b342b-fa49-4607-b814-a6bb344eb6e6', 0, '{"lat": 1.304, "lng": 103.8318, "line": "ION Orchard", "contactName": "Contact 0", "contactPhone": "+6581234500"}', NULL, 'pending', NULL, NULL, NULL),
	('6460c2f2-a442-4985-8ca8-dd2b76bd114d', '787b342b-fa49-4607-b814-a6bb344eb6e6', 1, '{"lat": 1.3327, "lng": 103.8474, "line": "Toa Payoh Central", "contactName": "Contact 1", "contactPhone": "+6581234501"}', '{"line": "_u}FwsvxRa@lB{Co@IAiGiFkGgFiGiFiGgEkGgEiGgEoFgEoFgEoFgEoFgEoFgE_Iz@_Iz@_Iz@_Iz@_Iz@wGjCgCbA?GQkHOkHOkHQkHOkHgEgEgEgEgEgE?jH?jH?vBg@?", "metres": 5108, "seconds": 392}', 'pending', NULL, NULL, NULL),
	('d13cc489-99f1-453d-b1b8-85a68aa5491b', '4ee61735-8be3-45ce-954a-b172ad3eaad2', 0, '{"lat": 1.304, "lng": 103.8318, "line": "ION Orchard", "contactName": "Contact 0", "contactPhone": "+6581234500"}', NULL, 'pending', NULL, NULL, NULL),
	('894b316c-4a2e-4887-91f8-2be12fe6c8fb', '4ee61735-8be3-45ce-954a-b172ad3eaad2', 1, '{"lat": 1.3327, "lng": 103.8474, "line": "Toa Payoh Central", "contactName": "Contact 1", "contactPhone": "+6581234501"}', '{"line": "_u}FwsvxRa@lB{Co@IAiGiFkGgFiGiFiGgEkGgEiGgEoFgEoFgEoFgEoFgEoFgE_Iz@_Iz@_Iz@_Iz@_Iz@wGjCgCbA?GQkHOkHOkHQkHOkHgEgEgEgEgEgE?jH?jH?vBg@?", "metres": 5108, "seconds": 392}', 'pending', NULL, NULL, NULL);
INSERT INTO public.timers VALUES
	('birthday_bonus', '7468e0cd-2354-43de-b117-ea3fae93d94f', '2027-01-07 16:00:00+00', NULL, 0),
	('payment.deadline', 'a05ab47b-9c4e-4f66-a188-d90c258a7dee', '2027-01-06 02:15:00+00', NULL, 0),
	('quotes.sweep', '', '2027-01-06 03:00:00+00', NULL, 0),
	('forget_identity_hashes', '', '2027-01-06 03:00:00+00', NULL, 0),
	('payment.sweep_notices', '', '2027-01-06 03:00:00+00', NULL, 0),
	('search_end', 'a05ab47b-9c4e-4f66-a188-d90c258a7dee', '2027-01-06 02:10:00+00', NULL, 0),
	('payment.deadline', '99f29898-bdc6-4d77-8e53-4a76ab6e720b', '2027-01-06 02:15:00+00', NULL, 0),
	('search_end', '99f29898-bdc6-4d77-8e53-4a76ab6e720b', '2027-01-06 02:10:00+00', NULL, 0),
	('payment.deadline', 'a8fe48fc-f61d-499a-828e-b98e2b134dea', '2027-01-06 02:15:00+00', NULL, 0),
	('search_end', 'a8fe48fc-f61d-499a-828e-b98e2b134dea', '2027-01-06 02:10:00+00', NULL, 0),
	('payment.refund', 'd735b673-e700-4781-ae25-c0e6b6902f35', '2027-01-07 02:00:00+00', NULL, 0),
	('payment.statement', '', '2027-01-06 02:05:20+00', NULL, 0),
	('payment.deadline', '3e2e6260-a0c4-41ef-bd50-22ffe683c9c2', '2027-01-06 02:20:00+00', NULL, 0),
	('payment.reconcile', 'c1e19aae-8760-41cf-816b-779e69d188dd', '2027-01-06 02:05:20+00', NULL, 0),
	('search_start', '3e2e6260-a0c4-41ef-bd50-22ffe683c9c2', '2027-01-07 01:30:00+00', NULL, 0),
	('search_end', '3e2e6260-a0c4-41ef-bd50-22ffe683c9c2', '2027-01-07 01:40:00+00', NULL, 0),
	('payment.deadline', '6aa29ef0-b72c-4754-a60a-1ac9be57439f', '2027-01-06 02:20:00+00', NULL, 0),
	('payment.reconcile', 'da9706b5-f0df-4bfc-84c7-f6481cb99ad7', '2027-01-06 02:05:20+00', NULL, 0),
	('search_end', '6aa29ef0-b72c-4754-a60a-1ac9be57439f', '2027-01-06 02:15:00+00', NULL, 0),
	('payment.deadline', '787b342b-fa49-4607-b814-a6bb344eb6e6', '2027-01-06 02:20:00+00', NULL, 0),
	('payment.reconcile', '20598145-e4b6-4c18-a1a0-b0a826bbdd30', '2027-01-06 02:05:20+00', NULL, 0),
	('search_end', '787b342b-fa49-4607-b814-a6bb344eb6e6', '2027-01-06 02:15:00+00', NULL, 0),
	('payment.deadline', '4ee61735-8be3-45ce-954a-b172ad3eaad2', '2027-01-06 02:20:00+00', NULL, 0),
	('payment.reconcile', '4f6ac468-7297-43b6-a18c-2c2b965a7c08', '2027-01-06 02:05:20+00', NULL, 0),
	('sweep_sign_ins', '', '2027-01-06 03:05:00+00', NULL, 0);
INSERT INTO public.users VALUES
	('3056a3ae-b294-409d-a6cf-ef5b63646750', 'Mei O''Brien', 'mei@example.com', NULL, '$argon2id$v=19$m=19456,t=2,p=1$HCdZjW+/vZoc5vniACvjdw$2g2MZmtZCdU6rue/O69HixECmBG+Yjzgykb5mk3Mwqk', NULL, 0, 0, 'M3YPYN99', '7468e0cd-2354-43de-b117-ea3fae93d94f', '2027-01-06 02:00:00+00', NULL),
	('869e09ba-fcee-4c4b-bd9d-fa6abef48050', 'Ben Tan 陈', 'ben@example.com', NULL, '$argon2id$v=19$m=19456,t=2,p=1$oWrv0r4EmgNYyvv4P2aqRQ$Tpu1vvMQ5lc9xmaq/HhT5cPSc+Ex8DaNu5K4ydIt4LA', NULL, 350, 350, 'TWPTXUDP', '7468e0cd-2354-43de-b117-ea3fae93d94f', '2027-01-06 02:00:00+00', NULL),
	('7468e0cd-2354-43de-b117-ea3fae93d94f', 'Aisha Rahman', 'aisha@example.com', NULL, '$argon2id$v=19$m=19456,t=2,p=1$XTHEnbDBDWAZFHQnWudVVw$SvaB8rE6E3PkaqHynxSMcFTZ0mWck0EaOH+IKEDMpOU', '1990-01-08', 643, 943, 'CEXAEC3E', NULL, '2027-01-06 02:00:00+00', NULL),
	('39bf96a0-8dbd-47d6-95bc-9fb5686c5e98', '', NULL, NULL, NULL, NULL, 200, 200, 'JR73TH4U', NULL, '2027-01-06 02:05:00+00', '2027-01-06 02:05:00+00');
INSERT INTO public.vouchers OVERRIDING SYSTEM VALUE VALUES
	('1799b575-b320-4413-8892-4227dc76e599', 1, '7468e0cd-2354-43de-b117-ea3fae93d94f', 'voucher-300', 300, NULL, '2027-04-06 02:05:00+00', false);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 2, true);
SELECT pg_catalog.setval('public.celebrations_position_seq', 3, true);
SELECT pg_catalog.setval('public.messages_position_seq', 5, true);
SELECT pg_catalog.setval('public.notifications_position_seq', 29, true);
SELECT pg_catalog.setval('public.orders_position_seq', 7, true);
SELECT pg_catalog.setval('public.payments_position_seq', 7, true);
SELECT pg_catalog.setval('public.points_entries_position_seq', 7, true);
SELECT pg_catalog.setval('public.receipts_position_seq', 6, true);
SELECT pg_catalog.setval('public.referrals_position_seq', 2, true);
SELECT pg_catalog.setval('public.refunds_position_seq', 1, true);
SELECT pg_catalog.setval('public.scratch_cards_position_seq', 2, true);
SELECT pg_catalog.setval('public.shipments_position_seq', 1, false);
SELECT pg_catalog.setval('public.vouchers_position_seq', 1, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.addresses
    ADD CONSTRAINT addresses_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.celebrations
    ADD CONSTRAINT celebrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.drivers
    ADD CONSTRAINT drivers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.familiar_addresses
    ADD CONSTRAINT familiar_addresses_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.gateway_notices
    ADD CONSTRAINT gateway_notices_gateway_id_pk PRIMARY KEY (gateway, id);
ALTER TABLE ONLY public.identity_hashes
    ADD CONSTRAINT identity_hashes_user_id_hash_pk PRIMARY KEY (user_id, hash);
ALTER TABLE ONLY public.limit_counts
    ADD CONSTRAINT limit_counts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.markers
    ADD CONSTRAINT markers_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_once_unique UNIQUE (user_id, thread_id, sender_role, client_id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.next_birthday_bonuses
    ADD CONSTRAINT next_birthday_bonuses_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_quote_id_unique UNIQUE (quote_id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_charge_id_unique UNIQUE (charge_id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_qr_reference_unique UNIQUE (qr_reference);
ALTER TABLE ONLY public.phone_codes
    ADD CONSTRAINT phone_codes_pkey PRIMARY KEY (phone_hash);
ALTER TABLE ONLY public.points_entries
    ADD CONSTRAINT points_entries_cause_unique UNIQUE (user_id, cause_key);
ALTER TABLE ONLY public.points_entries
    ADD CONSTRAINT points_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.proofs
    ADD CONSTRAINT proofs_pkey PRIMARY KEY (stop_id);
ALTER TABLE ONLY public.quotes
    ADD CONSTRAINT quotes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.receipts
    ADD CONSTRAINT receipts_pkey PRIMARY KEY (order_id);
ALTER TABLE ONLY public.recipient_links
    ADD CONSTRAINT recipient_links_pkey PRIMARY KEY (stop_id);
ALTER TABLE ONLY public.recipient_links
    ADD CONSTRAINT recipient_links_token_unique UNIQUE (token);
ALTER TABLE ONLY public.referrals
    ADD CONSTRAINT referrals_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.referrals
    ADD CONSTRAINT referrals_referee_id_unique UNIQUE (referee_id);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_payment_id_request_key_unique UNIQUE (payment_id, request_key);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reset_links
    ADD CONSTRAINT reset_links_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.scratch_cards
    ADD CONSTRAINT scratch_cards_order_id_unique UNIQUE (order_id);
ALTER TABLE ONLY public.scratch_cards
    ADD CONSTRAINT scratch_cards_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_token_hash_unique UNIQUE (token_hash);
ALTER TABLE ONLY public.shipments
    ADD CONSTRAINT shipments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.stock_levels
    ADD CONSTRAINT stock_levels_pkey PRIMARY KEY (reward_id);
ALTER TABLE ONLY public.stops
    ADD CONSTRAINT stops_order_id_seq_unique UNIQUE (order_id, seq);
ALTER TABLE ONLY public.stops
    ADD CONSTRAINT stops_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.timers
    ADD CONSTRAINT timers_kind_key_pk PRIMARY KEY (kind, key);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_phone_unique UNIQUE (phone);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_referral_code_unique UNIQUE (referral_code);
ALTER TABLE ONLY public.vouchers
    ADD CONSTRAINT vouchers_pkey PRIMARY KEY (id);
CREATE INDEX addresses_user_id_index ON public.addresses USING btree (user_id);
CREATE INDEX celebrations_user_id_position_index ON public.celebrations USING btree (user_id, "position");
CREATE INDEX familiar_addresses_expires_at_index ON public.familiar_addresses USING btree (expires_at);
CREATE INDEX familiar_addresses_user_id_index ON public.familiar_addresses USING btree (user_id);
CREATE INDEX gateway_notices_received_at_index ON public.gateway_notices USING btree (received_at);
CREATE INDEX identity_hashes_hash_index ON public.identity_hashes USING btree (hash) WHERE (kept_until IS NOT NULL);
CREATE INDEX identity_hashes_kept_until_index ON public.identity_hashes USING btree (kept_until) WHERE (kept_until IS NOT NULL);
CREATE INDEX limit_counts_expires_at_index ON public.limit_counts USING btree (expires_at);
CREATE INDEX messages_inbox_index ON public.messages USING btree (recipient_role, "position") WHERE (NOT read);
CREATE INDEX messages_unread_index ON public.messages USING btree (user_id, thread_id) WHERE (NOT read);
CREATE INDEX messages_user_id_sent_at_index ON public.messages USING btree (user_id, sent_at);
CREATE INDEX messages_user_id_thread_id_position_index ON public.messages USING btree (user_id, thread_id, "position");
CREATE INDEX notifications_unread_index ON public.notifications USING btree (user_id) WHERE (NOT read);
CREATE INDEX notifications_user_id_position_index ON public.notifications USING btree (user_id, "position");
CREATE INDEX orders_held_index ON public.orders USING btree ("position") WHERE ((driver_id IS NOT NULL) AND (ended_at IS NULL));
CREATE INDEX orders_searching_index ON public.orders USING btree (matching_starts_at) WHERE (status = 'searching'::text);
CREATE INDEX orders_unfinished_index ON public.orders USING btree (user_id, "position") WHERE (ended_at IS NULL);
CREATE INDEX orders_user_id_position_index ON public.orders USING btree (user_id, "position");
CREATE INDEX payments_order_id_index ON public.payments USING btree (order_id);
CREATE INDEX payments_user_id_index ON public.payments USING btree (user_id);
CREATE INDEX phone_codes_expires_at_index ON public.phone_codes USING btree (expires_at);
CREATE INDEX points_entries_birthday_index ON public.points_entries USING btree (user_id) WHERE (reason = 'birthday'::text);
CREATE INDEX points_entries_user_id_position_index ON public.points_entries USING btree (user_id, "position");
CREATE INDEX quotes_expires_at_index ON public.quotes USING btree (expires_at);
CREATE INDEX quotes_user_id_index ON public.quotes USING btree (user_id);
CREATE INDEX referrals_referrer_id_position_index ON public.referrals USING btree (referrer_id, "position");
CREATE INDEX refunds_failed_index ON public.refunds USING btree ("position") WHERE (status = 'failed'::text);
CREATE INDEX reset_links_expires_at_index ON public.reset_links USING btree (expires_at);
CREATE INDEX reset_links_user_id_index ON public.reset_links USING btree (user_id);
CREATE INDEX scratch_cards_unscratched_index ON public.scratch_cards USING btree (user_id, "position") WHERE (revealed_at IS NULL);
CREATE INDEX sessions_used_at_index ON public.sessions USING btree (used_at);
CREATE INDEX sessions_user_id_index ON public.sessions USING btree (user_id);
CREATE INDEX shipments_pending_index ON public.shipments USING btree ("position") WHERE (status = 'pending'::text);
CREATE INDEX shipments_user_id_position_index ON public.shipments USING btree (user_id, "position");
CREATE INDEX timers_due_at_index ON public.timers USING btree (due_at) WHERE (due_at IS NOT NULL);
CREATE INDEX users_referred_by_index ON public.users USING btree (referred_by);
CREATE INDEX vouchers_user_id_position_index ON public.vouchers USING btree (user_id, "position");
ALTER TABLE ONLY public.addresses
    ADD CONSTRAINT addresses_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.celebrations
    ADD CONSTRAINT celebrations_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.familiar_addresses
    ADD CONSTRAINT familiar_addresses_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.identity_hashes
    ADD CONSTRAINT identity_hashes_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.next_birthday_bonuses
    ADD CONSTRAINT next_birthday_bonuses_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_driver_id_drivers_id_fk FOREIGN KEY (driver_id) REFERENCES public.drivers(id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_payment_id_payments_id_fk FOREIGN KEY (payment_id) REFERENCES public.payments(id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.points_entries
    ADD CONSTRAINT points_entries_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.proofs
    ADD CONSTRAINT proofs_stop_id_stops_id_fk FOREIGN KEY (stop_id) REFERENCES public.stops(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.quotes
    ADD CONSTRAINT quotes_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.recipient_links
    ADD CONSTRAINT recipient_links_stop_id_stops_id_fk FOREIGN KEY (stop_id) REFERENCES public.stops(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.referrals
    ADD CONSTRAINT referrals_referee_id_users_id_fk FOREIGN KEY (referee_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.referrals
    ADD CONSTRAINT referrals_referrer_id_users_id_fk FOREIGN KEY (referrer_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_payment_id_payments_id_fk FOREIGN KEY (payment_id) REFERENCES public.payments(id);
ALTER TABLE ONLY public.reset_links
    ADD CONSTRAINT reset_links_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.scratch_cards
    ADD CONSTRAINT scratch_cards_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.shipments
    ADD CONSTRAINT shipments_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.stops
    ADD CONSTRAINT stops_order_id_orders_id_fk FOREIGN KEY (order_id) REFERENCES public.orders(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_referred_by_users_id_fk FOREIGN KEY (referred_by) REFERENCES public.users(id);
ALTER TABLE ONLY public.vouchers
    ADD CONSTRAINT vouchers_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
