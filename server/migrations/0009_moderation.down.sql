DROP TABLE moderation_log, reports, report_groups;
DROP VIEW moderation_targets;
