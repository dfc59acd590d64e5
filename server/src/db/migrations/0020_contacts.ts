export const contacts = `
alter table sites add contacts jsonb[] not null default '{}';
alter table organisations add supervisor jsonb not null default '{"name": "", "phone": null, "email": null}';
`
