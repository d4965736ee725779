INSERT INTO catalogue_revision (transaction_id) VALUES (0);
--> statement-breakpoint
CREATE FUNCTION update_catalogue_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE catalogue_revision SET transaction_id = txid_current()
  WHERE transaction_id <> txid_current();
  RETURN NULL;
END $$;
--> statement-breakpoint
-- Deferred to the commit, so that the revision row is the last lock that a writer takes.
DO $$
DECLARE
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY ARRAY['brands', 'variants', 'colours', 'photos', 'reviews'] LOOP
    EXECUTE format(
      'CREATE CONSTRAINT TRIGGER %I AFTER INSERT OR UPDATE OR DELETE ON %I
      INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_catalogue_revision()',
      table_name || '_revision', table_name);
  END LOOP;
END $$;
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER models_revision AFTER INSERT OR DELETE ON models
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_catalogue_revision();
--> statement-breakpoint
-- The job that recounts viewers every minute does not edit the catalogue.
CREATE CONSTRAINT TRIGGER models_revision_update AFTER UPDATE ON models
INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.viewer_count = OLD.viewer_count)
EXECUTE FUNCTION update_catalogue_revision();
