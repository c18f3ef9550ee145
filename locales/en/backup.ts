export default {
  title: "Backup",
  overline: "Your data",
  settingsRow: "Back up or restore",
  lastBackup: "Last backup {{timeAgo}}",
  noBackup: "No backup yet",
  onlyCopy: "This phone holds the only copy.",
  upToDate: "Up to date",
  changed: "Changed since",
  explanation:
    "One file holds every plan, photo, document and setting. Keep it away from this phone, in your cloud drive or on a computer. It has no password, so choose a private place.",
  action: "Back up now",
  fileName: "Raumfolio backup {{date}}",
  ready: {
    message:
      "Your backup is ready ({{size}}). It protects you once it is saved outside this phone.",
    action: "Save or send the file",
    lostFiles_one: "{{count}} file was no longer on this phone and is not in the backup.",
    lostFiles_other: "{{count}} files were no longer on this phone and are not in the backup.",
  },
  steps: {
    reading: "Reading your files…",
    packing: "Packing your files…",
    unpacking: "Unpacking the backup…",
    verifying: "Checking every file…",
  },
  reminder: { title: "Time for a backup", dismiss: "Remind me in 30 days" },
  restore: {
    section: "New phone?",
    action: "Restore a backup",
    hint: "From an iPhone or an Android phone",
    introduction:
      "Choose the backup file from an iPhone or an Android phone. You will see what is in it before anything changes.",
    chooseFile: "Choose backup file",
    title: "Restore",
    madeAt: "Backup of {{dateTime}}",
    verified: "Checked and undamaged · {{size}}",
    lostFiles_one: "{{count}} file was already missing when this backup was made.",
    lostFiles_other: "{{count}} files were already missing when this backup was made.",
    content: "Content",
    phoneColumn: "Now",
    backupColumn: "Backup",
    comparisonLabel: "{{name}}: {{currentCount}} now, {{backupCount}} in the backup",
    replacesData: "It replaces all your current data. Nothing is merged.",
    replacesUnreadableData:
      "The backup replaces the data that can’t be opened. Share the raw files first if you may still need them.",
    details:
      "Settings and reminders come back too. Inquiries that were waiting to be sent become drafts.",
    confirm: "Restore this backup",
    dialog: {
      title: "Replace your data?",
      message: "Whatever is not in the backup is removed from this phone. This can’t be undone.",
      confirm: "Replace",
    },
    done: "Backup restored",
  },
  tables: {
    buildings: "Buildings",
    floors: "Floors",
    rooms: "Rooms",
    photos: "Photos",
    notes: "Notes",
    documents: "Documents",
    timeline_events: "Events",
    inquiries: "Inquiries",
    handovers: "Handovers",
    maintenance_tasks: "Upkeep tasks",
  },
  size: "Size",
  recovery: {
    title: "Your data can’t be opened",
    message:
      "Nothing has been deleted. Try again, restore a backup, or save your photos and documents as raw files.",
    storageFull:
      "This phone’s storage is full. Nothing has been deleted. Free up some space, then try again.",
    shareRawFiles: "Share the raw files",
    fileName: "Raumfolio raw files {{date}}",
    readme:
      "These are Raumfolio’s files as they were on the phone. They are not a backup.\n\nPhotos, documents and scans are in “buildings”. Everything else is in the SQLite database “raumfolio.sqlite”.\n",
  },
  errors: {
    backupSpace: "Not enough storage to create the file. Free up {{size}}, then try again.",
    restoreSpace: "This backup is larger than the free storage. Free up {{size}}, then try again.",
    truncated: "This file is cut off. Download or copy it again, then choose it once more.",
    damaged: "This backup is damaged: its content has changed since it was made. Try another copy.",
    missingFile: "A file is missing from this backup. Try another copy.",
    newerVersion:
      "This backup is from a newer version of Raumfolio. Update the app, then try again.",
    exportArchive:
      "This is an export of one building, not a backup. Look for a file named “Raumfolio backup”.",
    unsafePath: "This backup was refused, because it would reach files outside its own folder.",
    notBackup: "This file is not a Raumfolio backup. Look for a ZIP file named “Raumfolio backup”.",
  },
};
