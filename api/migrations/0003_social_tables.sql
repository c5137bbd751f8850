CREATE TABLE "read_marks" (
	"plan_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	CONSTRAINT "read_marks_user_id_plan_id_pk" PRIMARY KEY("user_id","plan_id")
);
--> statement-breakpoint
ALTER TABLE "read_marks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"payload" "bytea"
);
--> statement-breakpoint
ALTER TABLE "socket_io_attachments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP INDEX "messages_by_author";--> statement-breakpoint
DROP INDEX "proposals_by_plan";--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "client_id" text;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "last_seq" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "plans" SET "last_seq" = coalesce((SELECT max("seq") FROM "messages" WHERE "plan_id" = "plans"."id"), 0);--> statement-breakpoint
ALTER TABLE "proposals" ADD COLUMN "event_id" uuid;--> statement-breakpoint
ALTER TABLE "read_marks" ADD CONSTRAINT "read_marks_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_marks" ADD CONSTRAINT "read_marks_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "read_marks_by_plan" ON "read_marks" USING btree ("plan_id");--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "proposals_by_event" ON "proposals" USING btree ("event_id");--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "sent_once" UNIQUE("author_id","plan_id","client_id");--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "event_proposed_once" UNIQUE("plan_id","event_id");--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "body_length" CHECK (char_length("messages"."body") between 1 and 2000);--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "title_length" CHECK (char_length("plans"."title") between 1 and 120);--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "value_length" CHECK (char_length("proposals"."value") between 1 and 500);