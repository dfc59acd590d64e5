import type { OccurrenceDraft } from '@wardline/domain/occurrences/schemas'

/** What sets one round apart from an uneventful one. */
export interface Incident {
    /** The checkpoint at which it happens. */
    readonly checkpointName?: string
    readonly occurrence?: Omit<OccurrenceDraft, 'photoIds'>
    /** The guard's message, then the desk's answer, and so on. */
    readonly messages?: string[]
    readonly wrongTag?: true
    readonly sos?: string
    readonly delayMin?: number
    readonly skip?: string
    readonly givesUp?: true
    readonly neverStarts?: true
    readonly offline?: true
    /** The note with which the desk resolves its alerts. With none they stay open. */
    readonly resolution?: string
}

/** By plan, from its latest finished round backwards. */
export const PAST_INCIDENTS: Record<string, Incident[]> = {
    'Night perimeter': [
        {
            checkpointName: 'East fence',
            occurrence: {
                category: 'damage',
                severity: 'medium',
                description:
                    'Two fence panels are bent outwards at the foot. No gap wide enough to pass.',
            },
            messages: [
                'East fence is bent near the third post. Photo is on the occurrence.',
                'Seen, thanks. I have asked the depot to send a fitter in the morning.',
            ],
        },
        {},
        {
            checkpointName: 'Loading dock',
            sos: 'Two people forcing the dock door',
            messages: [
                'I am behind the pallets by bay 2. They have not seen me.',
                'Stay where you are. Police are four minutes away.',
            ],
            occurrence: {
                category: 'intrusion',
                severity: 'high',
                description:
                    'Two people are levering the dock shutter. A white van is waiting on Quay Road.',
            },
            delayMin: 7,
            resolution:
                'Police attended and the pair drove off. Amara is unhurt, and the shutter held.',
        },
        {},
        {
            checkpointName: 'Fuel store',
            skip: 'Tanker unloading, and the area is coned off',
        },
    ],
    'Yard check': [
        {},
        {},
        {},
        {
            checkpointName: 'Car park',
            occurrence: {
                category: 'other',
                severity: 'low',
                description:
                    'A blue hatchback has stood in the visitors’ bay for three days.',
            },
        },
    ],
    'Closing round': [
        {},
        {
            offline: true,
            resolution:
                'The mast on Rope Walk was down. Grace walked the round, and it has now synced.',
        },
        {},
        {
            checkpointName: 'Archive',
            occurrence: {
                category: 'maintenance',
                severity: 'medium',
                description:
                    'Water is dripping from the ceiling above the map cabinets. Bucket put under it.',
            },
            messages: [
                'There is a leak in the archive. Who is the key holder tonight?',
                'Mrs Hale. I am ringing her now.',
                'Thanks. Carrying on.',
            ],
        },
        {
            checkpointName: 'Reading room',
            wrongTag: true,
            resolution:
                'An old tag was still on the door frame. It has been taken off.',
        },
    ],
    'Campus perimeter': [
        {
            checkpointName: 'Roof access',
            skip: 'Stairwell closed for painting until Friday',
        },
        {},
        {},
        {
            checkpointName: 'Sports hall',
            messages: [
                'A student has fallen on the steps. I am staying with her until the ambulance comes.',
                'Understood. Leave the rest of the round.',
            ],
            occurrence: {
                category: 'safety_hazard',
                severity: 'high',
                description:
                    'The lamp over the sports hall steps is out, and a student has fallen there.',
            },
            givesUp: true,
            resolution:
                'Daniel stayed with an injured student. Estates have been told about the lamp.',
        },
        {},
        {
            neverStarts: true,
            resolution:
                'Daniel was called to a fire alarm in the halls. No cover was free.',
        },
    ],
    'Opening check': [
        {},
        {
            neverStarts: true,
            resolution:
                'Owen’s van broke down. The site manager opened up himself.',
        },
        {},
        {
            checkpointName: 'Quay fence',
            delayMin: 12,
            resolution: 'Rang Owen. He was signing in a concrete delivery.',
        },
        {
            checkpointName: 'Plant room',
            skip: 'The lock has been changed and my key does not fit',
        },
    ],
}

/** The rounds that are under way as the demo opens, and how many minutes before they were planned to start. */
export const CURRENT_INCIDENTS: Record<
    string,
    Incident & { readonly sinceMin: number }
> = {
    'Floors 1–3': {
        sinceMin: 8,
        checkpointName: 'Archive',
        wrongTag: true,
        delayMin: 3,
        messages: [
            'There are two tags on the archive door. The lower one worked.',
        ],
    },
    'Lock-up': { sinceMin: 17, checkpointName: 'Roof access', delayMin: 20 },
    'Grounds patrol': { sinceMin: 3 },
    'Fence line': { sinceMin: 5 },
    'Quayside patrol': { sinceMin: 4 },
}
