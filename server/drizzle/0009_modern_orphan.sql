CREATE TABLE "catalogue_revision" (
	"transaction_id" bigint NOT NULL
);
--> statement-breakpoint
CREATE INDEX "listings_submitted_at_id_index" ON "listings" USING btree ("submitted_at","id");