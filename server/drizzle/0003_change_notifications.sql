-- Publishes changes on the "changes" channel, for src/events/. A payload holds ids only.
-- PostgreSQL delivers it at commit, and once if a transaction repeats it.
CREATE FUNCTION notify_change(change_type text, record_id uuid, user_ids uuid[], is_public boolean)
RETURNS void LANGUAGE sql AS $$
  SELECT pg_notify('changes', json_build_object(
    'type', change_type,
    'id', record_id,
    'userIds', array_remove(user_ids, NULL),
    'isPublic', is_public
  )::text);
$$;
--> statement-breakpoint
CREATE FUNCTION find_dealer_user_id(dealer_id uuid) RETURNS uuid LANGUAGE sql STABLE AS $$
  SELECT users.id FROM dealers JOIN users ON users.phone = dealers.login_phone
  WHERE dealers.id = dealer_id AND dealers.verified;
$$;
--> statement-breakpoint
CREATE FUNCTION find_seller_user_id(enquiry enquiries) RETURNS uuid LANGUAGE sql STABLE AS $$
  SELECT coalesce(
    (SELECT seller_id FROM listings WHERE id = enquiry.listing_id),
    find_dealer_user_id(enquiry.dealer_id)
  );
$$;
--> statement-breakpoint
-- A change is public if approved content existed before it or exists after it.
CREATE FUNCTION notify_listing_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM notify_change('listing', OLD.id, ARRAY[OLD.seller_id],
    coalesce(NEW.approved_at, OLD.approved_at) IS NOT NULL);
  RETURN NULL;
END;
$$;
--> statement-breakpoint
-- The column list omits "views", so that viewing a listing publishes nothing.
CREATE TRIGGER listings_notify
AFTER DELETE OR UPDATE OF status, version, price, expires_at ON listings
FOR EACH ROW EXECUTE FUNCTION notify_listing_change();
--> statement-breakpoint
CREATE FUNCTION notify_enquiry_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM notify_change('enquiry', OLD.id, ARRAY[OLD.buyer_id, find_seller_user_id(OLD)], false);
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER enquiries_notify
AFTER DELETE OR UPDATE OF is_blocked_by_buyer, is_blocked_by_seller ON enquiries
FOR EACH ROW EXECUTE FUNCTION notify_enquiry_change();
--> statement-breakpoint
-- Only the reader hears that a marker moved, so that the stream is no read receipt.
CREATE FUNCTION notify_read_marker_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM notify_change('enquiry', NEW.id, ARRAY[
    CASE WHEN NEW.buyer_read_sequence <> OLD.buyer_read_sequence THEN NEW.buyer_id END,
    CASE WHEN NEW.seller_read_sequence <> OLD.seller_read_sequence THEN find_seller_user_id(NEW) END
  ], false);
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER enquiries_notify_read_marker
AFTER UPDATE OF buyer_read_sequence, seller_read_sequence ON enquiries
FOR EACH ROW WHEN (NEW.last_message_at = OLD.last_message_at)
EXECUTE FUNCTION notify_read_marker_change();
--> statement-breakpoint
CREATE FUNCTION notify_message_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM notify_change('enquiry', id, ARRAY[buyer_id, find_seller_user_id(enquiries)], false)
  FROM enquiries WHERE id = coalesce(NEW.enquiry_id, OLD.enquiry_id);
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER messages_notify
AFTER INSERT OR UPDATE OR DELETE ON messages
FOR EACH ROW EXECUTE FUNCTION notify_message_change();
--> statement-breakpoint
-- The user who has a booking's phone number sees it too, even if a guest made it.
CREATE FUNCTION notify_booking_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM notify_change('booking', NEW.id, ARRAY[
    NEW.user_id,
    (SELECT id FROM users WHERE phone = NEW.phone),
    find_dealer_user_id(NEW.dealer_id)
  ], false);
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER bookings_notify
AFTER INSERT OR UPDATE OF status ON bookings
FOR EACH ROW EXECUTE FUNCTION notify_booking_change();
--> statement-breakpoint
-- "updated_at" is the server's clock, which may be ahead of the database's.
-- Scheduled articles are announced by watchScheduledArticles when they become due.
CREATE FUNCTION notify_article_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF least(NEW.published_at, OLD.published_at) <= greatest(NEW.updated_at, clock_timestamp()) THEN
    PERFORM notify_change('article', coalesce(NEW.id, OLD.id), '{}', true);
  END IF;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER articles_notify
AFTER INSERT OR UPDATE OR DELETE ON articles
FOR EACH ROW EXECUTE FUNCTION notify_article_change();
