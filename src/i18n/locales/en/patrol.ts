export const patrol = {
    visit: {
        settled: '{{status}} {{time}}',
        away: '{{distance}} away',
        dueIn: 'Next due in {{span}}',
        overdue: 'Overdue by {{span}}',
    },
} as const
