export const revisionsByCheckpoint = `
create index on checkpoint_revisions (checkpoint_id);
`
