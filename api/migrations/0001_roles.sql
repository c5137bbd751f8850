-- Every request runs as one of three roles, none of which can log in or bypass a policy:
--   mood_accounts   signs people up and in, and alone sees credentials
--   mood_discovery  lists and searches events, and sees only the catalogue and the user's own explicit choices
--   mood_member     does everything else that a signed-in user does
-- Roles belong to the whole PostgreSQL server, so another database may have made them already.
DO $$
DECLARE
  name text;
BEGIN
  FOREACH name IN ARRAY ARRAY['mood_accounts', 'mood_discovery', 'mood_member'] LOOP
    IF to_regrole(name) IS NULL THEN
      BEGIN
        EXECUTE format('CREATE ROLE %I NOLOGIN', name);
        EXECUTE format('GRANT %I TO CURRENT_USER', name);
      EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
      END;
    END IF;
    IF NOT pg_has_role(name, 'MEMBER') THEN
      EXECUTE format('GRANT %I TO CURRENT_USER', name);
    END IF;
    EXECUTE format('GRANT USAGE ON SCHEMA public TO %I', name);
  END LOOP;
END $$;
--> statement-breakpoint
-- Policies bind the tables' owner too. The pipeline, backups and the definer functions work through this one.
CREATE FUNCTION guard_table(guarded regclass) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY', guarded);
  EXECUTE format('CREATE POLICY tables_owner ON %s TO CURRENT_USER USING (true)', guarded);
END $$;
--> statement-breakpoint
SELECT guard_table(oid) FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relrowsecurity;
--> statement-breakpoint
CREATE FUNCTION me() RETURNS uuid LANGUAGE sql STABLE AS $$ SELECT nullif(current_setting('mood.user_id', true), '')::uuid $$;
--> statement-breakpoint

-- The catalogue is the same for everyone. A policy that depended on the user would keep its indexes from being used.
DO $$
DECLARE
  name text;
BEGIN
  FOREACH name IN ARRAY ARRAY['cities', 'moods', 'sources', 'events', 'event_moods', 'event_summaries'] LOOP
    EXECUTE format('CREATE POLICY everyone_reads ON %I FOR SELECT TO mood_discovery, mood_member USING (true)', name);
  END LOOP;
END $$;
--> statement-breakpoint
GRANT SELECT ON cities, moods, events, event_moods, event_summaries TO mood_discovery, mood_member;
--> statement-breakpoint
GRANT SELECT (city_id, name, url, licence, read_at) ON sources TO mood_discovery, mood_member;
--> statement-breakpoint

DO $$
DECLARE
  name text;
BEGIN
  FOREACH name IN ARRAY ARRAY['accounts', 'sessions', 'magic_links', 'rate_limits'] LOOP
    EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %I TO mood_accounts', name);
    EXECUTE format('CREATE POLICY signing_in ON %I TO mood_accounts USING (true)', name);
  END LOOP;
END $$;
--> statement-breakpoint
GRANT INSERT, SELECT (id, nickname) ON profiles TO mood_accounts;
--> statement-breakpoint
CREATE POLICY signing_in ON profiles TO mood_accounts USING (true);
--> statement-breakpoint

GRANT SELECT, UPDATE (nickname, default_city_id, language, searchable, share_saves, share_tastes) ON profiles TO mood_member;
--> statement-breakpoint
GRANT SELECT (id, language) ON profiles TO mood_discovery;
--> statement-breakpoint
CREATE POLICY own ON profiles TO mood_discovery, mood_member USING (id = me());
--> statement-breakpoint
GRANT SELECT, DELETE, INSERT (user_id, event_id, saved_at) ON saved_events TO mood_member;
--> statement-breakpoint
GRANT SELECT, INSERT, DELETE ON taste_preferences, push_tokens TO mood_member;
--> statement-breakpoint
GRANT SELECT ON saved_events, taste_preferences TO mood_discovery;
--> statement-breakpoint
CREATE POLICY own ON saved_events TO mood_discovery, mood_member USING (user_id = me());
--> statement-breakpoint
CREATE POLICY own ON taste_preferences TO mood_discovery, mood_member USING (user_id = me());
--> statement-breakpoint
CREATE POLICY own ON push_tokens TO mood_member USING (user_id = me());
