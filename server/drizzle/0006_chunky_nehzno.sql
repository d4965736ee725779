CREATE TYPE "public"."band_measure" AS ENUM('exShowroomPrice', 'engineCc', 'motorKw');--> statement-breakpoint
CREATE TYPE "public"."charge_type" AS ENUM('roadTax', 'cess', 'stateFee', 'parkingFee', 'registration', 'smartCard', 'numberPlate', 'hypothecation', 'tcs', 'fastag', 'ownDamage', 'thirdParty', 'insuranceGst');--> statement-breakpoint
CREATE TYPE "public"."rate_base" AS ENUM('exShowroomPrice', 'preGstPrice', 'insuredValue', 'roadTax', 'premium');--> statement-breakpoint
CREATE TYPE "public"."rule_confidence" AS ENUM('sourced', 'derived', 'secondHand', 'unverified');--> statement-breakpoint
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
