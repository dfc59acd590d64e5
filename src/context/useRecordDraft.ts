import type { Edit } from '@wardline/domain/api/edits'
import { useEffect, useEffectEvent, useState } from 'react'
import type { DefaultValues, FieldValues, Path } from 'react-hook-form'
import type { z } from 'zod'
import { ApiError, ignoreApiError } from '../services/apiError'
import {
    type FieldNames,
    type RecordMapping,
    type TrackedRecord,
    trackRecord,
} from './trackRecord'
import { type Draft, useDraft } from './useDraft'

/** A new record is saved from `whole`, and a stored one from `edit`. */
type Save<Parsed> = (whole: Parsed, edit: Edit<Parsed>) => Promise<unknown>

/** Fields that were edited here, and meanwhile saved elsewhere with another value. */
export interface Conflict<Typed, Parsed> {
    readonly names: FieldNames<Typed>
    readonly yours: { readonly record: Parsed; readonly typed: Typed }
    readonly theirs: { readonly record: Parsed; readonly typed: Typed }
    /** Saves again, with the stored value in these fields and the edited one in the rest. */
    readonly resolve: (useTheirs: FieldNames<Typed>) => void
    readonly dismiss: () => void
}

export interface RecordDraft<Typed extends FieldValues, Parsed> extends Draft<
    Typed,
    Parsed
> {
    readonly submit: (save: Save<Parsed>) => void
    /** Show it in a `ConflictDialog`. */
    readonly conflict: Conflict<Typed, Parsed> | null
}

type RecordSource<Typed, Parsed> = RecordMapping<Typed, Parsed> & {
    /** Reads the stored record from the server. */
    readonly read: () => Promise<Parsed | undefined>
} & (
        | { readonly cached: Parsed; readonly blank?: undefined }
        /** With no record, the form is for a new one and opens on `blank`. */
        | { readonly cached: Parsed | undefined; readonly blank: Typed }
    )

/**
 * A form on a record that others may change too. It reads the record on opening and after a refusal, and fields that
 * were not edited take the new values. A save sends only the edited fields, with the values that they replace.
 */
export function useRecordDraft<
    Typed extends FieldValues,
    Parsed extends FieldValues,
>(
    schema: z.ZodType<Parsed, Typed>,
    source: RecordSource<NoInfer<Typed>, NoInfer<Parsed>>,
): RecordDraft<Typed, Parsed> {
    const { blank, cached, read, toValues } = source
    const draft = useDraft(
        schema,
        (cached ? toValues(cached) : blank) as DefaultValues<Typed>,
    )
    const { form } = draft
    const [record] = useState(() => cached && trackRecord(source, cached))
    const [conflict, setConflict] = useState<Conflict<Typed, Parsed> | null>(
        null,
    )

    function showLatest(
        tracked: TrackedRecord<Typed, Parsed>,
        names: FieldNames<Typed>,
    ): void {
        const values = toValues(tracked.getLatest())
        for (const name of names)
            form.setValue(name as Path<Typed>, values[name])
        form.resetDefaultValues(values)
        tracked.markSeen(names)
    }

    async function readLatest(): Promise<void> {
        const latest = record && (await read().catch(ignoreApiError))
        if (!record || !latest) return
        record.setLatest(latest)
        showLatest(record, record.listOutdated(form.getValues()))
    }

    function showConflict(yours: Parsed, save: Save<Parsed>): void {
        const names = record?.listConflicts(yours) ?? []
        if (!record || names.length === 0) return
        const theirs = record.getLatest()
        const dismiss = (): void => {
            setConflict(null)
        }
        setConflict({
            names,
            yours: { record: yours, typed: toValues(yours) },
            theirs: { record: theirs, typed: toValues(theirs) },
            dismiss,
            resolve: (useTheirs) => {
                dismiss()
                showLatest(record, useTheirs)
                record.markSeen(names)
                submit(save)
            },
        })
    }

    function submit(save: Save<Parsed>): void {
        draft.submit(async (parsed) => {
            const edit = record?.toEdit(form.getValues(), parsed) ?? parsed
            await save(parsed, edit).catch(async (error: unknown) => {
                if (error instanceof ApiError && !error.retryable) {
                    await readLatest()
                    showConflict(parsed, save)
                }
                throw error
            })
        })
    }

    const onOpen = useEffectEvent(readLatest)
    useEffect(() => {
        void onOpen()
    }, [])

    return { ...draft, submit, conflict }
}
