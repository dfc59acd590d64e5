import {
    getWelfareStage,
    type WelfareStage,
} from '@wardline/domain/welfare/rules'
import type { WelfareCheck } from '@wardline/domain/welfare/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import type { StatusStyle } from '../../components/statusStyles'
import { useNow } from '../../context/useNow'
import { useFormats } from '../../i18n/formats'

const STAGE_STYLES: Record<WelfareStage, StatusStyle> = {
    running: { icon: 'timer-outline', tone: 'primary' },
    sent: { icon: 'dots-horizontal', tone: 'neutral' },
    asking: { icon: 'heart-pulse', tone: 'warn' },
    unreachable: { icon: 'cloud-off-outline', tone: 'warn' },
    not_asked: { icon: 'cloud-off-outline', tone: 'warn' },
    ok: { icon: 'check', tone: 'good' },
    unanswered: { icon: 'alarm-light-outline', tone: 'bad' },
    withdrawn: { icon: 'undo-variant', tone: 'neutral' },
}

interface CheckRowProps {
    readonly check: WelfareCheck
    /** For a list of several patrollers. */
    readonly named?: boolean
    readonly onPress?: () => void
}

/** A safety timer or a welfare check, with its time left or its answer. */
export function CheckRow({ check, named, onPress }: CheckRowProps): ReactNode {
    const { t } = useTranslation()
    const formats = useFormats()
    const now = useNow()
    const { reason, note, patroller, askAt, dueAt, endedAt } = check
    const stage = getWelfareStage(check, now)
    const status = t(`welfare.desk.stages.${stage}`)
    const why = note
        ? t('alerts.details.quoted', { text: note })
        : t(`welfare.desk.reasons.${reason}`, {
              minutes: check.minutes ?? 0,
              operator: check.askedBy?.name ?? '',
          })
    const deadline = stage === 'running' ? askAt : dueAt
    return (
        <ListRow
            leading={<IconDisc {...STAGE_STYLES[stage]} />}
            title={named ? patroller.name : status}
            detail={named ? `${status}\n${why}` : why}
            trailing={
                endedAt === null && deadline !== null ? (
                    <AppText variant="titleMedium" tabular>
                        {formats.stopwatch(deadline - now)}
                    </AppText>
                ) : (
                    <AppText variant="bodySmall" tone="neutral" tabular>
                        {formats.ago(now - (endedAt ?? askAt))}
                    </AppText>
                )
            }
            onPress={onPress}
        />
    )
}
