import { createScratchDatabase } from './postgres.ts'
import { explainingSetup } from './setupProblem.ts'

/** Runs before a test suite, so that a missing PostgreSQL is one line and not a failure in every test. */
export default async function checkDatabase(): Promise<void> {
    const { drop } = await explainingSetup(createScratchDatabase)
    await drop()
}
