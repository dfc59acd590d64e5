import { createInterface } from 'node:readline/promises'
import { migrate } from './db/migrate.ts'
import {
    createCustomer,
    findCustomer,
    inviteAdmin,
    listCustomers,
    liveAtCustomer,
    releaseAddress,
    resumeCustomer,
    suspendCustomer,
    type Vendor,
} from './organisations/customers.ts'
import { type Order, readOrder, USAGE } from './organisations/vendorOrders.ts'
import { readBasics } from './platform/config.ts'
import { connectDatabase, type Db } from './db/database.ts'
import { createSmtpMailer } from './platform/mailer.ts'
import { Refusal } from './platform/httpError.ts'
import { wordProblem } from './platform/wording.ts'

async function tableOfCustomers(db: Db): Promise<string> {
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
    { db, clock }: Vendor,
    nameOrId: string,
    confirmed: boolean,
): Promise<string> {
    const { id, name } = await findCustomer(db, nameOrId)
    const { rounds, emergencies } = await liveAtCustomer(db, id)
    if (rounds + emergencies > 0 && !confirmed)
        await confirmSuspension(
            `${name} is at work (rounds in progress: ${rounds}, unresolved emergencies: ${emergencies}).`,
        )
    await suspendCustomer(db, id, clock.now(), {
        evenInEmergency: confirmed || emergencies > 0,
    })
    return `${name} is suspended, and everyone there is signed out.`
}

async function carryOut(vendor: Vendor, order: Order): Promise<string> {
    const { db } = vendor
    if (order.command === 'list') return tableOfCustomers(db)
    if (order.command === 'suspend')
        return suspend(vendor, order.name, order.yes)
    if (order.command === 'resume') {
        const { id, name } = await findCustomer(db, order.name)
        await resumeCustomer(db, id)
        return `${name} is active, and its people can sign in.`
    }
    if (order.command === 'release') {
        await releaseAddress(
            db,
            await findCustomer(db, order.name),
            order.email,
        )
        return `${order.email} is deactivated, and another customer can invite it.`
    }

    const admin = {
        displayName: order['admin-name'],
        email: order['admin-email'],
        language: order.language,
    }
    if (order.command === 'invite') {
        const { id, name } = await findCustomer(db, order.name)
        await inviteAdmin(vendor, id, admin)
        return `Invited ${admin.email} to administer ${name}.`
    }
    await createCustomer(
        vendor,
        { name: order.name, emergencyNumber: order['emergency-number'] },
        admin,
    )
    return `Created ${order.name}, and invited ${admin.email} to administer it.`
}

async function run(): Promise<string> {
    const order = readOrder(process.argv.slice(2))
    if (!order) return USAGE
    const { databaseUrl, smtpUrl, mailFrom, publicUrl } = readBasics(
        process.env,
    )
    const { db, close } = connectDatabase(databaseUrl)
    try {
        await migrate(db)
        return await carryOut(
            {
                db,
                publicUrl,
                clock: Date,
                mailer: createSmtpMailer(smtpUrl, mailFrom),
            },
            order,
        )
    } finally {
        await close()
    }
}

function inOneLine(error: unknown): string {
    if (error instanceof Refusal) return wordProblem(error, 'en')
    const { message, code, cause } = error as NodeJS.ErrnoException
    const said = (message || String(code)).replace(/\s+/g, ' ')
    return cause === undefined ? said : `${said} (${inOneLine(cause)})`
}

try {
    console.log(await run())
} catch (error) {
    console.error(inOneLine(error))
    process.exitCode = 1
}
