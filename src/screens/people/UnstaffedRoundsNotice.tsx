import type { Commitments } from '@wardline/domain/accounts/usersApi'
import { toWallTime } from '@wardline/domain/time/siteClock'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/Notice'
import { useFormats } from '../../i18n/formats'
import { CoverDialog } from '../cover/CoverDialog'

interface UnstaffedRoundsNoticeProps {
    readonly userId: string
    readonly rounds: Commitments['roundsLeftWithNobody']
}

/** Names the rounds that nobody but this user has, and offers cover until the last of them. */
export function UnstaffedRoundsNotice({
    userId,
    rounds: { count, first, last },
}: UnstaffedRoundsNoticeProps): ReactNode {
    const { t } = useTranslation()
    const { dayAndTime } = useFormats()
    const [isCovering, setIsCovering] = useState(false)
    if (!last) return null

    const lines = first.map(
        ({ name, site, scheduledStart, clock }) =>
            `${dayAndTime(scheduledStart, clock)} · ${name} · ${site.name}`,
    )
    if (count > first.length)
        lines.push(t('schedule.duties.more', { count: count - first.length }))
    return (
        <>
            <Notice
                icon="account-alert-outline"
                tone="warn"
                text={[t('schedule.duties.alone', { count }), ...lines].join(
                    '\n',
                )}
                action={{
                    label: t('schedule.cover.add'),
                    onPress: () => {
                        setIsCovering(true)
                    },
                }}
            />
            {isCovering && (
                <CoverDialog
                    absentId={userId}
                    until={toWallTime(last.windowEnd, last.clock)}
                    onDismiss={() => {
                        setIsCovering(false)
                    }}
                />
            )}
        </>
    )
}
