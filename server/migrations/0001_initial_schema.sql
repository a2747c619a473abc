CREATE TYPE "public"."application_status" AS ENUM('pending', 'accepted', 'rejected', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."attendance_mark" AS ENUM('present', 'absent', 'excused');--> statement-breakpoint
CREATE TYPE "public"."code_purpose" AS ENUM('signIn', 'emailVerification');--> statement-breakpoint
CREATE TYPE "public"."category" AS ENUM('sport', 'arts', 'education', 'other');--> statement-breakpoint
CREATE TYPE "public"."club_format" AS ENUM('group', 'individual', 'online', 'mixed');--> statement-breakpoint
CREATE TYPE "public"."coach_role" AS ENUM('owner', 'coach');--> statement-breakpoint
CREATE TYPE "public"."charge_status" AS ENUM('due', 'paid', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."charge_type" AS ENUM('manual', 'monthly', 'visit', 'pass', 'package', 'lesson', 'openingDebt');--> statement-breakpoint
CREATE TYPE "public"."payment_method" AS ENUM('cash', 'transfer', 'other');--> statement-breakpoint
CREATE TYPE "public"."group_type" AS ENUM('group', 'individual');--> statement-breakpoint
CREATE TYPE "public"."price_unit" AS ENUM('month', 'visit');--> statement-breakpoint
CREATE TYPE "public"."invitation_kind" AS ENUM('student', 'guardian', 'coach');--> statement-breakpoint
CREATE TYPE "public"."lesson_status" AS ENUM('planned', 'held', 'missed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."pay_mode" AS ENUM('upfront', 'perLesson');--> statement-breakpoint
CREATE TYPE "public"."billing_mode" AS ENUM('groupPrice', 'pass');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('active', 'paused', 'left');--> statement-breakpoint
CREATE TYPE "public"."payment_notice_status" AS ENUM('pending', 'confirmed', 'declined');--> statement-breakpoint
CREATE TYPE "public"."delivery_channel" AS ENUM('push', 'email');--> statement-breakpoint
CREATE TYPE "public"."device_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."notification_type" AS ENUM('application_received', 'application_accepted', 'application_rejected', 'vacancy_opened', 'member_left', 'student_claimed', 'club_deleted', 'session_cancelled', 'session_moved', 'session_restored', 'session_added', 'session_range_cancelled', 'group_schedule_changed', 'lesson_cancelled', 'lesson_moved', 'lesson_restored', 'charge_created', 'charge_due_tomorrow', 'charge_overdue', 'debt_reminder', 'payment_recorded', 'payment_reported', 'payment_declined', 'pass_visits_low', 'pass_expiring', 'progress_note_added', 'announcement_posted', 'absence_reported', 'absence_withdrawn');--> statement-breakpoint
CREATE TYPE "public"."place_type" AS ENUM('city', 'street');--> statement-breakpoint
CREATE TYPE "public"."session_status" AS ENUM('planned', 'held', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."user_language" AS ENUM('en', 'uk');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('student', 'parent', 'coach');--> statement-breakpoint
CREATE TABLE "announcements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "announcements_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"club_id" uuid NOT NULL,
	"group_id" uuid,
	"author_id" uuid,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "applications_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"club_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"participant_id" uuid NOT NULL,
	"desired_start" date NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"signature_id" uuid,
	"status" "application_status" DEFAULT 'pending' NOT NULL,
	"reject_reason" text,
	"membership_id" uuid,
	"decided_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attendance" (
	"session_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"mark" "attendance_mark" NOT NULL,
	"marked_by" uuid,
	"marked_at" timestamp (3) with time zone NOT NULL,
	"future_timestamps" timestamp (3) with time zone[] DEFAULT '{}' NOT NULL,
	"pass_id" uuid,
	CONSTRAINT "attendance_session_id_membership_id_pk" PRIMARY KEY("session_id","membership_id")
);
--> statement-breakpoint
CREATE TABLE "logins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"email" text NOT NULL,
	"purpose" "code_purpose" NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_time_codes_email_purpose_pk" PRIMARY KEY("email","purpose")
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"login_id" uuid NOT NULL,
	"predecessor_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calendar_subscriptions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "calendar_subscriptions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "club_coaches" (
	"club_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "coach_role" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "club_coaches_club_id_user_id_pk" PRIMARY KEY("club_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "club_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"sort_index" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "club_rules" (
	"club_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "club_rules_club_id_version_pk" PRIMARY KEY("club_id","version")
);
--> statement-breakpoint
CREATE TABLE "clubs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"categories" "category"[] DEFAULT '{}' NOT NULL,
	"activity_areas" text[] DEFAULT '{}' NOT NULL,
	"format" "club_format" DEFAULT 'group' NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"time_zone" text DEFAULT 'Europe/Kyiv' NOT NULL,
	"currency" text DEFAULT 'UAH' NOT NULL,
	"contact_phone" text,
	"payment_details" text DEFAULT '' NOT NULL,
	"rules_version" integer DEFAULT 1 NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "club_grid_cells" (
	"south" double precision NOT NULL,
	"west" double precision NOT NULL,
	"lat_sum" double precision NOT NULL,
	"lng_sum" double precision NOT NULL,
	"club_count" integer NOT NULL,
	CONSTRAINT "club_grid_cells_south_west_pk" PRIMARY KEY("south","west")
);
--> statement-breakpoint
CREATE TABLE "club_listings" (
	"club_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"mercator_point" "point" NOT NULL,
	"price_key" double precision NOT NULL,
	"price_rank" smallint NOT NULL,
	"age_min" smallint NOT NULL,
	"age_max" smallint NOT NULL,
	"club_age_min" smallint NOT NULL,
	"club_age_max" smallint NOT NULL,
	"search_vector" "tsvector" NOT NULL,
	"cover_photo_id" uuid,
	CONSTRAINT "club_listings_club_id_price_rank_pk" PRIMARY KEY("club_id","price_rank")
);
--> statement-breakpoint
CREATE TABLE "entered_contacts" (
	"participant_id" uuid NOT NULL,
	"club_id" uuid NOT NULL,
	"guardian_name" text,
	"guardian_phone" text,
	"guardian_email" text,
	CONSTRAINT "entered_contacts_participant_id_club_id_pk" PRIMARY KEY("participant_id","club_id")
);
--> statement-breakpoint
CREATE TABLE "billing_cursors" (
	"membership_id" uuid PRIMARY KEY NOT NULL,
	"next_month" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "charges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "charges_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"club_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"charge_type" charge_type NOT NULL,
	"description" text,
	"amount_minor" integer NOT NULL,
	"paid_minor" integer DEFAULT 0 NOT NULL,
	"due_date" date NOT NULL,
	"status" charge_status DEFAULT 'due' NOT NULL,
	"billing_month" date,
	"session_id" uuid,
	"pass_id" uuid,
	"package_id" uuid,
	"lesson_id" uuid,
	"batch_id" uuid,
	"is_waived" boolean DEFAULT false NOT NULL,
	"cancelled_by" uuid,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "charges_paid_range" CHECK ("charges"."paid_minor" between 0 and "charges"."amount_minor")
);
--> statement-breakpoint
CREATE TABLE "payment_allocations" (
	"payment_id" uuid NOT NULL,
	"charge_id" uuid NOT NULL,
	"amount_minor" integer NOT NULL,
	CONSTRAINT "payment_allocations_payment_id_charge_id_pk" PRIMARY KEY("payment_id","charge_id"),
	CONSTRAINT "payment_allocations_amount_positive" CHECK ("payment_allocations"."amount_minor" > 0)
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payments_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"club_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"amount_minor" integer NOT NULL,
	"payment_date" date NOT NULL,
	"method" "payment_method" NOT NULL,
	"recorded_by" uuid,
	"voided_at" timestamp (3) with time zone,
	"voided_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payments_amount_positive" CHECK ("payments"."amount_minor" > 0)
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"name" text NOT NULL,
	"group_type" "group_type" DEFAULT 'group' NOT NULL,
	"age_min" integer NOT NULL,
	"age_max" integer NOT NULL,
	"capacity" integer,
	"price_minor" integer NOT NULL,
	"price_unit" "price_unit" NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "groups_age_range" CHECK ("groups"."age_min" <= "groups"."age_max")
);
--> statement-breakpoint
CREATE TABLE "pass_types" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"name" text NOT NULL,
	"visits" integer,
	"valid_days" integer NOT NULL,
	"price_minor" integer NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "schedule_slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"weekday" integer NOT NULL,
	"start_time" text NOT NULL,
	"duration_min" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "holidays" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"group_id" uuid,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imported_memberships" (
	"membership_id" uuid PRIMARY KEY NOT NULL,
	"student_hash" text NOT NULL,
	"group_key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "invitation_kind" NOT NULL,
	"code_hash" text NOT NULL,
	"club_id" uuid,
	"participant_id" uuid,
	"created_by" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_codeHash_unique" UNIQUE("code_hash"),
	CONSTRAINT "invitations_club" CHECK (("invitations"."club_id" is null) = ("invitations"."kind" = 'guardian')),
	CONSTRAINT "invitations_participant" CHECK (("invitations"."participant_id" is null) = ("invitations"."kind" = 'coach'))
);
--> statement-breakpoint
CREATE TABLE "individual_lessons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"package_id" uuid NOT NULL,
	"date" date NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"original_starts_at" timestamp (3) with time zone,
	"duration_min" integer NOT NULL,
	"status" "lesson_status" DEFAULT 'planned' NOT NULL,
	"cancel_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "individual_packages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "individual_packages_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"club_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"lesson_count" integer NOT NULL,
	"price_minor" integer NOT NULL,
	"pay_mode" "pay_mode" NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "membership_periods" (
	"membership_id" uuid NOT NULL,
	"group_id" uuid,
	"status" "membership_status" NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	CONSTRAINT "membership_periods_membership_id_start_date_pk" PRIMARY KEY("membership_id","start_date"),
	CONSTRAINT "membership_periods_order" CHECK ("membership_periods"."start_date" < "membership_periods"."end_date")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"group_id" uuid,
	"participant_id" uuid NOT NULL,
	"join_date" date NOT NULL,
	"status" "membership_status" DEFAULT 'active' NOT NULL,
	"billing_mode" "billing_mode" DEFAULT 'groupPrice' NOT NULL,
	"personal_price_minor" integer,
	"signature_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "signatures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"participant_id" uuid NOT NULL,
	"signer_user_id" uuid NOT NULL,
	"rules_version" integer NOT NULL,
	"signature_png" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "absence_notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"session_id" uuid,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"reason" text DEFAULT '' NOT NULL,
	"reported_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"charge_id" uuid NOT NULL,
	"amount_minor" integer NOT NULL,
	"payment_date" date NOT NULL,
	"method" "payment_method" NOT NULL,
	"status" "payment_notice_status" DEFAULT 'pending' NOT NULL,
	"reported_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_clubs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"owner_user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"value" text PRIMARY KEY NOT NULL,
	"platform" "device_platform" NOT NULL,
	"login_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inbox_entries" (
	"notification_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "inbox_entries_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_deliveries" (
	"notification_id" uuid NOT NULL,
	"channel" "delivery_channel" NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notification_deliveries_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"is_daytime_only" boolean NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notification_deliveries_notification_id_channel_pk" PRIMARY KEY("notification_id","channel")
);
--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"schedule" boolean DEFAULT true NOT NULL,
	"payments" boolean DEFAULT true NOT NULL,
	"progress" boolean DEFAULT true NOT NULL,
	"announcements" boolean DEFAULT true NOT NULL,
	"enrollment" boolean DEFAULT true NOT NULL,
	"notices" boolean DEFAULT true NOT NULL,
	"urgent_email" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" "notification_type" NOT NULL,
	"subject_id" uuid NOT NULL,
	"club_id" uuid,
	"group_id" uuid,
	"participant_id" uuid,
	"membership_id" uuid,
	"values" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sent_reminders" (
	"club_id" uuid NOT NULL,
	"type" "notification_type" NOT NULL,
	"date" date NOT NULL,
	"subject_id" uuid NOT NULL,
	CONSTRAINT "sent_reminders_club_id_type_date_subject_id_pk" PRIMARY KEY("club_id","type","date","subject_id")
);
--> statement-breakpoint
CREATE TABLE "guardians" (
	"participant_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "guardians_participant_id_user_id_pk" PRIMARY KEY("participant_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "participants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_user_id" uuid,
	"name" text NOT NULL,
	"birth_date" date,
	"is_self" boolean DEFAULT false NOT NULL,
	"erased_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "passes_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"club_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"pass_type_id" uuid,
	"name" text,
	"visits" integer,
	"visits_left" integer,
	"valid_from" date NOT NULL,
	"valid_to" date NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "passes_visits_left" CHECK ("passes"."visits_left" between 0 and "passes"."visits")
);
--> statement-breakpoint
CREATE TABLE "place_words" (
	"word" text PRIMARY KEY NOT NULL,
	"deletion_variants" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "places_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"place_type" "place_type" NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"population" integer NOT NULL,
	"name_word_count" integer NOT NULL,
	"is_approximate" boolean NOT NULL,
	"search_vector" "tsvector" NOT NULL,
	"search_names" text NOT NULL,
	"search_city_names" text NOT NULL,
	"name" text NOT NULL,
	"name_en" text NOT NULL,
	"city" text NOT NULL,
	"region" text NOT NULL,
	"time_zone" text
);
--> statement-breakpoint
CREATE TABLE "progress_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "progress_notes_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"club_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "session_horizons" (
	"group_id" uuid PRIMARY KEY NOT NULL,
	"end_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"slot_id" uuid,
	"slot_date" date,
	"date" date NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"original_starts_at" timestamp (3) with time zone,
	"duration_min" integer NOT NULL,
	"status" "session_status" DEFAULT 'planned' NOT NULL,
	"cancel_reason" text,
	"holiday_id" uuid
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_verified_at" timestamp (3) with time zone,
	"password_hash" text,
	"display_name" text NOT NULL,
	"phone" text,
	"photo_id" uuid,
	"roles" "user_role"[] DEFAULT '{}' NOT NULL,
	"language" "user_language" DEFAULT 'uk' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_participant_id_participants_id_fk" FOREIGN KEY ("participant_id") REFERENCES "public"."participants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_signature_id_signatures_id_fk" FOREIGN KEY ("signature_id") REFERENCES "public"."signatures"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_marked_by_users_id_fk" FOREIGN KEY ("marked_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_pass_id_passes_id_fk" FOREIGN KEY ("pass_id") REFERENCES "public"."passes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logins" ADD CONSTRAINT "logins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_login_id_logins_id_fk" FOREIGN KEY ("login_id") REFERENCES "public"."logins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_subscriptions" ADD CONSTRAINT "calendar_subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_coaches" ADD CONSTRAINT "club_coaches_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_coaches" ADD CONSTRAINT "club_coaches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_photos" ADD CONSTRAINT "club_photos_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_rules" ADD CONSTRAINT "club_rules_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clubs" ADD CONSTRAINT "clubs_owner_user_id_users_id_fk" FOREIGN KEY ("owner_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_listings" ADD CONSTRAINT "club_listings_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entered_contacts" ADD CONSTRAINT "entered_contacts_participant_id_participants_id_fk" FOREIGN KEY ("participant_id") REFERENCES "public"."participants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entered_contacts" ADD CONSTRAINT "entered_contacts_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "billing_cursors" ADD CONSTRAINT "billing_cursors_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_pass_id_passes_id_fk" FOREIGN KEY ("pass_id") REFERENCES "public"."passes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_package_id_individual_packages_id_fk" FOREIGN KEY ("package_id") REFERENCES "public"."individual_packages"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_lesson_id_individual_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."individual_lessons"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_cancelled_by_users_id_fk" FOREIGN KEY ("cancelled_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_allocations" ADD CONSTRAINT "payment_allocations_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_allocations" ADD CONSTRAINT "payment_allocations_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_recorded_by_users_id_fk" FOREIGN KEY ("recorded_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_voided_by_users_id_fk" FOREIGN KEY ("voided_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pass_types" ADD CONSTRAINT "pass_types_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pass_types" ADD CONSTRAINT "pass_types_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_slots" ADD CONSTRAINT "schedule_slots_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holidays" ADD CONSTRAINT "holidays_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holidays" ADD CONSTRAINT "holidays_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_memberships" ADD CONSTRAINT "imported_memberships_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_participant_id_participants_id_fk" FOREIGN KEY ("participant_id") REFERENCES "public"."participants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "individual_lessons" ADD CONSTRAINT "individual_lessons_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "individual_lessons" ADD CONSTRAINT "individual_lessons_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "individual_lessons" ADD CONSTRAINT "individual_lessons_package_id_individual_packages_id_fk" FOREIGN KEY ("package_id") REFERENCES "public"."individual_packages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "individual_packages" ADD CONSTRAINT "individual_packages_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "individual_packages" ADD CONSTRAINT "individual_packages_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "individual_packages" ADD CONSTRAINT "individual_packages_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "membership_periods" ADD CONSTRAINT "membership_periods_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "membership_periods" ADD CONSTRAINT "membership_periods_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_participant_id_participants_id_fk" FOREIGN KEY ("participant_id") REFERENCES "public"."participants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_signature_id_signatures_id_fk" FOREIGN KEY ("signature_id") REFERENCES "public"."signatures"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_participant_id_participants_id_fk" FOREIGN KEY ("participant_id") REFERENCES "public"."participants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_signer_user_id_users_id_fk" FOREIGN KEY ("signer_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "absence_notices" ADD CONSTRAINT "absence_notices_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "absence_notices" ADD CONSTRAINT "absence_notices_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "absence_notices" ADD CONSTRAINT "absence_notices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "absence_notices" ADD CONSTRAINT "absence_notices_reported_by_users_id_fk" FOREIGN KEY ("reported_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_notices" ADD CONSTRAINT "payment_notices_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_notices" ADD CONSTRAINT "payment_notices_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_notices" ADD CONSTRAINT "payment_notices_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_notices" ADD CONSTRAINT "payment_notices_reported_by_users_id_fk" FOREIGN KEY ("reported_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_clubs" ADD CONSTRAINT "deleted_clubs_owner_user_id_users_id_fk" FOREIGN KEY ("owner_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_login_id_logins_id_fk" FOREIGN KEY ("login_id") REFERENCES "public"."logins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_entries" ADD CONSTRAINT "inbox_entries_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_entries" ADD CONSTRAINT "inbox_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_deliveries" ADD CONSTRAINT "notification_deliveries_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_reminders" ADD CONSTRAINT "sent_reminders_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guardians" ADD CONSTRAINT "guardians_participant_id_participants_id_fk" FOREIGN KEY ("participant_id") REFERENCES "public"."participants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guardians" ADD CONSTRAINT "guardians_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participants" ADD CONSTRAINT "participants_owner_user_id_users_id_fk" FOREIGN KEY ("owner_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_pass_type_id_pass_types_id_fk" FOREIGN KEY ("pass_type_id") REFERENCES "public"."pass_types"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_notes" ADD CONSTRAINT "progress_notes_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_notes" ADD CONSTRAINT "progress_notes_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_notes" ADD CONSTRAINT "progress_notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_horizons" ADD CONSTRAINT "session_horizons_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_slot_id_schedule_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."schedule_slots"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_holiday_id_holidays_id_fk" FOREIGN KEY ("holiday_id") REFERENCES "public"."holidays"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "announcements_club_idx" ON "announcements" USING btree ("club_id","sequence_number");--> statement-breakpoint
CREATE INDEX "announcements_group_idx" ON "announcements" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "announcements_author_idx" ON "announcements" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "applications_club_idx" ON "applications" USING btree ("club_id","status","sequence_number");--> statement-breakpoint
CREATE INDEX "applications_participant_idx" ON "applications" USING btree ("participant_id");--> statement-breakpoint
CREATE INDEX "applications_group_idx" ON "applications" USING btree ("group_id","status","sequence_number");--> statement-breakpoint
CREATE INDEX "applications_membership_idx" ON "applications" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "applications_signature_idx" ON "applications" USING btree ("signature_id");--> statement-breakpoint
CREATE UNIQUE INDEX "applications_pending_key" ON "applications" USING btree ("group_id","participant_id") WHERE "applications"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "attendance_membership_idx" ON "attendance" USING btree ("membership_id","session_id","mark");--> statement-breakpoint
CREATE INDEX "attendance_marked_by_idx" ON "attendance" USING btree ("marked_by") WHERE "attendance"."marked_by" is not null;--> statement-breakpoint
CREATE INDEX "attendance_pass_idx" ON "attendance" USING btree ("pass_id") WHERE "attendance"."pass_id" is not null;--> statement-breakpoint
CREATE INDEX "logins_user_idx" ON "logins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_login_idx" ON "refresh_tokens" USING btree ("login_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_expiry_idx" ON "refresh_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "club_coaches_user_idx" ON "club_coaches" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "club_photos_club_idx" ON "club_photos" USING btree ("club_id","sort_index");--> statement-breakpoint
CREATE INDEX "clubs_owner_idx" ON "clubs" USING btree ("owner_user_id");--> statement-breakpoint
CREATE INDEX "club_listings_distance_idx" ON "club_listings" USING gist ("mercator_point") WHERE "club_listings"."price_rank" = 0;--> statement-breakpoint
CREATE INDEX "club_listings_price_idx" ON "club_listings" USING btree ("price_key","club_id");--> statement-breakpoint
CREATE INDEX "club_listings_box_idx" ON "club_listings" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "club_listings_age_idx" ON "club_listings" USING btree ("age_min","age_max");--> statement-breakpoint
CREATE INDEX "club_listings_search_idx" ON "club_listings" USING gin ("search_vector") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "entered_contacts_club_idx" ON "entered_contacts" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "entered_contacts_email_idx" ON "entered_contacts" USING btree ("guardian_email") WHERE "entered_contacts"."guardian_email" is not null;--> statement-breakpoint
CREATE INDEX "charges_membership_idx" ON "charges" USING btree ("membership_id","status");--> statement-breakpoint
CREATE INDEX "charges_club_idx" ON "charges" USING btree ("club_id","status","due_date");--> statement-breakpoint
CREATE UNIQUE INDEX "charges_billing_month_key" ON "charges" USING btree ("membership_id","billing_month") WHERE "charges"."status" <> 'cancelled';--> statement-breakpoint
CREATE INDEX "charges_session_idx" ON "charges" USING btree ("session_id") WHERE "charges"."session_id" is not null;--> statement-breakpoint
CREATE INDEX "charges_pass_idx" ON "charges" USING btree ("pass_id") WHERE "charges"."pass_id" is not null;--> statement-breakpoint
CREATE INDEX "charges_package_idx" ON "charges" USING btree ("package_id") WHERE "charges"."package_id" is not null;--> statement-breakpoint
CREATE INDEX "charges_lesson_idx" ON "charges" USING btree ("lesson_id") WHERE "charges"."lesson_id" is not null;--> statement-breakpoint
CREATE INDEX "charges_batch_idx" ON "charges" USING btree ("batch_id") WHERE "charges"."batch_id" is not null;--> statement-breakpoint
CREATE INDEX "charges_created_by_idx" ON "charges" USING btree ("created_by") WHERE "charges"."created_by" is not null;--> statement-breakpoint
CREATE INDEX "charges_cancelled_by_idx" ON "charges" USING btree ("cancelled_by") WHERE "charges"."cancelled_by" is not null;--> statement-breakpoint
CREATE INDEX "payment_allocations_charge_idx" ON "payment_allocations" USING btree ("charge_id");--> statement-breakpoint
CREATE INDEX "payments_membership_idx" ON "payments" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "payments_recorded_by_idx" ON "payments" USING btree ("recorded_by") WHERE "payments"."recorded_by" is not null;--> statement-breakpoint
CREATE INDEX "payments_voided_by_idx" ON "payments" USING btree ("voided_by") WHERE "payments"."voided_by" is not null;--> statement-breakpoint
CREATE INDEX "payments_club_date_idx" ON "payments" USING btree ("club_id","payment_date");--> statement-breakpoint
CREATE INDEX "groups_club_idx" ON "groups" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "pass_types_club_idx" ON "pass_types" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "pass_types_group_idx" ON "pass_types" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "schedule_slots_group_idx" ON "schedule_slots" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "holidays_club_idx" ON "holidays" USING btree ("club_id","end_date");--> statement-breakpoint
CREATE INDEX "holidays_group_idx" ON "holidays" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "invitations_club_idx" ON "invitations" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "invitations_participant_idx" ON "invitations" USING btree ("participant_id");--> statement-breakpoint
CREATE INDEX "invitations_creator_idx" ON "invitations" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "individual_lessons_club_date_idx" ON "individual_lessons" USING btree ("club_id","date");--> statement-breakpoint
CREATE INDEX "individual_lessons_membership_date_idx" ON "individual_lessons" USING btree ("membership_id","date");--> statement-breakpoint
CREATE INDEX "individual_lessons_package_idx" ON "individual_lessons" USING btree ("package_id");--> statement-breakpoint
CREATE INDEX "individual_packages_club_idx" ON "individual_packages" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "individual_packages_created_by_idx" ON "individual_packages" USING btree ("created_by") WHERE "individual_packages"."created_by" is not null;--> statement-breakpoint
CREATE INDEX "individual_packages_membership_idx" ON "individual_packages" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "membership_periods_group_idx" ON "membership_periods" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "memberships_club_idx" ON "memberships" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "memberships_group_idx" ON "memberships" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "memberships_participant_idx" ON "memberships" USING btree ("participant_id");--> statement-breakpoint
CREATE INDEX "memberships_signature_idx" ON "memberships" USING btree ("signature_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_current_key" ON "memberships" USING btree ("group_id","participant_id") WHERE "memberships"."status" <> 'left';--> statement-breakpoint
CREATE INDEX "signatures_club_idx" ON "signatures" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "signatures_participant_idx" ON "signatures" USING btree ("participant_id");--> statement-breakpoint
CREATE INDEX "signatures_signer_idx" ON "signatures" USING btree ("signer_user_id");--> statement-breakpoint
CREATE INDEX "absence_notices_membership_idx" ON "absence_notices" USING btree ("membership_id","end_date");--> statement-breakpoint
CREATE INDEX "absence_notices_club_idx" ON "absence_notices" USING btree ("club_id","end_date");--> statement-breakpoint
CREATE INDEX "absence_notices_reported_by_idx" ON "absence_notices" USING btree ("reported_by");--> statement-breakpoint
CREATE INDEX "absence_notices_session_idx" ON "absence_notices" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "payment_notices_club_idx" ON "payment_notices" USING btree ("club_id","status");--> statement-breakpoint
CREATE INDEX "payment_notices_membership_idx" ON "payment_notices" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "payment_notices_reported_by_idx" ON "payment_notices" USING btree ("reported_by") WHERE "payment_notices"."reported_by" is not null;--> statement-breakpoint
CREATE INDEX "payment_notices_charge_idx" ON "payment_notices" USING btree ("charge_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payment_notices_pending_key" ON "payment_notices" USING btree ("charge_id") WHERE "payment_notices"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "deleted_clubs_owner_idx" ON "deleted_clubs" USING btree ("owner_user_id");--> statement-breakpoint
CREATE INDEX "device_tokens_login_idx" ON "device_tokens" USING btree ("login_id");--> statement-breakpoint
CREATE INDEX "inbox_entries_user_idx" ON "inbox_entries" USING btree ("user_id","sequence_number");--> statement-breakpoint
CREATE INDEX "inbox_entries_unread_idx" ON "inbox_entries" USING btree ("user_id") WHERE not "inbox_entries"."is_read";--> statement-breakpoint
CREATE INDEX "notification_deliveries_due_idx" ON "notification_deliveries" USING btree ("channel","next_attempt_at","sequence_number");--> statement-breakpoint
CREATE INDEX "notifications_user_idx" ON "notifications" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notifications_club_idx" ON "notifications" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "notifications_created_idx" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_pass_visits_low_key" ON "notifications" USING btree ("subject_id","user_id") WHERE "notifications"."type" = 'pass_visits_low';--> statement-breakpoint
CREATE INDEX "guardians_user_idx" ON "guardians" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "participants_owner_idx" ON "participants" USING btree ("owner_user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "participants_self_key" ON "participants" USING btree ("owner_user_id") WHERE "participants"."is_self";--> statement-breakpoint
CREATE INDEX "passes_club_idx" ON "passes" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "passes_pass_type_idx" ON "passes" USING btree ("pass_type_id") WHERE "passes"."pass_type_id" is not null;--> statement-breakpoint
CREATE INDEX "passes_created_by_idx" ON "passes" USING btree ("created_by") WHERE "passes"."created_by" is not null;--> statement-breakpoint
CREATE INDEX "passes_membership_idx" ON "passes" USING btree ("membership_id","valid_to");--> statement-breakpoint
CREATE INDEX "place_words_variants_idx" ON "place_words" USING gin ("deletion_variants") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "places_search_idx" ON "places" USING gin ("search_vector") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "places_city_population_idx" ON "places" USING btree ("population") WHERE "places"."place_type" = 'city';--> statement-breakpoint
CREATE INDEX "progress_notes_membership_idx" ON "progress_notes" USING btree ("membership_id","sequence_number");--> statement-breakpoint
CREATE INDEX "progress_notes_club_idx" ON "progress_notes" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "progress_notes_author_idx" ON "progress_notes" USING btree ("author_id") WHERE "progress_notes"."author_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_slot_date_key" ON "sessions" USING btree ("slot_id","slot_date");--> statement-breakpoint
CREATE INDEX "sessions_club_date_idx" ON "sessions" USING btree ("club_id","date");--> statement-breakpoint
CREATE INDEX "sessions_group_date_idx" ON "sessions" USING btree ("group_id","date","starts_at");--> statement-breakpoint
CREATE INDEX "sessions_holiday_idx" ON "sessions" USING btree ("holiday_id") WHERE "sessions"."holiday_id" is not null;