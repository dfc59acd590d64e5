import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/Notice'
import type { SiteChoice } from './filterNames'

interface NextSiteNoticeProps {
    readonly sites: readonly SiteChoice[]
    readonly currentId: string | undefined
    readonly exportedIds: ReadonlySet<string>
    readonly onChoose: (siteId: string) => void
}

/** Once a site's report is exported, it leads on to the next one that is not. */
export function NextSiteNotice({
    sites,
    currentId,
    exportedIds,
    onChoose,
}: NextSiteNoticeProps): ReactNode {
    const { t } = useTranslation()
    if (!currentId || !exportedIds.has(currentId)) return null

    const due = sites.filter(
        ({ id, deletedAt }) => deletedAt === null || exportedIds.has(id),
    )
    const current = due.findIndex(({ id }) => id === currentId)
    const left = [...due.slice(current), ...due.slice(0, current)].filter(
        ({ id }) => !exportedIds.has(id),
    )
    const [next] = left
    return (
        <Notice
            icon="check"
            tone="good"
            text={t('reports.export.sitesDone', {
                done: due.length - left.length,
                total: due.length,
            })}
            action={
                next && {
                    label: t('reports.export.next', { site: next.name }),
                    onPress: () => {
                        onChoose(next.id)
                    },
                }
            }
        />
    )
}
