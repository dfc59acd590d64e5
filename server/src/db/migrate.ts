import { sql } from 'kysely'
import { type Migration, Migrator } from 'kysely/migration'
import type { Db } from './database.ts'
import { platform } from '../migrations/0001_platform.ts'
import { accounts } from '../migrations/0002_accounts.ts'
import { planning } from '../migrations/0003_planning.ts'
import { patrol } from '../migrations/0004_patrol.ts'
import { alerts } from '../migrations/0005_alerts.ts'
import { messages } from '../migrations/0006_messages.ts'
import { noteIds } from '../migrations/0007_note_ids.ts'
import { clientIds } from '../migrations/0008_client_ids.ts'
import { deskPresence } from '../migrations/0009_desk_presence.ts'
import { emergencyWhereabouts } from '../migrations/0010_emergency_whereabouts.ts'
import { messageReaders } from '../migrations/0011_message_readers.ts'
import { alertMail } from '../migrations/0012_alert_mail.ts'
import { patrollerAccess } from '../migrations/0013_patroller_access.ts'

function running(statements: string): Migration {
    return {
        up: async (db) => {
            await sql.raw(statements).execute(db)
        },
    }
}

// A released migration is never edited: add the next one.
const migrations = {
    '0001_platform': running(platform),
    '0002_accounts': running(accounts),
    '0003_planning': running(planning),
    '0004_patrol': running(patrol),
    '0005_alerts': running(alerts),
    '0006_messages': running(messages),
    '0007_note_ids': running(noteIds),
    '0008_client_ids': running(clientIds),
    '0009_desk_presence': running(deskPresence),
    '0010_emergency_whereabouts': running(emergencyWhereabouts),
    '0011_message_readers': running(messageReaders),
    '0012_alert_mail': running(alertMail),
    '0013_patroller_access': running(patrollerAccess),
}

/** Safe to call from several processes at once: Kysely holds an advisory lock while it works. */
export async function migrate(db: Db): Promise<void> {
    const migrator = new Migrator({
        db,
        provider: { getMigrations: () => Promise.resolve(migrations) },
    })
    const { error } = await migrator.migrateToLatest()
    if (error !== undefined)
        throw new Error('The database could not be migrated.', { cause: error })
}
