import { dequal } from 'dequal/lite'
import { z } from 'zod'
import { id } from './fields.ts'

/** The fields that a save changes. `seen` holds the values that its author saw in them, and makes the save depend on those. */
export type Edit<Fields> = Partial<Fields> & {
    seen?: Record<string, unknown>
}

/** `clientId` becomes the new record's id, so that a create sent again changes that record and makes no second one. */
type Creation<Fields> = Fields & { clientId?: string }

/** A default in a request would overwrite the stored value of a field that its sender does not know. */
function withoutDefaults({ shape }: z.ZodObject): z.ZodObject {
    return z.object(
        Object.fromEntries(
            Object.entries<z.ZodType>(shape).map(([name, field]) => [
                name,
                field instanceof z.ZodDefault
                    ? z.optional(field.unwrap())
                    : field,
            ]),
        ),
    )
}

/** The body that changes a record. */
export function editOf<Draft extends z.ZodObject>(
    draft: Draft,
): z.ZodType<Edit<z.output<Draft>>, Edit<z.input<Draft>>> {
    const body: z.ZodType = withoutDefaults(draft)
        .partial()
        .extend({ seen: z.record(z.string(), z.unknown()).optional() })
    return body as ReturnType<typeof editOf<Draft>>
}

/** The body that creates a record. Its defaults are applied later, to what neither it nor a stored record has. */
export function creationOf<Draft extends z.ZodObject>(
    draft: Draft,
): z.ZodType<Creation<Partial<z.output<Draft>>>, Creation<z.input<Draft>>> {
    const body: z.ZodType = withoutDefaults(draft).extend({
        clientId: id.optional(),
    })
    return body as ReturnType<typeof creationOf<Draft>>
}

/** The fields in which an edit would overwrite a value that its author has not seen. One that arrives twice has none. */
export function findConflicts(
    stored: Record<string, unknown>,
    { seen = {}, ...changes }: Edit<Record<string, unknown>>,
): string[] {
    return Object.keys(changes).filter(
        (name) =>
            Object.hasOwn(seen, name) &&
            !dequal(stored[name], seen[name]) &&
            !dequal(stored[name], changes[name]),
    )
}
