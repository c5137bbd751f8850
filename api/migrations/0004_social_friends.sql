-- Friends. A member can read no Profile but their own, so each definer function here hands out only what its caller may know.
-- `RAISE EXCEPTION 'code'` is one of core's REFUSALS.
-- They are PL/pgSQL, which keeps its query plans. Before PostgreSQL 18, an SQL function is planned at every call.
CREATE FUNCTION my_friends() RETURNS SETOF uuid LANGUAGE plpgsql ROWS 20 STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
  SELECT addressee_id FROM friendships WHERE requester_id = me() AND status = 'accepted'
  UNION ALL
  SELECT requester_id FROM friendships WHERE addressee_id = me() AND status = 'accepted';
END $$;
--> statement-breakpoint
CREATE FUNCTION friends_sharing(what text) RETURNS SETOF uuid LANGUAGE plpgsql ROWS 20 STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
  SELECT id FROM profiles WHERE id = ANY (ARRAY(SELECT my_friends())) AND CASE what WHEN 'saves' THEN share_saves WHEN 'tastes' THEN share_tastes END;
END $$;
--> statement-breakpoint
CREATE FUNCTION my_friend(other uuid) RETURNS TABLE (nickname text, share_saves boolean, share_tastes boolean) LANGUAGE plpgsql ROWS 1
  STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
#variable_conflict use_column
BEGIN
  RETURN QUERY SELECT nickname, share_saves, share_tastes FROM profiles WHERE id = other AND other IN (SELECT my_friends());
END $$;
--> statement-breakpoint
-- To its requester, a declined request is still outgoing. One to someone who has since left the search is not listed.
CREATE FUNCTION my_contacts() RETURNS TABLE (id uuid, nickname text, list text) LANGUAGE plpgsql ROWS 20
  STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
#variable_conflict use_column
BEGIN
  RETURN QUERY
  SELECT id, nickname, CASE WHEN status = 'accepted' THEN 'friends' ELSE 'outgoing' END
  FROM friendships JOIN profiles ON id = addressee_id WHERE requester_id = me() AND (status = 'accepted' OR searchable)
  UNION ALL
  SELECT id, nickname, CASE WHEN status = 'accepted' THEN 'friends' ELSE 'incoming' END
  FROM friendships JOIN profiles ON id = requester_id WHERE addressee_id = me() AND status <> 'declined';
END $$;
--> statement-breakpoint
CREATE FUNCTION require_nickname() RETURNS boolean LANGUAGE plpgsql STABLE SET search_path = public, pg_temp AS $$
BEGIN
  IF NOT EXISTS (SELECT FROM profiles WHERE id = me() AND nickname IS NOT NULL) THEN RAISE EXCEPTION 'nickname_needed'; END IF;
  RETURN true;
END $$;
--> statement-breakpoint
CREATE INDEX searchable_nicknames ON profiles (nickname COLLATE "C") WHERE searchable;
--> statement-breakpoint
-- A range and not LIKE, so that _ and % are ordinary characters. ~ sorts after every character of a nickname.
CREATE FUNCTION find_people(prefix text) RETURNS TABLE (id uuid, nickname text) LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
#variable_conflict use_column
BEGIN
  PERFORM require_nickname();
  RETURN QUERY
  SELECT id, nickname FROM profiles
  WHERE char_length(prefix) >= 2 AND searchable AND nickname COLLATE "C" BETWEEN prefix AND prefix || '~' AND id <> me()
  ORDER BY nickname COLLATE "C" LIMIT 20;
END $$;
--> statement-breakpoint
-- Gives the status that the requester may know. Someone who is hidden from search answers as someone who does not exist.
CREATE FUNCTION request_friend(other uuid) RETURNS text LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM require_nickname();
  IF other = me() THEN RAISE EXCEPTION 'own_account'; END IF;
  -- Two requests that cross take turns, so the second finds the first.
  PERFORM pg_advisory_xact_lock(hashtext(least(me(), other)::text), hashtext(greatest(me(), other)::text));
  UPDATE friendships SET status = 'accepted' WHERE requester_id = other AND addressee_id = me() AND status <> 'accepted';
  IF other IN (SELECT my_friends()) THEN RETURN 'accepted'; END IF;
  IF NOT EXISTS (SELECT FROM profiles WHERE id = other AND searchable AND nickname IS NOT NULL) THEN RAISE EXCEPTION 'no_user'; END IF;
  INSERT INTO friendships (requester_id, addressee_id) VALUES (me(), other) ON CONFLICT DO NOTHING;
  RETURN 'pending';
END $$;
--> statement-breakpoint
REVOKE EXECUTE ON FUNCTION my_friends, friends_sharing, my_friend, my_contacts, find_people, request_friend FROM PUBLIC;
--> statement-breakpoint
GRANT EXECUTE ON FUNCTION my_friends, friends_sharing, my_friend, my_contacts, find_people, request_friend TO mood_member;
--> statement-breakpoint

GRANT SELECT, UPDATE (status), DELETE ON friendships TO mood_member;
--> statement-breakpoint
-- The requester has no row until the request is accepted, so no query can tell a decline from no answer.
CREATE POLICY reads ON friendships FOR SELECT TO mood_member USING (addressee_id = me() OR (requester_id = me() AND status = 'accepted'));
--> statement-breakpoint
CREATE POLICY answers ON friendships FOR UPDATE TO mood_member USING (addressee_id = me() AND status <> 'accepted') WITH CHECK (status <> 'pending');
--> statement-breakpoint
CREATE POLICY ends ON friendships FOR DELETE TO mood_member USING (me() IN (requester_id, addressee_id) AND status = 'accepted');
--> statement-breakpoint
CREATE POLICY shared ON saved_events FOR SELECT TO mood_member USING (user_id IN (SELECT friends_sharing('saves')));
--> statement-breakpoint
CREATE POLICY shared ON taste_preferences FOR SELECT TO mood_member USING (user_id IN (SELECT friends_sharing('tastes')));
--> statement-breakpoint

CREATE FUNCTION void_invites() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE plan_members SET state = 'removed' FROM plans
  WHERE plans.id = plan_id AND state = 'invited' AND (owner_id, user_id) IN ((OLD.requester_id, OLD.addressee_id), (OLD.addressee_id, OLD.requester_id));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER void_invites AFTER DELETE ON friendships FOR EACH ROW EXECUTE FUNCTION void_invites();
