CREATE TABLE "air_fetch_status" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"attempted_at" timestamp with time zone NOT NULL,
	"succeeded_at" timestamp with time zone,
	"error" text,
	CONSTRAINT "air_fetch_status_single_row" CHECK ("air_fetch_status"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "air_forecasts" (
	"forecast_date" date PRIMARY KEY NOT NULL,
	"issue_date" date,
	"region" text NOT NULL,
	"aqi" integer,
	"category" text NOT NULL,
	"pollutant" text NOT NULL,
	"action_day" boolean NOT NULL,
	"agency" text NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_messages" (
	"device_id" uuid NOT NULL,
	"alert_id" uuid NOT NULL,
	"is_acknowledged" boolean DEFAULT false NOT NULL,
	CONSTRAINT "alert_messages_device_id_alert_id_pk" PRIMARY KEY("device_id","alert_id")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"content_id" text NOT NULL,
	"sequence" integer NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"air_category" text,
	"staff_name" text,
	"send_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"sent_at" timestamp with time zone,
	"withdrawal_reason" text,
	"recipient_count" integer DEFAULT 0 NOT NULL,
	"pruned_delivery_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "alerts_content_unique" UNIQUE("type","content_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"push_token" text,
	"vanpool" boolean NOT NULL,
	"air_quality" boolean NOT NULL,
	"news" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"last_seen_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feedback_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"device_id" uuid NOT NULL,
	"category" text NOT NULL,
	"message" text NOT NULL,
	"reply_email" text,
	"app_version" text NOT NULL,
	"platform" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"handled_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "feedback_receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"device_id" uuid NOT NULL,
	"address_hash" text NOT NULL,
	"received_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lot_closures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"lot_id" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"reason" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "lot_closures_dates_check" CHECK ("lot_closures"."start_date" <= "lot_closures"."end_date")
);
--> statement-breakpoint
CREATE TABLE "lots" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"intersection" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"spaces" integer,
	"lighted" boolean,
	"bike_racks" boolean,
	"bike_lockers" boolean,
	"bike_notes" text,
	"notes" text,
	"active" boolean DEFAULT true NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "lots_spaces_check" CHECK ("lots"."spaces" >= 0)
);
--> statement-breakpoint
CREATE TABLE "news_posts" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"body" text NOT NULL,
	"category" text NOT NULL,
	"event_date" date,
	"link" text,
	"published_at" timestamp with time zone,
	"should_alert" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "program_details" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"description" text NOT NULL,
	"phone" text,
	"email" text,
	"website" text,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "region_file_chunks" (
	"file_id" integer NOT NULL,
	"byte_offset" integer NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "region_file_chunks_file_id_byte_offset_pk" PRIMARY KEY("file_id","byte_offset")
);
--> statement-breakpoint
CREATE TABLE "region_files" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "region_files_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"file_name" text NOT NULL,
	"byte_count" integer NOT NULL,
	"sha256" text NOT NULL,
	"report" json NOT NULL,
	"imported_at" timestamp with time zone NOT NULL,
	"imported_by" text NOT NULL,
	"status" text DEFAULT 'new' NOT NULL,
	"activation_order" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "region_files_content_unique" UNIQUE("kind","sha256")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"occurred_at" timestamp with time zone NOT NULL,
	"staff_name" text NOT NULL,
	"staff_email" text,
	"resource" text NOT NULL,
	"record_id" text,
	"summary" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_rate_limits" (
	"id" text PRIMARY KEY NOT NULL,
	"key" text NOT NULL,
	"count" integer NOT NULL,
	"last_request" bigint NOT NULL,
	CONSTRAINT "sign_in_rate_limits_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "staff_credentials" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"password" text,
	"access_token" text,
	"refresh_token" text,
	"id_token" text,
	"access_token_expires_at" timestamp with time zone,
	"refresh_token_expires_at" timestamp with time zone,
	"scope" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_members" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"image" text,
	"role" text NOT NULL,
	"is_disabled" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "staff_members_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "staff_sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "staff_verifications" (
	"id" text PRIMARY KEY NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vanpool_openings" (
	"id" text PRIMARY KEY NOT NULL,
	"origin_area" text NOT NULL,
	"destination_area" text NOT NULL,
	"schedule" text NOT NULL,
	"seats_open" integer NOT NULL,
	"contact_note" text NOT NULL,
	"posted_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"is_filled" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "lot_closures" ADD CONSTRAINT "lot_closures_lot_id_lots_id_fk" FOREIGN KEY ("lot_id") REFERENCES "public"."lots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "region_file_chunks" ADD CONSTRAINT "region_file_chunks_file_id_region_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."region_files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_credentials" ADD CONSTRAINT "staff_credentials_user_id_staff_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."staff_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD CONSTRAINT "staff_sessions_user_id_staff_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."staff_members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_messages_acknowledged_index" ON "alert_messages" USING btree ("alert_id") WHERE "alert_messages"."is_acknowledged";--> statement-breakpoint
CREATE INDEX "feedback_items_received_index" ON "feedback_items" USING btree ("received_at","id");--> statement-breakpoint
CREATE INDEX "feedback_receipts_device_index" ON "feedback_receipts" USING btree ("device_id","received_at");--> statement-breakpoint
CREATE INDEX "feedback_receipts_address_index" ON "feedback_receipts" USING btree ("address_hash","received_at");--> statement-breakpoint
CREATE INDEX "lot_closures_lot_id_index" ON "lot_closures" USING btree ("lot_id");--> statement-breakpoint
CREATE INDEX "news_posts_published_index" ON "news_posts" USING btree ("published_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "region_files_single_active_index" ON "region_files" USING btree ("kind") WHERE "region_files"."status" = 'active' and "region_files"."kind" <> 'schedule';--> statement-breakpoint
CREATE INDEX "audit_entries_occurred_index" ON "audit_entries" USING btree ("occurred_at");--> statement-breakpoint
CREATE INDEX "staff_sessions_user_index" ON "staff_sessions" USING btree ("user_id");