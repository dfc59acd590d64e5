import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import type { ReactNode } from 'react'
import { Page } from '../../components/shell/Page'
import { everyoneIn } from './recipients'
import { ThreadView } from './ThreadView'
import { useThread } from './useThread'
import { blankThreadOf, useThreadHeading } from './useThreadHeading'

interface ThreadScreenProps {
    readonly threadId: string
    readonly round?: RoundSummary
    readonly addresseeId?: string
}

export function ThreadScreen({
    threadId,
    round,
    addresseeId,
}: ThreadScreenProps): ReactNode {
    const { thread, recipients } = useThread(threadId).data ?? {}
    const addressee = everyoneIn(recipients).find(
        ({ id }) => id === addresseeId,
    )
    const heading = useThreadHeading(thread ?? (round && blankThreadOf(round)))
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
