CREATE TABLE `app_prefs` (
	`install_id` text PRIMARY KEY NOT NULL,
	`analytics_enabled` integer NOT NULL,
	`onboarding_done` integer NOT NULL,
	`save_original` integer NOT NULL,
	`capture_settings` text NOT NULL,
	`entitlement` text NOT NULL,
	`reported_product_id` text
);
--> statement-breakpoint
CREATE TABLE `captures` (
	`id` text PRIMARY KEY NOT NULL,
	`storage_state` text NOT NULL,
	`type` text NOT NULL,
	`created_at` text NOT NULL,
	`thumb_uri` text,
	`duration_ms` integer,
	`export_state` text NOT NULL,
	`last_export_uri` text,
	`last_export_key` text,
	`source_uri` text NOT NULL,
	`source_type` text NOT NULL,
	`source_size` text NOT NULL,
	`has_audio` integer NOT NULL,
	`crop_rect` text NOT NULL,
	`is_mirrored` integer NOT NULL,
	`settings` text NOT NULL,
	`edited_effect` text,
	`edited_tilt` text,
	`trim_start_ms` integer NOT NULL,
	`trim_end_ms` integer NOT NULL,
	`speed` real NOT NULL,
	`animation_start_ms` real NOT NULL,
	`random_seed` integer NOT NULL,
	`zoom_samples` text NOT NULL,
	`tilt_samples` text NOT NULL,
	`tracking_snapshot` text
);
--> statement-breakpoint
CREATE INDEX `captures_by_creation` ON `captures` (`storage_state`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `captures_by_export_state` ON `captures` (`export_state`);--> statement-breakpoint
CREATE TABLE `queued_events` (
	`sequence_number` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`event` text NOT NULL
);
