import { z } from "zod";

export const BACKUP_FORMAT = "raumfolio-backup";
export const BACKUP_FORMAT_VERSION = 1;

/** The fields that every format version keeps, so that an older app can recognize a newer backup. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.int().positive(),
});

const manifestEntrySchema = z.object({
  path: z.string(),
  sizeBytes: z.int().nonnegative(),
  md5: z.string(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  schemaVersion: z.int().positive(),
  appVersion: z.string(),
  createdAt: z.iso.datetime(),
  rowCounts: z.record(z.string(), z.int().nonnegative()),
  fileCount: z.int().nonnegative(),
  totalBytes: z.int().nonnegative(),
  files: z.array(manifestEntrySchema),
  /** Entries that a row refers to, but whose file was already lost when the backup was made. */
  lostPaths: z.array(z.string()),
});

export type ManifestEntry = z.infer<typeof manifestEntrySchema>;
export type BackupManifest = z.infer<typeof manifestSchema>;
