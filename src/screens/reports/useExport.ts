import type { SiteClock } from '@wardline/domain/time/siteClock'
import { useRef, useState } from 'react'
import { useServices } from '../../context/ServicesContext'
import { useMembership } from '../../context/useMembership'
import type { ExportJob } from '../../services/reports/exportReport'
import { useReportLocale } from './useReportLocale'

export interface ExportProgress {
    readonly done: number
    readonly total: number
    readonly error?: string
}

export interface ExportState {
    readonly progress: ExportProgress | null
    readonly start: (
        clock: SiteClock,
        work: (job: ExportJob) => Promise<void>,
    ) => void
    readonly cancel: () => void
}

/** Runs one export at a time, and reports its progress. */
export function useExport(): ExportState {
    const services = useServices()
    const { organisation } = useMembership()
    const reportLocale = useReportLocale()
    const [progress, setProgress] = useState<ExportProgress | null>(null)
    const current = useRef<ExportJob | null>(null)

    function start(
        clock: SiteClock,
        work: (job: ExportJob) => Promise<void>,
    ): void {
        function updateProgress(
            change: (before: ExportProgress) => ExportProgress,
        ): void {
            if (current.current !== job)
                throw new Error('The export was cancelled.')
            setProgress((before) => before && change(before))
        }
        const job: ExportJob = {
            ...reportLocale,
            clock,
            api: services.api,
            fileSharer: services.devices.fileSharer,
            organisation: organisation.name,
            now: services.clock.now(),
            expect: (total) => {
                updateProgress(() => ({ done: 0, total }))
            },
            advance: (count) => {
                updateProgress(({ done, total }) => ({
                    done: done + count,
                    total: Math.max(total, done + count),
                }))
            },
        }
        current.current = job
        setProgress({ done: 0, total: 0 })
        void work(job)
            .then(
                () => null,
                (error: unknown) => {
                    services.errorLog.record('export', error)
                    return {
                        done: 0,
                        total: 0,
                        error: (error as Error).message,
                    }
                },
            )
            .then((outcome) => {
                if (current.current === job) setProgress(outcome)
            })
    }

    return {
        progress,
        start,
        cancel: () => {
            current.current = null
            setProgress(null)
        },
    }
}
