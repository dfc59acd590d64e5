import { readdir } from 'node:fs/promises'
import { sql } from 'kysely'
import { expect } from 'vitest'
import { test } from '../test/scenario.ts'

test('every file in migrations/ is run, and their numbers have no gap or repeat', async ({
    testServer,
}) => {
    const files = await readdir(new URL('migrations', import.meta.url))

    const { rows } =
        await sql`select name from kysely_migration order by name`.execute(
            testServer.db,
        )

    expect(rows.map(({ name }) => `${name}.ts`)).toEqual(files)
    expect(files.map((file) => Number.parseInt(file))).toEqual(
        files.map((_, index) => index + 1),
    )
})
