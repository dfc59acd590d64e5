import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import type { ReactNode } from 'react'
import { Page } from '../../components/shell/Page'
import { ThreadView } from './ThreadView'
import { useThread } from './useThread'
import { blankThreadOf, useThreadHeading } from './useThreadHeading'

interface ThreadScreenProps {
    readonly threadId: string
    readonly round?: RoundSummary
}

export function ThreadScreen({
    threadId,
    round,
}: ThreadScreenProps): ReactNode {
    const thread = useThread(threadId).data?.thread
    const heading = useThreadHeading(thread ?? (round && blankThreadOf(round)))
    return (
        <Page bare {...heading}>
            <ThreadView threadId={threadId} round={round} />
        </Page>
    )
}
