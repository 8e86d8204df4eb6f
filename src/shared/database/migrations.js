// `MIGRATIONS[n]` upgrades `user_version` n to n + 1. A released entry never changes.
export const MIGRATIONS = [
  `
  CREATE TABLE reminders (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    mode TEXT NOT NULL CHECK (mode IN ('simple', 'advanced')),
    start_at TEXT NOT NULL,
    timezone TEXT NOT NULL,
    enabled INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('active', 'paused', 'finished')),
    repeat_rule TEXT,
    end_date TEXT,
    occurrence_limit INTEGER,
    skipped_occurrences TEXT NOT NULL,
    advance_minutes TEXT NOT NULL,
    melody_id TEXT NOT NULL,
    note TEXT NOT NULL,
    snoozed_until TEXT,
    acknowledged_at TEXT NOT NULL,
    next_fire_at TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );

  CREATE TABLE contact_tags (
    id TEXT NOT NULL,
    reminder_id TEXT NOT NULL REFERENCES reminders (id) ON DELETE CASCADE,
    device_contact_id TEXT NOT NULL,
    display_name TEXT NOT NULL,
    phones TEXT NOT NULL,
    emails TEXT NOT NULL,
    PRIMARY KEY (reminder_id, id)
  );

  CREATE TABLE scheduled_alerts (
    notification_id TEXT PRIMARY KEY NOT NULL,
    reminder_id TEXT NOT NULL REFERENCES reminders (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('occurrence', 'advance', 'snooze')),
    fire_at TEXT NOT NULL,
    occurrence TEXT,
    local_fire_at TEXT,
    answered_at TEXT
  );

  CREATE INDEX scheduled_alerts_by_reminder ON scheduled_alerts (reminder_id);

  CREATE TABLE settings (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  );
  `,
];
