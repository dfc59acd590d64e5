import type { ComingHelper } from '@wardline/domain/help/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { Panel } from '../../components/Panel'
import { HELP_STATUS_STYLES } from '../../components/statusStyles'
import { useLiveRecords } from '../../context/live/useLiveRecords'
import { useNow } from '../../context/useNow'
import { useFormats } from '../../i18n/formats'
import { getLatestByHelper, isHelping } from '../../services/live/helpStatus'
import { STALE_AFTER } from '../../services/live/roundUrgency'

interface ComingHelperRowProps {
    readonly record: ComingHelper
}

function ComingHelperRow({ record }: ComingHelperRowProps): ReactNode {
    const { t } = useTranslation()
    const formats = useFormats()
    const now = useNow()
    const { helper, stage, distance } = record
    const progress = stage === 'arrived' ? stage : 'on_the_way'
    const status = isHelping(record) ? progress : 'stood_down'
    const isStale = distance && now - distance.at > STALE_AFTER
    return (
        <ListRow
            title={t(`help.coming.${status}`, helper)}
            detail={
                distance &&
                t(isStale ? 'help.coming.wasAway' : 'alerts.details.away', {
                    distance: formats.distance(distance.metres),
                    ago: formats.ago(now - distance.at),
                })
            }
            leading={<IconDisc {...HELP_STATUS_STYLES[status]} size={44} />}
        />
    )
}

interface ComingHelpersProps {
    readonly alertId: string
}

/** Who is coming. Only when nobody is does it name the last who stopped, so that nobody is waited for in vain. */
export function ComingHelpers({ alertId }: ComingHelpersProps): ReactNode {
    const latest = getLatestByHelper(useLiveRecords('coming_helper'), alertId)
    const shown = latest.some(isHelping)
        ? latest.filter(isHelping)
        : latest
              .filter(({ endReason }) => endReason !== 'resolved')
              .sort((one, other) => (one.endedAt ?? 0) - (other.endedAt ?? 0))
              .slice(-1)
    if (shown.length === 0) return null
    return (
        <Panel className="px-gutter py-1">
            {shown.map((record) => (
                <ComingHelperRow key={record.id} record={record} />
            ))}
        </Panel>
    )
}
