CREATE TABLE `backup_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`last_backup_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `document_index` (
	`document_id` text PRIMARY KEY NOT NULL,
	`category` text NOT NULL,
	`person_key` text,
	`is_archived` integer NOT NULL,
	`needs_review` integer NOT NULL,
	`created_at` integer NOT NULL,
	`key_date` text,
	`is_expiry_date` integer NOT NULL,
	`title_search_key` text NOT NULL,
	`key_date_field_id` text,
	`amount_minor` integer,
	`currency` text,
	`flagged_field_count` integer NOT NULL,
	`thumbnail_file_name` text,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `document_passages` (
	`document_id` text PRIMARY KEY NOT NULL,
	`passages` text NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `document_search_keys` (
	`document_id` text PRIMARY KEY NOT NULL,
	`search_key` text NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`title` text NOT NULL,
	`category` text NOT NULL,
	`subtype` text,
	`summary` text NOT NULL,
	`status` text NOT NULL,
	`sensitive` integer NOT NULL,
	`source` text NOT NULL,
	`analysis_engine` text NOT NULL,
	`person_name` text,
	`person_name_edited` integer NOT NULL,
	`category_edited` integer NOT NULL,
	`archived_at` integer,
	`review_reasons` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `documents_status` ON `documents` (`deleted`,`status`);--> statement-breakpoint
CREATE INDEX `documents_archived` ON `documents` (`id`) WHERE "documents"."archived_at" is not null;--> statement-breakpoint
CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`pro` integer NOT NULL,
	`transaction_id` text,
	`verified_at` integer
);
--> statement-breakpoint
CREATE TABLE `extracted_fields` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`document_id` text NOT NULL,
	`key` text NOT NULL,
	`qualifier` text,
	`label` text NOT NULL,
	`value` text NOT NULL,
	`verbatim` integer NOT NULL,
	`untranslated_languages` text NOT NULL,
	`date_value` text,
	`source_calendar` text,
	`alternative_dates` text NOT NULL,
	`amount_minor` integer,
	`currency` text,
	`value_edited` integer NOT NULL,
	`is_custom` integer NOT NULL,
	`masked` integer NOT NULL,
	`sort_order` integer NOT NULL,
	`printed_text` text,
	`source_page_id` text,
	`bounding_box` text,
	`review_reasons` text NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `extracted_fields_document` ON `extracted_fields` (`document_id`);--> statement-breakpoint
CREATE TABLE `image_downloads` (
	`page_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `page_images` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`document_id` text NOT NULL,
	`sort_order` integer NOT NULL,
	`file_name` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`raw_text` text NOT NULL,
	`lines` text NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `page_images_document` ON `page_images` (`document_id`);--> statement-breakpoint
CREATE INDEX `page_images_file_name` ON `page_images` (`file_name`);--> statement-breakpoint
CREATE TABLE `reminder_interactions` (
	`key` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `server_records` (
	`record_name` text PRIMARY KEY NOT NULL,
	`system_fields` text NOT NULL,
	`has_image` integer NOT NULL,
	`staged_payload` text,
	`awaits_refetch` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `server_records_staged` ON `server_records` (`record_name`) WHERE staged_payload is not null;--> statement-breakpoint
CREATE INDEX `server_records_awaiting_refetch` ON `server_records` (`awaits_refetch`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`language` text NOT NULL,
	`secondary_reading` text NOT NULL,
	`calendar` text,
	`sync_enabled` integer NOT NULL,
	`ai_enabled` integer NOT NULL,
	`app_lock_enabled` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_outbox` (
	`record_type` text NOT NULL,
	`record_id` text NOT NULL,
	PRIMARY KEY(`record_type`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`account_id` text,
	`has_zone` integer NOT NULL,
	`change_token` text,
	`pause_reason` text,
	`last_synced_at` integer,
	`failure` text,
	`failing_since` integer,
	`has_newer_records` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`document_id` text,
	`title` text NOT NULL,
	`note` text,
	`due_at` integer,
	`due_date` text,
	`deadline_edited` integer NOT NULL,
	`remind_offset_min` integer NOT NULL,
	`early_reminder_offsets_min` text NOT NULL,
	`schedule_updated_at` integer NOT NULL,
	`snoozed_until` integer,
	`repeat_rule` text,
	`suggested` integer NOT NULL,
	`source_field_id` text,
	`completed_at` integer,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "tasks_one_deadline" CHECK("tasks"."due_at" is null or "tasks"."due_date" is null)
);
--> statement-breakpoint
CREATE INDEX `tasks_document` ON `tasks` (`document_id`,`deleted`);--> statement-breakpoint
CREATE INDEX `tasks_state` ON `tasks` (`deleted`,`completed_at`,`due_date`,`due_at`,`document_id`,`created_at`,`id`);