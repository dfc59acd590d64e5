import { readdir } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { sql } from 'kysely'
import { type Migration, Migrator } from 'kysely/migration'
import type { Db } from './database.ts'

const MIGRATIONS_FOLDER = join(import.meta.dirname, 'migrations')

/** A migration is a file that exports its SQL, and the database records it by the file's name. */
async function getMigrations(): Promise<Record<string, Migration>> {
    const migrations: Record<string, Migration> = {}
    for (const file of await readdir(MIGRATIONS_FOLDER)) {
        if (!/^\d{4}_\w+\.ts$/.test(file)) continue
        const { href } = pathToFileURL(join(MIGRATIONS_FOLDER, file))
        const exported = (await import(href)) as Record<string, string>
        migrations[basename(file, '.ts')] = {
            up: async (db) => {
                await sql.raw(Object.values(exported).join('')).execute(db)
            },
        }
    }
    return migrations
}

/** Safe to call from several processes at once: Kysely holds an advisory lock while it works. */
export async function migrate(db: Db): Promise<void> {
    const migrator = new Migrator({
        db,
        provider: { getMigrations },
    })
    const { error } = await migrator.migrateToLatest()
    if (error !== undefined)
        throw new Error('The database could not be migrated.', { cause: error })
}
