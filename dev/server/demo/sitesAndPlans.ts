import type { Method, SiteDraft } from '@wardline/domain/sites/schemas'
import { HARBOUR_DEPOT } from '../fixtures/depot.ts'
import { LOGINS } from './logins.ts'

export const TIME_ZONE = HARBOUR_DEPOT.timeZone

export interface DemoSite {
    readonly site: SiteDraft
    /** Metres east and north of the site's own point, then the methods. */
    readonly checkpoints: Record<string, [number, number, ...Method[]]>
}

export const DEMO_SITES: DemoSite[] = [
    {
        site: HARBOUR_DEPOT,
        checkpoints: {
            'Main gate': [-215, -50, 'nfc'],
            Reception: [-183, 100, 'geo'],
            'Server room': [-33, 154, 'nfc', 'photo', 'geo'],
            'Loading dock': [139, 111, 'nfc', 'photo', 'geo'],
            'Fuel store': [214, -29, 'nfc', 'geo'],
            'East fence': [96, -136, 'geo'],
            'Car park': [-86, -146, 'geo'],
        },
    },
    {
        site: {
            name: 'City Library',
            lat: 51.5153,
            lng: -0.0371,
            timeZone: TIME_ZONE,
            address: '2 Chandlers Square',
            instructions:
                'The alarm panel is behind the returns desk. Meet the police at the side door on Rope Walk.',
            contacts: [
                { role: 'police', name: '', number: '999' },
                {
                    role: 'key_holder',
                    name: 'Judith Hale',
                    number: '07700900318',
                },
            ],
        },
        checkpoints: {
            'Front steps': [-8, -74, 'geo'],
            'Returns desk': [-58, -22, 'nfc'],
            'Reading room': [-71, 55, 'nfc'],
            Archive: [6, 82, 'nfc', 'photo'],
            'Side door': [78, 37, 'nfc', 'geo'],
            'Cycle racks': [66, -44, 'geo'],
        },
    },
    {
        site: {
            name: 'North Campus',
            lat: 51.5208,
            lng: -0.0139,
            timeZone: TIME_ZONE,
            address: '90 College Way, porters’ lodge',
            instructions:
                'Students sleep on site. Ring the duty warden, and open the barrier for emergency vehicles.',
            contacts: [
                { role: 'ambulance', name: '', number: '999' },
                { role: 'other', name: 'Duty warden', number: '02079460342' },
                { role: 'maintenance', name: 'Estates', number: '02079460377' },
            ],
        },
        checkpoints: {
            'Porters’ lodge': [-160, -110, 'nfc'],
            'Lecture block': [-128, 24, 'nfc', 'geo'],
            'Chemistry store': [-34, 132, 'nfc', 'photo'],
            'Roof access': [72, 88, 'nfc'],
            'Sports hall': [177, -8, 'geo'],
            'South gate': [42, -141, 'nfc', 'geo'],
        },
    },
    {
        site: {
            name: 'Riverside Works',
            lat: 51.5096,
            lng: 0.0007,
            timeZone: TIME_ZONE,
            address: 'Unit 5, Foundry Wharf',
            instructions:
                'Deep water along the quay. For anyone in the river, call 999 and ask for the coastguard.',
            contacts: [
                { role: 'other', name: 'Coastguard', number: '999' },
                {
                    role: 'site_manager',
                    name: 'Colm Brady',
                    number: '07700900642',
                },
            ],
        },
        checkpoints: {
            Gatehouse: [-142, 61, 'nfc'],
            'Plant room': [-31, 96, 'nfc', 'geo'],
            'Materials store': [104, 58, 'photo', 'geo'],
            'Quay fence': [131, -67, 'geo'],
            'Site office': [-47, -52, 'nfc'],
        },
    },
]

export interface DemoPlan {
    readonly name: string
    readonly site: string
    readonly guard: string
    /** Every checkpoint of the site, unless given. */
    readonly checkpointNames?: string[]
    /** Daily at these times. With none, the plan is moved to the present whenever its guard needs a round. */
    readonly times?: string[]
    readonly windowMin: number
    readonly maxGapMin: number
}

const daily = { windowMin: 60, maxGapMin: 10 }
// Longer than the hour that a clock change repeats, in which a plan's time means the earlier instant.
const continuous = { windowMin: 90, maxGapMin: 8 }

export const DAILY_PLANS: DemoPlan[] = [
    {
        ...daily,
        name: 'Night perimeter',
        site: 'Harbour Depot',
        guard: LOGINS.guard.name,
        times: ['01:00'],
    },
    {
        ...daily,
        name: 'Yard check',
        site: 'Harbour Depot',
        guard: LOGINS.guard.name,
        checkpointNames: ['Main gate', 'Car park', 'East fence'],
        times: ['09:00', '17:00'],
    },
    {
        ...daily,
        name: 'Closing round',
        site: 'City Library',
        guard: 'Grace Adeyemi',
        times: ['20:00'],
    },
    {
        ...daily,
        name: 'Campus perimeter',
        site: 'North Campus',
        guard: 'Daniel Novak',
        times: ['23:00'],
    },
    {
        ...daily,
        name: 'Opening check',
        site: 'Riverside Works',
        guard: 'Owen Pryce',
        times: ['05:30'],
    },
]

/** Walked round after round for as long as the demo runs. They leave no missed rounds behind when it does not. */
export const CONTINUOUS_PLANS: DemoPlan[] = [
    {
        ...continuous,
        name: 'Floors 1–3',
        site: 'City Library',
        guard: 'Luis Ferro',
    },
    {
        ...continuous,
        name: 'Lock-up',
        site: 'North Campus',
        guard: 'Mina Park',
    },
    {
        ...continuous,
        name: 'Grounds patrol',
        site: 'North Campus',
        guard: 'Yusuf Demir',
        checkpointNames: [
            'Sports hall',
            'South gate',
            'Porters’ lodge',
            'Lecture block',
        ],
    },
    {
        ...continuous,
        name: 'Fence line',
        site: 'Harbour Depot',
        guard: 'Priya Nair',
        checkpointNames: [
            'Loading dock',
            'Fuel store',
            'East fence',
            'Car park',
            'Main gate',
        ],
    },
    {
        ...continuous,
        name: 'Quayside patrol',
        site: 'Riverside Works',
        guard: 'Jonas Weber',
    },
]

/** The round of the guard's test login: one checkpoint by tag, one by position, and one by all three methods. */
export const TEST_LOGIN_PLAN: DemoPlan = {
    name: 'Gate check',
    site: 'Harbour Depot',
    guard: LOGINS.guard.name,
    checkpointNames: ['Main gate', 'Reception', 'Server room'],
    windowMin: 120,
    maxGapMin: 15,
}

export const DEMO_PLANS = [...DAILY_PLANS, ...CONTINUOUS_PLANS, TEST_LOGIN_PLAN]
