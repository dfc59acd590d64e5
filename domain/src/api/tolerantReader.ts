import { z } from 'zod'

const UNREADABLE = Symbol('unreadable')

// A limit that a newer server has raised, such as a longer name, does not make a value unreadable.
const WRONG_SHAPE = new Set(['invalid_type', 'invalid_value', 'invalid_union'])

const fallbacks = new WeakMap<z.core.$ZodType, (sent: unknown) => unknown>()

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

function hasWrongShape({ issues }: z.core.$ZodError): boolean {
    return issues.some(({ code }) => WRONG_SHAPE.has(code))
}

function isReadable(value: unknown): boolean {
    return value !== UNREADABLE
}

function readFields(shape: z.ZodRawShape, sent: unknown): unknown {
    if (typeof sent !== 'object' || sent === null) return UNREADABLE
    const fields: Record<string, unknown> = { ...sent }
    for (const [name, schema] of Object.entries(shape)) {
        fields[name] = read(schema, fields[name])
        if (!isReadable(fields[name])) return UNREADABLE
    }
    return fields
}

function readParts(schema: z.core.$ZodType, sent: unknown): unknown {
    if (schema instanceof z.ZodObject) return readFields(schema.shape, sent)
    if (schema instanceof z.ZodArray && Array.isArray(sent))
        return sent.map((item) => read(schema.element, item)).filter(isReadable)
    if (schema instanceof z.ZodUnion)
        return (
            schema.options
                .map((option) => read(option, sent))
                .find(isReadable) ?? UNREADABLE
        )
    if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional) {
        const value = read(schema.unwrap(), sent)
        if (isReadable(value)) return value
        return schema instanceof z.ZodNullable ? null : undefined
    }
    if (schema instanceof z.ZodDefault) return read(schema.unwrap(), sent)
    return UNREADABLE
}

function read(schema: z.core.$ZodType, sent: unknown): unknown {
    const { data, error } = z.safeParse(schema, sent)
    if (!error) return data
    if (!hasWrongShape(error)) return sent
    const value = readParts(schema, sent)
    const fallback = fallbacks.get(schema)
    return fallback && !isReadable(value) ? fallback(sent) : value
}

export interface TolerantResult<Data> {
    /** Undefined where nothing usable is left. */
    readonly data: Data | undefined
    /** Whether it was read with nothing replaced or left out. */
    readonly complete: boolean
}

/**
 * Reads what a server sent, which may be newer than this app. A part that cannot be read costs as little as possible:
 * it takes its fallback, or becomes null where it may be, or else its item is left out of the nearest list.
 */
export function readTolerantly<Data>(
    schema: z.ZodType<Data>,
    sent: unknown,
): TolerantResult<Data> {
    const { data, error } = schema.safeParse(sent)
    if (!error) return { data, complete: true }
    const value = read(schema, sent)
    return {
        data: isReadable(value) ? (value as Data) : undefined,
        complete: !hasWrongShape(error),
    }
}
