import { type RawBuilder, sql } from 'kysely'

export function isOrganisationActive(orgIdColumn: string): RawBuilder<boolean> {
    return sql`${sql.ref(orgIdColumn)} in (select id from organisations where active)`
}
