export const serious = {
    report: {
        unsent: 'The desk does not have your serious report yet. Wardline keeps trying.',
        received: 'The desk has your report',
        noDesk: 'Your report found no desk connected, so it goes by e-mail. Call if it cannot wait.',
        notRaised: 'Not at the desk yet',
        raised: 'Alert raised',
        photosFollow: 'Photos follow',
    },
    strip: {
        region: 'Serious occurrences',
        headline_one: 'Serious occurrence: {{who}}',
        headline_other: '{{count}} serious occurrences. Latest: {{who}}',
        view: 'View',
    },
    risks: {
        notStarted: 'Not started: {{round}}',
        unstaffed: 'No active patroller: {{round}}',
        all: 'See all {{count}} rounds at risk',
        elsewhere_one: '{{count}} round is at risk at another site',
        elsewhere_other: '{{count}} rounds are at risk at other sites',
    },
    call: {
        about: 'Call about {{round}}',
        inactive: 'No longer an active patroller',
    },
    activity: {
        title: 'Latest occurrences and skips',
        skipped: 'Skipped: {{checkpoint}}',
        more: 'Show earlier ones',
    },
    revision: {
        withdrawn: 'Withdrawn',
        low: 'Now low',
        medium: 'Now medium',
        edited: 'Edited',
    },
    withdrawnHint:
        '{{name}} has withdrawn this report. Check with them before you resolve it.',
} as const
