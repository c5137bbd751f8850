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
-- A change to the catalogue is announced once for each city that it touches.
CREATE FUNCTION announce_cities() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'events' THEN
    PERFORM pg_notify('catalogue_changed', city_id) FROM changed GROUP BY city_id;
  ELSE
    PERFORM pg_notify('catalogue_changed', city_id)
    FROM (SELECT DISTINCT (SELECT city_id FROM events WHERE id = event_id) FROM changed) AS touched WHERE city_id IS NOT NULL;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
DO $$
DECLARE
  name text;
  change text[];
BEGIN
  FOREACH name IN ARRAY ARRAY['events', 'event_moods', 'event_summaries'] LOOP
    FOREACH change SLICE 1 IN ARRAY ARRAY[['insert', 'new'], ['update', 'old'], ['update', 'new'], ['delete', 'old']] LOOP
      EXECUTE format('CREATE TRIGGER announce_%2$s_%3$s AFTER %2$s ON %1$I REFERENCING %3$s TABLE AS changed EXECUTE FUNCTION announce_cities()', name, change[1], change[2]);
    END LOOP;
  END LOOP;
END $$;
