import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../../components/Notice'
import { useLiveRecords } from '../../../context/live/useLiveRecords'
import {
    getHelpStatus,
    getLatestByHelper,
} from '../../../services/live/helpStatus'

interface HelpersOnTheWayNoticeProps {
    readonly alertId: string
}

/** The warning before a resolution, which stands every helper down. */
export function HelpersOnTheWayNotice({
    alertId,
}: HelpersOnTheWayNoticeProps): ReactNode {
    const { t } = useTranslation()
    const names = getLatestByHelper(useLiveRecords('help_request'), alertId)
        .filter((request) => getHelpStatus(request) === 'on_the_way')
        .map(({ helper }) => helper.name)
    if (names.length === 0) return null
    return (
        <Notice
            icon="run-fast"
            tone="warn"
            text={t('help.desk.resolveWarning', {
                count: names.length,
                names: names.join(', '),
            })}
        />
    )
}
