import { existsSync, readFileSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { createSecureContext } from 'node:tls'
import { z } from 'zod'
import type { Settings } from './context.ts'

type Environment = Record<string, string | undefined>

/** A setting that is missing or wrong. Its message is one line that names each. */
export class ConfigProblem extends Error {}

export interface Basics {
    readonly databaseUrl: string
    readonly smtpUrl: string
    readonly mailFrom: string
    readonly publicUrl: string
}

/** How traffic is kept private: by our own certificate, or by proxies at these addresses. */
export type Transport =
    | { readonly tls: { readonly cert: Buffer; readonly key: Buffer } }
    | { readonly proxies: string[] }

export interface Config extends Basics {
    readonly host: string
    readonly port: number
    readonly transport: Transport
    readonly webRoot: string
    readonly settings: Settings
}

const list = z
    .string()
    .transform((typed) => typed.split(/[\s,]+/).filter(Boolean))

const basics = z.object({
    DATABASE_URL: z
        .string('must be set')
        .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    SMTP_URL: z.url({
        protocol: /^smtps?$/,
        error: 'must be an smtp or smtps address',
    }),
    MAIL_FROM: z
        .string('must be set')
        .includes('@', 'must hold an e-mail address'),
    PUBLIC_URL: z
        .url({
            protocol: /^https?$/,
            error: 'must be the address that people open',
        })
        .transform((url) => new URL(url).origin),
})

const serving = basics.extend({
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce
        .number('must be a port number')
        .int()
        .min(1)
        .max(65_535)
        .default(8443),
    WEB_ROOT: z
        .string()
        .refine(
            (folder) => existsSync(join(folder, 'index.html')),
            'must hold the web build: run npm run build',
        )
        .prefault(join(import.meta.dirname, '../../../dist')),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXIES: list
        .pipe(
            z
                .array(
                    z.union(
                        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
                        'must list IP addresses or ranges',
                    ),
                )
                .min(1),
        )
        .optional(),
    APPLE_APP_ID: z
        .string()
        .regex(
            /^[A-Z0-9]{10}\..+/,
            'must be the team id, a dot and the bundle id',
        )
        .optional(),
    ANDROID_PACKAGE: z.string().optional(),
    ANDROID_FINGERPRINTS: list
        .pipe(
            z.array(
                z
                    .string()
                    .toUpperCase()
                    .regex(
                        /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
                        'must list SHA-256 fingerprints with colons',
                    ),
            ),
        )
        .optional(),
})

function parse<Parsed>(
    schema: z.ZodType<Parsed>,
    environment: Environment,
): Parsed {
    const given = Object.entries(environment).map(([name, value]) => [
        name,
        value?.trim() || undefined,
    ])
    const { data, error } = schema.safeParse(Object.fromEntries(given))
    if (error)
        throw new ConfigProblem(
            error.issues
                .map(({ path, message }) => `${String(path[0])} ${message}.`)
                .join(' '),
        )
    return data
}

function readCertificate(certFile: string, keyFile: string): Transport {
    try {
        const tls = { cert: readFileSync(certFile), key: readFileSync(keyFile) }
        createSecureContext(tls)
        return { tls }
    } catch (error) {
        throw new ConfigProblem(
            `TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key (${(error as Error).message}).`,
        )
    }
}

function transportOf({
    TLS_CERT_FILE,
    TLS_KEY_FILE,
    TRUSTED_PROXIES,
}: z.infer<typeof serving>): Transport {
    if (TLS_CERT_FILE && TLS_KEY_FILE && !TRUSTED_PROXIES)
        return readCertificate(TLS_CERT_FILE, TLS_KEY_FILE)
    if (TRUSTED_PROXIES && !TLS_CERT_FILE && !TLS_KEY_FILE)
        return { proxies: TRUSTED_PROXIES }
    throw new ConfigProblem(
        'Wardline does not serve plain HTTP. Set either TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES to the proxy that ends TLS.',
    )
}

/** What the vendor's command needs. */
export function readBasics(environment: Environment): Basics {
    const { DATABASE_URL, SMTP_URL, MAIL_FROM, PUBLIC_URL } = parse(
        basics,
        environment,
    )
    return {
        databaseUrl: DATABASE_URL,
        smtpUrl: SMTP_URL,
        mailFrom: MAIL_FROM,
        publicUrl: PUBLIC_URL,
    }
}

export function readConfig(environment: Environment): Config {
    const given = parse(serving, environment)
    const {
        PUBLIC_URL: publicUrl,
        ANDROID_PACKAGE: packageName,
        ANDROID_FINGERPRINTS: fingerprints,
    } = given
    if (!publicUrl.startsWith('https:'))
        throw new ConfigProblem('PUBLIC_URL must be an https address.')
    if (!packageName !== !fingerprints)
        throw new ConfigProblem(
            'ANDROID_PACKAGE and ANDROID_FINGERPRINTS must be set together.',
        )
    return {
        ...readBasics(environment),
        host: given.HOST,
        port: given.PORT,
        webRoot: resolve(given.WEB_ROOT),
        transport: transportOf(given),
        settings: {
            publicUrl,
            appleAppId: given.APPLE_APP_ID,
            androidApp:
                packageName && fingerprints
                    ? { packageName, fingerprints }
                    : undefined,
        },
    }
}
