CREATE TYPE "public"."booking_end_reason" AS ENUM('candidate_cancelled', 'late_cancellation', 'released', 'office_cancelled', 'no_show', 'no_clock_in');--> statement-breakpoint
CREATE TYPE "public"."clock_event_type" AS ENUM('clock_in', 'clock_out');--> statement-breakpoint
CREATE TYPE "public"."country" AS ENUM('CA', 'US');--> statement-breakpoint
CREATE TYPE "public"."currency" AS ENUM('CAD', 'USD');--> statement-breakpoint
CREATE TYPE "public"."profession" AS ENUM('hygienist', 'assistant', 'front_office', 'associate_dentist', 'efda');--> statement-breakpoint
CREATE TYPE "public"."credential_status" AS ENUM('pending', 'verified', 'rejected', 'expired');--> statement-breakpoint
CREATE TYPE "public"."credential_type" AS ENUM('license', 'cpr');--> statement-breakpoint
CREATE TYPE "public"."application_status" AS ENUM('applied', 'shortlisted', 'rejected', 'hired', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."job_schedule" AS ENUM('full_time', 'part_time');--> statement-breakpoint
CREATE TYPE "public"."job_status" AS ENUM('open', 'closed');--> statement-breakpoint
CREATE TYPE "public"."salary_period" AS ENUM('hour', 'year');--> statement-breakpoint
CREATE TYPE "public"."distance_unit" AS ENUM('km', 'mi');--> statement-breakpoint
CREATE TYPE "public"."parking" AS ENUM('free', 'paid', 'street', 'none');--> statement-breakpoint
CREATE TYPE "public"."payment_method" AS ENUM('direct_deposit', 'transfer', 'check', 'payroll');--> statement-breakpoint
CREATE TYPE "public"."payment_timing" AS ENUM('same_day', 'within_week', 'within_two_weeks', 'within_month');--> statement-breakpoint
CREATE TYPE "public"."cancel_reason" AS ENUM('office', 'unfilled', 'no_show', 'no_clock_in');--> statement-breakpoint
CREATE TYPE "public"."shift_status" AS ENUM('open', 'filled', 'in_progress', 'completed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."report_subject_type" AS ENUM('shift', 'job', 'office', 'candidate', 'conversation');--> statement-breakpoint
CREATE TYPE "public"."support_ticket_status" AS ENUM('open', 'answered', 'released', 'declined', 'expired');--> statement-breakpoint
CREATE TYPE "public"."support_ticket_type" AS ENUM('late_cancellation', 'report', 'contact');--> statement-breakpoint
CREATE TYPE "public"."dispute_cause" AS ENUM('office', 'booking_ended', 'changed_after_approval');--> statement-breakpoint
CREATE TYPE "public"."time_entry_status" AS ENUM('open', 'submitted', 'approved', 'disputed', 'resolved');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('en', 'fr');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('candidate', 'office', 'coordinator');--> statement-breakpoint
CREATE TABLE "daily_alert_counts" (
	"candidate_id" uuid PRIMARY KEY NOT NULL,
	"local_date" date NOT NULL,
	"alert_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"action" text NOT NULL,
	"actor_user_id" uuid,
	"subject_user_id" uuid,
	"record_id" uuid,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "availability_blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"candidate_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"note" text,
	"broadcast" boolean NOT NULL,
	"series_id" uuid,
	"profession" "profession" NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_blocks" (
	"candidate_id" uuid NOT NULL,
	"office_id" uuid NOT NULL,
	"blocked_by" "role" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "user_blocks_candidate_id_office_id_blocked_by_pk" PRIMARY KEY("candidate_id","office_id","blocked_by")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shift_id" uuid NOT NULL,
	"candidate_id" uuid,
	"office_id" uuid NOT NULL,
	"profession" "profession" NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"break_minutes" integer NOT NULL,
	"hourly_rate_cents" integer NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"end_reason" "booking_end_reason"
);
--> statement-breakpoint
CREATE TABLE "clock_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"booking_id" uuid NOT NULL,
	"candidate_id" uuid NOT NULL,
	"type" "clock_event_type" NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"raw_occurred_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credential_files" (
	"key" text PRIMARY KEY NOT NULL,
	"credential_id" uuid,
	"upload_hash" text NOT NULL,
	"reserved_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "credentials" (
	"id" uuid PRIMARY KEY NOT NULL,
	"candidate_id" uuid NOT NULL,
	"type" "credential_type" NOT NULL,
	"profession" "profession" NOT NULL,
	"region" text NOT NULL,
	"number" text NOT NULL,
	"expires_on" date NOT NULL,
	"file_key" text NOT NULL,
	"mime_type" text NOT NULL,
	"page_count" integer DEFAULT 1 NOT NULL,
	"status" "credential_status" DEFAULT 'pending' NOT NULL,
	"reject_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reviewed_at" timestamp (3) with time zone,
	"reminded_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "favorites" (
	"office_id" uuid NOT NULL,
	"candidate_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "favorites_office_id_candidate_id_pk" PRIMARY KEY("office_id","candidate_id")
);
--> statement-breakpoint
CREATE TABLE "shift_skips" (
	"candidate_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shift_skips_candidate_id_shift_id_pk" PRIMARY KEY("candidate_id","shift_id")
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"job_id" uuid NOT NULL,
	"candidate_id" uuid NOT NULL,
	"status" "application_status" DEFAULT 'applied' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"office_id" uuid NOT NULL,
	"title" text NOT NULL,
	"profession" "profession" NOT NULL,
	"salary_min_cents" integer NOT NULL,
	"salary_max_cents" integer NOT NULL,
	"salary_period" "salary_period" NOT NULL,
	"currency" "currency" NOT NULL,
	"schedule" "job_schedule" NOT NULL,
	"description" text NOT NULL,
	"status" "job_status" DEFAULT 'open' NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"booking_id" uuid NOT NULL,
	"sender_user_id" uuid NOT NULL,
	"recipient_user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"text" jsonb NOT NULL,
	"link" text NOT NULL,
	"deduplication_key" text,
	"subject_user_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"attempted_at" timestamp (3) with time zone,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "candidate_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"first_name" text NOT NULL,
	"last_name" text NOT NULL,
	"profession" "profession" NOT NULL,
	"country" "country" NOT NULL,
	"region" text NOT NULL,
	"city" text NOT NULL,
	"postal_code" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"timezone" text NOT NULL,
	"radius" integer NOT NULL,
	"radius_unit" "distance_unit" NOT NULL,
	"travel_area" "box" GENERATED ALWAYS AS (box(point(lng - degrees(asin(sin((radius * CASE radius_unit WHEN 'km' THEN 1000 ELSE 1609.344::float8 END) / 6371008.8) / cos(radians(lat)))), lat - degrees((radius * CASE radius_unit WHEN 'km' THEN 1000 ELSE 1609.344::float8 END) / 6371008.8)), point(lng + degrees(asin(sin((radius * CASE radius_unit WHEN 'km' THEN 1000 ELSE 1609.344::float8 END) / 6371008.8) / cos(radians(lat)))), lat + degrees((radius * CASE radius_unit WHEN 'km' THEN 1000 ELSE 1609.344::float8 END) / 6371008.8)))) STORED,
	"alerts_on" boolean DEFAULT true NOT NULL,
	"broadcast_on" boolean DEFAULT false NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL,
	"phone" text,
	"years_of_experience" integer,
	"software" text[] DEFAULT '{}' NOT NULL,
	"introduction" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_user_id" uuid,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"city" text NOT NULL,
	"region" text NOT NULL,
	"country" "country" NOT NULL,
	"postal_code" text NOT NULL,
	"contact_phone" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"coordinates_confirmed" boolean DEFAULT false NOT NULL,
	"timezone" text NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL,
	"software" text,
	"parking" "parking",
	"dress_code" text,
	"minutes_per_patient" integer,
	"payment_method" "payment_method",
	"payment_timing" "payment_timing",
	CONSTRAINT "offices_owner_unique" UNIQUE("owner_user_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"hit_count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"posting_id" uuid NOT NULL,
	"office_id" uuid NOT NULL,
	"profession" "profession" NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"weekday" integer NOT NULL,
	"break_minutes" integer NOT NULL,
	"hourly_rate_cents" integer NOT NULL,
	"currency" "currency" NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"status" "shift_status" DEFAULT 'open' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"candidate_id" uuid,
	"offered_to_id" uuid,
	"declined_by_id" uuid,
	"private_until" timestamp (3) with time zone,
	"fan_out_id" uuid NOT NULL,
	"alerted_at" timestamp (3) with time zone,
	"alerted_count" integer DEFAULT 0 NOT NULL,
	"cancel_reason" "cancel_reason",
	"cancelled_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" "support_ticket_type" NOT NULL,
	"status" "support_ticket_status" DEFAULT 'open' NOT NULL,
	"message" text NOT NULL,
	"booking_id" uuid,
	"subject_type" "report_subject_type",
	"subject_id" uuid,
	"subject_user_id" uuid,
	"subject_shift_id" uuid,
	"answer" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "time_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"candidate_id" uuid,
	"office_id" uuid NOT NULL,
	"shift_starts_at" timestamp (3) with time zone NOT NULL,
	"status" time_entry_status NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"clock_in_at" timestamp (3) with time zone NOT NULL,
	"clock_out_at" timestamp (3) with time zone,
	"break_minutes" integer NOT NULL,
	"worked_minutes" integer,
	"pay_cents" integer,
	"in_lat" double precision,
	"in_lng" double precision,
	"out_lat" double precision,
	"out_lng" double precision,
	"in_distance_meters" double precision,
	"out_distance_meters" double precision,
	"coordinates_confirmed" boolean DEFAULT true NOT NULL,
	"flags" text[] DEFAULT '{}' NOT NULL,
	"reason" text,
	"clock_out_reason" text,
	"original_clock_in_at" timestamp (3) with time zone,
	"original_clock_out_at" timestamp (3) with time zone,
	"original_break_minutes" integer,
	"edit_reason" text,
	"submitted_at" timestamp (3) with time zone,
	"approved_at" timestamp (3) with time zone,
	"is_auto_approved" boolean DEFAULT false NOT NULL,
	"disputed_at" timestamp (3) with time zone,
	"dispute_cause" "dispute_cause",
	"dispute_reason" text,
	"dispute_reply" text,
	"resolved_at" timestamp (3) with time zone,
	"resolution_note" text,
	CONSTRAINT "time_entries_booking_unique" UNIQUE("booking_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"push_token" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" uuid DEFAULT gen_random_uuid() NOT NULL,
	"role" "role" NOT NULL,
	"email" text NOT NULL,
	"language" "language" DEFAULT 'en' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"suspension_reason" text,
	"deletion_requested_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "daily_alert_counts" ADD CONSTRAINT "daily_alert_counts_candidate_id_candidate_profiles_user_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."candidate_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_actor_user_id_users_id_fk" FOREIGN KEY ("actor_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_subject_user_id_users_id_fk" FOREIGN KEY ("subject_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availability_blocks" ADD CONSTRAINT "availability_blocks_candidate_id_candidate_profiles_user_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."candidate_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_blocks" ADD CONSTRAINT "user_blocks_candidate_id_candidate_profiles_user_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."candidate_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_blocks" ADD CONSTRAINT "user_blocks_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_candidate_id_candidate_profiles_user_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."candidate_profiles"("user_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clock_events" ADD CONSTRAINT "clock_events_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clock_events" ADD CONSTRAINT "clock_events_candidate_id_candidate_profiles_user_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."candidate_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credential_files" ADD CONSTRAINT "credential_files_credential_id_credentials_id_fk" FOREIGN KEY ("credential_id") REFERENCES "public"."credentials"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_candidate_id_candidate_profiles_user_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."candidate_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_candidate_id_candidate_profiles_user_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."candidate_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_skips" ADD CONSTRAINT "shift_skips_candidate_id_candidate_profiles_user_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."candidate_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_skips" ADD CONSTRAINT "shift_skips_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_candidate_id_candidate_profiles_user_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."candidate_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_user_id_users_id_fk" FOREIGN KEY ("sender_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_recipient_user_id_users_id_fk" FOREIGN KEY ("recipient_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_subject_user_id_users_id_fk" FOREIGN KEY ("subject_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "candidate_profiles" ADD CONSTRAINT "candidate_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offices" ADD CONSTRAINT "offices_owner_user_id_users_id_fk" FOREIGN KEY ("owner_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_candidate_id_candidate_profiles_user_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."candidate_profiles"("user_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_offered_to_id_candidate_profiles_user_id_fk" FOREIGN KEY ("offered_to_id") REFERENCES "public"."candidate_profiles"("user_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_declined_by_id_candidate_profiles_user_id_fk" FOREIGN KEY ("declined_by_id") REFERENCES "public"."candidate_profiles"("user_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_tickets" ADD CONSTRAINT "support_tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_tickets" ADD CONSTRAINT "support_tickets_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_tickets" ADD CONSTRAINT "support_tickets_subject_user_id_users_id_fk" FOREIGN KEY ("subject_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_tickets" ADD CONSTRAINT "support_tickets_subject_shift_id_shifts_id_fk" FOREIGN KEY ("subject_shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_candidate_id_candidate_profiles_user_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."candidate_profiles"("user_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_events_time_index" ON "audit_events" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "audit_events_subject_index" ON "audit_events" USING btree ("subject_user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "audit_events_actor_index" ON "audit_events" USING btree ("actor_user_id");--> statement-breakpoint
CREATE INDEX "audit_events_record_index" ON "audit_events" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "availability_blocks_search_index" ON "availability_blocks" USING btree ("profession","starts_at","id","lat","lng","ends_at") WHERE broadcast;--> statement-breakpoint
CREATE INDEX "availability_blocks_candidate_index" ON "availability_blocks" USING btree ("candidate_id","starts_at");--> statement-breakpoint
CREATE INDEX "availability_blocks_end_index" ON "availability_blocks" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "user_blocks_office_index" ON "user_blocks" USING btree ("office_id");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_active_index" ON "bookings" USING btree ("shift_id") WHERE ended_at IS NULL;--> statement-breakpoint
CREATE INDEX "bookings_shift_index" ON "bookings" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "bookings_candidate_index" ON "bookings" USING btree ("candidate_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "bookings_office_index" ON "bookings" USING btree ("office_id","candidate_id");--> statement-breakpoint
CREATE INDEX "clock_events_candidate_index" ON "clock_events" USING btree ("candidate_id");--> statement-breakpoint
CREATE INDEX "credential_files_credential_index" ON "credential_files" USING btree ("credential_id");--> statement-breakpoint
CREATE INDEX "credentials_candidate_index" ON "credentials" USING btree ("candidate_id");--> statement-breakpoint
CREATE INDEX "credentials_queue_index" ON "credentials" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "credentials_reminder_index" ON "credentials" USING btree ("expires_on") WHERE status = 'verified' AND reminded_at IS NULL;--> statement-breakpoint
CREATE INDEX "credentials_expiry_index" ON "credentials" USING btree ("status","expires_on");--> statement-breakpoint
CREATE INDEX "favorites_candidate_index" ON "favorites" USING btree ("candidate_id");--> statement-breakpoint
CREATE INDEX "shift_skips_shift_index" ON "shift_skips" USING btree ("shift_id");--> statement-breakpoint
CREATE UNIQUE INDEX "applications_job_candidate_index" ON "applications" USING btree ("job_id","candidate_id");--> statement-breakpoint
CREATE INDEX "applications_candidate_index" ON "applications" USING btree ("candidate_id","created_at","id");--> statement-breakpoint
CREATE INDEX "jobs_feed_index" ON "jobs" USING btree ("profession","created_at","id","lat","lng") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "jobs_office_index" ON "jobs" USING btree ("office_id","created_at","id");--> statement-breakpoint
CREATE INDEX "messages_booking_index" ON "messages" USING btree ("booking_id","created_at","id");--> statement-breakpoint
CREATE INDEX "messages_sender_index" ON "messages" USING btree ("sender_user_id");--> statement-breakpoint
CREATE INDEX "messages_recipient_index" ON "messages" USING btree ("recipient_user_id");--> statement-breakpoint
CREATE INDEX "messages_unread_index" ON "messages" USING btree ("recipient_user_id","booking_id") WHERE read_at IS NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_deduplication_index" ON "notifications" USING btree ("deduplication_key","user_id");--> statement-breakpoint
CREATE INDEX "notifications_inbox_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unattempted_index" ON "notifications" USING btree ((type = 'match_alert'),"created_at") WHERE attempted_at IS NULL;--> statement-breakpoint
CREATE INDEX "notifications_match_alert_index" ON "notifications" USING btree ("created_at") WHERE type = 'match_alert';--> statement-breakpoint
CREATE INDEX "notifications_subject_index" ON "notifications" USING btree ("subject_user_id") WHERE subject_user_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX "shifts_feed_index" ON "shifts" USING btree ("profession","starts_at","id","lat","lng") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "shifts_office_index" ON "shifts" USING btree ("office_id","status","starts_at","id");--> statement-breakpoint
CREATE INDEX "shifts_office_start_index" ON "shifts" USING btree ("office_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "shifts_office_created_index" ON "shifts" USING btree ("office_id","created_at");--> statement-breakpoint
CREATE INDEX "shifts_rate_guidance_index" ON "shifts" USING btree ("profession","currency","lat","lng","starts_at","office_id","hourly_rate_cents") WHERE status IN ('filled', 'in_progress', 'completed');--> statement-breakpoint
CREATE INDEX "shifts_posting_index" ON "shifts" USING btree ("posting_id");--> statement-breakpoint
CREATE INDEX "shifts_unfinished_index" ON "shifts" USING btree ("status","starts_at") WHERE status IN ('open', 'filled', 'in_progress');--> statement-breakpoint
CREATE INDEX "shifts_unalerted_index" ON "shifts" USING btree ("fan_out_id") WHERE status = 'open' AND alerted_at IS NULL;--> statement-breakpoint
CREATE INDEX "shifts_private_index" ON "shifts" USING btree ("private_until") WHERE status = 'open' AND private_until IS NOT NULL;--> statement-breakpoint
CREATE INDEX "shifts_candidate_index" ON "shifts" USING btree ("candidate_id","starts_at") WHERE candidate_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX "shifts_offered_index" ON "shifts" USING btree ("offered_to_id") WHERE offered_to_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX "shifts_declined_index" ON "shifts" USING btree ("declined_by_id") WHERE declined_by_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX "support_tickets_open_index" ON "support_tickets" USING btree ("created_at","id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "support_tickets_user_index" ON "support_tickets" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "support_tickets_booking_index" ON "support_tickets" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "support_tickets_subject_index" ON "support_tickets" USING btree ("subject_user_id");--> statement-breakpoint
CREATE INDEX "time_entries_office_index" ON "time_entries" USING btree ("office_id","shift_starts_at","id");--> statement-breakpoint
CREATE INDEX "time_entries_office_status_index" ON "time_entries" USING btree ("office_id","status","shift_starts_at","id");--> statement-breakpoint
CREATE INDEX "time_entries_candidate_index" ON "time_entries" USING btree ("candidate_id","shift_starts_at","id");--> statement-breakpoint
CREATE INDEX "time_entries_status_index" ON "time_entries" USING btree ("status","shift_starts_at","id");--> statement-breakpoint
CREATE INDEX "time_entries_submitted_index" ON "time_entries" USING btree ("submitted_at") WHERE status = 'submitted';--> statement-breakpoint
CREATE INDEX "time_entries_open_index" ON "time_entries" USING btree ("shift_starts_at") WHERE clock_out_at IS NULL;--> statement-breakpoint
CREATE INDEX "time_entries_disputed_index" ON "time_entries" USING btree ("disputed_at","id") WHERE status = 'disputed';--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_push_token_index" ON "sessions" USING hash ("push_token");--> statement-breakpoint
CREATE INDEX "sessions_expiry_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_creation_index" ON "users" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "users_email_search_index" ON "users" USING gin ("email" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_deletion_index" ON "users" USING btree ("deletion_requested_at","id") WHERE deletion_requested_at IS NOT NULL;