import { expect, test } from '@jest/globals'
import { NIGHT, sampleAlert } from '../test/samples'
import { formatAlertLocation } from './formatAlert'
import { translator } from './translator'

test.each([
    [9, 'en', 'at Loading dock'],
    [10, 'en', '10 m south-west of Loading dock'],
    [9, 'es', 'en Loading dock'],
    [10, 'es', '10 m al suroeste de Loading dock'],
])(
    '%i m from a checkpoint reads in %s as "%s"',
    (distanceM, language, text) => {
        const alert = sampleAlert({
            site: null,
            position: { lat: 51.5, lng: -0.02, accuracyM: 8, at: NIGHT },
            place: {
                checkpointName: 'Loading dock',
                distanceM,
                direction: 'southWest',
            },
        })

        expect(formatAlertLocation(translator.getFixedT(language), alert)).toBe(
            text,
        )
    },
)
