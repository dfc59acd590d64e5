import { createInterface } from 'node:readline/promises'
import { connectDatabase, type Db } from './db/database.ts'
import { migrate } from './db/migrate.ts'
import { listCustomers } from './organisations/operations.ts'
import { readBaseConfig } from './platform/config.ts'
import { HttpError } from './platform/httpError.ts'
import { formatProblem } from './platform/i18n.ts'
import { createSmtpMailer } from './platform/mailer.ts'
import {
    parseCommand,
    USAGE,
    type VendorCommand,
} from './workflows/customers/commandLine.ts'
import {
    countLiveWork,
    createCustomer,
    getCustomer,
    inviteAdmin,
    releaseAddress,
    resumeCustomer,
    suspendCustomer,
    type VendorContext,
} from './workflows/customers/operations.ts'

async function formatCustomerTable(db: Db): Promise<string> {
    const customers = await listCustomers(db)
    if (customers.length === 0) return 'There are no customers yet.'
    const headings = [
        'Name',
        'Status',
        'People',
        'Emergency number',
        'Id',
        'Administrators',
    ]
    const rows = [
        headings,
        ...customers.map(
            ({ name, active, people, emergencyNumber, id, admins }) => [
                name,
                active ? 'active' : 'suspended',
                String(people),
                emergencyNumber,
                id,
                admins.join(', '),
            ],
        ),
    ]
    const widths = headings.map((_, column) =>
        Math.max(...rows.map((row) => row[column]?.length ?? 0)),
    )
    return rows
        .map((row) =>
            row
                .map((cell, column) => cell.padEnd(widths[column] ?? 0))
                .join('  ')
                .trimEnd(),
        )
        .join('\n')
}

async function confirmSuspension(warning: string): Promise<void> {
    if (!process.stdin.isTTY)
        throw new Error(`${warning} Add --yes to suspend it anyway.`)
    const terminal = createInterface(process.stdin, process.stdout)
    const answer = await terminal.question(
        `${warning} Suspend it anyway? [y/N] `,
    )
    terminal.close()
    if (!/^y(es)?$/i.test(answer.trim()))
        throw new Error('Nothing was changed.')
}

async function suspend(
    { db, clock }: VendorContext,
    nameOrId: string,
    confirmed: boolean,
): Promise<string> {
    const { id, name } = await getCustomer(db, nameOrId)
    const { rounds, emergencies } = await countLiveWork(db, id)
    if (rounds + emergencies > 0 && !confirmed)
        await confirmSuspension(
            `${name} is at work (rounds in progress: ${rounds}, unresolved emergencies: ${emergencies}).`,
        )
    await suspendCustomer(db, id, clock.now(), {
        evenInEmergency: confirmed || emergencies > 0,
    })
    return `${name} is suspended, and everyone there is signed out.`
}

async function runCommand(
    context: VendorContext,
    args: VendorCommand,
): Promise<string> {
    const { db } = context
    if (args.command === 'list') return formatCustomerTable(db)
    if (args.command === 'suspend') return suspend(context, args.name, args.yes)
    if (args.command === 'resume') {
        const { id, name } = await getCustomer(db, args.name)
        await resumeCustomer(db, id)
        return `${name} is active, and its people can sign in.`
    }
    if (args.command === 'release') {
        await releaseAddress(db, await getCustomer(db, args.name), args.email)
        return `${args.email} is deactivated, and another customer can invite it.`
    }

    const admin = {
        displayName: args['admin-name'],
        email: args['admin-email'],
        language: args.language,
    }
    if (args.command === 'invite') {
        const { id, name } = await getCustomer(db, args.name)
        await inviteAdmin(context, id, admin)
        return `Invited ${admin.email} to administer ${name}.`
    }
    await createCustomer(
        context,
        { name: args.name, emergencyNumber: args['emergency-number'] },
        admin,
    )
    return `Created ${args.name}, and invited ${admin.email} to administer it.`
}

async function run(): Promise<string> {
    const args = parseCommand(process.argv.slice(2))
    if (!args) return USAGE
    const { databaseUrl, smtpUrl, mailFrom, publicUrl } = readBaseConfig(
        process.env,
    )
    const { db, close } = connectDatabase(databaseUrl)
    try {
        await migrate(db)
        return await runCommand(
            {
                db,
                publicUrl,
                clock: Date,
                mailer: createSmtpMailer(smtpUrl, mailFrom),
            },
            args,
        )
    } finally {
        await close()
    }
}

function formatError(error: unknown): string {
    if (error instanceof HttpError) return formatProblem(error, 'en')
    const { message, code, cause } = error as NodeJS.ErrnoException
    const text = (message || String(code)).replace(/\s+/g, ' ')
    return cause === undefined ? text : `${text} (${formatError(cause)})`
}

try {
    console.log(await run())
} catch (error) {
    console.error(formatError(error))
    process.exitCode = 1
}
