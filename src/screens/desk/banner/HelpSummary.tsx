import type { Alert } from '@wardline/domain/alerts/schemas'
import { metresBetween } from '@wardline/domain/geo/distance'
import type { HelpRequest } from '@wardline/domain/help/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { StatusChip } from '../../../components/StatusChip'
import { useSlowNow } from '../../../context/live/useBoard'
import { useLiveRecords } from '../../../context/live/useLiveRecords'
import { useFormats } from '../../../i18n/formats'
import {
    findOpenSetback,
    getLatestByHelper,
    isHelping,
} from '../../../services/live/helpStatus'
import { STALE_AFTER } from '../../../services/live/roundUrgency'
import type { Tone } from '../../../theme/tokens'

interface HelpSummaryProps {
    readonly alert: Alert
    readonly tone: Tone
}

/** The helper who is closest to being there. With none, it says who is not coming. */
export function HelpSummary({ alert, tone }: HelpSummaryProps): ReactNode {
    const { t } = useTranslation()
    const formats = useFormats()
    const now = useSlowNow()
    const requests = getLatestByHelper(useLiveRecords('help_request'), alert.id)

    function getMetresLeft({ stage, position }: HelpRequest): number {
        if (stage === 'arrived') return -1
        return position && alert.position && now - position.at <= STALE_AFTER
            ? metresBetween(position, alert.position)
            : Number.MAX_VALUE
    }

    const [closest] = requests
        .filter(isHelping)
        .sort((one, other) => getMetresLeft(one) - getMetresLeft(other))
    if (!closest) {
        const prompt = findOpenSetback(requests)
        return (
            prompt && (
                <StatusChip
                    icon="account-alert-outline"
                    tone="warn"
                    label={t(`help.setbacks.${prompt.setback}`, prompt)}
                />
            )
        )
    }
    const metres = getMetresLeft(closest)
    const onTheWay = metres === Number.MAX_VALUE ? 'on_the_way' : 'away'
    return (
        <AppText aria-live="off" variant="labelLarge" tone={tone} tabular>
            {t(
                `help.coming.${closest.stage === 'arrived' ? 'arrived' : onTheWay}`,
                {
                    name: closest.helper.name,
                    distance: formats.distance(metres),
                },
            )}
        </AppText>
    )
}
