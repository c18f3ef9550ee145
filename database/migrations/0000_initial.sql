CREATE TABLE `buildings` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`address_label` text,
	`type` text NOT NULL,
	`year_built` integer,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `category_fetches` (
	`category` text PRIMARY KEY NOT NULL,
	`fetched_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `companies` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`trades` text NOT NULL,
	`service_area` text NOT NULL,
	`phone` text,
	`fetched_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`building_id` text NOT NULL,
	`floor_id` text,
	`category` text NOT NULL,
	`title` text NOT NULL,
	`date` text NOT NULL,
	`valid_until` text,
	`amount_minor` integer,
	`currency` text,
	`file_path` text NOT NULL,
	`mime_type` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`search_text` text DEFAULT '' NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`building_id`) REFERENCES `buildings`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`floor_id`) REFERENCES `floors`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "documents_amount_has_currency" CHECK(amount_minor is null or currency is not null)
);
--> statement-breakpoint
CREATE INDEX `documents_building_date` ON `documents` (`building_id`,`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `documents_floor` ON `documents` (`floor_id`);--> statement-breakpoint
CREATE INDEX `documents_expiring` ON `documents` (`building_id`,`valid_until`) WHERE valid_until is not null;--> statement-breakpoint
CREATE TABLE `floors` (
	`id` text PRIMARY KEY NOT NULL,
	`building_id` text NOT NULL,
	`level` integer NOT NULL,
	`label` text NOT NULL,
	`placement` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`building_id`) REFERENCES `buildings`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "floors_level_range" CHECK(level between -1 and 5)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `floors_building_level` ON `floors` (`building_id`,`level`);--> statement-breakpoint
CREATE TABLE `handover_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`handover_id` text NOT NULL,
	`subject_id` text NOT NULL,
	`path` text NOT NULL,
	`taken_at` text NOT NULL,
	FOREIGN KEY (`handover_id`) REFERENCES `handovers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `handover_photos_handover` ON `handover_photos` (`handover_id`);--> statement-breakpoint
CREATE TABLE `handovers` (
	`id` text PRIMARY KEY NOT NULL,
	`building_id` text NOT NULL,
	`kind` text NOT NULL,
	`move_in_id` text,
	`content` text NOT NULL,
	`signatures` text NOT NULL,
	`finished_at` text,
	`pdf_path` text,
	`event_id` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`building_id`) REFERENCES `buildings`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`move_in_id`) REFERENCES `handovers`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`event_id`) REFERENCES `timeline_events`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "handovers_finished_has_pdf" CHECK((finished_at is null) = (pdf_path is null))
);
--> statement-breakpoint
CREATE INDEX `handovers_building` ON `handovers` (`building_id`);--> statement-breakpoint
CREATE INDEX `handovers_move_in` ON `handovers` (`move_in_id`);--> statement-breakpoint
CREATE INDEX `handovers_event` ON `handovers` (`event_id`);--> statement-breakpoint
CREATE TABLE `inquiries` (
	`id` text PRIMARY KEY NOT NULL,
	`remote_id` text,
	`trade_category` text NOT NULL,
	`company_id` text,
	`company_name` text,
	`company_phone` text,
	`building_id` text NOT NULL,
	`floor_id` text,
	`floor_label` text,
	`site_address` text NOT NULL,
	`postal_code` text NOT NULL,
	`description` text NOT NULL,
	`urgency` text NOT NULL,
	`preferred_dates` text NOT NULL,
	`contact_name` text NOT NULL,
	`contact_phone` text NOT NULL,
	`status` text DEFAULT 'draft' NOT NULL,
	`status_history` text DEFAULT '[]' NOT NULL,
	`draft_step` text DEFAULT 'site' NOT NULL,
	`declined_company_ids` text DEFAULT '[]' NOT NULL,
	`rejection_reasons` text DEFAULT '[]' NOT NULL,
	`has_unconfirmed_attempt` integer DEFAULT false NOT NULL,
	`is_missing_on_server` integer DEFAULT false NOT NULL,
	`appointment` text,
	`company_message` text,
	`event_id` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`building_id`) REFERENCES `buildings`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`floor_id`) REFERENCES `floors`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`event_id`) REFERENCES `timeline_events`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "inquiries_remote_id_once_sent" CHECK((remote_id is null) = (status in ('draft', 'queued')))
);
--> statement-breakpoint
CREATE INDEX `inquiries_updated` ON `inquiries` (`updated_at`);--> statement-breakpoint
CREATE INDEX `inquiries_status` ON `inquiries` (`status`);--> statement-breakpoint
CREATE INDEX `inquiries_building` ON `inquiries` (`building_id`);--> statement-breakpoint
CREATE INDEX `inquiries_floor` ON `inquiries` (`floor_id`);--> statement-breakpoint
CREATE INDEX `inquiries_event` ON `inquiries` (`event_id`);--> statement-breakpoint
CREATE TABLE `inquiry_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`inquiry_id` text NOT NULL,
	`source_photo_id` text,
	`path` text NOT NULL,
	`upload_state` text DEFAULT 'pending' NOT NULL,
	FOREIGN KEY (`inquiry_id`) REFERENCES `inquiries`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`source_photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `inquiry_photos_inquiry` ON `inquiry_photos` (`inquiry_id`);--> statement-breakpoint
CREATE INDEX `inquiry_photos_source` ON `inquiry_photos` (`source_photo_id`);--> statement-breakpoint
CREATE INDEX `inquiry_photos_upload_state` ON `inquiry_photos` (`upload_state`);--> statement-breakpoint
CREATE TABLE `listing_floors` (
	`building_id` text NOT NULL,
	`floor_id` text NOT NULL,
	PRIMARY KEY(`building_id`, `floor_id`),
	FOREIGN KEY (`building_id`) REFERENCES `listings`(`building_id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`floor_id`) REFERENCES `floors`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `listing_floors_floor` ON `listing_floors` (`floor_id`);--> statement-breakpoint
