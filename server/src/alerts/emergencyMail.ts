import type { User } from '@wardline/domain/accounts/schemas'
import { countOwnPresses, findCause } from '@wardline/domain/alerts/causes'
import { getUnansweredSince } from '@wardline/domain/alerts/handover'
import { isAtCheckpoint } from '@wardline/domain/alerts/place'
import type {
    Alert,
    AlertDetails,
    Place,
} from '@wardline/domain/alerts/schemas'
import type { Position } from '@wardline/domain/geo/position'
import { COMPASS_NAMES } from '@wardline/domain/locales/compass'
import type { Language } from '@wardline/domain/locales/languages'
import { MINUTE } from '@wardline/domain/time/units'
import { getTranslator } from '../platform/i18n.ts'
import type { Mail } from '../platform/mailer.ts'

const DATE_LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES' }

interface EmergencyMailData extends AlertDetails {
    readonly deskConnected: boolean
    readonly publicUrl: string
    readonly now: number
}

type Lines = (string | false | null)[]

function formatSiteTime(
    at: number,
    { clock }: Alert,
    language: Language,
): string {
    return new Date(at).toLocaleString(DATE_LOCALES[language], {
        dateStyle: 'medium',
        timeStyle: 'long',
        timeZone: clock.timeZone,
    })
}

function formatCoordinates({ lat, lng, accuracyM }: Position): string {
    const accuracy = accuracyM === null ? '' : ` (±${Math.round(accuracyM)} m)`
    return `${lat.toFixed(5)}, ${lng.toFixed(5)}${accuracy}`
}

function formatPlace(place: Place, language: Language): string {
    const t = getTranslator(language)
    return t(isAtCheckpoint(place) ? 'alerts.atPlace' : 'alerts.place', {
        ...place,
        direction: COMPASS_NAMES[language][place.direction],
    })
}

/** Each line is marked, so that nothing someone typed can pass for a line of ours. */
function formatQuote(heading: string, text: string | null): Lines {
    return text ? [heading, text.replace(/^/gm, '> ')] : []
}

function formatPressDetails(
    { alert, patrollerPhone: phone }: AlertDetails,
    language: Language,
): Lines {
    const t = getTranslator(language)
    const { raisedAt, receivedAt, waitingSince } = alert
    const presses = countOwnPresses(alert)
    const isOwnPress = !findCause(alert)
    return [
        ...alert.causes.map(({ kind, by, minutes }) =>
            t(`alerts.causes.${kind}`, {
                name: alert.patroller?.name ?? '',
                operator: by?.name ?? '',
                minutes: minutes ?? 0,
            }),
        ),
        phone && t('alerts.phone', { phone }),
        !findCause(alert, 1) &&
            t('alerts.pressed', {
                time: formatSiteTime(raisedAt, alert, language),
            }),
        t('alerts.received', {
            time: formatSiteTime(receivedAt, alert, language),
        }),
        alert.presses > 1 &&
            isOwnPress &&
            t(presses > 1 ? 'alerts.pressedAgain' : 'alerts.latestPress', {
                presses,
                time: formatSiteTime(waitingSince, alert, language),
            }),
        alert.sentByMistake &&
            t(isOwnPress ? 'alerts.byMistake' : 'alerts.saidOk'),
        alert.cutOff && t('alerts.cutOff'),
    ]
}

function formatLocation(
    { alert, siteAddress: address }: AlertDetails,
    language: Language,
): Lines {
    const t = getTranslator(language)
    const { site, round, place, position } = alert
    return [
        site && t('alerts.site', { site: site.name }),
        address && t('alerts.address', { address }),
        round && t('alerts.round', { round: round.name }),
        place && formatPlace(place, language),
        position
            ? t('alerts.position', {
                  position: formatCoordinates(position),
                  time: formatSiteTime(position.at, alert, language),
              })
            : t('alerts.noPosition'),
    ]
}

export function buildEmergencyMail(
    data: EmergencyMailData,
    { email, language }: Pick<User, 'email' | 'language'>,
): Mail {
    const t = getTranslator(language)
    const { alert, deskConnected, publicUrl, siteInstructions } = data
    const name = alert.patroller?.name ?? ''
    const call = t(
        countOwnPresses(alert) > 0 ? 'alerts.pressedSos' : 'alerts.raisedFor',
        { name },
    )
    const isOwnNote = alert.causes.every(({ kind }) => kind !== 'operator')
    const unanswered = deskConnected ? 'alerts.unanswered' : 'alerts.noDesk'
    const minutes = Math.floor((data.now - getUnansweredSince(alert)) / MINUTE)
    const paragraphs: Lines[] = [
        [
            alert.acknowledged
                ? t('alerts.unattended', {
                      call,
                      operator: alert.acknowledged.by.name,
                  })
                : t(unanswered, { call }),
            alert.ownerLeft &&
                t('alerts.ownerLeft', { name: alert.ownerLeft.name }),
            !alert.acknowledged &&
                minutes > 0 &&
                t('alerts.waiting', { minutes }),
        ],
        [t('alerts.open'), `${publicUrl}/alert/${alert.id}`],
        formatPressDetails(data, language),
        formatLocation(data, language),
        formatQuote(
            t(isOwnNote ? 'alerts.note' : 'alerts.anyNote'),
            alert.note,
        ),
        formatQuote(t('alerts.instructions'), siteInstructions),
    ]
    return {
        to: email,
        subject: alert.site
            ? t('alerts.subjectAtSite', { name, site: alert.site.name })
            : t('alerts.subject', { name }),
        text: paragraphs
            .map((lines) => lines.filter(Boolean).join('\n'))
            .filter(Boolean)
            .join('\n\n'),
    }
}
