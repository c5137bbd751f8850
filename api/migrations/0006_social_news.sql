-- Tells each server whose open screens are out of date, whoever made the change: a member, an import, or an account's deletion.
-- A payload is a user's id and, for a Plan, the Plan's id. PostgreSQL sends equal payloads of one transaction once.
CREATE FUNCTION tell_members(plan uuid, states member_state[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('plan_changed', user_id || ' ' || plan_id) FROM plan_members WHERE plan_id = plan AND state = ANY (states);
END $$;
--> statement-breakpoint
REVOKE EXECUTE ON FUNCTION tell_members FROM PUBLIC;
--> statement-breakpoint
-- An invitee hears only of what they can see: the title and their own state.
CREATE FUNCTION announce_plan() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  changed record := coalesce(NEW, OLD);
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'plans' THEN
      PERFORM tell_members(NEW.id, CASE WHEN NEW.title = OLD.title THEN '{accepted}' ELSE '{accepted,invited}' END::member_state[]);
    WHEN 'plan_members' THEN
      IF NEW.state IN ('invited', 'accepted') OR OLD.state IN ('invited', 'accepted') THEN
        PERFORM pg_notify('plan_changed', changed.user_id || ' ' || changed.plan_id);
      END IF;
      PERFORM tell_members(changed.plan_id, '{accepted}');
    WHEN 'proposals' THEN
      PERFORM tell_members(changed.plan_id, '{accepted}');
    WHEN 'votes' THEN
      PERFORM tell_members(plan_id, '{accepted}') FROM proposals WHERE id = changed.proposal_id;
    WHEN 'events' THEN
      PERFORM tell_members(id, '{accepted}') FROM plans WHERE event_id = NEW.id;
      PERFORM tell_members(plan_id, '{accepted}') FROM proposals WHERE event_id = NEW.id;
  END CASE;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER announce AFTER UPDATE OF title, status ON plans FOR EACH ROW EXECUTE FUNCTION announce_plan();
--> statement-breakpoint
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON plan_members FOR EACH ROW EXECUTE FUNCTION announce_plan();
--> statement-breakpoint
CREATE TRIGGER announce AFTER INSERT ON proposals FOR EACH ROW EXECUTE FUNCTION announce_plan();
--> statement-breakpoint
CREATE TRIGGER announce AFTER INSERT OR UPDATE ON votes FOR EACH ROW EXECUTE FUNCTION announce_plan();
--> statement-breakpoint
CREATE TRIGGER announce_to_plans AFTER UPDATE ON events FOR EACH ROW
  WHEN (OLD.status <> NEW.status OR OLD.changed_at IS DISTINCT FROM NEW.changed_at) EXECUTE FUNCTION announce_plan();
--> statement-breakpoint
-- The requester hears nothing of a decline.
CREATE FUNCTION announce_friendship() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed friendships := coalesce(NEW, OLD);
BEGIN
  PERFORM pg_notify('friends_changed', changed.addressee_id::text);
  IF NEW.status IS DISTINCT FROM 'declined' THEN PERFORM pg_notify('friends_changed', changed.requester_id::text); END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER announce AFTER INSERT OR UPDATE OR DELETE ON friendships FOR EACH ROW EXECUTE FUNCTION announce_friendship();
--> statement-breakpoint
CREATE FUNCTION announce_to_friends() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM pg_notify('friends_changed', friend::text) FROM my_friends() AS friend;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER announce_to_friends AFTER UPDATE ON profiles FOR EACH ROW
  WHEN ((OLD.nickname, OLD.share_saves, OLD.share_tastes) IS DISTINCT FROM (NEW.nickname, NEW.share_saves, NEW.share_tastes))
  EXECUTE FUNCTION announce_to_friends();
