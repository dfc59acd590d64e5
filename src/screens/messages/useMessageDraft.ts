import { useMutation } from '@tanstack/react-query'
import { named, type Named, normaliseText } from '@wardline/domain/api/fields'
import type { Recipients } from '@wardline/domain/messages/schemas'
import { useState } from 'react'
import { z } from 'zod'
import { useSavedDraft } from '../../context/useSavedDraft'
import { getSuggestedRecipients } from './recipients'
import type { MessageDraft, SendMessage } from './useSendMessage'
import { getTypedSince } from './useTextDraft'
import { useThreadSide } from './useThreadSide'

const BLANK: MessageDraft = { body: '', photoId: null, to: null }
const shape = z.object({
    body: z.string(),
    photoId: z.string().nullable(),
    to: z.array(named).nullable(),
})

export interface MessageDraftOptions {
    readonly threadId: string
    /** Unknown until the thread has loaded. */
    readonly recipients: Recipients | undefined
    readonly addressee: Named | undefined
    readonly onSend: SendMessage
}

interface MessageDraftState extends MessageDraft {
    readonly isEmpty: boolean
    readonly isSending: boolean
    readonly error: string | undefined
    readonly change: (part: Partial<MessageDraft>) => void
    readonly send: (body: string) => void
}

function isEmpty({ body, photoId }: MessageDraft): boolean {
    return normaliseText(body) === '' && photoId === null
}

function clearRecipientsIfEmpty(draft: MessageDraft): MessageDraft {
    return isEmpty(draft) ? { ...draft, to: null } : draft
}

/** A draft keeps its first recipients even if the round is reassigned. An empty draft follows the round. */
export function useMessageDraft({
    threadId,
    recipients,
    addressee,
    onSend,
}: MessageDraftOptions): MessageDraftState {
    const suggested =
        useThreadSide() === 'desk'
            ? getSuggestedRecipients(recipients, addressee)
            : null
    const saved = useSavedDraft({
        subject: `message.${threadId}`,
        shape,
        blank: BLANK,
    })
    // Recipients other than the usual ones hold for the next message too, while the thread is open.
    const [chosen, setChosen] = useState<Named[] | null>(null)
    const draft = { ...saved.value, to: saved.value.to ?? chosen ?? suggested }

    const sendMutation = useMutation({
        mutationFn: (message: MessageDraft) =>
            saved.send(
                // The recipients are left out, because they may load between two attempts at one message.
                { body: message.body, photoId: message.photoId },
                (clientId) => onSend(message, clientId),
                // Text typed during the request becomes the next draft.
                (now) =>
                    clearRecipientsIfEmpty({
                        body: getTypedSince(draft.body, now.body),
                        photoId:
                            now.photoId === draft.photoId ? null : now.photoId,
                        to: now.to,
                    }),
            ),
        // A quick reply that failed waits in the field, like any other unsent message.
        onError: (_error, message) => {
            if (isEmpty(draft)) saved.change(message)
        },
    })

    return {
        ...draft,
        isEmpty: isEmpty(draft),
        isSending: sendMutation.isPending,
        error: sendMutation.error?.message,
        change: (part) => {
            const changed = { ...draft, ...part }
            if (part.to) {
                setChosen(part.to)
                // With other recipients it is a new message, whatever the result of the last attempt.
                saved.discard()
            }
            if (sendMutation.isError && isEmpty(changed)) sendMutation.reset()
            saved.change(clearRecipientsIfEmpty(changed))
        },
        send: (body) => {
            if (sendMutation.isPending) return
            if (JSON.stringify(draft.to) !== JSON.stringify(recipients?.usual))
                setChosen(draft.to)
            sendMutation.mutate({ ...draft, body })
        },
    }
}
