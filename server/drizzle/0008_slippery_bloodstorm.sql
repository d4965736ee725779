CREATE TYPE "public"."price_label" AS ENUM('unusuallyLow', 'good', 'fair', 'high');--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "price_estimate" jsonb;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "price_label" "price_label";--> statement-breakpoint
CREATE INDEX "listings_comparables" ON "listings" USING btree ("model_id","approved_at","id");