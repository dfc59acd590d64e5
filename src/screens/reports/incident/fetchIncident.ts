import { alertsApi } from '@wardline/domain/alerts/api'
import { incidentApi } from '@wardline/domain/alerts/incidentApi'
import type { Alert, AlertDetails } from '@wardline/domain/alerts/schemas'
import type { Position } from '@wardline/domain/geo/position'
import { roundsApi } from '@wardline/domain/rounds/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import { sitesApi } from '@wardline/domain/sites/api'
import type { Site } from '@wardline/domain/sites/schemas'
import { trackingApi } from '@wardline/domain/tracking/api'
import { listEvidencePhotos } from '../../../i18n/formatEvidence'
import {
    type ExportJob,
    fetchStampedPhotos,
} from '../../../services/reports/exportReport'
import type { PhotoSources } from '../../../services/reports/pdfTemplate'
import { findPath } from '../sitePlan'

/** All that an alert's report shows. */
export interface Incident extends AlertDetails {
    readonly round: Round | undefined
    /** The patroller's whole path on that round. */
    readonly path: readonly Position[]
    /** Undefined too once it is deleted. */
    readonly site: Site | undefined
    readonly evidencePhotoIds: readonly string[]
    readonly photos: PhotoSources
}

/** A wrong tag may be another site's, and one client's report must not name another's checkpoints. */
function hideOtherSitesTag(
    { t }: ExportJob,
    alert: Alert,
    round: Round | undefined,
): Alert {
    const { facts } = alert
    if (!('tagBelongsTo' in facts) || facts.tagBelongsTo === null) return alert
    return round?.visits.some(
        ({ checkpoint }) => checkpoint.nfcUid === facts.readUid,
    )
        ? alert
        : {
              ...alert,
              facts: {
                  ...facts,
                  tagBelongsTo: t('incident.facts.otherCheckpoint'),
              },
          }
}

/** Reads the alert anew, since the screen that asks may be behind. */
export async function fetchIncident(
    job: ExportJob,
    alertId: string,
): Promise<Incident> {
    const { api } = job
    const details = await api.call(alertsApi.read, { params: { alertId } })
    const { alert, messages } = details
    const { patroller, site } = alert
    // The round of the first press, where there is one, since the plan shows the way to that press.
    const roundId =
        alert.threadId === alert.id ? alert.round?.id : alert.threadId
    const ofRound = roundId ? { params: { roundId } } : undefined
    const [{ trail }, round, tracks, { sites }] = await Promise.all([
        api.call(incidentApi.trail, { params: { alertId } }),
        ofRound && api.call(roundsApi.read, ofRound),
        ofRound && api.call(trackingApi.read, ofRound),
        api.call(sitesApi.list),
    ])
    const evidencePhotoIds = listEvidencePhotos(alert, round)
    const photos = await fetchStampedPhotos(job, [
        ...evidencePhotoIds,
        ...messages.flatMap(({ photoId }) => photoId ?? []),
    ])
    return {
        ...details,
        alert: hideOtherSitesTag(job, alert, round),
        trail,
        round,
        path:
            round && tracks && patroller
                ? findPath({ ...tracks, round }, patroller.id)
                : [],
        site: sites.find(({ id }) => id === site?.id),
        evidencePhotoIds,
        photos,
    }
}
