import { buildLog, type LogLine } from '@wardline/domain/alerts/log'
import type { Alert, AlertDetails } from '@wardline/domain/alerts/schemas'
import type { ConversationMessage } from '@wardline/domain/messages/conversation'
import type { Round } from '@wardline/domain/rounds/schemas'
import { MINUTE } from '@wardline/domain/time/units'
import { Fragment, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { CaptionDivider } from '../../../components/CaptionDivider'
import { Icon } from '../../../components/Icon'
import { QueryView } from '../../../components/QueryView'
import { StackingRow } from '../../../components/StackingRow'
import type { StatusStyle } from '../../../components/statusStyles'
import { useOptionalRound } from '../../../context/live/useBoard'
import type { QueryResult } from '../../../context/queryResult'
import { useNow } from '../../../context/useNow'
import { formatOffsetSuffix, useFormats } from '../../../i18n/formats'
import { isEmergency } from '../../../stores/liveStore'
import { usePalette } from '../../../theme/paperThemes'
import { ConversationBubble } from '../../messages/ConversationBubble'
import { getEntryStyle } from './entryStyles'

type ShownLine = Pick<LogLine, 'key' | 'at' | 'text'> &
    Partial<Pick<LogLine, 'remark' | 'entry' | 'message'>>

interface LineProps {
    readonly alert: Alert
    readonly line: ShownLine
}

function EventLine({
    alert,
    line,
    icon,
    tone,
}: LineProps & StatusStyle): ReactNode {
    const { exactMoment } = useFormats()
    const { foreground } = usePalette()[tone]
    const stamp = (
        <View className="min-h-5 flex-row items-center gap-2">
            <AppText variant="bodySmall" tone="neutral" tabular>
                {exactMoment(line.at, alert.clock, line.at)}
            </AppText>
            <Icon name={icon} size={16} color={foreground} />
        </View>
    )
    return (
        <StackingRow rowClassName="items-start gap-2" leading={stamp}>
            <AppText>{line.text}</AppText>
            {line.remark ? (
                <AppText selectable tone="neutral">
                    {line.remark}
                </AppText>
            ) : null}
        </StackingRow>
    )
}

function NoteLine({ alert, line }: LineProps): ReactNode {
    const { moment } = useFormats()
    return (
        <View
            className="rounded-xl border border-dashed px-3 py-2"
            style={{ borderColor: usePalette().warn.foreground }}
        >
            <AppText selectable>{line.remark}</AppText>
            <AppText variant="bodySmall" tone="warn" tabular>
                {`${line.text} · ${moment(line.at, alert.clock, line.at)}`}
            </AppText>
        </View>
    )
}

function Line(props: LineProps): ReactNode {
    const {
        alert,
        line: { entry, message },
    } = props
    if (entry?.kind === 'note') return <NoteLine {...props} />
    if (entry)
        return (
            <EventLine
                {...props}
                {...getEntryStyle(entry, isEmergency(alert))}
            />
        )
    if (!message)
        return <EventLine {...props} icon="map-marker-check" tone="good" />
    return message.deletedAt === null ? (
        <ConversationBubble message={message} clock={alert.clock} />
    ) : (
        <EventLine {...props} icon="delete-outline" tone="neutral" />
    )
}

interface LogLineListProps {
    readonly alert: Alert
    readonly lines: readonly ShownLine[]
    /** A moment whose day the reader knows. Each change of day from there on is named. */
    readonly beside: number
}

export function LogLineList({
    alert,
    lines,
    beside,
}: LogLineListProps): ReactNode {
    const { day } = useFormats()
    const getDay = (line: ShownLine | undefined): string =>
        day(line?.at ?? beside, alert.clock)
    return lines.map((line, index) => (
        <Fragment key={line.key}>
            {getDay(line) !== getDay(lines[index - 1]) && (
                <CaptionDivider>
                    {getDay(line) +
                        formatOffsetSuffix(
                            line.at,
                            alert.clock,
                            alert.receivedAt,
                        )}
                </CaptionDivider>
            )}
            <Line alert={alert} line={line} />
        </Fragment>
    ))
}

/** The last checkpoint that was verified before the alert, if any. */
function listLastVerified(
    { raisedAt }: Alert,
    round: Round | undefined,
): { at: number; checkpoint: string }[] {
    return (round?.visits ?? [])
        .flatMap(({ attempt, checkpoint }) =>
            attempt?.outcome === 'verified' && attempt.at <= raisedAt
                ? { at: attempt.at, checkpoint: checkpoint.name }
                : [],
        )
        .sort((one, other) => one.at - other.at)
        .slice(-1)
}

interface LogLinesProps {
    readonly alert: Alert
    readonly details: QueryResult<AlertDetails>
    /** They are shown whether or not the details load. */
    readonly messages?: ConversationMessage[]
}

export function LogLines({
    alert,
    details,
    messages = [],
}: LogLinesProps): ReactNode {
    const { t } = useTranslation()
    const now = useNow(MINUTE)
    const round = useOptionalRound(alert.round?.id)
    const timeline = details.data?.timeline ?? []
    const lines: ShownLine[] = [
        ...listLastVerified(alert, round).map(({ at, checkpoint }) => ({
            key: 'verified',
            at,
            text: t('workspace.verified', { checkpoint }),
        })),
        ...buildLog(t, { alert, timeline, messages }),
    ]

    return (
        <>
            <QueryView query={details}>{() => null}</QueryView>
            <LogLineList alert={alert} lines={lines} beside={now} />
        </>
    )
}
