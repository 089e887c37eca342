CREATE TABLE "bids" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"lot_id" uuid NOT NULL,
	"user_id" uuid,
	"amount_rub" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "bids_one_an_amount" UNIQUE("lot_id","amount_rub")
);
--> statement-breakpoint
CREATE TABLE "lots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"car_id" uuid NOT NULL,
	"start_rub" integer NOT NULL,
	"step_rub" integer NOT NULL,
	"current_rub" integer NOT NULL,
	"bid_count" integer DEFAULT 0 NOT NULL,
	"leader_id" uuid,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"outcome" text,
	"version" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"spent_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"phone" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"wrong_guesses" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text,
	"name" text,
	"city" text,
	"role" text DEFAULT 'client' NOT NULL,
	"gov_verified" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"erase_again_at" timestamp (3) with time zone,
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"dealership_id" uuid NOT NULL,
	"car_ref" uuid NOT NULL,
	"car_title" text NOT NULL,
	"service_job_id" uuid,
	"slot_start" timestamp (3) with time zone NOT NULL,
	"slot_end" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"english_name" text,
	"from_price_rub" integer NOT NULL,
	"duration_min" integer NOT NULL,
	"position" integer NOT NULL,
	"offered" boolean NOT NULL,
	CONSTRAINT "service_jobs_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "cars" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"trim" text NOT NULL,
	"year" integer NOT NULL,
	"mileage_km" integer NOT NULL,
	"price_rub" integer NOT NULL,
	"body" text NOT NULL,
	"fuel" text NOT NULL,
	"transmission" text NOT NULL,
	"drive" text,
	"colour" text,
	"city" text NOT NULL,
	"dealership_id" uuid NOT NULL,
	"photos" text[] NOT NULL,
	"vin" text,
	"loan_available" boolean NOT NULL,
	"status" text NOT NULL,
	"listed" boolean NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"hold_kind" text,
	"hold_id" uuid,
	"sold_at" timestamp (3) with time zone,
	"sold_price_rub" integer,
	"feed" text,
	"import_key" text,
	CONSTRAINT "cars_vin_unique" UNIQUE("vin"),
	CONSTRAINT "cars_hold_has_holder" CHECK (("cars"."hold_kind" is null) = ("cars"."hold_id" is null)),
	CONSTRAINT "cars_hold_fits_status" CHECK ("cars"."hold_kind" is null or "cars"."status" = case "cars"."hold_kind" when 'lot' then 'available' else 'reserved' end)
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"from_expert" boolean NOT NULL,
	"text" text NOT NULL,
	"image_url" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"topic" text NOT NULL,
	"status" text NOT NULL,
	"status_since" timestamp (3) with time zone NOT NULL,
	"message_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dealerships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"city" text NOT NULL,
	"address" text NOT NULL,
	"phone" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"time_zone" text NOT NULL,
	"opens_hour" integer NOT NULL,
	"closes_hour" integer NOT NULL,
	"services" text[] NOT NULL,
	CONSTRAINT "dealerships_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "demo_lot_cars" (
	"car_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "demo_state" (
	"is_only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "faq_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"english_title" text,
	"english_body" text,
	"order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "owned_cars" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"year" integer NOT NULL,
	"mileage_km" integer NOT NULL,
	"vin" text,
	"plate" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "history_checks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"vin" text NOT NULL,
	"source" text NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	"answers" jsonb NOT NULL,
	"content_hash" text NOT NULL,
	"entered_at" timestamp (3) with time zone NOT NULL,
	"entered_by" uuid,
	"retracted_at" timestamp (3) with time zone,
	"retracted_by" uuid
);
--> statement-breakpoint
CREATE TABLE "history_digests" (
	"vin" text PRIMARY KEY NOT NULL,
	"active_risks" text[] NOT NULL,
	"accidents_clear" boolean NOT NULL,
	"concerns" text[] NOT NULL,
	"highest_mileage_km" integer,
	"legal_fresh_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "identity_sign_ins" (
	"state" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"subject_id" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"proof_hash" text,
	"outcome" text,
	"sealed_person" "bytea",
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "identity_sign_ins_proofHash_unique" UNIQUE("proof_hash")
);
--> statement-breakpoint
CREATE TABLE "lender_programmes" (
	"slug" text PRIMARY KEY NOT NULL,
	"bank" text NOT NULL,
	"bank_details" text,
	"rate_pct" numeric(6, 3) NOT NULL,
	"required_cost_pct" numeric(6, 3) NOT NULL,
	"min_down_payment_pct" numeric(6, 3),
	"min_term_months" integer,
	"max_term_months" integer,
	"min_amount_rub" integer,
	"max_amount_rub" integer,
	"max_car_age_years" integer,
	"min_age" integer,
	"max_age" integer,
	"employments" text[],
	"max_debt_burden_pct" numeric(6, 3),
	"active" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "loan_contracts" (
	"number" text PRIMARY KEY NOT NULL,
	"loan_id" uuid NOT NULL,
	"sealed_pdf" "bytea" NOT NULL,
	"terms" jsonb NOT NULL,
	"history" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "loan_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "loan_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"loan_id" uuid NOT NULL,
	"type" text NOT NULL,
	"reason" text,
	"staff_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "loan_applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" integer GENERATED ALWAYS AS IDENTITY (sequence name "loan_applications_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"car_id" uuid NOT NULL,
	"dealership_id" uuid NOT NULL,
	"car" jsonb NOT NULL,
	"status" text NOT NULL,
	"reason" text,
	"sealed_dossier" "bytea",
	"person_hash" text,
	"answers" jsonb,
	"previous_answers" jsonb,
	"offers" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"nearest_terms" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"committed_rub" bigint DEFAULT 0 NOT NULL,
	"selected_offer_id" uuid,
	"contract" jsonb,
	"contracts_made" integer DEFAULT 0 NOT NULL,
	"code_hash" text,
	"code_expires_at" timestamp (3) with time zone,
	"code_resend_at" timestamp (3) with time zone,
	"code_resends" integer DEFAULT 0 NOT NULL,
	"sms_attempts" integer DEFAULT 0 NOT NULL,
	"handover_status" text,
	"handover_decided_at" timestamp (3) with time zone,
	"handover_note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"lapses_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"erased" boolean DEFAULT false NOT NULL,
	CONSTRAINT "loans_ended" CHECK ((status in ('signed', 'expired')) = (ended_at is not null)),
	CONSTRAINT "loans_handover_follows_signing" CHECK ((status = 'signed') = (handover_status is not null)),
	CONSTRAINT "loans_attempts" CHECK (sms_attempts <= 3)
);
--> statement-breakpoint
CREATE TABLE "muted_topics" (
	"user_id" uuid NOT NULL,
	"topic" text NOT NULL,
	CONSTRAINT "muted_topics_user_id_topic_pk" PRIMARY KEY("user_id","topic")
);
--> statement-breakpoint
CREATE TABLE "pushes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"full" "bytea" NOT NULL,
	"thumb" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "allowance_uses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"bucket" text NOT NULL,
	"freed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotent_writes" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"sealed_reply" "bytea",
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotent_writes_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"is_only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	"key_ids" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reference_additions" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "reference_additions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"data" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "restaurants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"source_key" text NOT NULL,
	"name" text NOT NULL,
	"english_name" text,
	"kind" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"address" text,
	"nearest_parking_m" integer,
	"attribution" text,
	CONSTRAINT "restaurants_sourceKey_unique" UNIQUE("source_key")
);
--> statement-breakpoint
CREATE TABLE "tows" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"address" text,
	"car_id" uuid,
	"car_title" text,
	"plate" text,
	"problem" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "car_arrivals" (
	"number" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "car_arrivals_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"car_ids" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_searches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"filters" jsonb NOT NULL,
	"sort" text NOT NULL,
	"alerts_on" boolean NOT NULL,
	"seen_arrival" bigint NOT NULL,
	"last_notified_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sale_offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sell_request_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount_rub" integer NOT NULL,
	"valid_until" timestamp (3) with time zone NOT NULL,
	"answer" text
);
--> statement-breakpoint
CREATE TABLE "sell_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"owned_car_id" uuid,
	"answers" jsonb NOT NULL,
	"condition" integer NOT NULL,
	"estimate_min_rub" integer,
	"estimate_max_rub" integer,
	"sales_count" integer NOT NULL,
	"stage" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "bids" ADD CONSTRAINT "bids_lot_id_lots_id_fk" FOREIGN KEY ("lot_id") REFERENCES "public"."lots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bids" ADD CONSTRAINT "bids_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lots" ADD CONSTRAINT "lots_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lots" ADD CONSTRAINT "lots_leader_id_users_id_fk" FOREIGN KEY ("leader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_service_job_id_service_jobs_id_fk" FOREIGN KEY ("service_job_id") REFERENCES "public"."service_jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cars" ADD CONSTRAINT "cars_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_thread_id_chat_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."chat_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "demo_lot_cars" ADD CONSTRAINT "demo_lot_cars_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "owned_cars" ADD CONSTRAINT "owned_cars_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_checks" ADD CONSTRAINT "history_checks_entered_by_users_id_fk" FOREIGN KEY ("entered_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_checks" ADD CONSTRAINT "history_checks_retracted_by_users_id_fk" FOREIGN KEY ("retracted_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loan_contracts" ADD CONSTRAINT "loan_contracts_loan_id_loan_applications_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loan_applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loan_events" ADD CONSTRAINT "loan_events_loan_id_loan_applications_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loan_applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loan_events" ADD CONSTRAINT "loan_events_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loan_applications" ADD CONSTRAINT "loan_applications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loan_applications" ADD CONSTRAINT "loan_applications_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loan_applications" ADD CONSTRAINT "loan_applications_dealership_id_dealerships_id_fk" FOREIGN KEY ("dealership_id") REFERENCES "public"."dealerships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_topics" ADD CONSTRAINT "muted_topics_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tows" ADD CONSTRAINT "tows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tows" ADD CONSTRAINT "tows_car_id_owned_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."owned_cars"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_searches" ADD CONSTRAINT "saved_searches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_offers" ADD CONSTRAINT "sale_offers_sell_request_id_sell_requests_id_fk" FOREIGN KEY ("sell_request_id") REFERENCES "public"."sell_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sell_requests" ADD CONSTRAINT "sell_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sell_requests" ADD CONSTRAINT "sell_requests_owned_car_id_owned_cars_id_fk" FOREIGN KEY ("owned_car_id") REFERENCES "public"."owned_cars"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bids_user_id_lot_id_index" ON "bids" USING btree ("user_id","lot_id");--> statement-breakpoint
CREATE UNIQUE INDEX "lots_one_a_car" ON "lots" USING btree ("car_id") WHERE (outcome is null or outcome = 'won');--> statement-breakpoint
CREATE INDEX "lots_leader_id_index" ON "lots" USING btree ("leader_id") WHERE (outcome is null or outcome = 'won');--> statement-breakpoint
CREATE INDEX "lots_ends_at_index" ON "lots" USING btree ("ends_at") WHERE (outcome is null or outcome = 'won');--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_erase_again_at_index" ON "users" USING btree ("erase_again_at") WHERE "users"."erase_again_at" is not null;--> statement-breakpoint
CREATE INDEX "bookings_user_id_index" ON "bookings" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "bookings_car_ref_index" ON "bookings" USING btree ("car_ref");--> statement-breakpoint
CREATE INDEX "bookings_dealership_id_slot_start_index" ON "bookings" USING btree ("dealership_id","slot_start");--> statement-breakpoint
CREATE INDEX "bookings_status_slot_end_index" ON "bookings" USING btree ("status","slot_end");--> statement-breakpoint
CREATE UNIQUE INDEX "cars_import_key" ON "cars" USING btree ("import_key") WHERE "cars"."import_key" is not null;--> statement-breakpoint
CREATE INDEX "cars_sales" ON "cars" USING btree ("make","model","year") WHERE "cars"."sold_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "chat_messages_thread_id_number_index" ON "chat_messages" USING btree ("thread_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "chat_messages_sender_id_client_id_index" ON "chat_messages" USING btree ("sender_id","client_id");--> statement-breakpoint
CREATE UNIQUE INDEX "chat_threads_user_id_topic_index" ON "chat_threads" USING btree ("user_id","topic");--> statement-breakpoint
CREATE INDEX "chat_threads_status_status_since_id_index" ON "chat_threads" USING btree ("status","status_since","id");--> statement-breakpoint
CREATE INDEX "owned_cars_user_id_index" ON "owned_cars" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "history_checks_vin_index" ON "history_checks" USING btree ("vin");--> statement-breakpoint
CREATE UNIQUE INDEX "history_checks_once" ON "history_checks" USING btree ("vin","content_hash") WHERE "history_checks"."retracted_at" is null;--> statement-breakpoint
CREATE INDEX "identity_sign_ins_user_id_index" ON "identity_sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "loan_contracts_loan_id_index" ON "loan_contracts" USING btree ("loan_id");--> statement-breakpoint
CREATE INDEX "loan_events_loan_id_index" ON "loan_events" USING btree ("loan_id");--> statement-breakpoint
CREATE INDEX "loan_applications_user_id_index" ON "loan_applications" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "loan_applications_person_hash_index" ON "loan_applications" USING btree ("person_hash");--> statement-breakpoint
CREATE INDEX "loans_lapsing" ON "loan_applications" USING btree ("lapses_at") WHERE ended_at is null;--> statement-breakpoint
CREATE INDEX "loans_to_erase" ON "loan_applications" USING btree ("ended_at") WHERE status = 'expired' and not erased;--> statement-breakpoint
CREATE UNIQUE INDEX "loans_one_open_a_buyer_and_car" ON "loan_applications" USING btree ("car_id","user_id") WHERE ended_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "loans_one_handover_a_car" ON "loan_applications" USING btree ("car_id") WHERE handover_status = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "loans_one_handover_an_account" ON "loan_applications" USING btree ("user_id") WHERE handover_status = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "loans_one_handover_a_person" ON "loan_applications" USING btree ("person_hash") WHERE handover_status = 'pending';--> statement-breakpoint
CREATE INDEX "pushes_user_id_created_at_index" ON "pushes" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "photos_owner_id_index" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "allowance_uses_bucket_freed_at_index" ON "allowance_uses" USING btree ("bucket","freed_at");--> statement-breakpoint
CREATE INDEX "restaurants_lat_index" ON "restaurants" USING btree ("lat");--> statement-breakpoint
CREATE INDEX "tows_user_id_created_at_index" ON "tows" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "tows_car_id_index" ON "tows" USING btree ("car_id");--> statement-breakpoint
CREATE INDEX "tows_status_updated_at_index" ON "tows" USING btree ("status","updated_at");--> statement-breakpoint
CREATE UNIQUE INDEX "tows_one_awaited_a_user" ON "tows" USING btree ("user_id") WHERE "tows"."status" in ('new', 'assigned');--> statement-breakpoint
CREATE INDEX "saved_searches_user_id_index" ON "saved_searches" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sale_offers_sell_request_id_index" ON "sale_offers" USING btree ("sell_request_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sale_offers_one_accepted" ON "sale_offers" USING btree ("sell_request_id") WHERE "sale_offers"."answer" = 'accepted';--> statement-breakpoint
CREATE INDEX "sell_requests_user_id_index" ON "sell_requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sell_requests_owned_car_id_index" ON "sell_requests" USING btree ("owned_car_id");--> statement-breakpoint
CREATE INDEX "sell_requests_stage_created_at_index" ON "sell_requests" USING btree ("stage","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "sell_requests_one_a_car" ON "sell_requests" USING btree ("owned_car_id") WHERE "sell_requests"."stage" <> 'closed';