-- Plans. Only accepted members have rows. An invitee has `my_seats` and `answer_invite`, and nothing else.
SELECT guard_table('read_marks'), guard_table('socket_io_attachments');
--> statement-breakpoint
-- A policy on plan_members that read plan_members itself would recurse.
CREATE FUNCTION my_plans() RETURNS SETOF uuid LANGUAGE plpgsql ROWS 20 STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY SELECT plan_id FROM plan_members WHERE user_id = me() AND state = 'accepted';
END $$;
--> statement-breakpoint
-- All that an invitee may know, for each Plan in which the caller has a seat or only for `plan`. Invites come first, and the newest first.
CREATE FUNCTION my_seats(plan uuid) RETURNS TABLE (id uuid, title text, owner_nickname text, state member_state) LANGUAGE plpgsql ROWS 1
  STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
#variable_conflict use_column
BEGIN
  RETURN QUERY
  SELECT id, title, (SELECT nickname FROM profiles WHERE id = owner_id), state FROM plan_members JOIN plans ON id = plan_id
  WHERE user_id = me() AND state IN ('invited', 'accepted') AND plan_id = coalesce(plan, plan_id)
  ORDER BY state, CASE state WHEN 'invited' THEN invited_at ELSE created_at END DESC;
END $$;
--> statement-breakpoint
CREATE FUNCTION members_of(plan uuid) RETURNS TABLE (user_id uuid, nickname text, state member_state, invited_at timestamptz, responded_at timestamptz)
  LANGUAGE plpgsql ROWS 12 STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
#variable_conflict use_column
BEGIN
  RETURN QUERY
  SELECT user_id, (SELECT nickname FROM profiles WHERE id = user_id), state, invited_at, responded_at FROM plan_members
  WHERE plan_id = plan AND EXISTS (SELECT FROM plan_members WHERE plan_id = plan AND user_id = me() AND state = 'accepted');
END $$;
--> statement-breakpoint
-- Makes changes to one Plan take turns, and gives the caller's part in it as it stands once it is their turn: owner, accepted or invited.
CREATE FUNCTION lock_plan(plan uuid) RETURNS text LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  owner uuid;
  standing member_state;
BEGIN
  SELECT owner_id INTO owner FROM plans JOIN plan_members ON plan_id = id
  WHERE id = plan AND user_id = me() AND state IN ('invited', 'accepted') FOR NO KEY UPDATE OF plans;
  SELECT state INTO standing FROM plan_members WHERE plan_id = plan AND user_id = me() AND state IN ('invited', 'accepted');
  IF owner IS NULL OR standing IS NULL THEN RAISE EXCEPTION 'no_access'; END IF;
  RETURN CASE WHEN owner = me() THEN 'owner' ELSE standing::text END;
END $$;
--> statement-breakpoint
-- Declining after accepting is leaving. Whoever has declined or been removed needs a new invite.
CREATE FUNCTION answer_invite(plan uuid, accept boolean) RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  answer member_state := CASE WHEN accept THEN 'accepted' ELSE 'declined' END;
BEGIN
  IF lock_plan(plan) = 'owner' AND answer = 'declined' THEN RAISE EXCEPTION 'owner_stays'; END IF;
  UPDATE plan_members SET state = answer, responded_at = now()
  WHERE plan_id = plan AND user_id = me() AND state IN ('invited', 'accepted') AND state <> answer;
END $$;
--> statement-breakpoint
-- The whole of a send in one call, under the caller's own policies. A send that was stored before has no recipients.
CREATE FUNCTION send_message(plan uuid, message_body text, sent_as text, sent_at timestamptz) RETURNS jsonb LANGUAGE plpgsql AS $$
DECLARE
  message messages;
  recipients uuid[] := '{}';
BEGIN
  IF lock_plan(plan) = 'invited' THEN RAISE EXCEPTION 'no_access'; END IF;
  SELECT * INTO message FROM messages WHERE author_id = me() AND plan_id = plan AND client_id = sent_as;
  IF NOT FOUND THEN
    INSERT INTO messages (plan_id, author_id, body, client_id, created_at) VALUES (plan, me(), message_body, sent_as, sent_at) RETURNING * INTO message;
    recipients := ARRAY(SELECT user_id FROM plan_members WHERE plan_id = plan AND state = 'accepted');
  END IF;
  RETURN to_jsonb(message) || jsonb_build_object('recipients', recipients, 'author_nickname', (SELECT nickname FROM profiles WHERE id = me()));
END $$;
--> statement-breakpoint
REVOKE EXECUTE ON FUNCTION my_plans, my_seats, members_of, lock_plan, answer_invite, send_message FROM PUBLIC;
--> statement-breakpoint
GRANT EXECUTE ON FUNCTION my_plans, my_seats, members_of, lock_plan, answer_invite, send_message TO mood_member;
--> statement-breakpoint

GRANT SELECT, INSERT (owner_id, event_id, title), UPDATE (title, status), DELETE ON plans TO mood_member;
--> statement-breakpoint
CREATE POLICY members_read ON plans FOR SELECT TO mood_member USING (id IN (SELECT my_plans()));
--> statement-breakpoint
CREATE POLICY owned ON plans TO mood_member USING (owner_id = me()) WITH CHECK (owner_id = me() AND require_nickname());
--> statement-breakpoint

