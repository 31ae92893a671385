export type SyncRoutes = {
  Sync: undefined;
  Backup: undefined;
  Restore: undefined;
  Conflicts: undefined;
  RecentlyDeleted: undefined;
};
