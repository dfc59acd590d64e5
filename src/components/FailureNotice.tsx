import type { ReactNode } from 'react'
import { Notice } from './Notice'

interface FailureNoticeProps {
    readonly text: string | null | undefined
}

export function FailureNotice({ text }: FailureNoticeProps): ReactNode {
    return text ? (
        <Notice icon="alert-circle-outline" tone="bad" text={text} />
    ) : null
}
