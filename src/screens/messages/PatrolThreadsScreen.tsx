import type { ReactNode } from 'react'
import { useMyRounds } from '../../context/field/useMyRounds'
import { ThreadsScreen } from './ThreadsScreen'

export function PatrolThreadsScreen(): ReactNode {
    return <ThreadsScreen rounds={useMyRounds().data} />
}
