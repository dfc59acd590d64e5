export const update = {
    ready: 'A new version of Wardline is ready.',
    reload: 'Reload',
    needed: 'Update Wardline.',
    outdated: 'This version cannot show everything.',
    unreadable: 'This version of Wardline cannot show this. Update it.',
} as const
