CREATE TABLE "events" (
	"install_id" text COLLATE "C" NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"name" text NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL,
	"properties" jsonb NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"paywall_variant" text NOT NULL,
	CONSTRAINT "events_install_id_id_pk" PRIMARY KEY("install_id","id")
);
--> statement-breakpoint
CREATE TABLE "gates" (
	"id" integer PRIMARY KEY NOT NULL,
	"paywall_variants" text[] NOT NULL,
	"background_only_enabled" boolean NOT NULL,
	CONSTRAINT "gates_single_row" CHECK ("gates"."id" = 1),
	CONSTRAINT "gates_bucket_count" CHECK (cardinality("gates"."paywall_variants") = 100)
);
