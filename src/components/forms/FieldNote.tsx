import type { ReactNode } from 'react'
import { Words } from '../Words'

interface FieldNoteProps {
    readonly fault?: string
    readonly hint?: string
}

/** The line under a field: what is wrong with it, or else its hint. */
export function FieldNote({ fault, hint }: FieldNoteProps): ReactNode {
    if (!fault && !hint) return null
    return (
        <Words
            role={fault ? 'alert' : undefined}
            variant="bodySmall"
            tone={fault ? 'bad' : 'neutral'}
            style={{ paddingHorizontal: 4, paddingTop: 4 }}
        >
            {fault ?? hint}
        </Words>
    )
}
