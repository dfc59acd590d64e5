import { migrate } from '@wardline/server/db/migrate'
import { connectDatabase } from '@wardline/server/db/database'
import {
    createScratchDatabase,
    type ScratchDatabase,
} from '../dev/server/postgres.ts'
import { exitOnSetupError } from '../dev/server/setupError.ts'

/**
 * Runs before a test suite, and gives what to run after it. It migrates one database for the tests to copy, which
 * takes a quarter of the work of migrating each. A missing PostgreSQL is one line here, not a failure in every test.
 */
export default async function createTemplate(): Promise<() => Promise<void>> {
    const template = await exitOnSetupError(createScratchDatabase)
    const { db, close } = connectDatabase(template.url)
    try {
        await migrate(db).finally(close)
    } catch (error) {
        await template.drop()
        throw error
    }
    process.env.WARDLINE_TEMPLATE_DATABASE = template.name
    return template.drop
}

/** Outside a test suite there is no template, and the database is empty. */
export function copyTemplate(): Promise<ScratchDatabase> {
    return createScratchDatabase(process.env.WARDLINE_TEMPLATE_DATABASE)
}
