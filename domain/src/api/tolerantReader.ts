import { z } from 'zod'

const UNREADABLE = Symbol('unreadable')

// A limit that a newer server has raised, such as a longer name, does not make a value unreadable.
const WRONG_SHAPE = new Set(['invalid_type', 'invalid_value', 'invalid_union'])

type Fields = Record<string, unknown>

const fallbacks = new WeakMap<z.core.$ZodType, (sent: unknown) => unknown>()
const blanks = new WeakMap<z.core.$ZodType, (sent: Fields) => Fields>()

/**
 * Says what `readTolerantly` puts in place of a value that this schema cannot read. The schema itself stays strict, so
 * requests, the OpenAPI document and the server's tests are not affected.
 */
export function withFallback<Schema extends z.ZodType>(
    schema: Schema,
    fallback: (sent: unknown) => z.output<Schema>,
): Schema {
    fallbacks.set(schema, fallback)
    return schema
}

/** For an object that must not be left out for the sake of one field: what its fields become where they cannot be null. */
export function withBlanks<Schema extends z.ZodObject>(
    schema: Schema,
    blank: (sent: Fields) => Partial<z.output<Schema>>,
): Schema {
    blanks.set(schema, blank)
    return schema
}

function hasWrongShape({ issues }: z.core.$ZodError): boolean {
    return issues.some(({ code }) => WRONG_SHAPE.has(code))
}

function isReadable(value: unknown): boolean {
    return value !== UNREADABLE
}

function readFields(
    schema: z.ZodObject<z.ZodRawShape>,
    sent: unknown,
    mayOmit: boolean,
): unknown {
    if (typeof sent !== 'object' || sent === null) return UNREADABLE
    const fields: Fields = { ...sent }
    const blank = mayOmit ? blanks.get(schema)?.(fields) : undefined
    for (const [name, field] of Object.entries(schema.shape)) {
        const value = read(field, fields[name], mayOmit)
        fields[name] = isReadable(value) ? value : (blank?.[name] ?? UNREADABLE)
        if (!isReadable(fields[name])) return UNREADABLE
    }
    return fields
}

function readParts(
    schema: z.core.$ZodType,
    sent: unknown,
    mayOmit: boolean,
): unknown {
    if (schema instanceof z.ZodObject) return readFields(schema, sent, mayOmit)
    if (schema instanceof z.ZodArray && Array.isArray(sent)) {
        const items = sent
            .map((item) => read(schema.element, item, mayOmit))
            .filter(isReadable)
        return mayOmit || items.length === sent.length ? items : UNREADABLE
    }
    if (schema instanceof z.ZodUnion)
        return (
            schema.options
                .map((option) => read(option, sent, mayOmit))
                .find(isReadable) ?? UNREADABLE
        )
    if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional) {
        const value = read(schema.unwrap(), sent, mayOmit)
        if (isReadable(value) || !mayOmit) return value
        return schema instanceof z.ZodNullable ? null : undefined
    }
    if (schema instanceof z.ZodDefault)
        return read(schema.unwrap(), sent, mayOmit)
    return UNREADABLE
}

function read(
    schema: z.core.$ZodType,
    sent: unknown,
    mayOmit: boolean,
): unknown {
    const { data, error } = z.safeParse(schema, sent)
    if (!error) return data
    const value = readParts(schema, sent, mayOmit)
    if (isReadable(value)) return value
    if (!hasWrongShape(error)) return sent
    const fallback = fallbacks.get(schema)
    return fallback ? fallback(sent) : UNREADABLE
}

export interface TolerantResult<Data> {
    /** Undefined where nothing usable is left. */
    readonly data: Data | undefined
    /** Whether it was read with nothing replaced or left out. */
    readonly complete: boolean
}

/**
 * Reads what a server sent, which may be newer than this app. A part that cannot be read costs as little as possible:
 * it takes its fallback, or becomes null or blank, or else its item is left out of the nearest list. Without `mayOmit`,
 * only fallbacks are taken, and any other such part leaves no data.
 */
export function readTolerantly<Data>(
    schema: z.ZodType<Data>,
    sent: unknown,
    { mayOmit = true } = {},
): TolerantResult<Data> {
    const { data, error } = schema.safeParse(sent)
    if (!error) return { data, complete: true }
    const value = read(schema, sent, mayOmit)
    return {
        data: isReadable(value) ? (value as Data) : undefined,
        complete: !hasWrongShape(error),
    }
}
