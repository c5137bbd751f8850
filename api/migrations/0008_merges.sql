CREATE TABLE "merged_plans" (
	"plan_id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "merged_plans" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "merged_saves" (
	"user_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"card_id" uuid NOT NULL,
	CONSTRAINT "merged_saves_user_id_event_id_pk" PRIMARY KEY("user_id","event_id")
);
--> statement-breakpoint
ALTER TABLE "merged_saves" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "swapped_events" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "swapped_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "merged_plans" ADD CONSTRAINT "merged_plans_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merged_plans" ADD CONSTRAINT "merged_plans_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merged_saves" ADD CONSTRAINT "merged_saves_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merged_saves" ADD CONSTRAINT "merged_saves_card" FOREIGN KEY ("user_id","card_id") REFERENCES "public"."saved_events"("user_id","event_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swapped_events" ADD CONSTRAINT "swapped_events_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "merged_plans_by_event" ON "merged_plans" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "merged_saves_by_event" ON "merged_saves" USING btree ("event_id");
--> statement-breakpoint
SELECT guard_table('swapped_events'), guard_table('merged_saves'), guard_table('merged_plans');
--> statement-breakpoint
-- The id of the card that stands for an event, which is its own unless it is a hidden duplicate.
CREATE FUNCTION card_of(uuid) RETURNS uuid LANGUAGE sql STABLE AS $$ SELECT coalesce((SELECT merged_into FROM events WHERE id = $1), $1) $$;
--> statement-breakpoint
-- A phone may still hold the id of an event that has since been merged.
CREATE FUNCTION point_at_card() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.event_id := card_of(NEW.event_id);
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER point_at_card BEFORE INSERT ON saved_events FOR EACH ROW WHEN (me() IS NOT NULL) EXECUTE FUNCTION point_at_card();
--> statement-breakpoint
CREATE TRIGGER point_at_card BEFORE INSERT ON plans FOR EACH ROW WHEN (me() IS NOT NULL) EXECUTE FUNCTION point_at_card();