GRANT SELECT, INSERT (plan_id, user_id), UPDATE (state) ON plan_members TO mood_member;
--> statement-breakpoint
CREATE POLICY members_read ON plan_members FOR SELECT TO mood_member USING (plan_id IN (SELECT my_plans()));
--> statement-breakpoint
CREATE POLICY owner_invites ON plan_members FOR INSERT TO mood_member
  WITH CHECK (plan_id IN (SELECT id FROM plans WHERE owner_id = me()) AND user_id IN (SELECT my_friends()));
--> statement-breakpoint
CREATE POLICY owner_removes_or_invites_again ON plan_members FOR UPDATE TO mood_member
  USING (plan_id IN (SELECT id FROM plans WHERE owner_id = me()) AND user_id <> me())
  WITH CHECK (state = 'removed' OR (state = 'invited' AND user_id IN (SELECT my_friends())));
--> statement-breakpoint

GRANT SELECT, INSERT (plan_id, author_id, kind, value, event_id) ON proposals TO mood_member;
--> statement-breakpoint
CREATE POLICY members ON proposals TO mood_member USING (plan_id IN (SELECT my_plans())) WITH CHECK (plan_id IN (SELECT my_plans()) AND author_id = me());
--> statement-breakpoint
GRANT SELECT, INSERT (plan_id, author_id, body, client_id, created_at) ON messages TO mood_member;
--> statement-breakpoint
CREATE POLICY members ON messages TO mood_member USING (plan_id IN (SELECT my_plans())) WITH CHECK (plan_id IN (SELECT my_plans()) AND author_id = me());
--> statement-breakpoint
GRANT SELECT, INSERT, UPDATE (value) ON votes TO mood_member;
--> statement-breakpoint
-- A scalar subquery and not EXISTS, which the planner may answer by reading every proposal of every Plan.
CREATE POLICY members_read ON votes FOR SELECT TO mood_member USING ((SELECT true FROM proposals WHERE id = proposal_id));
--> statement-breakpoint
CREATE POLICY casts ON votes FOR INSERT TO mood_member WITH CHECK (user_id = me() AND (SELECT true FROM proposals WHERE id = proposal_id));
--> statement-breakpoint
CREATE POLICY changes ON votes FOR UPDATE TO mood_member USING (user_id = me() AND (SELECT true FROM proposals WHERE id = proposal_id));
--> statement-breakpoint
GRANT SELECT, INSERT, UPDATE (seq) ON read_marks TO mood_member;
--> statement-breakpoint
CREATE POLICY own ON read_marks TO mood_member USING (user_id = me() AND plan_id IN (SELECT my_plans()));
--> statement-breakpoint

-- These triggers act on what users do. Rows that the tables' owner loads, as from a backup, are left as they come.
CREATE FUNCTION seat_owner() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO plan_members (plan_id, user_id, state, responded_at) VALUES (NEW.id, NEW.owner_id, 'accepted', now());
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER seat_owner AFTER INSERT ON plans FOR EACH ROW WHEN (me() IS NOT NULL) EXECUTE FUNCTION seat_owner();
--> statement-breakpoint
CREATE FUNCTION stamp_plan() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at := now();
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER stamp_plan BEFORE UPDATE OF title, status ON plans FOR EACH ROW EXECUTE FUNCTION stamp_plan();
--> statement-breakpoint
CREATE FUNCTION stamp_invite() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.invited_at := now();
  NEW.responded_at := NULL;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER stamp_invite BEFORE UPDATE OF state ON plan_members FOR EACH ROW WHEN (NEW.state = 'invited') EXECUTE FUNCTION stamp_invite();
--> statement-breakpoint
-- It runs after the policies, so a stranger cannot learn that a Plan is full. The locks hold off other invites, and the friendship's end.
CREATE FUNCTION check_invite() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM lock_plan(NEW.plan_id);
  PERFORM FROM friendships WHERE (requester_id, addressee_id) IN ((me(), NEW.user_id), (NEW.user_id, me())) AND status = 'accepted' FOR SHARE;
  IF NOT FOUND THEN RAISE EXCEPTION 'not_friend'; END IF;
  IF (SELECT count(*) FROM plan_members WHERE plan_id = NEW.plan_id AND state IN ('invited', 'accepted')) > 12 THEN RAISE EXCEPTION 'plan_full'; END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER check_invite AFTER INSERT OR UPDATE OF state ON plan_members FOR EACH ROW WHEN (NEW.state = 'invited' AND me() IS NOT NULL)
  EXECUTE FUNCTION check_invite();
--> statement-breakpoint
-- The Plan's row stays locked until the commit, so messages become visible in the order of their numbers.
CREATE FUNCTION number_message() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE plans SET last_seq = last_seq + 1 WHERE id = NEW.plan_id RETURNING last_seq INTO NEW.seq;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER number_message BEFORE INSERT ON messages FOR EACH ROW WHEN (me() IS NOT NULL) EXECUTE FUNCTION number_message();
