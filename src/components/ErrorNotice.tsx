import type { ReactNode } from 'react'
import { Notice } from './Notice'

interface ErrorNoticeProps {
    readonly text: string | null | undefined
}

export function ErrorNotice({ text }: ErrorNoticeProps): ReactNode {
    return text ? (
        <Notice icon="alert-circle-outline" tone="bad" text={text} />
    ) : null
}
