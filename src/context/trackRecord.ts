import type { Edit } from '@wardline/domain/api/edits'
import { dequal } from 'dequal/lite'

type Values = Record<string, unknown>
export type FieldNames<Typed> = readonly (keyof Typed & string)[]

/** How a form's fields stand for a record's. */
export interface RecordMapping<Typed, Parsed> {
    readonly toValues: (record: Parsed) => Typed
    /** Form fields that stand for several of the record's. Any other stands for the one of its own name. */
    readonly groups?: Partial<
        Record<keyof Typed, readonly (keyof Parsed & string)[]>
    >
}

/** A record as it was last read, and which of its changes the user of a form has yet to see. */
export interface TrackedRecord<Typed, Parsed> {
    readonly getLatest: () => Parsed
    readonly setLatest: (record: Parsed) => void
    readonly markSeen: (names: FieldNames<Typed>) => void
    /** The fields that have a newer value, and no edit that it would replace. */
    readonly listOutdated: (typed: Typed) => FieldNames<Typed>
    /** The fields in which saving would replace a value that the user has not seen. */
    readonly listConflicts: (parsed: Parsed) => FieldNames<Typed>
    readonly toEdit: (typed: Typed, parsed: Parsed) => Edit<Parsed>
}

export function trackRecord<Typed extends Values, Parsed extends Values>(
    { toValues, groups }: RecordMapping<Typed, Parsed>,
    opened: Parsed,
): TrackedRecord<Typed, Parsed> {
    let latest = opened
    let seen = opened
    // A save whose reply was lost may have been stored, so these count as edited even once they are typed back.
    const sent = new Set<keyof Typed & string>()

    function pick(record: Parsed, names: FieldNames<Typed>): Partial<Parsed> {
        return Object.fromEntries(
            names
                .flatMap((name): readonly string[] => groups?.[name] ?? [name])
                .map((key) => [key, record[key]]),
        ) as Partial<Parsed>
    }

    /** The form fields in which a record differs from the latest. */
    function listDifferences(record: Parsed): FieldNames<Typed> {
        return Object.keys(toValues(record)).filter(
            (name) => !dequal(pick(record, [name]), pick(latest, [name])),
        )
    }

    return {
        getLatest: () => latest,
        setLatest: (record) => {
            latest = record
        },
        markSeen: (names) => {
            seen = { ...seen, ...pick(latest, names) }
            for (const name of names) sent.delete(name)
        },
        listOutdated: (typed) => {
            const unedited = toValues(seen)
            return listDifferences(seen).filter(
                (name) =>
                    !sent.has(name) && dequal(typed[name], unedited[name]),
            )
        },
        listConflicts: (parsed) => {
            const unseen = listDifferences(seen)
            return listDifferences(parsed).filter((name) =>
                unseen.includes(name),
            )
        },
        toEdit: (typed, parsed) => {
            const unedited = toValues(latest)
            // A field may show its value rounded, so one that nobody touched can still parse to another.
            for (const name of listDifferences(parsed))
                if (!dequal(typed[name], unedited[name])) sent.add(name)
            const names = [...sent]
            return { ...pick(parsed, names), seen: pick(seen, names) }
        },
    }
}
