CREATE TYPE "public"."user_role" AS ENUM('user', 'editor');--> statement-breakpoint
CREATE TYPE "public"."article_kind" AS ENUM('news', 'review', 'launch');--> statement-breakpoint
CREATE TYPE "public"."booking_slot" AS ENUM('morning', 'afternoon', 'evening');--> statement-breakpoint
CREATE TYPE "public"."booking_status" AS ENUM('requested', 'confirmed', 'cancelled', 'completed');--> statement-breakpoint
CREATE TYPE "public"."body_type" AS ENUM('hatchback', 'sedan', 'suv', 'muv', 'coupe', 'pickup', 'commuter', 'sports', 'street', 'cruiser', 'adventure', 'scooter');--> statement-breakpoint
CREATE TYPE "public"."model_status" AS ENUM('launched', 'upcoming', 'discontinued');--> statement-breakpoint
CREATE TYPE "public"."band_measure" AS ENUM('exShowroomPrice', 'engineCc', 'motorKw');--> statement-breakpoint
CREATE TYPE "public"."charge_type" AS ENUM('roadTax', 'cess', 'stateFee', 'parkingFee', 'registration', 'smartCard', 'numberPlate', 'hypothecation', 'tcs', 'fastag', 'ownDamage', 'thirdParty', 'insuranceGst');--> statement-breakpoint
CREATE TYPE "public"."rate_base" AS ENUM('exShowroomPrice', 'preGstPrice', 'insuredValue', 'roadTax', 'premium');--> statement-breakpoint
CREATE TYPE "public"."rule_confidence" AS ENUM('sourced', 'derived', 'secondHand', 'unverified');--> statement-breakpoint
CREATE TYPE "public"."insurance_zone" AS ENUM('A', 'B');--> statement-breakpoint
CREATE TYPE "public"."enquiry_side" AS ENUM('buyer', 'seller');--> statement-breakpoint
CREATE TYPE "public"."fuel" AS ENUM('petrol', 'diesel', 'cng', 'electric', 'hybrid');--> statement-breakpoint
CREATE TYPE "public"."transmission" AS ENUM('manual', 'automatic');--> statement-breakpoint
CREATE TYPE "public"."vehicle_type" AS ENUM('car', 'bike');--> statement-breakpoint
CREATE TYPE "public"."contact_preference" AS ENUM('chatOnly', 'chatAndCall');--> statement-breakpoint
CREATE TYPE "public"."listing_status" AS ENUM('pending', 'live', 'sold', 'rejected', 'expired');--> statement-breakpoint
CREATE TYPE "public"."price_label" AS ENUM('unusuallyLow', 'good', 'fair', 'high');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('fraud', 'incorrect', 'offensive', 'spam', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'removed', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."report_target_type" AS ENUM('listing', 'review', 'message');--> statement-breakpoint
CREATE TABLE "otp_codes" (
	"phone" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"daily_failure_count" integer DEFAULT 0 NOT NULL,
	"daily_failures_reset_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"previous_refresh_token_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_refreshTokenHash_unique" UNIQUE("refresh_token_hash"),
	CONSTRAINT "sessions_previousRefreshTokenHash_unique" UNIQUE("previous_refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"city" text,
	"role" "user_role" DEFAULT 'user' NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "app_settings" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"helpline_phone" text,
	"helpline_hours" text,
	"messaging_phone" text,
	"grievance_contact" text,
	"disclaimer" text,
	"terms" text,
	"privacy" text,
	"disclaimer_hindi" text,
	"terms_hindi" text,
	"privacy_hindi" text,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "app_settings_single_row" CHECK ("app_settings"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "article_kind" NOT NULL,
	"title" text NOT NULL,
	"body_html" text NOT NULL,
	"hero_url" text NOT NULL,
	"image_urls" text[] DEFAULT '{}' NOT NULL,
	"reading_minutes" integer NOT NULL,
	"model_ids" uuid[] DEFAULT '{}' NOT NULL,
	"published_at" timestamp (3) with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"resource" text NOT NULL,
	"record_id" text NOT NULL,
	"record_label" text NOT NULL,
	"changes" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"variant_id" uuid NOT NULL,
	"dealer_id" uuid NOT NULL,
	"date" date NOT NULL,
	"slot" "booking_slot" NOT NULL,
	"name" text,
	"phone" text,
	"status" "booking_status" DEFAULT 'requested' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "brands" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"vehicle_type" "vehicle_type" NOT NULL,
	"logo_url" text,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalogue_revision" (
	"transaction_id" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "colours" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"model_id" uuid NOT NULL,
	"name" text NOT NULL,
	"hex" text NOT NULL,
	"photo_url" text,
	"order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "model_views" (
	"model_id" uuid NOT NULL,
	"viewer_hash" text NOT NULL,
	"last_viewed_on" date NOT NULL,
	CONSTRAINT "model_views_model_id_viewer_hash_pk" PRIMARY KEY("model_id","viewer_hash")
);
--> statement-breakpoint
CREATE TABLE "models" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"brand_id" uuid NOT NULL,
	"name" text NOT NULL,
	"vehicle_type" "vehicle_type" NOT NULL,
	"body_type" "body_type" NOT NULL,
	"status" "model_status" NOT NULL,
	"expected_launch" date,
	"expected_price_min" integer,
	"expected_price_max" integer,
	"editor_rating" double precision,
	"editor_verdict" text,
	"pros" text[] DEFAULT '{}' NOT NULL,
	"cons" text[] DEFAULT '{}' NOT NULL,
	"brochure_url" text,
	"viewer_count" integer DEFAULT 0 NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "models_editor_rating_range" CHECK ("models"."editor_rating" BETWEEN 0 AND 10)
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"model_id" uuid NOT NULL,
	"url" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"credit" text,
	"order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "variants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"model_id" uuid NOT NULL,
	"name" text NOT NULL,
	"fuel" "fuel" NOT NULL,
	"transmission" "transmission" NOT NULL,
	"ex_showroom_price" integer NOT NULL,
	"engine_cc" integer,
	"motor_kw" double precision,
	"length_mm" integer,
	"seat_count" integer,
	"mileage_kmpl" double precision,
	"range_km" integer,
	"specs" json DEFAULT '{}'::json NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "variants_price_positive" CHECK ("variants"."ex_showroom_price" > 0)
);
--> statement-breakpoint
CREATE TABLE "charge_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"charge_type" charge_type NOT NULL,
	"state_code" text,
	"insurance_zone" "insurance_zone",
	"vehicle_type" "vehicle_type" NOT NULL,
	"fuels" "fuel"[] NOT NULL,
	"band_measure" "band_measure" DEFAULT 'exShowroomPrice' NOT NULL,
	"lower_bound" double precision,
	"upper_bound" double precision,
	"rate_percent" double precision DEFAULT 0 NOT NULL,
	"rate_base" "rate_base" DEFAULT 'exShowroomPrice' NOT NULL,
	"flat_amount" integer DEFAULT 0 NOT NULL,
	"min_amount" integer,
	"max_amount" integer,
	"effective_from" date,
	"effective_to" date,
	"source" text NOT NULL,
	"confidence" "rule_confidence" NOT NULL,
	"checked_on" date NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "charge_rules_road_tax_state" CHECK ("charge_rules"."charge_type" <> 'roadTax' OR "charge_rules"."state_code" IS NOT NULL),
	CONSTRAINT "charge_rules_fuels" CHECK (cardinality("charge_rules"."fuels") > 0),
	CONSTRAINT "charge_rules_band" CHECK ("charge_rules"."lower_bound" < "charge_rules"."upper_bound"),
	CONSTRAINT "charge_rules_rate" CHECK ("charge_rules"."rate_percent" BETWEEN 0 AND 100),
	CONSTRAINT "charge_rules_rate_base" CHECK (("charge_rules"."rate_base" <> 'roadTax' OR "charge_rules"."charge_type" = 'cess') AND ("charge_rules"."rate_base" <> 'premium' OR "charge_rules"."charge_type" = 'insuranceGst')),
	CONSTRAINT "charge_rules_amounts" CHECK (least("charge_rules"."flat_amount", "charge_rules"."min_amount", "charge_rules"."max_amount") >= 0 AND "charge_rules"."min_amount" <= "charge_rules"."max_amount"),
	CONSTRAINT "charge_rules_dates" CHECK ("charge_rules"."effective_from" <= "charge_rules"."effective_to")
);
--> statement-breakpoint
CREATE TABLE "cities" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"state_code" text NOT NULL,
	"state_name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"population" integer NOT NULL,
	"insurance_zone" "insurance_zone" NOT NULL,
	"aliases" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dealers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"brand_ids" uuid[] NOT NULL,
	"vehicle_type" "vehicle_type" NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"address_text" text NOT NULL,
	"city" text NOT NULL,
	"phone" text NOT NULL,
	"login_phone" text,
	"hours" text NOT NULL,
	"verified" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "enquiries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"buyer_id" uuid NOT NULL,
	"listing_id" uuid,
	"dealer_id" uuid,
	"buyer_read_sequence" bigint DEFAULT 0 NOT NULL,
	"seller_read_sequence" bigint DEFAULT 0 NOT NULL,
	"is_blocked_by_buyer" boolean DEFAULT false NOT NULL,
	"is_blocked_by_seller" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_message_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "enquiries_one_subject" CHECK (num_nonnulls("enquiries"."listing_id", "enquiries"."dealer_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "messages_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"enquiry_id" uuid NOT NULL,
	"sender_side" "enquiry_side" NOT NULL,
	"message" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"text" text NOT NULL,
	"app_version" text NOT NULL,
	"is_handled" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listing_views" (
	"listing_id" uuid NOT NULL,
	"viewer_hash" text NOT NULL,
	"viewed_on" date NOT NULL,
	CONSTRAINT "listing_views_listing_id_viewed_on_viewer_hash_pk" PRIMARY KEY("listing_id","viewed_on","viewer_hash")
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seller_id" uuid NOT NULL,
	"vehicle_type" "vehicle_type" NOT NULL,
	"brand_id" uuid,
	"model_id" uuid,
	"variant_id" uuid,
	"custom_brand_name" text,
	"custom_model_name" text,
	"year" integer NOT NULL,
	"fuel" "fuel" NOT NULL,
	"transmission" "transmission" NOT NULL,
	"km_driven" integer NOT NULL,
	"owners" integer NOT NULL,
	"city" text NOT NULL,
	"price" integer NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"photo_urls" text[] NOT NULL,
	"contact_preference" "contact_preference" DEFAULT 'chatOnly' NOT NULL,
	"status" "listing_status" DEFAULT 'pending' NOT NULL,
	"rejection_reason" text,
	"views" integer DEFAULT 0 NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"submitted_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"approved_at" timestamp (3) with time zone,
	"posted_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone,
	"price_estimate" jsonb,
	"price_label" "price_label",
	CONSTRAINT "listings_brand_present" CHECK (num_nonnulls("listings"."brand_id", "listings"."custom_brand_name") = 1),
	CONSTRAINT "listings_model_present" CHECK (num_nonnulls("listings"."model_id", "listings"."custom_model_name") = 1),
	CONSTRAINT "listings_live_dated" CHECK ("listings"."status" <> 'live' OR num_nulls("listings"."approved_at", "listings"."posted_at", "listings"."expires_at") = 0)
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_type" "report_target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"author_id" uuid,
	"target_text" text NOT NULL,
	"reason" "report_reason" NOT NULL,
	"comment" text DEFAULT '' NOT NULL,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reports_not_own" CHECK ("reports"."reporter_id" <> "reports"."author_id")
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"model_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reviews_stars_range" CHECK ("reviews"."stars" BETWEEN 1 AND 5)
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"url" text PRIMARY KEY NOT NULL,
	"uploader_id" uuid,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"perceptual_hash" integer[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_city_cities_id_fk" FOREIGN KEY ("city") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_variant_id_variants_id_fk" FOREIGN KEY ("variant_id") REFERENCES "public"."variants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_dealer_id_dealers_id_fk" FOREIGN KEY ("dealer_id") REFERENCES "public"."dealers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "colours" ADD CONSTRAINT "colours_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "model_views" ADD CONSTRAINT "model_views_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "models" ADD CONSTRAINT "models_brand_id_brands_id_fk" FOREIGN KEY ("brand_id") REFERENCES "public"."brands"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "variants" ADD CONSTRAINT "variants_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dealers" ADD CONSTRAINT "dealers_city_cities_id_fk" FOREIGN KEY ("city") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enquiries" ADD CONSTRAINT "enquiries_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enquiries" ADD CONSTRAINT "enquiries_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enquiries" ADD CONSTRAINT "enquiries_dealer_id_dealers_id_fk" FOREIGN KEY ("dealer_id") REFERENCES "public"."dealers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_enquiry_id_enquiries_id_fk" FOREIGN KEY ("enquiry_id") REFERENCES "public"."enquiries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listing_views" ADD CONSTRAINT "listing_views_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_brand_id_brands_id_fk" FOREIGN KEY ("brand_id") REFERENCES "public"."brands"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_variant_id_variants_id_fk" FOREIGN KEY ("variant_id") REFERENCES "public"."variants"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_city_cities_id_fk" FOREIGN KEY ("city") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "articles_published_at_id_index" ON "articles" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "articles_kind_published_at_id_index" ON "articles" USING btree ("kind","published_at","id");--> statement-breakpoint
CREATE INDEX "articles_model_ids_index" ON "articles" USING gin ("model_ids");--> statement-breakpoint
CREATE INDEX "articles_title_search" ON "articles" USING gin (to_tsvector('simple', "title"));--> statement-breakpoint
CREATE INDEX "audit_entries_created_at_index" ON "audit_entries" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "audit_entries_actor_id_index" ON "audit_entries" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "bookings_phone_date_index" ON "bookings" USING btree ("phone","date");--> statement-breakpoint
CREATE INDEX "bookings_user_id_index" ON "bookings" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "bookings_dealer_id_date_index" ON "bookings" USING btree ("dealer_id","date");--> statement-breakpoint
CREATE UNIQUE INDEX "brands_name_unique" ON "brands" USING btree ("vehicle_type",lower("name"));--> statement-breakpoint
CREATE INDEX "colours_model_id_order_index" ON "colours" USING btree ("model_id","order");--> statement-breakpoint
CREATE UNIQUE INDEX "models_name_unique" ON "models" USING btree ("brand_id",lower("name"));--> statement-breakpoint
CREATE INDEX "photos_model_id_order_index" ON "photos" USING btree ("model_id","order");--> statement-breakpoint
CREATE UNIQUE INDEX "variants_name_unique" ON "variants" USING btree ("model_id",lower("name"),"fuel","transmission");--> statement-breakpoint
CREATE UNIQUE INDEX "dealers_name_unique" ON "dealers" USING btree ("city",lower("name"));--> statement-breakpoint
CREATE INDEX "dealers_login_phone_index" ON "dealers" USING btree ("login_phone");--> statement-breakpoint
CREATE UNIQUE INDEX "enquiries_listing_id_buyer_id_index" ON "enquiries" USING btree ("listing_id","buyer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "enquiries_dealer_id_buyer_id_index" ON "enquiries" USING btree ("dealer_id","buyer_id");--> statement-breakpoint
CREATE INDEX "enquiries_buyer_id_last_message_at_index" ON "enquiries" USING btree ("buyer_id","last_message_at");--> statement-breakpoint
CREATE INDEX "messages_enquiry_id_sequence_index" ON "messages" USING btree ("enquiry_id","sequence");--> statement-breakpoint
CREATE INDEX "feedback_user_id_index" ON "feedback" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "listings_live_newest" ON "listings" USING btree ("vehicle_type","posted_at","id","brand_id","model_id","fuel","transmission","year","price","km_driven","expires_at") WHERE status = 'live';--> statement-breakpoint
CREATE INDEX "listings_live_price" ON "listings" USING btree ("vehicle_type","price","id","brand_id","model_id","fuel","transmission","year","km_driven","expires_at") WHERE status = 'live';--> statement-breakpoint
CREATE INDEX "listings_live_km" ON "listings" USING btree ("vehicle_type","km_driven","id","brand_id","model_id","fuel","transmission","year","price","expires_at") WHERE status = 'live';--> statement-breakpoint
CREATE INDEX "listings_live_city_newest" ON "listings" USING btree ("vehicle_type","city","posted_at","id","brand_id","model_id","fuel","transmission","year","price","km_driven","expires_at") WHERE status = 'live';--> statement-breakpoint
CREATE INDEX "listings_live_city_price" ON "listings" USING btree ("vehicle_type","city","price","id","brand_id","model_id","fuel","transmission","year","km_driven","expires_at") WHERE status = 'live';--> statement-breakpoint
CREATE INDEX "listings_live_city_km" ON "listings" USING btree ("vehicle_type","city","km_driven","id","brand_id","model_id","fuel","transmission","year","price","expires_at") WHERE status = 'live';--> statement-breakpoint
CREATE INDEX "listings_live_model_newest" ON "listings" USING btree ("model_id","posted_at","id","city","brand_id","fuel","transmission","year","price","km_driven","expires_at") WHERE status = 'live';--> statement-breakpoint
CREATE INDEX "listings_live_custom_name" ON "listings" USING gin (to_tsvector('simple', coalesce("custom_brand_name", '') || ' ' || "custom_model_name")) WHERE status = 'live' AND custom_model_name IS NOT NULL;--> statement-breakpoint
CREATE INDEX "listings_live_expiry" ON "listings" USING btree ("expires_at") WHERE status = 'live';--> statement-breakpoint
CREATE INDEX "listings_comparables" ON "listings" USING btree ("model_id","approved_at","id");--> statement-breakpoint
CREATE INDEX "listings_status_submitted_at_id_index" ON "listings" USING btree ("status","submitted_at","id");--> statement-breakpoint
CREATE INDEX "listings_submitted_at_id_index" ON "listings" USING btree ("submitted_at","id");--> statement-breakpoint
CREATE INDEX "listings_seller_id_created_at_index" ON "listings" USING btree ("seller_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_reporter_id_target_type_target_id_index" ON "reports" USING btree ("reporter_id","target_type","target_id");--> statement-breakpoint
CREATE INDEX "reports_status_created_at_index" ON "reports" USING btree ("status","created_at");--> statement-breakpoint
CREATE INDEX "reports_author_id_index" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_author_unique" ON "reviews" USING btree ("user_id","model_id");--> statement-breakpoint
CREATE INDEX "reviews_model_id_created_at_id_index" ON "reviews" USING btree ("model_id","created_at","id");--> statement-breakpoint
CREATE INDEX "uploads_uploader_id_index" ON "uploads" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "uploads_perceptual_hash_index" ON "uploads" USING gin ("perceptual_hash");