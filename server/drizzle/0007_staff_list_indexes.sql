CREATE INDEX "users_created_at_index" ON "users" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "audit_entries_record_id_index" ON "audit_entries" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "bookings_status_date_index" ON "bookings" USING btree ("status","date");--> statement-breakpoint
CREATE INDEX "bookings_created_at_index" ON "bookings" USING btree ("created_at");