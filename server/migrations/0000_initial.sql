CREATE TYPE "public"."alert_channel" AS ENUM('push', 'email');--> statement-breakpoint
CREATE TYPE "public"."alert_kind" AS ENUM('expiry', 'offline');--> statement-breakpoint
CREATE TYPE "public"."check_result" AS ENUM('ok', 'failed', 'inconclusive');--> statement-breakpoint
CREATE TYPE "public"."invite_status" AS ENUM('pending', 'accepted', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."health" AS ENUM('unknown', 'online', 'offline');--> statement-breakpoint
CREATE TYPE "public"."plan" AS ENUM('free', 'pro', 'studio');--> statement-breakpoint
CREATE TYPE "public"."host" AS ENUM('matterport', 'realsee', 'iguide', 'cloudpano', 'other');--> statement-breakpoint
CREATE TYPE "public"."invoice_status" AS ENUM('none', 'to_invoice', 'invoiced', 'paid');--> statement-breakpoint
CREATE TYPE "public"."invoice_term" AS ENUM('current', 'next');--> statement-breakpoint
CREATE TYPE "public"."tour_source" AS ENUM('app', 'extension');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('owner', 'member');--> statement-breakpoint
CREATE TABLE "alert_recipients" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"channel" "alert_channel" NOT NULL,
	"push_token" text,
	"session_id" uuid,
	"is_enabled" boolean DEFAULT true NOT NULL,
	"lease_expires_at" timestamp (3) with time zone,
	"offline_hold_until" timestamp (3) with time zone,
	CONSTRAINT "alert_recipients_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "alerts_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"tour_id" uuid NOT NULL,
	"kind" "alert_kind" NOT NULL,
	"term_end_date" date,
	"lead_days" integer,
	"days_left" integer,
	"offline_since" timestamp (3) with time zone,
	"http_status" integer,
	"error" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_deliveries" (
	"recipient_id" uuid NOT NULL,
	"alert_id" uuid NOT NULL,
	CONSTRAINT "pending_deliveries_recipient_id_alert_id_pk" PRIMARY KEY("recipient_id","alert_id")
);
--> statement-breakpoint
CREATE TABLE "stored_push_alerts" (
	"recipient_id" uuid NOT NULL,
	"alert_id" uuid NOT NULL,
	"push_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "stored_push_alerts_recipient_id_alert_id_pk" PRIMARY KEY("recipient_id","alert_id")
);
--> statement-breakpoint
CREATE TABLE "unread_alerts" (
	"user_id" uuid NOT NULL,
	"alert_id" uuid NOT NULL,
	CONSTRAINT "unread_alerts_user_id_alert_id_pk" PRIMARY KEY("user_id","alert_id")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"transaction_id" text PRIMARY KEY NOT NULL,
	"studio_id" uuid NOT NULL,
	"purchased_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"studio_id" uuid NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "calendar_feeds_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"studio_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"company" text,
	"email" text,
	"phone" text,
	"notes" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "health_checks" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "health_checks_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"tour_id" uuid NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	"result" "check_result" NOT NULL,
	"http_status" integer,
	"error" text
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"studio_id" uuid NOT NULL,
	"email" text NOT NULL,
	"status" "invite_status" DEFAULT 'pending' NOT NULL,
	"is_email_sent" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "paired_browsers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"studio_id" uuid NOT NULL,
	"name" text NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "paired_browsers_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "pairing_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"studio_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pairing_codes_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "renewals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "renewals_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"tour_id" uuid NOT NULL,
	"previous_end" date NOT NULL,
	"new_end" date NOT NULL,
	"price" numeric,
	"currency" text NOT NULL,
	"invoice_status" "invoice_status" NOT NULL,
	"previous_invoice_status" "invoice_status" NOT NULL,
	"previous_invoice_term" "invoice_term" NOT NULL,
	"previous_term_end_set_on" date,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"rotated_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"refreshed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "studios" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"slug" text NOT NULL,
	"time_zone" text NOT NULL,
	"plan" "plan" DEFAULT 'free' NOT NULL,
	"plan_expires_at" timestamp (3) with time zone,
	"reminder_lead_days" integer[] DEFAULT '{30,7}' NOT NULL,
	"gallery_published" boolean DEFAULT false NOT NULL,
	"gallery_headline" text DEFAULT '' NOT NULL,
	"accent_hex" text DEFAULT '#274b46' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "studios_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "thumbnails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"studio_id" uuid NOT NULL,
	"large_image" "bytea" NOT NULL,
	"small_image" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tours" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "tours_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"studio_id" uuid NOT NULL,
	"url" text NOT NULL,
	"url_key_hash" text NOT NULL,
	"host" "host" NOT NULL,
	"host_name" text NOT NULL,
	"title" text NOT NULL,
	"is_title_pending" boolean DEFAULT false NOT NULL,
	"notes" text,
	"client_id" uuid,
	"term_end_date" date,
	"term_anchor_day" integer,
	"term_end_set_on" date,
	"term_months" integer,
	"renewal_price" numeric,
	"currency" text NOT NULL,
	"invoice_status" "invoice_status" DEFAULT 'none' NOT NULL,
	"invoice_term" "invoice_term" DEFAULT 'next' NOT NULL,
	"in_gallery" boolean DEFAULT false NOT NULL,
	"gallery_order" integer DEFAULT 0 NOT NULL,
	"source" "tour_source" DEFAULT 'app' NOT NULL,
	"is_archived" boolean DEFAULT false NOT NULL,
	"health" "health" DEFAULT 'unknown' NOT NULL,
	"last_checked_at" timestamp (3) with time zone,
	"consecutive_failures" integer DEFAULT 0 NOT NULL,
	"offline_since" timestamp (3) with time zone,
	"inconclusive_since" timestamp (3) with time zone,
	"is_soft404" boolean DEFAULT false NOT NULL,
	"accepted_page" jsonb,
	"suspect_page" jsonb,
	"next_check_at" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL,
	"thumbnail_id" uuid,
	"next_preview_at" timestamp (3) with time zone DEFAULT 'epoch',
	"preview_attempt_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"google_subject" text NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"studio_id" uuid,
	"role" "role",
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_google_subject_unique" UNIQUE("google_subject")
);
--> statement-breakpoint
ALTER TABLE "alert_recipients" ADD CONSTRAINT "alert_recipients_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_recipients" ADD CONSTRAINT "alert_recipients_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_deliveries" ADD CONSTRAINT "pending_deliveries_recipient_id_alert_recipients_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."alert_recipients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_deliveries" ADD CONSTRAINT "pending_deliveries_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stored_push_alerts" ADD CONSTRAINT "stored_push_alerts_recipient_id_alert_recipients_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."alert_recipients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stored_push_alerts" ADD CONSTRAINT "stored_push_alerts_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unread_alerts" ADD CONSTRAINT "unread_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unread_alerts" ADD CONSTRAINT "unread_alerts_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "health_checks" ADD CONSTRAINT "health_checks_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paired_browsers" ADD CONSTRAINT "paired_browsers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paired_browsers" ADD CONSTRAINT "paired_browsers_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairing_codes" ADD CONSTRAINT "pairing_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairing_codes" ADD CONSTRAINT "pairing_codes_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "renewals" ADD CONSTRAINT "renewals_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "renewals" ADD CONSTRAINT "renewals_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thumbnails" ADD CONSTRAINT "thumbnails_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tours" ADD CONSTRAINT "tours_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tours" ADD CONSTRAINT "tours_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tours" ADD CONSTRAINT "tours_thumbnail_id_thumbnails_id_fk" FOREIGN KEY ("thumbnail_id") REFERENCES "public"."thumbnails"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "alert_recipients_email_unique" ON "alert_recipients" USING btree ("user_id") WHERE channel = 'email';--> statement-breakpoint
CREATE INDEX "alert_recipients_user_id_index" ON "alert_recipients" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alert_recipients_session_id_index" ON "alert_recipients" USING btree ("session_id");--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_tour_id_term_end_date_lead_days_index" ON "alerts" USING btree ("tour_id","term_end_date","lead_days");--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_tour_id_offline_since_index" ON "alerts" USING btree ("tour_id","offline_since");--> statement-breakpoint
CREATE INDEX "alerts_studio_id_sequence_number_index" ON "alerts" USING btree ("studio_id","sequence_number");--> statement-breakpoint
CREATE INDEX "pending_deliveries_alert_id_index" ON "pending_deliveries" USING btree ("alert_id");--> statement-breakpoint
CREATE INDEX "stored_push_alerts_alert_id_index" ON "stored_push_alerts" USING btree ("alert_id");--> statement-breakpoint
CREATE INDEX "unread_alerts_alert_id_index" ON "unread_alerts" USING btree ("alert_id");--> statement-breakpoint
CREATE INDEX "purchases_studio_id_index" ON "purchases" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "calendar_feeds_studio_id_index" ON "calendar_feeds" USING btree ("studio_id");--> statement-breakpoint
CREATE UNIQUE INDEX "clients_studio_id_name_key_index" ON "clients" USING btree ("studio_id","name_key");--> statement-breakpoint
CREATE INDEX "health_checks_tour_id_id_index" ON "health_checks" USING btree ("tour_id","id");--> statement-breakpoint
CREATE INDEX "invites_studio_id_index" ON "invites" USING btree ("studio_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invites_email_studio_id_index" ON "invites" USING btree ("email","studio_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "paired_browsers_studio_id_index" ON "paired_browsers" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "paired_browsers_user_id_index" ON "paired_browsers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "renewals_tour_id_sequence_number_index" ON "renewals" USING btree ("tour_id","sequence_number");--> statement-breakpoint
CREATE INDEX "renewals_created_by_index" ON "renewals" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "thumbnails_studio_id_index" ON "thumbnails" USING btree ("studio_id");--> statement-breakpoint
CREATE UNIQUE INDEX "tours_studio_id_url_key_hash_index" ON "tours" USING btree ("studio_id","url_key_hash");--> statement-breakpoint
CREATE INDEX "tours_studio_id_sequence_number_index" ON "tours" USING btree ("studio_id","sequence_number");--> statement-breakpoint
CREATE INDEX "tours_client_id_index" ON "tours" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "tours_term_end_date_index" ON "tours" USING btree ("term_end_date");--> statement-breakpoint
CREATE INDEX "tours_next_check_at_index" ON "tours" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "tours_next_preview_at_index" ON "tours" USING btree ("next_preview_at") WHERE (thumbnail_id is null or is_title_pending);--> statement-breakpoint
CREATE INDEX "tours_thumbnail_id_index" ON "tours" USING btree ("thumbnail_id");--> statement-breakpoint
CREATE INDEX "users_studio_id_index" ON "users" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "users_email_index" ON "users" USING btree ("email");