CREATE TABLE "password_resets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "platform_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"code_challenge" text NOT NULL,
	"identity" jsonb NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "platform_identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"encrypted_grant" text,
	CONSTRAINT "platform_identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "platform_nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "course_contributions" (
	"user_id" uuid NOT NULL,
	"race_id" text NOT NULL,
	"race_date" date NOT NULL,
	CONSTRAINT "course_contributions_user_id_race_id_race_date_pk" PRIMARY KEY("user_id","race_id","race_date")
);
--> statement-breakpoint
CREATE TABLE "course_corrections" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "course_corrections_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"race_id" text NOT NULL,
	"race_date" date NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"kind" text NOT NULL,
	"start_dist_m" integer NOT NULL,
	"end_dist_m" integer NOT NULL,
	"run_count" integer NOT NULL,
	"observed_count" integer NOT NULL,
	"points" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "course_observations" (
	"race_id" text NOT NULL,
	"race_date" date NOT NULL,
	"dist_m" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"run_count" integer NOT NULL,
	"walking_count" integer NOT NULL,
	CONSTRAINT "course_observations_race_id_race_date_dist_m_lat_lon_pk" PRIMARY KEY("race_id","race_date","dist_m","lat","lon")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_user_id" uuid NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_user_id_pk" PRIMARY KEY("user_id","blocked_user_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"user_id" uuid NOT NULL,
	"code" text NOT NULL,
	"share_id" uuid NOT NULL,
	"spot_dist_m" double precision,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "follows_user_id_code_pk" PRIMARY KEY("user_id","code")
);
--> statement-breakpoint
CREATE TABLE "live_positions" (
	"run_id" uuid PRIMARY KEY NOT NULL,
	"t" double precision NOT NULL,
	"received_at_ms" double precision NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"distance_m" double precision NOT NULL,
	"pace_sec_per_km" double precision,
	"elapsed_sec" double precision NOT NULL,
	"is_stopped" boolean DEFAULT false NOT NULL,
	"is_off_course" boolean DEFAULT false NOT NULL,
	"stats" jsonb,
	"is_final" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"race_id" text,
	"code" text NOT NULL,
	"sharing_since" timestamp (3) with time zone,
	"run_id" uuid,
	"run_phase" text,
	"access_ends_at" timestamp (3) with time zone,
	"revision" integer DEFAULT 0 NOT NULL,
	"last_message_seq" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "shares_code_unique" UNIQUE("code"),
	CONSTRAINT "shares_runId_unique" UNIQUE("run_id"),
	CONSTRAINT "shares_owner_unique" UNIQUE NULLS NOT DISTINCT("user_id","race_id")
);
--> statement-breakpoint
CREATE TABLE "spectator_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"share_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"run_id" uuid,
	"sender_id" uuid NOT NULL,
	"sender_name" text NOT NULL,
	"is_from_squad" boolean NOT NULL,
	"text" text,
	"emoji" text,
	"pinned_dist_m" double precision,
	"created_at" timestamp (3) with time zone NOT NULL,
	"delivered_at" timestamp (3) with time zone,
	"spoken_at" timestamp (3) with time zone,
	CONSTRAINT "spectator_messages_cursor_unique" UNIQUE("share_id","seq")
);
--> statement-breakpoint
CREATE TABLE "squad_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"race_id" text NOT NULL,
	"sharing" boolean NOT NULL,
	"pinned_member_ids" uuid[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "squad_links_member_unique" UNIQUE("user_id","race_id")
);
--> statement-breakpoint
CREATE TABLE "landmarks" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"fact" text NOT NULL,
	"notability" smallint NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "nearby_imports" (
	"file_name" text PRIMARY KEY NOT NULL,
	"content_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "neighborhoods" (
	"id" integer PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"west" double precision NOT NULL,
	"south" double precision NOT NULL,
	"east" double precision NOT NULL,
	"north" double precision NOT NULL,
	"boundary" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profile_races" (
	"user_id" uuid NOT NULL,
	"race_id" text NOT NULL,
	"added_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"goal_time_sec" integer,
	"bib" text,
	"pacing_strategy" text DEFAULT 'even' NOT NULL,
	"wave_starts_at" timestamp (3) with time zone,
	"run_walk" jsonb,
	"aid_stations" jsonb,
	CONSTRAINT "profile_races_user_id_race_id_pk" PRIMARY KEY("user_id","race_id")
);
--> statement-breakpoint
CREATE TABLE "race_routes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"race_id" text NOT NULL,
	"owner_id" uuid,
	"route" jsonb NOT NULL,
	"version" text NOT NULL,
	"thumbnail" jsonb NOT NULL,
	"source_hash" text,
	CONSTRAINT "race_routes_raceId_ownerId_unique" UNIQUE NULLS NOT DISTINCT("race_id","owner_id")
);
--> statement-breakpoint
CREATE TABLE "races" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"origin" text NOT NULL,
	"name" text NOT NULL,
	"aliases" text[] NOT NULL,
	"date" date NOT NULL,
	"is_date_expected" boolean NOT NULL,
	"starts_at" timestamp (3) with time zone,
	"time_zone" text NOT NULL,
	"city" text NOT NULL,
	"state" text NOT NULL,
	"distance_m" double precision NOT NULL,
	"base_course" jsonb NOT NULL,
	"base_version" text NOT NULL,
	"thumbnail" jsonb NOT NULL,
	"has_route" boolean NOT NULL,
	"has_surface_data" boolean NOT NULL,
	"definition_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "route_drafts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"route" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "badges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	"code" text NOT NULL,
	"earned_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "run_details" (
	"run_id" uuid PRIMARY KEY NOT NULL,
	"summary" jsonb,
	"callouts" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "run_tombstones" (
	"user_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	CONSTRAINT "run_tombstones_user_id_run_id_pk" PRIMARY KEY("user_id","run_id")
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"race_id" text,
	"mode" text NOT NULL,
	"state" text NOT NULL,
	"title" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"distance_m" double precision DEFAULT 0 NOT NULL,
	"moving_time_sec" integer DEFAULT 0 NOT NULL,
	"elapsed_time_sec" integer DEFAULT 0 NOT NULL,
	"is_complete" boolean DEFAULT false NOT NULL,
	"share_code" text,
	"thumbnail" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"sample_count" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"renamed_at" timestamp (3) with time zone,
	"last_activity_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sample_batches" (
	"run_id" uuid NOT NULL,
	"digest" text NOT NULL,
	"timestamps_ms" bigint[] NOT NULL,
	"scaled_lats" integer[] NOT NULL,
	"scaled_lons" integer[] NOT NULL,
	"distances_m" real[] NOT NULL,
	"moving_flags" boolean[] NOT NULL,
	"accuracies_m" real[] NOT NULL,
	"altitudes_m" real[] NOT NULL,
	"speeds_mps" real[] NOT NULL,
	"heart_rates" smallint[] NOT NULL,
	CONSTRAINT "sample_batches_run_id_digest_pk" PRIMARY KEY("run_id","digest")
);
--> statement-breakpoint
CREATE TABLE "coach_memories" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"value" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "coach_memories_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"is_email_verified" boolean DEFAULT false NOT NULL,
	"password_hash" text,
	"display_name" text NOT NULL,
	"units" text DEFAULT 'mi' NOT NULL,
	"coach_id" text DEFAULT 'hype' NOT NULL,
	"callout_frequency" text DEFAULT 'normal' NOT NULL,
	"contributes_course_data" boolean DEFAULT true NOT NULL,
	"memory_reset_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "platform_identities" ADD CONSTRAINT "platform_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_contributions" ADD CONSTRAINT "course_contributions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_contributions" ADD CONSTRAINT "course_contributions_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_corrections" ADD CONSTRAINT "course_corrections_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_observations" ADD CONSTRAINT "course_observations_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_user_id_users_id_fk" FOREIGN KEY ("blocked_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_positions" ADD CONSTRAINT "live_positions_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spectator_messages" ADD CONSTRAINT "spectator_messages_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spectator_messages" ADD CONSTRAINT "spectator_messages_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spectator_messages" ADD CONSTRAINT "spectator_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "squad_links" ADD CONSTRAINT "squad_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_races" ADD CONSTRAINT "profile_races_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_races" ADD CONSTRAINT "profile_races_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "race_routes" ADD CONSTRAINT "race_routes_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "race_routes" ADD CONSTRAINT "race_routes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "races" ADD CONSTRAINT "races_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "route_drafts" ADD CONSTRAINT "route_drafts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "badges" ADD CONSTRAINT "badges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "badges" ADD CONSTRAINT "badges_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "run_details" ADD CONSTRAINT "run_details_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "run_tombstones" ADD CONSTRAINT "run_tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sample_batches" ADD CONSTRAINT "sample_batches_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_memories" ADD CONSTRAINT "coach_memories_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "platform_identities_user_id_index" ON "platform_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_user_index" ON "blocks" USING btree ("blocked_user_id");--> statement-breakpoint
CREATE INDEX "follows_share_index" ON "follows" USING btree ("share_id");--> statement-breakpoint
CREATE INDEX "shares_expiry_index" ON "shares" USING btree ("access_ends_at") WHERE "shares"."sharing_since" is not null;--> statement-breakpoint
CREATE INDEX "spectator_messages_run_index" ON "spectator_messages" USING btree ("run_id");--> statement-breakpoint
CREATE INDEX "spectator_messages_sender_index" ON "spectator_messages" USING btree ("sender_id","share_id");--> statement-breakpoint
CREATE INDEX "squad_links_race_index" ON "squad_links" USING btree ("race_id");--> statement-breakpoint
CREATE INDEX "landmarks_lat_lon_index" ON "landmarks" USING btree ("lat","lon");--> statement-breakpoint
CREATE INDEX "neighborhoods_bounds_index" ON "neighborhoods" USING gist (box(point("west", "south"), point("east", "north")));--> statement-breakpoint
CREATE INDEX "profile_races_race_id_index" ON "profile_races" USING btree ("race_id");--> statement-breakpoint
CREATE INDEX "race_routes_owner_id_index" ON "race_routes" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "races_owner_id_index" ON "races" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "badges_user_id_index" ON "badges" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "badges_run_index" ON "badges" USING btree ("run_id","code");--> statement-breakpoint
CREATE UNIQUE INDEX "badges_one_time_index" ON "badges" USING btree ("user_id","code") WHERE "badges"."code" in ('first_run', 'first_race');--> statement-breakpoint
CREATE INDEX "runs_history_index" ON "runs" USING btree ("user_id","started_at","id");--> statement-breakpoint
CREATE INDEX "runs_active_index" ON "runs" USING btree ("race_id") WHERE "runs"."state" in ('running', 'paused');