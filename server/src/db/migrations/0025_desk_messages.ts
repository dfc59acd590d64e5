export const deskMessages = `
create trigger final_from_desk before update of body, edited_at, deleted_at on messages for each row
    when (old.from_desk) execute function refuse_change();
`
