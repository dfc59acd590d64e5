import { useEffect, useEffectEvent } from 'react'
import { type DefaultValues, type FieldValues, useWatch } from 'react-hook-form'
import type { z } from 'zod'
import { useStore } from 'zustand'
import { getDraftKey } from '../services/drafts'
import { useServices } from './ServicesContext'
import { type Draft, useDraft } from './useDraft'
import { useMembership } from './useMembership'

export interface DraftOptions<Value> {
    /** What is written, and about what: `note.<alertId>`. */
    readonly subject: string
    /** Takes anything that can be typed, valid or not. A stored value of another shape reads as blank. */
    readonly shape: z.ZodType<Value>
    readonly blank: Value
}

export interface SavedDraft<Value> {
    readonly value: Value
    readonly isBlank: boolean
    readonly change: (part: Partial<Value>) => void
    readonly discard: () => void
    /** Writes `content` under its `clientId`, then empties the draft. If that has changed meanwhile, `rest` of it stays. */
    readonly send: (
        content: unknown,
        write: (clientId: string) => Promise<unknown>,
        rest?: (changed: Value) => Value,
    ) => Promise<void>
}

function isSame(one: unknown, other: unknown): boolean {
    return JSON.stringify(one) === JSON.stringify(other)
}

/** What this user has typed about a subject. It outlasts the screen, a restart and a sign-out. */
export function useSavedDraft<Value extends object>({
    subject,
    shape,
    blank,
}: DraftOptions<Value>): SavedDraft<Value> {
    const { drafts } = useServices()
    const key = getDraftKey(useMembership().user.id, subject)
    const stored = useStore(drafts.store, (all) => all[key]?.value)
    const read = (raw: unknown): Value => shape.safeParse(raw).data ?? blank
    const latest = (): Value => read(drafts.store.getState()[key]?.value)
    const value = read(stored)

    function change(part: Partial<Value>): void {
        const changed = { ...blank, ...latest(), ...part }
        drafts.save(key, isSame(changed, blank) ? undefined : changed)
    }

    return {
        value,
        isBlank: value === blank,
        change,
        discard: () => {
            drafts.save(key)
        },
        send: async (content, write, rest = (changed) => changed) => {
            const before = latest()
            await drafts.send(key, content, write)
            if (isSame(latest(), before)) drafts.save(key)
            else change(rest(latest()))
        },
    }
}

interface SavedForm<Typed extends FieldValues, Parsed>
    extends
        Omit<Draft<Typed, Parsed>, 'submit' | 'unsaved'>,
        Pick<SavedDraft<Typed>, 'isBlank' | 'discard'> {
    readonly submit: (
        save: (parsed: Parsed, clientId: string) => Promise<unknown>,
    ) => void
}

/** A `useDraft` form whose fields are a saved draft. */
export function useSavedForm<Typed extends FieldValues, Parsed>(
    schema: z.ZodType<Parsed, Typed>,
    options: DraftOptions<Typed>,
): SavedForm<Typed, Parsed> {
    const { value, isBlank, change, discard, send } = useSavedDraft(options)
    const draft = useDraft(schema, value as DefaultValues<Typed>)
    const typed = JSON.stringify(useWatch({ control: draft.control }))
    const keep = useEffectEvent(() => {
        change(draft.form.getValues())
    })

    useEffect(() => {
        keep()
    }, [typed])

    return {
        ...draft,
        isBlank,
        discard,
        submit: (save) => {
            draft.submit((parsed) =>
                send(parsed, (clientId) => save(parsed, clientId)),
            )
        },
    }
}
