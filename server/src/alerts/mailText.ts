import { isAtCheckpoint } from '@wardline/domain/alerts/place'
import type {
    Alert,
    AlertDetails,
    EntryKind,
    Place,
} from '@wardline/domain/alerts/schemas'
import type { Position } from '@wardline/domain/geo/position'
import { COMPASS_NAMES } from '@wardline/domain/locales/compass'
import type { Language } from '@wardline/domain/locales/languages'
import { getTranslator } from '../platform/i18n.ts'
import type { Mail } from '../platform/mailer.ts'

const DATE_LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES' }

export interface ComposedMail {
    /** One for each recipient. */
    readonly mails: readonly Mail[]
    /** The alerts that the mails are about, and whose timelines get the outcome. */
    readonly alertIds: readonly string[]
    /** The entry for a mail that was accepted, where that is not `mailed`. */
    readonly acceptedKind?: EntryKind
}

export type Lines = (string | false | null)[]

export function formatSiteTime(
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
export function formatQuote(heading: string, text: string | null): Lines {
    return text ? [heading, text.replace(/^/gm, '> ')] : []
}

export function formatLocation(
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

export function joinParagraphs(paragraphs: readonly Lines[]): string {
    return paragraphs
        .map((lines) => lines.filter(Boolean).join('\n'))
        .filter(Boolean)
        .join('\n\n')
}
