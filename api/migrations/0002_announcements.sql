-- Servers keep sessions, choices and whole days in memory. These triggers announce every change to them, whoever makes it.
-- The first argument is the channel, and the second the column that says which row changed. With no second, anything may have.
CREATE FUNCTION announce() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify(TG_ARGV[0], CASE WHEN TG_NARGS = 1 THEN '' ELSE to_jsonb(coalesce(OLD, NEW)) ->> TG_ARGV[1] END);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER announce AFTER UPDATE OR DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION announce('session_ended', 'token_hash');
--> statement-breakpoint
CREATE TRIGGER announce AFTER UPDATE OF language OR DELETE ON profiles FOR EACH ROW EXECUTE FUNCTION announce('choices_changed', 'id');
--> statement-breakpoint
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON saved_events FOR EACH ROW EXECUTE FUNCTION announce('choices_changed', 'user_id');
--> statement-breakpoint
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON taste_preferences FOR EACH ROW EXECUTE FUNCTION announce('choices_changed', 'user_id');
--> statement-breakpoint
-- Saves are counted by category.
CREATE TRIGGER announce_category AFTER UPDATE OF category ON events FOR EACH ROW WHEN (OLD.category <> NEW.category) EXECUTE FUNCTION announce('choices_changed');
--> statement-breakpoint
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON events EXECUTE FUNCTION announce('catalogue_changed');
--> statement-breakpoint
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON event_moods EXECUTE FUNCTION announce('catalogue_changed');
--> statement-breakpoint
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON event_summaries EXECUTE FUNCTION announce('catalogue_changed');
