import { parseArgs } from 'node:util'
import { organisationSettings } from '@wardline/domain/accounts/organisationApi'
import { phoneNumber } from '@wardline/domain/accounts/phoneNumber'
import { emailAddress } from '@wardline/domain/accounts/schemas'
import { personName } from '@wardline/domain/accounts/usersApi'
import { toProblem } from '@wardline/domain/api/problems'
import { language } from '@wardline/domain/locales/languages'
import { z } from 'zod'
import { formatProblem } from '../../platform/i18n.ts'

export const USAGE = `Usage: npm run org -- COMMAND

  create NAME --emergency-number NUMBER --admin-name NAME --admin-email ADDRESS [--language en|es]
      Add a customer, and mail its first administrator an invitation.
  invite NAME --admin-name NAME --admin-email ADDRESS [--language en|es]
      Invite an administrator, where the customer's own cannot get in.
  list
      Show every customer.
  suspend NAME [--yes]
      Sign everyone out and keep them out. Without --yes, it asks first if a round or an emergency is live.
  resume NAME
      Let them sign in again.
  release NAME --email ADDRESS
      Deactivate someone at a suspended customer, so that another can invite them.

A customer's id can stand for its NAME. Settings come from DATABASE_URL, SMTP_URL, MAIL_FROM and PUBLIC_URL.`

const { name } = organisationSettings.shape
const newAdmin = {
    'admin-name': personName,
    'admin-email': emailAddress,
    language: language.default('en'),
}

const vendorCommand = z.discriminatedUnion('command', [
    z.strictObject({
        command: z.literal('create'),
        name,
        'emergency-number': phoneNumber,
        ...newAdmin,
    }),
    z.strictObject({ command: z.literal('invite'), name, ...newAdmin }),
    z.strictObject({ command: z.literal('list') }),
    z.strictObject({
        command: z.literal('suspend'),
        name,
        yes: z.boolean().default(false),
    }),
    z.strictObject({ command: z.literal('resume'), name }),
    z.strictObject({
        command: z.literal('release'),
        name,
        email: emailAddress,
    }),
])
export type VendorCommand = z.infer<typeof vendorCommand>

function formatOption(key: PropertyKey | undefined): string {
    return key === 'name' ? 'NAME' : `--${String(key)}`
}

function formatIssue(issue: z.core.$ZodIssue): string {
    const [key] = issue.path
    if (key === 'command')
        return 'The command must be create, invite, list, suspend, resume or release.'
    if (key === 'language')
        return `--language: Use ${language.options.join(' or ')}.`
    if (issue.code === 'unrecognized_keys')
        return `This command takes no ${issue.keys.map(formatOption).join(' or ')}.`
    return `${formatOption(key)}: ${formatProblem(toProblem(issue), 'en')}`
}

/** Reads a command line. Null asks for the usage. */
export function parseCommand(args: string[]): VendorCommand | null {
    const { values, positionals } = parseArgs({
        args,
        allowPositionals: true,
        options: {
            'emergency-number': { type: 'string' },
            'admin-name': { type: 'string' },
            'admin-email': { type: 'string' },
            email: { type: 'string' },
            language: { type: 'string' },
            yes: { type: 'boolean' },
            help: { type: 'boolean', short: 'h' },
        },
    })
    const [command, customer, extra] = positionals
    if (command === undefined || values.help) return null
    if (extra !== undefined)
        throw new Error(
            `"${extra}" was not expected. Put quotes around whatever has spaces in it, and -- after npm run org.`,
        )
    const { data, error } = vendorCommand.safeParse(
        {
            command,
            ...(customer !== undefined && { name: customer }),
            ...values,
        },
        { reportInput: true },
    )
    if (error) throw new Error(error.issues.map(formatIssue).join(' '))
    return data
}