CREATE TABLE `listing_photos` (
	`building_id` text NOT NULL,
	`photo_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	PRIMARY KEY(`building_id`, `photo_id`),
	FOREIGN KEY (`building_id`) REFERENCES `listings`(`building_id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `listing_photos_photo` ON `listing_photos` (`photo_id`);--> statement-breakpoint
CREATE TABLE `listings` (
	`building_id` text PRIMARY KEY NOT NULL,
	`offer_type` text NOT NULL,
	`headline` text NOT NULL,
	`description` text,
	`price_minor` integer,
	`currency` text,
	`living_area_m2` real,
	`room_count` real,
	`locality` text,
	`is_street_shown` integer NOT NULL,
	`certificate_type` text,
	`certificate_date` text,
	`final_energy` real,
	`primary_energy` real,
	`energy_source` text,
	`energy_class` text,
	`contact_name` text,
	`contact_phone` text,
	`contact_email` text,
	FOREIGN KEY (`building_id`) REFERENCES `buildings`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "listings_price_has_currency" CHECK(price_minor is null or currency is not null)
);
--> statement-breakpoint
CREATE TABLE `dismissed_expiries` (
	`document_id` text PRIMARY KEY NOT NULL,
	`valid_until` text NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `maintenance_tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`building_id` text NOT NULL,
	`title` text NOT NULL,
	`notes` text,
	`due_date` text NOT NULL,
	`anchor_day` integer NOT NULL,
	`repeat_months` integer,
	`reminder_lead_days` integer,
	`created_at` text NOT NULL,
	FOREIGN KEY (`building_id`) REFERENCES `buildings`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "maintenance_tasks_anchor_day" CHECK(anchor_day between 1 and 31),
	CONSTRAINT "maintenance_tasks_repeat_months" CHECK(repeat_months > 0),
	CONSTRAINT "maintenance_tasks_reminder_lead_days" CHECK(reminder_lead_days >= 0)
);
--> statement-breakpoint
CREATE INDEX `maintenance_tasks_building_due_date` ON `maintenance_tasks` (`building_id`,`due_date`);--> statement-breakpoint
CREATE TABLE `task_completions` (
	`event_id` text PRIMARY KEY NOT NULL,
	`task_id` text NOT NULL,
	FOREIGN KEY (`event_id`) REFERENCES `timeline_events`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`task_id`) REFERENCES `maintenance_tasks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `task_completions_task` ON `task_completions` (`task_id`);--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`floor_id` text NOT NULL,
	`room_id` text,
	`scan_session_id` text,
	`text` text NOT NULL,
	`search_text` text DEFAULT '' NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`floor_id`) REFERENCES `floors`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`room_id`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "notes_text_length" CHECK(length(text) <= 5000)
);
--> statement-breakpoint
CREATE INDEX `notes_floor` ON `notes` (`floor_id`);--> statement-breakpoint
CREATE INDEX `notes_room` ON `notes` (`room_id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`building_id` text NOT NULL,
	`floor_id` text,
	`room_id` text,
	`scan_session_id` text,
	`path` text NOT NULL,
	`caption` text,
	`search_text` text DEFAULT '' NOT NULL,
	`taken_at` text NOT NULL,
	FOREIGN KEY (`building_id`) REFERENCES `buildings`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`floor_id`) REFERENCES `floors`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`room_id`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `photos_building` ON `photos` (`building_id`,`taken_at`);--> statement-breakpoint
CREATE INDEX `photos_floor` ON `photos` (`floor_id`);--> statement-breakpoint
CREATE INDEX `photos_room` ON `photos` (`room_id`);--> statement-breakpoint
CREATE TABLE `rooms` (
	`id` text PRIMARY KEY NOT NULL,
	`floor_id` text NOT NULL,
	`name` text NOT NULL,
	`room_type` text NOT NULL,
	`capture_method` text NOT NULL,
	`height_m` real NOT NULL,
	`area_m2` real NOT NULL,
	`is_estimate` integer DEFAULT false NOT NULL,
	`outline` text NOT NULL,
	`walls` text NOT NULL,
	`openings` text NOT NULL,
	`furniture` text NOT NULL,
	`placement` text NOT NULL,
	`model_path` text,
	`raw_capture_path` text,
	`scanned_at` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`floor_id`) REFERENCES `floors`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `rooms_floor` ON `rooms` (`floor_id`);--> statement-breakpoint
CREATE TABLE `event_documents` (
	`event_id` text NOT NULL,
	`document_id` text NOT NULL,
	PRIMARY KEY(`event_id`, `document_id`),
	FOREIGN KEY (`event_id`) REFERENCES `timeline_events`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `event_documents_document` ON `event_documents` (`document_id`);--> statement-breakpoint
CREATE TABLE `event_photos` (
	`event_id` text NOT NULL,
	`photo_id` text NOT NULL,
	PRIMARY KEY(`event_id`, `photo_id`),
	FOREIGN KEY (`event_id`) REFERENCES `timeline_events`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `event_photos_photo` ON `event_photos` (`photo_id`);--> statement-breakpoint
CREATE TABLE `timeline_events` (
	`id` text PRIMARY KEY NOT NULL,
	`building_id` text NOT NULL,
	`title` text NOT NULL,
	`date` text NOT NULL,
	`category` text NOT NULL,
	`cost_minor` integer,
	`currency` text,
	`description` text DEFAULT '' NOT NULL,
	`search_text` text DEFAULT '' NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`building_id`) REFERENCES `buildings`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "timeline_events_cost_has_currency" CHECK(cost_minor is null or currency is not null)
);
--> statement-breakpoint
CREATE INDEX `timeline_events_date` ON `timeline_events` (`date`,`created_at`,`currency`,`cost_minor`);--> statement-breakpoint
CREATE INDEX `timeline_events_category_date` ON `timeline_events` (`category`,`date`,`created_at`,`currency`,`cost_minor`);--> statement-breakpoint
CREATE INDEX `timeline_events_building_date` ON `timeline_events` (`building_id`,`date`,`created_at`);