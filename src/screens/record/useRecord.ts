import type { UseQueryResult } from '@tanstack/react-query'
import type { ServerFrame } from '@wardline/domain/live/frames'
import { reportsApi } from '@wardline/domain/reports/api'
import type { RoundRecord } from '@wardline/domain/reports/record'
import { useEffect } from 'react'
import { useServices } from '../../context/ServicesContext'
import { useApiQuery } from '../../context/useApiQuery'

function isAbout(frame: ServerFrame, roundId: string): boolean {
    if (frame.type === 'thread.changed') return frame.threadId === roundId
    return (
        'alert' in frame &&
        (frame.alert.threadId === roundId || frame.alert.round?.id === roundId)
    )
}

/** Any query of a round follows its steps. This one follows its messages and alerts too. */
export function useRecord(roundId: string): UseQueryResult<RoundRecord> {
    const { live } = useServices()
    const query = useApiQuery(reportsApi.record, { params: { roundId } })
    const { refetch } = query
    useEffect(
        () =>
            live.onFrame((frame) => {
                if (isAbout(frame, roundId)) void refetch()
            }),
        [live, roundId, refetch],
    )
    return query
}
