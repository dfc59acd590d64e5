import type { ReactNode } from 'react'
import { useMyRounds } from '../../context/patroller/useMyRounds'
import { ThreadScreen } from './ThreadScreen'

interface PatrolThreadScreenProps {
    readonly threadId: string
}

export function PatrolThreadScreen({
    threadId,
}: PatrolThreadScreenProps): ReactNode {
    const round = useMyRounds().data?.find(({ id }) => id === threadId)
    return <ThreadScreen threadId={threadId} round={round} />
}
