export const codesAndInvitations = `
alter table sign_in_codes drop constraint sign_in_codes_pkey, add primary key (email, hash);

alter table mail_queue add user_id uuid references users, alter due_at drop not null;
create index on mail_queue (user_id);
`
