import type { ReactNode } from 'react'
import { AppText } from '../AppText'

interface FieldHelperTextProps {
    readonly error?: string
    readonly hint?: string
}

/** The line under a field: what is wrong with it, or else its hint. */
export function FieldHelperText({
    error,
    hint,
}: FieldHelperTextProps): ReactNode {
    if (!error && !hint) return null
    return (
        <AppText
            role={error ? 'alert' : undefined}
            variant="bodySmall"
            tone={error ? 'bad' : 'neutral'}
            style={{ paddingHorizontal: 4, paddingTop: 4 }}
        >
            {error ?? hint}
        </AppText>
    )
}
