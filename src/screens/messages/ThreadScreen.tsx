import type { Named } from '@wardline/domain/api/fields'
import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import type { ReactNode } from 'react'
import { Page } from '../../components/shell/Page'
import { ThreadView } from './ThreadView'
import { useThread } from './useThread'
import { createEmptyThread, useThreadHeading } from './useThreadHeading'

interface ThreadScreenProps {
    readonly threadId: string
    readonly round?: RoundSummary
    readonly addressee?: Named
}

export function ThreadScreen({
    threadId,
    round,
    addressee,
}: ThreadScreenProps): ReactNode {
    const thread = useThread(threadId).data?.thread
    const heading = useThreadHeading(
        thread ?? (round && createEmptyThread(round)),
    )
    return (
        <Page bare {...heading} title={addressee?.name ?? heading.title}>
            <ThreadView
                threadId={threadId}
                round={round}
                addressee={addressee}
            />
        </Page>
    )
}
