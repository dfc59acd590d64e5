import { zodResolver } from '@hookform/resolvers/zod'
import { toProblem } from '@wardline/domain/api/problems'
import { useState } from 'react'
import {
    type Control,
    type DefaultValues,
    type FieldValues,
    type Path,
    useForm,
    type UseFormReturn,
    useFormState,
} from 'react-hook-form'
import type { z } from 'zod'
import { formatProblem } from '../i18n/translator'
import { ApiError } from '../services/apiError'
import { useServices } from './ServicesContext'

export interface Draft<Typed extends FieldValues, Parsed> {
    readonly form: UseFormReturn<Typed, unknown, Parsed>
    readonly control: Control<Typed, unknown, Parsed>
    /** Validates, then saves. A refusal is shown beside its fields, and what was typed stays. */
    readonly submit: (save: (parsed: Parsed) => Promise<unknown>) => void
    readonly saving: boolean
    /** Something was typed that is neither saved nor being saved. */
    readonly unsaved: boolean
    /** Why the last save failed, where no field is to blame. */
    readonly failure: string | null
}

/** A form on a `domain` schema, with its errors in the user's language. */
export function useDraft<Typed extends FieldValues, Parsed>(
    schema: z.ZodType<Parsed, Typed>,
    defaultValues: DefaultValues<Typed>,
): Draft<Typed, Parsed> {
    const { errorLog } = useServices()
    const [failure, setFailure] = useState<string | null>(null)
    const form = useForm<Typed, unknown, Parsed>({
        defaultValues,
        resolver: zodResolver(schema, {
            error: (issue) => formatProblem(toProblem(issue)),
        }),
    })
    const { isSubmitting, isSubmitSuccessful, isDirty } = useFormState({
        control: form.control,
    })

    function showError(error: unknown): void {
        errorLog.record('form', error)
        const fieldErrors = Object.entries(
            error instanceof ApiError ? error.fields : {},
        ) as [Path<Typed>, string][]
        const ownErrors = fieldErrors.filter(
            ([name]) => form.getValues(name) !== undefined,
        )
        for (const [name, message] of ownErrors)
            form.setError(name, { message }, { shouldFocus: true })
        if (ownErrors.length === 0)
            setFailure(error instanceof Error ? error.message : String(error))
    }

    return {
        form,
        control: form.control,
        submit: (save) => {
            if (isSubmitting) return
            setFailure(null)
            void form.handleSubmit((parsed) => save(parsed).catch(showError))()
        },
        saving: isSubmitting,
        unsaved:
            isDirty &&
            !isSubmitting &&
            !(isSubmitSuccessful && failure === null),
        failure,
    }
}
