import { execFile } from 'node:child_process'
import { fileURLToPath } from 'node:url'
import type { TestServer } from './testServer.ts'

const COMMAND = fileURLToPath(
    new URL('../server/src/vendor.ts', import.meta.url),
)

export interface CommandResult {
    readonly succeeded: boolean
    readonly stdout: string
    readonly stderr: string
}

/** Runs what `npm run org --` runs, against a test server's database and mailbox. */
export function runVendorCommand(
    {
        databaseUrl,
        mailbox,
        url,
    }: Pick<TestServer, 'databaseUrl' | 'mailbox' | 'url'>,
    ...args: string[]
): Promise<CommandResult> {
    const env = {
        ...process.env,
        // Test runners set this, and beside NO_COLOR it makes Node warn on stderr.
        FORCE_COLOR: undefined,
        DATABASE_URL: databaseUrl,
        SMTP_URL: mailbox.url,
        MAIL_FROM: 'Wardline <wardline@example.com>',
        PUBLIC_URL: url,
    }
    return new Promise((resolve) => {
        execFile(
            process.execPath,
            [COMMAND, ...args],
            { env },
            (error, stdout, stderr) => {
                resolve({ succeeded: error === null, stdout, stderr })
            },
        )
    })
}
