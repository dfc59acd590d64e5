import { existsSync, readFileSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { createSecureContext } from 'node:tls'
import { z } from 'zod'
import type { Settings } from './context.ts'

type Environment = Record<string, string | undefined>

/** A setting that is missing or wrong. Its message is one line that names each. */
export class ConfigError extends Error {}

export interface BaseConfig {
    readonly databaseUrl: string
    readonly smtpUrl: string
    readonly mailFrom: string
    readonly publicUrl: string
}

/** How traffic is kept private: by our own certificate, or by proxies at these addresses. */
export type Transport =
    | { readonly tls: { readonly cert: Buffer; readonly key: Buffer } }
    | { readonly proxies: string[] }

export interface Config extends BaseConfig {
    readonly host: string
    readonly port: number
    readonly transport: Transport
    readonly webRoot: string
    readonly settings: Settings
}

const list = z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))

const baseSchema = z.object({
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

const serverSchema = baseSchema.extend({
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
    const values = Object.entries(environment).map(([name, value]) => [
        name,
        value?.trim() || undefined,
    ])
    const { data, error } = schema.safeParse(Object.fromEntries(values))
    if (error)
        throw new ConfigError(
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
        throw new ConfigError(
            `TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key (${(error as Error).message}).`,
        )
    }
}

function getTransport({
    TLS_CERT_FILE,
    TLS_KEY_FILE,
    TRUSTED_PROXIES,
}: z.infer<typeof serverSchema>): Transport {
    if (TLS_CERT_FILE && TLS_KEY_FILE && !TRUSTED_PROXIES)
        return readCertificate(TLS_CERT_FILE, TLS_KEY_FILE)
    if (TRUSTED_PROXIES && !TLS_CERT_FILE && !TLS_KEY_FILE)
        return { proxies: TRUSTED_PROXIES }
    throw new ConfigError(
        'Wardline does not serve plain HTTP. Set either TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES to the proxy that ends TLS.',
    )
}

/** What the vendor's command needs. */
export function readBaseConfig(environment: Environment): BaseConfig {
    const { DATABASE_URL, SMTP_URL, MAIL_FROM, PUBLIC_URL } = parse(
        baseSchema,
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
    const values = parse(serverSchema, environment)
    const {
        PUBLIC_URL: publicUrl,
        ANDROID_PACKAGE: packageName,
        ANDROID_FINGERPRINTS: fingerprints,
    } = values
    if (!publicUrl.startsWith('https:'))
        throw new ConfigError('PUBLIC_URL must be an https address.')
    if (!packageName !== !fingerprints)
        throw new ConfigError(
            'ANDROID_PACKAGE and ANDROID_FINGERPRINTS must be set together.',
        )
    return {
        ...readBaseConfig(environment),
        host: values.HOST,
        port: values.PORT,
        webRoot: resolve(values.WEB_ROOT),
        transport: getTransport(values),
        settings: {
            publicUrl,
            appleAppId: values.APPLE_APP_ID,
            androidApp:
                packageName && fingerprints
                    ? { packageName, fingerprints }
                    : undefined,
        },
    }
}
