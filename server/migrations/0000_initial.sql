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
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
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
CREATE TABLE "demo_state" (
	"is_only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL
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
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_checks" ADD CONSTRAINT "history_checks_entered_by_users_id_fk" FOREIGN KEY ("entered_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_checks" ADD CONSTRAINT "history_checks_retracted_by_users_id_fk" FOREIGN KEY ("retracted_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "history_checks_vin_index" ON "history_checks" USING btree ("vin");--> statement-breakpoint
CREATE UNIQUE INDEX "history_checks_once" ON "history_checks" USING btree ("vin","content_hash") WHERE "history_checks"."retracted_at" is null;--> statement-breakpoint
CREATE INDEX "identity_sign_ins_user_id_index" ON "identity_sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "allowance_uses_bucket_freed_at_index" ON "allowance_uses" USING btree ("bucket","freed_at");