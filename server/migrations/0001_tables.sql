CREATE TYPE "public"."role" AS ENUM('operator', 'quality', 'admin');--> statement-breakpoint
CREATE TYPE "public"."document_type" AS ENUM('intakeSlip', 'deliverySlip', 'dataSheet');--> statement-breakpoint
CREATE TYPE "public"."series" AS ENUM('intakeSlip', 'deliverySlip', 'dataSheet', 'windrow', 'batch');--> statement-breakpoint
CREATE TYPE "public"."entry_kind" AS ENUM('reading', 'turn', 'water');--> statement-breakpoint
CREATE TYPE "public"."probe_position" AS ENUM('bottom', 'middle', 'top');--> statement-breakpoint
CREATE TYPE "public"."unit" AS ENUM('t', 'm3');--> statement-breakpoint
CREATE TYPE "public"."contact_kind" AS ENUM('supplier', 'customer');--> statement-breakpoint
CREATE TYPE "public"."stage" AS ENUM('intensive', 'rotting', 'mature', 'closed');--> statement-breakpoint
CREATE TABLE "access_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"address_text" text NOT NULL,
	"time_zone" text NOT NULL,
	"overheat_c" numeric(5, 2) NOT NULL,
	"hygiene_profile" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" "role" NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"password_hash" text,
	"fingerprint" text NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "batches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"arrival" bigint GENERATED ALWAYS AS IDENTITY (sequence name "batches_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"code" text NOT NULL,
	"qty_t" numeric(12, 3) NOT NULL,
	"remaining_t" numeric(12, 3) NOT NULL,
	"grain_mm" text,
	"quality_class" text,
	"analysis" jsonb NOT NULL,
	"hygiene_ok" boolean DEFAULT false NOT NULL,
	"declared_at" timestamp (3) with time zone,
	"declared_by" uuid,
	"status" text GENERATED ALWAYS AS (case when declared_at is null then 'draft' when remaining_t = 0 then 'soldOut' else 'declared' end) STORED NOT NULL,
	CONSTRAINT "batches_stock" CHECK ("batches"."remaining_t" between 0 and "batches"."qty_t")
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"arrival" bigint GENERATED ALWAYS AS IDENTITY (sequence name "deliveries_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"batch_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"qty_t" numeric(12, 3) NOT NULL,
	"at" date NOT NULL,
	"slip_doc_id" uuid NOT NULL,
	"sheet_doc_id" uuid NOT NULL,
	"voided" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "counter_moves" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"first_skipped" text NOT NULL,
	"last_skipped" text NOT NULL,
	"reason" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "counters" (
	"site_id" uuid NOT NULL,
	"series" "series" NOT NULL,
	"year" integer NOT NULL,
	"last" integer NOT NULL,
	CONSTRAINT "counters_site_id_series_year_pk" PRIMARY KEY("site_id","series","year")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"arrival" bigint GENERATED ALWAYS AS IDENTITY (sequence name "documents_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"type" "document_type" NOT NULL,
	"number" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"issued_by" uuid NOT NULL,
	"lot_id" uuid,
	"delivery_id" uuid,
	"party_name" text NOT NULL,
	"qty" numeric(12, 3) NOT NULL,
	"unit" "unit" NOT NULL,
	"search_key" text NOT NULL,
	"short_parts" text[] GENERATED ALWAYS AS (short_parts_of(search_key)) STORED NOT NULL,
	"sha256" text NOT NULL,
	"fingerprint" text NOT NULL,
	"payload_snapshot" jsonb NOT NULL,
	"pdf" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "voidings" (
	"document_id" uuid PRIMARY KEY NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"user_name" text NOT NULL,
	"reason" text NOT NULL,
	"pdf" "bytea" NOT NULL,
	"sha256" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "log_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"arrival" bigint GENERATED ALWAYS AS IDENTITY (sequence name "log_entries_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"windrow_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"kind" "entry_kind" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"coldest_c" numeric(5, 2),
	"received_at" timestamp (3) with time zone NOT NULL,
	"struck_at" timestamp (3) with time zone,
	"struck_by" uuid,
	"strike_reason" text,
	"fingerprint" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "warnings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"arrival" bigint GENERATED ALWAYS AS IDENTITY (sequence name "warnings_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"reading_id" uuid NOT NULL,
	"position" "probe_position" NOT NULL,
	"temp_c" numeric(5, 2) NOT NULL,
	"threshold_c" numeric(5, 2) NOT NULL,
	"acknowledged_at" timestamp (3) with time zone,
	"acknowledged_by" uuid
);
--> statement-breakpoint
CREATE TABLE "lots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"arrival" bigint GENERATED ALWAYS AS IDENTITY (sequence name "lots_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"supplier_id" uuid NOT NULL,
	"material_type_id" uuid,
	"waste_key" text NOT NULL,
	"description" text NOT NULL,
	"unit" "unit" NOT NULL,
	"gross_t" numeric(12, 3),
	"tare_t" numeric(12, 3),
	"received_qty" numeric(12, 3) NOT NULL,
	"remaining_qty" numeric(12, 3) NOT NULL,
	"density_t_per_m3" numeric(12, 3) NOT NULL,
	"received_at" date NOT NULL,
	"plate" text,
	"plate_key" text,
	"slip_doc_id" uuid NOT NULL,
	"voided" boolean DEFAULT false NOT NULL,
	CONSTRAINT "lots_stock" CHECK ("lots"."remaining_qty" between 0 and "lots"."received_qty")
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"kind" "contact_kind" NOT NULL,
	"address_text" text NOT NULL,
	"contact_text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "material_types" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"waste_key" text NOT NULL,
	"density_t_per_m3" numeric(12, 3) NOT NULL,
	"archived" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"sort_order" integer NOT NULL,
	"archived" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "composition_lines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"arrival" bigint GENERATED ALWAYS AS IDENTITY (sequence name "composition_lines_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"windrow_id" uuid NOT NULL,
	"raw_lot_id" uuid NOT NULL,
	"qty" numeric(12, 3) NOT NULL,
	"unit" "unit" NOT NULL,
	"lot_qty" numeric(12, 3) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "windrows" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"place_id" uuid NOT NULL,
	"name" text NOT NULL,
	"built_at" date NOT NULL,
	"stage" "stage" DEFAULT 'intensive' NOT NULL,
	"volume_m3" numeric(12, 3) NOT NULL,
	"closed_at" date,
	"closing_time" timestamp (3) with time zone,
	"batch_id" uuid,
	"compost_t" numeric(12, 3),
	"frozen_hygiene" jsonb,
	"fingerprint" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "access_codes" ADD CONSTRAINT "access_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batches" ADD CONSTRAINT "batches_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batches" ADD CONSTRAINT "batches_declared_by_users_id_fk" FOREIGN KEY ("declared_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_batch_id_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_customer_id_contacts_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."contacts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counter_moves" ADD CONSTRAINT "counter_moves_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counters" ADD CONSTRAINT "counters_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_issued_by_users_id_fk" FOREIGN KEY ("issued_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_lot_id_lots_id_fk" FOREIGN KEY ("lot_id") REFERENCES "public"."lots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_delivery_id_deliveries_id_fk" FOREIGN KEY ("delivery_id") REFERENCES "public"."deliveries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voidings" ADD CONSTRAINT "voidings_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voidings" ADD CONSTRAINT "voidings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_entries" ADD CONSTRAINT "log_entries_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_entries" ADD CONSTRAINT "log_entries_windrow_id_windrows_id_fk" FOREIGN KEY ("windrow_id") REFERENCES "public"."windrows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_entries" ADD CONSTRAINT "log_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_entries" ADD CONSTRAINT "log_entries_struck_by_users_id_fk" FOREIGN KEY ("struck_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "warnings" ADD CONSTRAINT "warnings_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "warnings" ADD CONSTRAINT "warnings_reading_id_log_entries_id_fk" FOREIGN KEY ("reading_id") REFERENCES "public"."log_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "warnings" ADD CONSTRAINT "warnings_acknowledged_by_users_id_fk" FOREIGN KEY ("acknowledged_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lots" ADD CONSTRAINT "lots_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lots" ADD CONSTRAINT "lots_supplier_id_contacts_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."contacts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lots" ADD CONSTRAINT "lots_material_type_id_material_types_id_fk" FOREIGN KEY ("material_type_id") REFERENCES "public"."material_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "material_types" ADD CONSTRAINT "material_types_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "composition_lines" ADD CONSTRAINT "composition_lines_windrow_id_windrows_id_fk" FOREIGN KEY ("windrow_id") REFERENCES "public"."windrows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "composition_lines" ADD CONSTRAINT "composition_lines_raw_lot_id_lots_id_fk" FOREIGN KEY ("raw_lot_id") REFERENCES "public"."lots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "windrows" ADD CONSTRAINT "windrows_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "windrows" ADD CONSTRAINT "windrows_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "windrows" ADD CONSTRAINT "windrows_batch_id_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_site_id_index" ON "users" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "batches_site_id_arrival_index" ON "batches" USING btree ("site_id","arrival");--> statement-breakpoint
CREATE INDEX "batches_site_id_status_arrival_index" ON "batches" USING btree ("site_id","status","arrival");--> statement-breakpoint
CREATE INDEX "deliveries_batch_id_arrival_index" ON "deliveries" USING btree ("batch_id","arrival");--> statement-breakpoint
CREATE UNIQUE INDEX "documents_site_id_number_index" ON "documents" USING btree ("site_id","number");--> statement-breakpoint
CREATE INDEX "documents_site_id_created_at_arrival_index" ON "documents" USING btree ("site_id","created_at","arrival");--> statement-breakpoint
CREATE INDEX "documents_site_id_type_created_at_arrival_index" ON "documents" USING btree ("site_id","type","created_at","arrival");--> statement-breakpoint
CREATE INDEX "documents_search" ON "documents" USING gin ("search_key" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "documents_short_search" ON "documents" USING gin ("short_parts");--> statement-breakpoint
CREATE INDEX "documents_lot_id_index" ON "documents" USING btree ("lot_id");--> statement-breakpoint
CREATE INDEX "documents_delivery_id_index" ON "documents" USING btree ("delivery_id");--> statement-breakpoint
CREATE INDEX "log_entries_windrow_id_at_arrival_index" ON "log_entries" USING btree ("windrow_id","at","arrival");--> statement-breakpoint
CREATE UNIQUE INDEX "warnings_reading_id_index" ON "warnings" USING btree ("reading_id");--> statement-breakpoint
CREATE INDEX "warnings_open" ON "warnings" USING btree ("site_id","arrival") WHERE "warnings"."acknowledged_by" is null;--> statement-breakpoint
CREATE INDEX "lots_in_stock" ON "lots" USING btree ("site_id","received_at","arrival") WHERE "lots"."remaining_qty" > 0;--> statement-breakpoint
CREATE INDEX "lots_site_id_arrival_index" ON "lots" USING btree ("site_id","arrival");--> statement-breakpoint
CREATE INDEX "lots_site_id_plate_key_arrival_index" ON "lots" USING btree ("site_id","plate_key","arrival");--> statement-breakpoint
CREATE INDEX "contacts_site_id_kind_name_key_id_index" ON "contacts" USING btree ("site_id","kind","name_key","id");--> statement-breakpoint
CREATE UNIQUE INDEX "material_types_name" ON "material_types" USING btree ("site_id","name_key");--> statement-breakpoint
CREATE UNIQUE INDEX "places_name" ON "places" USING btree ("site_id","name_key");--> statement-breakpoint
CREATE INDEX "composition_lines_windrow_id_index" ON "composition_lines" USING btree ("windrow_id");--> statement-breakpoint
CREATE INDEX "composition_lines_raw_lot_id_index" ON "composition_lines" USING btree ("raw_lot_id");--> statement-breakpoint
CREATE UNIQUE INDEX "windrows_active" ON "windrows" USING btree ("site_id","place_id") WHERE "windrows"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "windrows_batch_id_index" ON "windrows" USING btree ("batch_id");