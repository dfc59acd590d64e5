import type { ReportChoices } from '@wardline/domain/reports/api'
import type { ReportFilter } from '@wardline/domain/reports/schemas'
import { z } from 'zod'
import { useSavedDraft } from '../../context/useSavedDraft'
import {
    type ReportSelection,
    resolveSelection,
    withSite,
} from './reportSelection'

const MAX_REMEMBERED = 1000

const EXPORTED = {
    subject: 'exportedReports',
    shape: z.object({ keys: z.array(z.string()) }),
    blank: { keys: [] },
}

interface ExportedSites {
    readonly exportedIds: ReadonlySet<string>
    readonly markExported: (filter: ReportFilter) => void
}

function toKey({ siteId, from, to, patrollerId }: ReportFilter): string {
    return [siteId, from, to, patrollerId].join()
}

/** The sites whose client's copy of this report the user has exported on this device. */
export function useExportedSites(
    selection: ReportSelection,
    choices: ReportChoices,
    now: number,
): ExportedSites {
    const { value, change } = useSavedDraft(EXPORTED)
    const keys = new Set(value.keys)
    const isExported = (siteId: string): boolean =>
        keys.has(
            toKey(
                resolveSelection(
                    withSite(selection, siteId, choices),
                    choices,
                    now,
                ).filter,
            ),
        )
    return {
        exportedIds: new Set(
            choices.sites.map(({ id }) => id).filter(isExported),
        ),
        markExported: (filter) => {
            change({ keys: [...keys, toKey(filter)].slice(-MAX_REMEMBERED) })
        },
    }
}
