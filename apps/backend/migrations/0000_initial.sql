CREATE TABLE "attendances" (
	"id" uuid PRIMARY KEY NOT NULL,
	"class_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"checked_in_at" timestamp with time zone,
	"check_in_method" text,
	"left_at" timestamp with time zone,
	"absences" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"bag_moves" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"gym_listed" boolean DEFAULT false NOT NULL,
	"gym_bag" integer,
	"gym_arrived_at" timestamp with time zone,
	"gym_left_at" timestamp with time zone,
	"gym_removed_at" timestamp with time zone,
	"staff_ruling" text,
	"staff_ruled_at" timestamp with time zone,
	"staff_ruled_by" uuid,
	"withdrawn_revision" integer DEFAULT 0 NOT NULL,
	"attended" boolean GENERATED ALWAYS AS (case when staff_ruling is not null then staff_ruling = 'added' when gym_removed_at is not null then coalesce(checked_in_at > gym_removed_at, false) else gym_listed or checked_in_at is not null end) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"position" bigserial NOT NULL,
	"gym_id" uuid NOT NULL,
	"channel_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"request_id" uuid,
	"text" text NOT NULL,
	"state" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"gym_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"status" text NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "classes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"gym_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"type" text NOT NULL,
	"title" text,
	"starts_at" timestamp with time zone NOT NULL,
	"local_date" date NOT NULL,
	"local_time" text NOT NULL,
	"rounds" integer NOT NULL,
	"round_sec" integer NOT NULL,
	"rest_sec" integer NOT NULL,
	"capacity" integer NOT NULL,
	"instructor_id" uuid,
	"cancelled" boolean NOT NULL,
	"clock" jsonb,
	"correction" jsonb,
	"state" text NOT NULL,
	"due_at" timestamp with time zone,
	"runs_from" timestamp with time zone NOT NULL,
	"runs_to" timestamp with time zone NOT NULL,
	"stale_at" timestamp with time zone,
	"live_seq" integer DEFAULT 0 NOT NULL,
	"folded_seq" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "code_ledgers" (
	"email_key" text PRIMARY KEY NOT NULL,
	"ledger" jsonb NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fight_nights" (
	"id" uuid PRIMARY KEY NOT NULL,
	"gym_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"title" text,
	"date" date NOT NULL,
	"team_ids" jsonb NOT NULL,
	"cancelled" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "team_moves" (
	"member_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"team_id" uuid,
	CONSTRAINT "team_moves_member_id_at_pk" PRIMARY KEY("member_id","at")
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY NOT NULL,
	"gym_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"name" text NOT NULL,
	"retired" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "export_jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "export_jobs_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"member_id" uuid NOT NULL,
	"status" text NOT NULL,
	"attempt" integer NOT NULL,
	"claimable_at" timestamp with time zone NOT NULL,
	"requested_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "export_parts" (
	"job_id" uuid NOT NULL,
	"attempt" integer NOT NULL,
	"part" integer NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "export_parts_job_id_attempt_part_pk" PRIMARY KEY("job_id","attempt","part")
);
--> statement-breakpoint
CREATE TABLE "bags" (
	"id" uuid PRIMARY KEY NOT NULL,
	"gym_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"tag_id" text,
	"tag_key" text
);
--> statement-breakpoint
CREATE TABLE "gyms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"feed_key_hash" text NOT NULL,
	"features" jsonb NOT NULL,
	"waitlist_hold_min" integer NOT NULL,
	"force_unit" text NOT NULL,
	"last_sync_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "gyms_feed_key_hash_unique" UNIQUE("feed_key_hash")
);
--> statement-breakpoint
CREATE TABLE "live_events" (
	"class_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"checkpoint" boolean NOT NULL,
	"shown" json NOT NULL,
	"intake" json,
	CONSTRAINT "live_events_class_id_seq_pk" PRIMARY KEY("class_id","seq")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"gym_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"email" text,
	"real_name" text NOT NULL,
	"birth_date" date,
	"role" text NOT NULL,
	"active" boolean NOT NULL,
	"nickname" text NOT NULL,
	"nickname_key" text NOT NULL,
	"show_real_name" boolean DEFAULT false NOT NULL,
	"age_confirmed" boolean DEFAULT false NOT NULL,
	"welcomed" boolean DEFAULT false NOT NULL,
	"birth_year" integer,
	"weight_kg" double precision,
	"sex" text,
	"resting_hr" integer,
	"goal_changes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"celebrated_goal" text,
	"health_save" boolean DEFAULT false NOT NULL,
	"health_read_hr" boolean DEFAULT false NOT NULL,
	"code_epoch" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"history_from" timestamp with time zone,
	"deleted_at" timestamp with time zone,
	"erase_at" timestamp with time zone,
	"email_fingerprint" text,
	"birth_fingerprint" text
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"class_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"deadline" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"shown" boolean NOT NULL,
	"mail_at" timestamp with time zone,
	"mail_tries" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "heart_traces" (
	"class_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"source" text NOT NULL,
	"packed" "bytea" NOT NULL,
	CONSTRAINT "heart_traces_class_id_member_id_source_pk" PRIMARY KEY("class_id","member_id","source")
);
--> statement-breakpoint
CREATE TABLE "strike_logs" (
	"class_id" uuid NOT NULL,
	"bag" integer NOT NULL,
	"block" integer NOT NULL,
	"packed" "bytea" NOT NULL,
	CONSTRAINT "strike_logs_class_id_bag_block_pk" PRIMARY KEY("class_id","bag","block")
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"class_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"status" text NOT NULL,
	"bag" integer,
	"ticket" integer,
	"booked" boolean NOT NULL,
	"hold_until" timestamp with time zone,
	"known_start" timestamp with time zone,
	"due_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "redemptions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"gym_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"request_id" uuid,
	"item_id" uuid NOT NULL,
	"item_name" text NOT NULL,
	"cost" integer NOT NULL,
	"code" text NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reward_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"gym_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"name" text NOT NULL,
	"description" text,
	"cost" integer NOT NULL,
	"available" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reward_rules" (
	"id" uuid PRIMARY KEY NOT NULL,
	"gym_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"versions" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"token_hash" text NOT NULL,
	"previous_hash" text,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sessions_previous_hash_unique" UNIQUE("previous_hash")
);
--> statement-breakpoint
CREATE TABLE "stream_counters" (
	"gym_id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stream_events" (
	"gym_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"member_id" uuid,
	"type" text NOT NULL,
	"data" json NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "stream_events_gym_id_seq_pk" PRIMARY KEY("gym_id","seq")
);
--> statement-breakpoint
CREATE TABLE "watch_pairings" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "workouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"gym_id" uuid NOT NULL,
	"class_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"type" text NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"local_date" date NOT NULL,
	"local_time" text NOT NULL,
	"duration_sec" integer NOT NULL,
	"power_pts" integer NOT NULL,
	"cardio_pts" integer NOT NULL,
	"active_min" integer NOT NULL,
	"estimated_min" integer NOT NULL,
	"calories" integer,
	"avg_hr" integer,
	"max_hr" integer,
	"impacts" integer,
	"avg_force" double precision,
	"placement" integer,
	"room_size" integer NOT NULL,
	"tap_only" boolean NOT NULL,
	"age" integer,
	"resting_hr" integer,
	"weight_kg" double precision,
	"sex" text,
	"breakdown" json,
	"revision" integer NOT NULL,
	"health_revision" integer
);
--> statement-breakpoint
ALTER TABLE "attendances" ADD CONSTRAINT "attendances_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendances" ADD CONSTRAINT "attendances_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendances" ADD CONSTRAINT "attendances_staff_ruled_by_members_id_fk" FOREIGN KEY ("staff_ruled_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_members_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_members_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_members_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_members_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classes" ADD CONSTRAINT "classes_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classes" ADD CONSTRAINT "classes_instructor_id_members_id_fk" FOREIGN KEY ("instructor_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fight_nights" ADD CONSTRAINT "fight_nights_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_moves" ADD CONSTRAINT "team_moves_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_moves" ADD CONSTRAINT "team_moves_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "export_jobs" ADD CONSTRAINT "export_jobs_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "export_parts" ADD CONSTRAINT "export_parts_job_id_export_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."export_jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bags" ADD CONSTRAINT "bags_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "heart_traces" ADD CONSTRAINT "heart_traces_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "heart_traces" ADD CONSTRAINT "heart_traces_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "strike_logs" ADD CONSTRAINT "strike_logs_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_item_id_reward_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."reward_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reward_items" ADD CONSTRAINT "reward_items_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reward_rules" ADD CONSTRAINT "reward_rules_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "attendances_one_each" ON "attendances" USING btree ("class_id","member_id");--> statement-breakpoint
CREATE INDEX "attendances_by_member" ON "attendances" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "attendances_by_staff" ON "attendances" USING btree ("staff_ruled_by") WHERE staff_ruled_by is not null;--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "messages_by_channel" ON "messages" USING btree ("channel_id","position");--> statement-breakpoint
CREATE INDEX "messages_hidden" ON "messages" USING btree ("gym_id") WHERE state = 'hidden';--> statement-breakpoint
CREATE UNIQUE INDEX "messages_by_request" ON "messages" USING btree ("sender_id","request_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_each" ON "reports" USING btree ("message_id","reporter_id");--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("gym_id") WHERE status = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "classes_by_external_id" ON "classes" USING btree ("gym_id","external_id");--> statement-breakpoint
CREATE INDEX "classes_by_start" ON "classes" USING btree ("gym_id","starts_at");--> statement-breakpoint
CREATE INDEX "classes_by_run" ON "classes" USING btree ("gym_id","runs_from");--> statement-breakpoint
CREATE INDEX "classes_by_instructor" ON "classes" USING btree ("instructor_id") WHERE instructor_id is not null;--> statement-breakpoint
CREATE INDEX "classes_due" ON "classes" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "classes_stale" ON "classes" USING btree ("stale_at") WHERE stale_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "fight_nights_by_external_id" ON "fight_nights" USING btree ("gym_id","external_id");--> statement-breakpoint
CREATE INDEX "team_moves_by_team" ON "team_moves" USING btree ("team_id");--> statement-breakpoint
CREATE UNIQUE INDEX "teams_by_external_id" ON "teams" USING btree ("gym_id","external_id");--> statement-breakpoint
CREATE INDEX "export_jobs_by_member" ON "export_jobs" USING btree ("member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "export_jobs_one_queued" ON "export_jobs" USING btree ("member_id") WHERE status = 'queued';--> statement-breakpoint
CREATE UNIQUE INDEX "bags_by_number" ON "bags" USING btree ("gym_id","number");--> statement-breakpoint
CREATE INDEX "bags_by_tag" ON "bags" USING btree ("tag_key");--> statement-breakpoint
CREATE INDEX "members_by_external_id" ON "members" USING btree ("gym_id","external_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_account" ON "members" USING btree ("gym_id","external_id") WHERE deleted_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_nickname" ON "members" USING btree ("gym_id","nickname_key") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "members_by_email" ON "members" USING btree ("email");--> statement-breakpoint
CREATE INDEX "members_to_erase" ON "members" USING btree ("erase_at") WHERE erase_at is not null;--> statement-breakpoint
CREATE INDEX "notices_by_member" ON "notices" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "notices_by_expiry" ON "notices" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "notices_to_mail" ON "notices" USING btree ("mail_at") WHERE mail_at is not null;--> statement-breakpoint
CREATE INDEX "heart_traces_by_member" ON "heart_traces" USING btree ("member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reservations_one_each" ON "reservations" USING btree ("class_id","member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reservations_one_for_a_bag" ON "reservations" USING btree ("class_id","bag") WHERE status in ('reserved', 'checkedIn');--> statement-breakpoint
CREATE UNIQUE INDEX "reservations_one_for_a_ticket" ON "reservations" USING btree ("class_id","ticket") WHERE status = 'waitlisted';--> statement-breakpoint
CREATE INDEX "reservations_by_member" ON "reservations" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "reservations_due" ON "reservations" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "redemptions_by_request" ON "redemptions" USING btree ("member_id","request_id");--> statement-breakpoint
CREATE UNIQUE INDEX "redemptions_by_code" ON "redemptions" USING btree ("gym_id","code");--> statement-breakpoint
CREATE INDEX "redemptions_by_age" ON "redemptions" USING btree ("gym_id","at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "reward_items_by_external_id" ON "reward_items" USING btree ("gym_id","external_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reward_rules_by_external_id" ON "reward_rules" USING btree ("gym_id","external_id");--> statement-breakpoint
CREATE INDEX "sessions_by_member" ON "sessions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "stream_events_by_age" ON "stream_events" USING btree ("at");--> statement-breakpoint
CREATE INDEX "workouts_by_class" ON "workouts" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "workouts_by_member" ON "workouts" USING btree ("member_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "workouts_by_member_day" ON "workouts" USING btree ("member_id","local_date","type","duration_sec","power_pts","cardio_pts","active_min","estimated_min","calories","avg_hr");--> statement-breakpoint
CREATE INDEX "workouts_by_gym_day" ON "workouts" USING btree ("gym_id","local_date","member_id","power_pts","cardio_pts");