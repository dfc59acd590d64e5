import { type Cause, findCause } from '@wardline/domain/alerts/causes'
import { getSelfResolution } from '@wardline/domain/alerts/disproof'
import { isAtCheckpoint } from '@wardline/domain/alerts/place'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { MINUTE } from '@wardline/domain/time/units'
import type { TFunction } from 'i18next'
import { formatRevision } from './formatRevision'
import { type Formats, getFormats } from './formats'
import { translator } from './translator'

const LATE_AFTER = MINUTE

// Each function takes the screen's `t`, so that what it gave is worked out anew when the language changes.
function formats(): Formats {
    return getFormats(translator.language)
}

export function getPatrollerName(t: TFunction, { patroller }: Alert): string {
    return patroller?.name ?? t('alerts.somebody')
}

export function getFirstName(name: string): string {
    return name.split(' ', 1).join()
}

/** A few words for a list: "Wrong tag at Side door". */
export function formatAlertTitle(t: TFunction, alert: Alert): string {
    const { facts, round } = alert
    if ('unreadable' in facts) return t(`common.alertTypes.${facts.type}`)
    switch (facts.type) {
        case 'late_checkpoint':
        case 'nfc_mismatch':
            return t(`alerts.titles.${facts.type}`, {
                checkpoint: facts.checkpointName,
            })
        case 'missed_round':
        case 'incomplete_round':
            return t(`alerts.titles.${facts.type}`, {
                round: round?.name ?? '',
            })
        case 'high_occurrence':
            return [
                t('alerts.titles.high_occurrence', {
                    category: t(`common.categories.${facts.category}`),
                }),
                formatRevision(t, alert),
            ]
                .filter(Boolean)
                .join(' · ')
        default:
            return t(`common.alertTypes.${facts.type}`)
    }
}

/** Why an emergency was raised for a patroller, in a few words: "Safety timer ran out". */
export function formatCause(t: TFunction, { kind, by }: Cause): string {
    return t(`causes.brief.${kind}`, { operator: by?.name ?? '' })
}

/** What the patroller has said to take back the latest press. */
export function formatRetraction(t: TFunction, alert: Alert): string {
    return findCause(alert) ? t('causes.saidOk') : t('desk.banner.mistake')
}

/** A sentence for each press that was made for the patroller. Empty where there is none. */
export function formatCauseSentences(t: TFunction, alert: Alert): string {
    const name = getPatrollerName(t, alert)
    return alert.causes
        .map(({ kind, by, minutes }) =>
            t(`causes.sentences.${kind}`, {
                name,
                operator: by?.name ?? '',
                minutes: minutes ?? 0,
            }),
        )
        .join(' ')
}

/** What happened, as a sentence that stays true after the alert is resolved. */
export function formatAlertSentence(t: TFunction, alert: Alert): string {
    const { facts } = alert
    const name = getPatrollerName(t, alert)
    const round = alert.round?.name ?? ''
    const toSiteTime = (at: number): string =>
        formats().moment(at, alert.clock, at)

    if ('unreadable' in facts)
        return t('alerts.sentences.unreadable', {
            time: toSiteTime(alert.raisedAt),
        })
    switch (facts.type) {
        case 'emergency':
            if (findCause(alert, 1)) return formatCauseSentences(t, alert)
            return t('alerts.sentences.emergency', {
                name,
                time: toSiteTime(alert.raisedAt),
            })
        case 'late_checkpoint':
            return t('alerts.sentences.late_checkpoint', {
                name,
                checkpoint: facts.checkpointName,
                minutes: facts.maxGapMin,
                time: toSiteTime(facts.since),
            })
        case 'missed_round':
            return t('alerts.sentences.missed_round', {
                round,
                start: toSiteTime(facts.scheduledStart),
                end: toSiteTime(facts.windowEnd),
            })
        case 'high_occurrence':
            return t('alerts.sentences.high_occurrence', {
                name,
                description: facts.description,
            })
        case 'nfc_mismatch':
            return facts.tagBelongsTo === null
                ? t('alerts.sentences.nfc_mismatch', {
                      name,
                      checkpoint: facts.checkpointName,
                  })
                : t('alerts.sentences.tagOfAnother', {
                      name,
                      checkpoint: facts.checkpointName,
                      other: facts.tagBelongsTo,
                  })
        case 'incomplete_round':
            return t('alerts.sentences.incomplete_round', {
                round,
                missed: facts.missedCount,
                total: facts.checkpointCount,
            })
        case 'lost_contact':
            return t('alerts.sentences.lost_contact', {
                name,
                round,
                time: toSiteTime(facts.lastContactAt),
            })
        case 'mostly_skipped':
        case 'mocked_position':
            return t(`alerts.sentences.${facts.type}`, { name, round })
    }
}

/** Why the alert resolved itself, as a sentence. Null where it did not. */
export function formatSelfResolution(
    t: TFunction,
    alert: Alert,
): string | null {
    const reason = getSelfResolution(alert)
    return reason && t(`alerts.selfResolutions.${reason}`)
}

/** "Harbour Depot, 60 m south-west of Loading dock", or as much of it as is known. */
export function formatAlertLocation(
    t: TFunction,
    { site, position, place }: Pick<Alert, 'site' | 'position' | 'place'>,
): string {
    if (!position)
        return site
            ? t('alerts.location.unknownAt', { site: site.name })
            : t('alerts.location.unknown')
    let location = formats().coordinates(position)
    if (place) {
        const checkpoint = place.checkpointName
        location = isAtCheckpoint(place)
            ? t('alerts.location.at', { checkpoint })
            : t('alerts.location.near', {
                  checkpoint,
                  distance: formats().distance(place.distanceM),
                  direction: t(`alerts.directions.${place.direction}`),
              })
    }
    return site ? `${site.name}, ${location}` : location
}

/** The first line of an unresolved emergency, in the banner and in the tab's title. */
export function formatEmergencyHeadline(t: TFunction, alert: Alert): string {
    const name = getPatrollerName(t, alert)
    if (alert.status === 'open' || !alert.acknowledged)
        return t('desk.banner.needsHelp', { name })
    return alert.reminding
        ? t('desk.banner.reminder', { name })
        : t('desk.banner.handled', {
              name,
              operator: alert.acknowledged.by.name,
          })
}

/** Both times of an SOS that took a minute or more to arrive. */
export function formatLateArrival(
    t: TFunction,
    { raisedAt, receivedAt, clock }: Alert,
): string | null {
    if (receivedAt - raisedAt < LATE_AFTER) return null
    const { day, time } = formats()
    const sameDay = day(raisedAt, clock) === day(receivedAt, clock)
    const pressed = time(raisedAt, clock)
    return t('desk.banner.late', {
        pressed: sameDay ? pressed : `${pressed} (${day(raisedAt, clock)})`,
        received: time(receivedAt, clock),
    })
}
