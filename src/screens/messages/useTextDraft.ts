import { useMutation } from '@tanstack/react-query'
import { z } from 'zod'
import { useSavedDraft } from '../../context/useSavedDraft'

const shape = z.object({ text: z.string() })
const blank = { text: '' }

export interface TextDraft {
    readonly error: string | undefined
    /** For a `MessageField`. */
    readonly field: {
        readonly value: string
        readonly busy: boolean
        readonly onChange: (text: string) => void
        readonly onSend: (text: string) => void
    }
}

/** What was typed during a request, which becomes the next draft. */
export function getTypedSince(before: string, now: string): string {
    return now.startsWith(before) ? now.slice(before.length) : now
}

/** A saved draft of plain text, which stays in its field until `write` has succeeded. */
export function useTextDraft(
    subject: string,
    write: (text: string, clientId: string) => Promise<unknown>,
): TextDraft {
    const saved = useSavedDraft({ subject, shape, blank })
    const typed = saved.value.text
    const { mutate, reset, isPending, error } = useMutation({
        mutationFn: (text: string) =>
            saved.send(
                text,
                (clientId) => write(text, clientId),
                (now) => ({ text: getTypedSince(typed, now.text) }),
            ),
        // A quick reply that failed waits in the field, like any other unsent text.
        onError: (_error, text) => {
            if (saved.isBlank) saved.change({ text })
        },
    })
    return {
        error: error?.message,
        field: {
            value: typed,
            busy: isPending,
            onChange: (text) => {
                if (error && !text) reset()
                saved.change({ text })
            },
            onSend: (text) => {
                if (!isPending) mutate(text)
            },
        },
    }
}
