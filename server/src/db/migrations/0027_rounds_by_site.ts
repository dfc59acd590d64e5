export const roundsBySite = `
-- So that one site's report reads no other site's rounds.
create index rounds_by_site on rounds (site_id, scheduled_start);
`
