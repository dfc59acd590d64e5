import type { ReactNode } from 'react'
import { useMyRounds } from '../../context/patroller/useMyRounds'
import { ThreadsScreen } from './ThreadsScreen'

export function PatrolThreadsScreen(): ReactNode {
    return <ThreadsScreen rounds={useMyRounds().data} />
}
